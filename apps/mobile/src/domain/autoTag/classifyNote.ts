import { extractContentWords, extractWords } from '../ai/words';
import {
  findTagName,
  MAX_AI_TAG_COUNT,
  type TagSuggestion,
  type Topic,
  TOPICS,
} from './tagSuggestions';
import { scoreTopics } from './topicScores';
import { TOPIC_VOCABULARIES } from './vocabulary/topicVocabularies';

export interface ClassifierInput {
  title: string;
  text: string;
}

/** More than one typical term. */
const MIN_TOPIC_SCORE = 3;
/** With little evidence, the best topic must lead the next by this factor. */
const MIN_LEAD_FACTOR = 1.3;
/** A longer note mentions more words in passing, so it needs more evidence. */
const MIN_SCORE_PER_ROOT_CHARACTER = 0.28;
const MIN_SECONDARY_SHARE = 0.6;
/** Bounds the time that one note takes on the JavaScript thread. */
const SAMPLE_LENGTH = 12_000;
const SAMPLE_PART_COUNT = 12;

/**
 * The built-in classifier. It returns the names in `existingNames` that the note mentions, then
 * its topics, and nothing for a note without a clear topic.
 */
export function classifyNote(
  { title, text }: ClassifierInput,
  existingNames: string[] = [],
): TagSuggestion[] {
  const sample = sampleText(text, SAMPLE_LENGTH);
  const topics = selectTopics(title, sample);
  const topicTags = topics.map((topic) => ({
    name: getTopicTagName(topic, existingNames),
    category: topic,
  }));
  const mentionedTags = findMentionedNames(`${title}\n${sample}`, existingNames)
    .filter((name) => !topicTags.some((tag) => tag.name === name))
    .map((name) => ({ name, category: topics[0] ?? 'other' }));
  return [...mentionedTags, ...topicTags].slice(0, MAX_AI_TAG_COUNT);
}

/** Returns `text`, or evenly spaced parts of it that total about `maxLength` characters. */
function sampleText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return Array.from({ length: SAMPLE_PART_COUNT }, (_, index) => {
    const startIndex = (text.length * index) / SAMPLE_PART_COUNT;
    return text.slice(startIndex, startIndex + maxLength / SAMPLE_PART_COUNT);
  }).join('\n');
}

function selectTopics(title: string, text: string): Topic[] {
  const [best, ...others] = scoreTopics(title, text);
  const minScore = Math.max(MIN_TOPIC_SCORE, Math.sqrt(text.length) * MIN_SCORE_PER_ROOT_CHARACTER);
  if (!best || best.score < minScore) return [];
  // A list of unrelated errands has a little evidence for several topics.
  const hasRival = others.some(({ score }) => score * MIN_LEAD_FACTOR > best.score);
  if (hasRival && best.score < minScore * 2) return [];
  const minSecondaryScore = Math.max(minScore * 2, best.score * MIN_SECONDARY_SHARE);
  return [best, ...others.filter(({ score }) => score >= minSecondaryScore)].map(
    ({ topic }) => topic,
  );
}

function getTopicTagName(topic: Topic, existingNames: string[]): string {
  const names = [topic, ...TOPIC_VOCABULARIES[topic].aliases];
  return names.flatMap((name) => findTagName(existingNames, name) ?? [])[0] ?? topic;
}

/** A topic's own name is no evidence: "home" and "work" occur in notes about anything. */
function findMentionedNames(text: string, names: string[]): string[] {
  const textPhrase = normalizePhrase(text);
  return names.filter(
    (name) =>
      textPhrase.includes(normalizePhrase(name)) &&
      findTagName([...TOPICS], name) === undefined &&
      extractContentWords(name).join('').length > 1,
  );
}

/** Singular words, each between spaces. */
function normalizePhrase(text: string): string {
  return ` ${extractWords(text).join(' ')} `.replace(/(\S{3})s /g, '$1 ');
}
