import { desc, eq, lt } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  NoteVersion,
  NoteVersionSummary,
  VersionReason,
} from '../../domain/history/noteVersion';
import { getContentText, getNoteText, isTextBlank } from '../../domain/note/note';
import type { NoteSnapshot, NoteText, Timestamp } from '../../domain/note/noteSnapshot';
import { truncateText } from '../../domain/utils/text';
import type { Connection } from '../database';
import { splitIntoBatches } from '../sqlExpressions';

const EXCERPT_LENGTH = 160;

const noteVersionsTable = sqliteTable('note_versions', {
  id: integer('id').primaryKey(),
  noteId: text('note_id').notNull(),
  reason: text('reason').$type<VersionReason>().notNull(),
  replacedAt: integer('replaced_at').notNull(),
  excerpt: text('excerpt').notNull(),
  text: text('text', { mode: 'json' }).$type<NoteText>().notNull(),
});

export interface ReplacedNote {
  note: NoteSnapshot;
  reason: VersionReason;
}

/** Skips notes without text. */
export async function insertVersions(
  connection: Connection,
  replacedNotes: ReplacedNote[],
  replacedAt: Timestamp,
): Promise<void> {
  const rows = replacedNotes
    .filter(({ note }) => !isTextBlank(note))
    .map(({ note, reason }) => ({
      noteId: note.id,
      reason,
      replacedAt,
      excerpt: truncateText(getContentText(note).trim() || note.title, EXCERPT_LENGTH).replace(
        /\s+/g,
        ' ',
      ),
      text: getNoteText(note),
    }));
  for (const batch of splitIntoBatches(rows))
    await connection.insert(noteVersionsTable).values(batch);
}

/** Newest first. */
export function selectVersionSummaries(
  connection: Connection,
  noteId: string,
): Promise<NoteVersionSummary[]> {
  const { id, reason, replacedAt, excerpt } = noteVersionsTable;
  return connection
    .select({ id, reason, replacedAt, excerpt })
    .from(noteVersionsTable)
    .where(eq(noteVersionsTable.noteId, noteId))
    .orderBy(desc(id));
}

export async function selectVersion(
  connection: Connection,
  versionId: number,
): Promise<NoteVersion> {
  const [version] = await connection
    .select()
    .from(noteVersionsTable)
    .where(eq(noteVersionsTable.id, versionId));
  if (!version) throw new Error(`note version ${versionId} does not exist`);
  return version;
}

export async function deleteVersionsBefore(
  connection: Connection,
  replacedAt: Timestamp,
): Promise<void> {
  await connection.delete(noteVersionsTable).where(lt(noteVersionsTable.replacedAt, replacedAt));
}
