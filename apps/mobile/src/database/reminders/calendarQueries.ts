import { and, asc, gte, inArray, lt, ne, type SQL, sql } from 'drizzle-orm';

import type { NotePreview } from '../../domain/note/notePreview';
import type { Timestamp } from '../../domain/note/noteSnapshot';
import type { TimeRange } from '../../domain/reminder/occurrences';
import type { Connection } from '../database';
import { selectPreviews } from '../notes/noteQueries';
import { notesTable } from '../notes/noteSchema';
import { reminderRangesTable } from './reminderSchema';

/** Returns the notes that may have a reminder occurrence in the range. */
export function selectNotesWithReminders(
  connection: Connection,
  { start, end }: TimeRange,
): Promise<NotePreview[]> {
  const { noteId, firstFireAt, lastFireAt } = reminderRangesTable;
  const noteIds = connection
    .select({ noteId })
    .from(reminderRangesTable)
    .where(and(gte(lastFireAt, start), lt(firstFireAt, end)));
  return selectPreviews(connection, {
    where: inArray(notesTable.id, noteIds),
    orderBy: [asc(notesTable.id)],
  });
}

export function selectNotesCreatedIn(
  connection: Connection,
  { start, end }: TimeRange,
  limit: number,
): Promise<NotePreview[]> {
  return selectPreviews(connection, {
    where: isCreatedBetween(start, end),
    orderBy: [asc(notesTable.createdAt)],
    range: { offset: 0, limit },
  });
}

/** Returns the start of each of `days` on which a note was created, with one index seek per day. */
export async function selectDaysWithNotes(
  connection: Connection,
  days: TimeRange[],
): Promise<Timestamp[]> {
  const dayStart = sql`day.value ->> 'start'`;
  const condition = isCreatedBetween(dayStart, sql`day.value ->> 'end'`);
  const rows = await connection.values<[Timestamp]>(sql`
    SELECT ${dayStart} FROM json_each(${JSON.stringify(days)}) AS day
    WHERE EXISTS (SELECT 1 FROM ${notesTable} WHERE ${condition})`);
  return rows.map(([start]) => start);
}

function isCreatedBetween(start: Timestamp | SQL, end: Timestamp | SQL): SQL | undefined {
  const { createdAt, state } = notesTable;
  return and(gte(createdAt, start), lt(createdAt, end), ne(state, 'trashed'));
}
