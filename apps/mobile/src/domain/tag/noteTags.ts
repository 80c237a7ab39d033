import { MAX_TAG_NAME_LENGTH } from '../note/noteLimits';
import type { NoteSnapshot, NoteTag } from '../note/noteSnapshot';
import { UserFacingError } from '../userFacingError';
import { countCodePoints } from '../utils/text';

/** Tags with the same key are one tag. */
export function getTagKey(name: string): string {
  return name.toLowerCase();
}

/** Removes a leading "#" and redundant white space from a typed name. */
export function normalizeTagName(input: string): string {
  return input
    .normalize('NFC')
    .replace(/^[\s#]+/, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the message to show under the field, or null if `input` is a valid name. */
export function getTagNameError(input: string): string | null {
  const length = countCodePoints(normalizeTagName(input));
  if (length === 0) return 'Enter a name for the tag.';
  return length > MAX_TAG_NAME_LENGTH
    ? `A tag can have up to ${MAX_TAG_NAME_LENGTH} characters.`
    : null;
}

export function parseTagName(input: string): string {
  const errorMessage = getTagNameError(input);
  if (errorMessage !== null) throw new UserFacingError(errorMessage);
  return normalizeTagName(input);
}

export function getVisibleTags(note: Pick<NoteSnapshot, 'tags'>): NoteTag[] {
  return note.tags.filter((tag) => !tag.isDismissed);
}

export function addUserTag(note: NoteSnapshot, name: string): NoteSnapshot {
  const category = findTag(note, name)?.category ?? null;
  return putTag(note, { name, category, source: 'user', isDismissed: false });
}

export function dismissTag(note: NoteSnapshot, name: string): NoteSnapshot {
  const tag = findTag(note, name);
  return tag ? putTag(note, { ...tag, isDismissed: true }) : note;
}

/** The old name stays as a dismissed entry, so auto-tagging does not add it back. */
export function renameNoteTag(note: NoteSnapshot, oldName: string, newName: string): NoteSnapshot {
  return addUserTag(dismissTag(note, oldName), newName);
}

function findTag(note: NoteSnapshot, name: string): NoteTag | undefined {
  return note.tags.find((tag) => getTagKey(tag.name) === getTagKey(name));
}

function putTag(note: NoteSnapshot, newTag: NoteTag): NoteSnapshot {
  const existingTag = findTag(note, newTag.name);
  const tags = existingTag
    ? note.tags.map((tag) => (tag === existingTag ? newTag : tag))
    : [...note.tags, newTag];
  return { ...note, tags };
}
