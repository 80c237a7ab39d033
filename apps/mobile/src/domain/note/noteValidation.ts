import type { RichTextNode } from '../richText/richText';
import { UserFacingError } from '../userFacingError';
import { countCodePoints, countUtf8Bytes } from '../utils/text';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_BODY_DEPTH,
  MAX_NOTE_BYTES,
  MAX_TAG_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from './noteLimits';
import type { NoteSnapshot } from './noteSnapshot';

export class NoteLimitError extends UserFacingError {
  override name = 'NoteLimitError';
}

/** `JSON.stringify` writes NUL characters and lone surrogates as escapes, and valid pairs as they are. */
const INVALID_CHARACTER_ESCAPE = /\\u(0000|d[89a-f])/;
const SURROGATE_PAIR_OR_INVALID_CHARACTER = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/** Replaces NUL characters and lone surrogates, which SQLite and the server cannot store, with U+FFFD. */
export function sanitizeText(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_INVALID_CHARACTER, (match) =>
    match.length === 2 ? match : '\ufffd',
  );
}

export interface SerializedNote {
  note: NoteSnapshot;
  json: string;
}

/** Returns the note with every string sanitized, and its stored form. */
export function serializeNote(note: NoteSnapshot): SerializedNote {
  const json = JSON.stringify(note);
  if (!INVALID_CHARACTER_ESCAPE.test(json)) return { note, json };
  const sanitizedNote = JSON.parse(json, (_key, value: unknown) =>
    typeof value === 'string' ? sanitizeText(value) : value,
  ) as NoteSnapshot;
  return { note: sanitizedNote, json: JSON.stringify(sanitizedNote) };
}

/** Throws a `NoteLimitError` that names the first limit that `note` exceeds. */
export function assertNoteWithinLimits(
  { note, json }: SerializedNote,
  previous: NoteSnapshot | null,
): void {
  if (countCodePoints(note.title) > MAX_TITLE_LENGTH) {
    throw new NoteLimitError(`A title can have up to ${MAX_TITLE_LENGTH} characters.`);
  }
  if (note.tags.some((tag) => countCodePoints(tag.name) > MAX_TAG_NAME_LENGTH)) {
    throw new NoteLimitError(`A tag can have up to ${MAX_TAG_NAME_LENGTH} characters.`);
  }
  if (note.attachments.length > MAX_ATTACHMENT_COUNT) {
    throw new NoteLimitError(`A note can have up to ${MAX_ATTACHMENT_COUNT} attachments.`);
  }
  if (exceedsDepth(note.body, MAX_BODY_DEPTH)) {
    throw new NoteLimitError('A list in this note is indented too many levels deep.');
  }
  // A merge can leave a note above the limit. It can still be shortened, restyled and trashed.
  if (
    countUtf8Bytes(json) > MAX_NOTE_BYTES &&
    (!previous || countContentBytes(note) > countContentBytes(previous))
  ) {
    throw new NoteLimitError('This note is over the 2 MB limit. Move some of it to another note.');
  }
}

function exceedsDepth(node: RichTextNode, maxDepth: number): boolean {
  return (
    maxDepth === 0 || (node.content?.some((child) => exceedsDepth(child, maxDepth - 1)) ?? false)
  );
}

function countContentBytes(note: NoteSnapshot): number {
  const { title, body, checklistItems, tags, reminders, attachments, aiResults } = note;
  return countUtf8Bytes(
    JSON.stringify([title, body, checklistItems, tags, reminders, attachments, aiResults]),
  );
}
