import type { Topic } from '../tagSuggestions';
import { FINANCE_VOCABULARY } from './finance';
import { FOOD_VOCABULARY } from './food';
import { HEALTH_VOCABULARY } from './health';
import { HOME_VOCABULARY } from './home';
import { IDEAS_VOCABULARY } from './ideas';
import { SHOPPING_VOCABULARY } from './shopping';
import { STUDY_VOCABULARY } from './study';
import type { TopicVocabulary } from './topicVocabulary';
import { TRAVEL_VOCABULARY } from './travel';
import { WORK_VOCABULARY } from './work';

export const TOPIC_VOCABULARIES: Record<Topic, TopicVocabulary> = {
  work: WORK_VOCABULARY,
  study: STUDY_VOCABULARY,
  shopping: SHOPPING_VOCABULARY,
  travel: TRAVEL_VOCABULARY,
  food: FOOD_VOCABULARY,
  health: HEALTH_VOCABULARY,
  finance: FINANCE_VOCABULARY,
  home: HOME_VOCABULARY,
  ideas: IDEAS_VOCABULARY,
};
