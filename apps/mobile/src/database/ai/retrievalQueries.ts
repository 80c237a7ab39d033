import { and, desc, eq, ne, type SQL, sql } from 'drizzle-orm';

import type { IndexedNote } from '../../domain/retrieval/passageRanking';
import type { Connection } from '../database';
import { noteContentsTable, notesTable, searchTextsTable } from '../notes/noteSchema';
import { containsTerm, isIndexedTerm, quoteSearchTerm } from '../notes/searchQueries';
import { isOneOf } from '../sqlExpressions';

export type PrefixMatch = [rowId: number, titleMatchCount: 0 | 1];

/** A prefix this short occurs inside too many unrelated words, as "car" does in "scarf". */
const SHORT_ASCII_PREFIX = /^[a-z0-9]{1,3}$/;

/** Returns the notes outside the trash that contain `prefix`. A private note has no indexed text. */
export async function selectPrefixMatches(
  connection: Connection,
  prefix: string,
): Promise<PrefixMatch[]> {
  const matchingRowIds = isIndexedTerm(prefix)
    ? sql`SELECT rowid FROM search_index WHERE search_index MATCH ${quoteSearchTerm(prefix)}`
    : sql`SELECT note_row_id FROM search_texts WHERE instr(normalized_text, ${prefix})`;
  const startsWord = sql`(SELECT ' ' || normalized_text GLOB ${`*[^a-z0-9]${prefix}*`}
    FROM search_texts WHERE note_row_id = notes.row_id)`;
  // One JSON value crosses the native boundary much faster than thousands of rows.
  const [row] = await connection
    .select({
      json: sql<string>`json_group_array(json_array(row_id, instr(title_sort_key, ${prefix}) > 0))`,
    })
    .from(notesTable)
    .where(
      and(
        sql`notes.row_id IN (${matchingRowIds})`,
        ne(notesTable.state, 'trashed'),
        SHORT_ASCII_PREFIX.test(prefix) ? startsWord : containsTerm(prefix),
      ),
    );
  return JSON.parse(row?.json ?? '[]') as PrefixMatch[];
}

/** The latest modified comes first. */
export function selectIndexedNotes(
  connection: Connection,
  rowIds: number[],
): Promise<IndexedNote[]> {
  return selectLatestNotes(connection, rowIds.length, isOneOf(notesTable.rowId, rowIds));
}

/** Leaves out trashed notes and those without indexed text, which includes private ones. */
export function selectLatestNotes(
  connection: Connection,
  limit: number,
  condition?: SQL,
): Promise<IndexedNote[]> {
  const { displayText, normalizedText } = searchTextsTable;
  const doneItemTexts = sql`(SELECT json_group_array(value ->> 'text')
    FROM json_each(snapshot, '$.checklistItems') WHERE value ->> 'done')`.mapWith(
    (json: string) => JSON.parse(json) as string[],
  );
  return connection
    .select({ preview: noteContentsTable.preview, displayText, normalizedText, doneItemTexts })
    .from(notesTable)
    .innerJoin(noteContentsTable, eq(noteContentsTable.noteRowId, notesTable.rowId))
    .innerJoin(searchTextsTable, eq(searchTextsTable.noteRowId, notesTable.rowId))
    .where(and(condition, ne(notesTable.state, 'trashed'), ne(normalizedText, '')))
    .orderBy(desc(notesTable.updatedAt))
    .limit(limit);
}
