import { and, asc, count, desc, eq, gt, lte, type SQL } from 'drizzle-orm';

import type { NotePreview } from '../../domain/note/notePreview';
import type { NoteLifecycleState, NoteSnapshot, Timestamp } from '../../domain/note/noteSnapshot';
import type { Connection } from '../database';
import { isOneOf } from '../sqlExpressions';
import { noteContentsTable, notesTable } from './noteSchema';
import { hasTag } from './tagQueries';

export interface PageRange {
  offset: number;
  limit: number;
}

export interface NoteFilter {
  state?: NoteLifecycleState;
  tagName?: string | null;
  trashedBefore?: Timestamp;
}

interface PreviewQuery {
  where: SQL | undefined;
  orderBy?: SQL[];
  range?: PageRange;
}

const ALL_ROWS: PageRange = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

/** Returns the previews of the rows of `notesTable` that match `where`. */
export async function selectPreviews(
  connection: Connection,
  { where, orderBy = [], range = ALL_ROWS }: PreviewQuery,
): Promise<NotePreview[]> {
  const rows = await connection
    .select({ preview: noteContentsTable.preview })
    .from(notesTable)
    .innerJoin(noteContentsTable, eq(noteContentsTable.noteRowId, notesTable.rowId))
    .where(where)
    .orderBy(...orderBy)
    .limit(range.limit)
    .offset(range.offset);
  return rows.map((row) => row.preview);
}

/** Pinned notes first, then the latest modified; in the trash, the latest trashed. */
export function selectListPage(
  connection: Connection,
  filter: NoteFilter,
  range: PageRange,
): Promise<NotePreview[]> {
  const orderBy =
    filter.state === 'trashed'
      ? [desc(notesTable.trashedAt)]
      : [desc(notesTable.isPinned), desc(notesTable.updatedAt)];
  return selectPreviews(connection, {
    where: buildCondition(filter),
    orderBy: [...orderBy, asc(notesTable.rowId)],
    range,
  });
}

export async function selectNoteIds(connection: Connection, filter: NoteFilter): Promise<string[]> {
  const rows = await connection
    .select({ id: notesTable.id })
    .from(notesTable)
    .where(buildCondition(filter));
  return rows.map((row) => row.id);
}

export async function selectNoteCount(connection: Connection, filter: NoteFilter): Promise<number> {
  const [row] = await connection
    .select({ noteCount: count() })
    .from(notesTable)
    .where(buildCondition(filter));
  return row?.noteCount ?? 0;
}

/** Missing notes have no entry. */
export async function selectSnapshotsById(
  connection: Connection,
  noteIds: readonly string[],
): Promise<Map<string, NoteSnapshot>> {
  const notes = await selectSnapshots(connection, isOneOf(notesTable.id, noteIds), noteIds.length);
  return new Map(notes.map((note) => [note.id, note]));
}

export function selectSnapshotsAfter(
  connection: Connection,
  noteId: string,
  limit: number,
): Promise<NoteSnapshot[]> {
  return selectSnapshots(connection, gt(notesTable.id, noteId), limit);
}

async function selectSnapshots(
  connection: Connection,
  where: SQL,
  limit: number,
): Promise<NoteSnapshot[]> {
  const rows = await connection
    .select({ snapshot: noteContentsTable.snapshot })
    .from(notesTable)
    .innerJoin(noteContentsTable, eq(noteContentsTable.noteRowId, notesTable.rowId))
    .where(where)
    .orderBy(notesTable.id)
    .limit(limit);
  return rows.map((row) => JSON.parse(row.snapshot) as NoteSnapshot);
}

function buildCondition({ state, tagName, trashedBefore }: NoteFilter): SQL | undefined {
  return and(
    state ? eq(notesTable.state, state) : undefined,
    tagName ? hasTag(tagName) : undefined,
    trashedBefore === undefined ? undefined : lte(notesTable.trashedAt, trashedBefore),
  );
}
