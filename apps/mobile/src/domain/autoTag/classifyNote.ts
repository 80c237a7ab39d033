import { extractContentWords, extractWords } from '../ai/words';
import {
  findTagName,
  isTopicName,
  MAX_AI_TAG_COUNT,
  type TagSuggestion,
  type Topic,
} from './tagSuggestions';
import { selectTopics } from './topicSelection';
import { TOPIC_VOCABULARIES } from './vocabulary/topicVocabularies';

export interface ClassifierInput {
  title: string;
  text: string;
}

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
      !isTopicName(name) &&
      extractContentWords(name).join('').length > 1,
  );
}

/** Singular words, each between spaces. */
function normalizePhrase(text: string): string {
  return ` ${extractWords(text).join(' ')} `.replace(/(\S{3})s /g, '$1 ');
}
