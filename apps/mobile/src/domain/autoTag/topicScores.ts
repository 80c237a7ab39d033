import { extractWords } from '../ai/words';
import { type Topic, TOPICS } from './tagSuggestions';
import {
  countTerms,
  findHeading,
  TERM_WEIGHTS,
  type TermClass,
  type TermWeights,
} from './termIndex';
import { TOPIC_VOCABULARIES } from './vocabulary/topicVocabularies';

export interface TopicScore {
  topic: Topic;
  score: number;
}

const TITLE_FACTOR = 1.5;
const MAX_REPEAT_FACTOR = 1.5;
const MIN_RECIPE_SCORE = 3;
const MAX_WORDS_PER_LIST_ITEM = 4;

/** Returns every topic with the weight of its evidence in the note, best first. */
export function scoreTopics(title: string, text: string): TopicScore[] {
  const words = extractWords(text);
  const titleWords = extractWords(title);
  const scores = new Map<TermClass, number>();
  function getScore(termClass: TermClass): number {
    return scores.get(termClass) ?? 0;
  }
  function addScore(termClass: TermClass, score: number): void {
    scores.set(termClass, getScore(termClass) + score);
  }

  const heading = findHeading(titleWords);
  const factors = new Map<TermWeights, number>([[heading, 1]]);
  for (const [weights, count] of countTerms(words)) factors.set(weights, getRepeatFactor(count));
  for (const [weights] of countTerms(titleWords)) factors.set(weights, TITLE_FACTOR);
  for (const [weights, factor] of factors) {
    for (const [termClass, weight] of weights) addScore(termClass, weight * factor);
  }
  const fullText = `${title}\n${text}`;
  for (const topic of TOPICS) {
    for (const [tier, pattern] of TOPIC_VOCABULARIES[topic].patterns) {
      if (pattern.test(fullText)) addScore(topic, TERM_WEIGHTS[tier]);
    }
  }

  const isList = words.length <= text.split(/[\n,;]+| and /).length * MAX_WORDS_PER_LIST_ITEM;
  const hasFoodTitle = heading.some(([termClass]) => termClass === 'food');
  const isAboutCooking =
    getScore('food') >= getScore('shopping') &&
    (!isList || hasFoodTitle || getScore('food') >= MIN_RECIPE_SCORE);
  addScore(isAboutCooking ? 'food' : 'shopping', getScore('grocery'));

  return TOPICS.map((topic) => ({ topic, score: getScore(topic) })).sort(
    (first, second) => second.score - first.score,
  );
}

function getRepeatFactor(count: number): number {
  return Math.min(MAX_REPEAT_FACTOR, 1 + (count - 1) / 4);
}
