import { deriveId } from '../deriveId';
import { linkWebAddresses } from '../html/linkWebAddresses';
import {
  convertLinesToBlocks,
  createTextLine,
  getLineText,
  type TextLine,
} from '../html/textLines';
import { createBlankNote, getContentText } from '../note/note';
import { MAX_TAG_NAME_LENGTH, MAX_TITLE_LENGTH } from '../note/noteLimits';
import type { NoteSnapshot, NoteTag, NoteText, Timestamp } from '../note/noteSnapshot';
import { createUserReminder } from '../reminder/reminderEdits';
import { spellOutLinks } from '../richText/links';
import { createDocument, getPlainText } from '../richText/richText';
import { getTagKey, normalizeTagName } from '../tag/noteTags';
import { truncateText } from '../text';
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
    ...buildNoteText(parsedNote, id),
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

function buildNoteText(parsedNote: ParsedNote, noteId: string): Omit<NoteText, 'conversionId'> {
  const contentLines = parsedNote.details
    ? parsedNote.lines
    : trimBlankLines(parsedNote.lines).map(trimLineEnd).map(linkWebAddresses);
  const textLines = contentLines.filter(hasText);
  const isChecklist =
    textLines.length > 0
      ? textLines.every(({ isChecked }) => isChecked !== null)
      : (parsedNote.isChecklist ?? false);

  const fullTitle = parsedNote.title
    .split(/[\r\n]+/)
    .map((part) => part.trim())
    .join(' ')
    .trim();
  const title = truncateText(fullTitle, MAX_TITLE_LENGTH);
  const titleLines = title === fullTitle ? [] : [createTextLine(fullTitle)];
  if (!isChecklist) {
    return {
      title,
      isChecklist,
      body: createDocument(convertLinesToBlocks([...titleLines, ...contentLines])),
      checklistItems: [],
    };
  }
  const checklistItems = [...titleLines, ...textLines].map(({ inlineNodes, isChecked }, order) => ({
    id: deriveId(noteId, 'item', order),
    text: getPlainText(spellOutLinks({ type: 'paragraph', content: inlineNodes }))
      .replace(/\n/g, ' ')
      .trim(),
    done: isChecked ?? false,
    order,
  }));
  return { title, isChecklist, body: createDocument(), checklistItems };
}

function hasText(line: TextLine): boolean {
  return getLineText(line).trim() !== '';
}

function trimLineEnd(line: TextLine): TextLine {
  const lastNode = line.inlineNodes.at(-1);
  if (lastNode?.text === undefined) return line;
  const inlineNodes = line.inlineNodes.slice(0, -1);
  const text = lastNode.text.trimEnd();
  return {
    ...line,
    inlineNodes: text === '' ? inlineNodes : [...inlineNodes, { ...lastNode, text }],
  };
}

function trimBlankLines(lines: TextLine[]): TextLine[] {
  const textFlags = lines.map(hasText);
  return lines.slice(Math.max(0, textFlags.indexOf(true)), textFlags.lastIndexOf(true) + 1);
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
