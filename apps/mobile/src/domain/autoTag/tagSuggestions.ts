import type { NoteSnapshot, NoteTag } from '../note/noteSnapshot';
import { getTagKey, getTagNameError, normalizeTagName } from '../tag/noteTags';

export const TOPICS = [
  'work',
  'study',
  'shopping',
  'travel',
  'food',
  'health',
  'finance',
  'home',
  'ideas',
] as const;
export const MAX_AI_TAG_COUNT = 3;

export type Topic = (typeof TOPICS)[number];

export interface TagSuggestion {
  name: string;
  /** A topic, or "other". */
  category: string;
}

/** Matches "name: category", also as a list item or with Markdown emphasis. */
const TAG_LINE = new RegExp(
  `^(?:\\d+[.)])?[-*• ]*([^:*\\n]+)[* ]*:[* ]*(${TOPICS.join('|')}|other)[*. \\r]*$`,
  'gm',
);

/** Reads a model's list of tags. A name in `existingNames` keeps its spelling. */
export function parseTagSuggestions(output: string, existingNames: string[]): TagSuggestion[] {
  return [...output.toLowerCase().matchAll(TAG_LINE)]
    .map(([, name = '', category = '']) => ({ name: normalizeTagName(name), category }))
    .filter(({ name }) => getTagNameError(name) === null && name !== 'none')
    .map(({ name, category }) => ({ name: findTagName(existingNames, name) ?? name, category }));
}

export function findTagName(names: string[], name: string): string | undefined {
  return names.find((candidate) => getTagKey(candidate) === getTagKey(name));
}

export function isTopicName(name: string): boolean {
  return findTagName([...TOPICS], name) !== undefined;
}

/**
 * Replaces the AI's earlier tags with `suggestions`. The user's own and dismissed tags never change.
 * Without suggestions only the built-in topics are removed: a model may have set the other tags.
 */
export function applyTagSuggestions(
  note: NoteSnapshot,
  suggestions: TagSuggestion[],
): NoteSnapshot {
  const bestSuggestions = suggestions.slice(0, MAX_AI_TAG_COUNT);
  const tags: NoteTag[] = note.tags.filter(
    (tag) =>
      tag.source === 'user' ||
      tag.isDismissed ||
      (suggestions.length === 0 ? !isTopicName(tag.name) : hasName(bestSuggestions, tag.name)),
  );
  for (const { name, category } of bestSuggestions) {
    if (!hasName(tags, name)) tags.push({ name, category, source: 'ai', isDismissed: false });
  }
  return { ...note, tags };
}

function hasName(tags: { name: string }[], name: string): boolean {
  return tags.some((tag) => getTagKey(tag.name) === getTagKey(name));
}
