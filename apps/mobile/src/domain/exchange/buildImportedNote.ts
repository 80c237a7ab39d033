import { deriveId } from '../deriveId';
import { getLineText, hasText } from '../html/textLines';
import { createBlankNote, getContentText } from '../note/note';
import { MAX_TAG_NAME_LENGTH } from '../note/noteLimits';
import type { NoteSnapshot, NoteTag, Timestamp } from '../note/noteSnapshot';
import { createUserReminder } from '../reminder/reminderEdits';
import { getTagKey, normalizeTagName } from '../tag/noteTags';
import { truncateText } from '../utils/text';
import { buildImportedText } from './buildImportedText';
import type { ParsedNote } from './parsedNote';

/** Equal content gives an equal id on every device, so a repeated import adds nothing. */
export function deriveContentId({
  title,
  lines,
  createdAt,
  updatedAt,
  attachments,
}: ParsedNote): string {
  return deriveId(
    'import',
    title,
    createdAt ?? updatedAt ?? 0,
    lines
      .filter(hasText)
      .map((line) => `${line.isChecked ?? ''}${getLineText(line).trimEnd()}`)
      .join('\n'),
    attachments.map(({ fields }) => `${fields.fileName} ${fields.sizeBytes}`).join('\n'),
  );
}

/** Whether `importedNote` has text that `storedNote`, from which it was exported, never had. */
export function hasNewerText(importedNote: NoteSnapshot, storedNote: NoteSnapshot): boolean {
  const getCharacters = (note: NoteSnapshot): string =>
    (note.title + getContentText(note)).replace(/\s+/g, '');
  return (
    importedNote.updatedAt >= storedNote.updatedAt &&
    getCharacters(importedNote) !== getCharacters(storedNote)
  );
}

/** Returns the note without its attachments. */
export function buildImportedNote(
  parsedNote: ParsedNote,
  id: string,
  now: Timestamp,
): NoteSnapshot {
  const {
    colour = 'white',
    state = 'active',
    isPinned = false,
    isPrivate = false,
    reminderTimes = [],
    details,
  } = parsedNote;
  const updatedAt = Math.min(parsedNote.updatedAt ?? parsedNote.createdAt ?? now, now);
  const futureReminders = [...new Set(reminderTimes)]
    .filter((fireAt) => fireAt > now)
    .map((fireAt) =>
      createUserReminder(deriveId(id, 'reminder', fireAt), { fireAt, repeat: 'none' }),
    );
  return {
    ...createBlankNote(id, now),
    reminders: futureReminders,
    ...details,
    ...buildImportedText(parsedNote, id),
    id,
    colour,
    state,
    // The 30 days in the trash start now, or an old note would be purged at once.
    trashedAt: state === 'trashed' ? now : null,
    isPinned,
    isPrivate,
    createdAt: Math.min(parsedNote.createdAt ?? updatedAt, now),
    updatedAt,
    tags: buildTags(parsedNote),
    attachments: [],
  };
}

/** The names decide which tags show; an Inkfold export adds their sources and its dismissed tags. */
function buildTags({ tagNames, details }: ParsedNote): NoteTag[] {
  const names = tagNames
    .map((name) => truncateText(normalizeTagName(name), MAX_TAG_NAME_LENGTH).trim())
    .filter(Boolean);
  const keys = new Set(names.map(getTagKey));
  const exportedTags = (details?.tags ?? []).filter(
    (tag) => tag.isDismissed !== keys.has(getTagKey(tag.name)),
  );
  const tagsByKey = new Map(exportedTags.map((tag) => [getTagKey(tag.name), tag]));
  for (const name of names) {
    if (!tagsByKey.has(getTagKey(name)))
      tagsByKey.set(getTagKey(name), { name, category: null, source: 'user', isDismissed: false });
  }
  return [...tagsByKey.values()];
}
