import { sql } from 'drizzle-orm';

import {
  buildNotePreview,
  getPreviewHeading,
  type NotePreview,
} from '../../domain/note/notePreview';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { NOTE_COLOURS } from '../../domain/note/noteStyle';
import type { SerializedNote } from '../../domain/note/noteValidation';
import { getSearchableText, normalizeSearchText } from '../../domain/search/searchText';
import type { Connection } from '../database';
import { getExcludedValue, isOneOf, splitIntoBatches } from '../sqlExpressions';
import { noteContentsTable, notesTable, searchTextsTable } from './noteSchema';
import { deleteUnusedTags, replaceNoteTags } from './tagWrites';

export interface NoteWrite extends SerializedNote {
  previous: NoteSnapshot | null;
}

export interface StoredNoteWrite extends NoteWrite {
  rowId: number;
  preview: NotePreview;
}

/** Stores each snapshot with its list row, search text and tags. */
export async function upsertNotes(connection: Connection, writes: NoteWrite[]): Promise<void> {
  for (const batch of splitIntoBatches(writes)) {
    const storedWrites = await upsertListRows(connection, batch);
    await upsertContents(connection, storedWrites);
    await upsertSearchTexts(connection, storedWrites);
    await replaceNoteTags(connection, storedWrites);
  }
}

export async function deleteNoteRows(connection: Connection, noteIds: string[]): Promise<void> {
  await connection.delete(notesTable).where(isOneOf(notesTable.id, noteIds));
  await deleteUnusedTags(connection);
}

async function upsertListRows(
  connection: Connection,
  writes: NoteWrite[],
): Promise<StoredNoteWrite[]> {
  const writesById = new Map(
    writes.map((write) => [write.note.id, { ...write, preview: buildNotePreview(write.note) }]),
  );
  const rows = await connection
    .insert(notesTable)
    .values([...writesById.values()].map(({ preview }) => buildListRow(preview)))
    .onConflictDoUpdate({
      target: notesTable.id,
      set: {
        state: getExcludedValue(notesTable.state),
        isPinned: getExcludedValue(notesTable.isPinned),
        hasReminder: getExcludedValue(notesTable.hasReminder),
        colourIndex: getExcludedValue(notesTable.colourIndex),
        titleSortKey: getExcludedValue(notesTable.titleSortKey),
        createdAt: getExcludedValue(notesTable.createdAt),
        updatedAt: getExcludedValue(notesTable.updatedAt),
        trashedAt: getExcludedValue(notesTable.trashedAt),
      },
    })
    .returning({ id: notesTable.id, rowId: notesTable.rowId });
  // SQLite does not guarantee the order of RETURNING rows.
  return rows.flatMap(({ id, rowId }) => {
    const write = writesById.get(id);
    return write ? [{ ...write, rowId }] : [];
  });
}

function buildListRow(preview: NotePreview): typeof notesTable.$inferInsert {
  const { id, state, isPinned, createdAt, updatedAt, trashedAt } = preview;
  return {
    id,
    state,
    isPinned,
    createdAt,
    updatedAt,
    trashedAt,
    hasReminder: preview.reminders.length > 0,
    colourIndex: NOTE_COLOURS.indexOf(preview.colour),
    // Padded numbers sort "Lecture 2" before "Lecture 10".
    titleSortKey: normalizeSearchText(getPreviewHeading(preview)).replace(/\d+/g, (digits) =>
      digits.padStart(10, '0'),
    ),
  };
}

async function upsertContents(connection: Connection, writes: StoredNoteWrite[]): Promise<void> {
  const { noteRowId, preview, snapshot } = noteContentsTable;
  await connection
    .insert(noteContentsTable)
    .values(
      writes.map((write) => ({
        noteRowId: write.rowId,
        preview: write.preview,
        snapshot: write.json,
      })),
    )
    .onConflictDoUpdate({
      target: noteRowId,
      set: { preview: getExcludedValue(preview), snapshot: getExcludedValue(snapshot) },
    });
}

async function upsertSearchTexts(connection: Connection, writes: StoredNoteWrite[]): Promise<void> {
  const rows = writes.map(({ rowId, note }) => {
    const text = getSearchableText(note);
    return { noteRowId: rowId, displayText: text, normalizedText: normalizeSearchText(text) };
  });
  const { noteRowId, displayText, normalizedText } = searchTextsTable;
  await connection
    .insert(searchTextsTable)
    .values(rows)
    .onConflictDoUpdate({
      target: noteRowId,
      set: {
        displayText: getExcludedValue(displayText),
        normalizedText: getExcludedValue(normalizedText),
      },
      setWhere: sql`${displayText} != ${getExcludedValue(displayText)}`,
    });
}
