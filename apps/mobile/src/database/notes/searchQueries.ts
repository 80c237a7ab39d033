import { and, asc, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { NotePreview } from '../../domain/note/notePreview';
import { parseSearchTerms } from '../../domain/search/searchText';
import { countCodePoints } from '../../domain/utils/text';
import type { Connection } from '../database';
import { isOneOf } from '../sqlExpressions';
import type { PageRange } from './noteQueries';
import { noteContentsTable, notesTable, searchTextsTable } from './noteSchema';
import { hasTag } from './tagQueries';

export type SearchSort = 'modified' | 'title' | 'colour';

export interface SearchQuery {
  text: string;
  tagName: string | null;
  hasReminder: boolean;
  sort: SearchSort;
}

export interface SearchResult extends NotePreview {
  /** One line of text around the first match after the title; empty if only the title matches. */
  snippet: string;
}

/** The trigram index cannot match a shorter term. */
const MIN_INDEXED_TERM_LENGTH = 3;
const MAX_INDEXED_TERM_LENGTH = 16;
/** Keeps a pasted page of text within SQLite's limit on expression depth. */
const MAX_TERM_COUNT = 64;
const MAX_SORTED_MATCH_COUNT = 400;
const SNIPPET_PREFIX_LENGTH = 32;
const SNIPPET_LENGTH = 180;

const SORT_COLUMNS: Record<SearchSort, SQL[]> = {
  modified: [],
  title: [asc(notesTable.titleSortKey)],
  colour: [asc(notesTable.colourIndex)],
};

/** Finds active and archived notes that contain every term of `query.text`. */
export async function selectSearchResults(
  connection: Connection,
  query: SearchQuery,
  range: PageRange,
): Promise<SearchResult[]> {
  const terms = parseSearchTerms(query.text).slice(0, MAX_TERM_COUNT);
  const orderBy = [...SORT_COLUMNS[query.sort], desc(notesTable.updatedAt), asc(notesTable.rowId)];
  // Sorting row ids first limits the work on previews and snippets to one page.
  const pageRowIds = connection
    .select({ rowId: notesTable.rowId })
    .from(notesTable)
    .where(
      and(
        sql`notes.state != 'trashed'`,
        query.hasReminder ? sql`notes.has_reminder` : undefined,
        query.tagName ? hasTag(query.tagName) : undefined,
        await narrowByIndex(connection, terms),
        ...terms.map(containsTerm),
      ),
    )
    .orderBy(...orderBy)
    .limit(range.limit)
    .offset(range.offset);
  const rows = await connection
    .select({ preview: noteContentsTable.preview, snippet: buildSnippet(terms) })
    .from(notesTable)
    .innerJoin(noteContentsTable, eq(noteContentsTable.noteRowId, notesTable.rowId))
    .innerJoin(searchTextsTable, eq(searchTextsTable.noteRowId, notesTable.rowId))
    .where(sql`${notesTable.rowId} IN ${pageRowIds}`)
    .orderBy(...orderBy);
  return rows.map(({ preview, snippet }) => ({ ...preview, snippet: formatSnippet(snippet) }));
}

/**
 * Quotes each trigram of `term` as an FTS5 string, in which no character is an operator. The index
 * stores no positions, so a match must be confirmed with `containsTerm`.
 */
export function quoteSearchTerm(term: string): string {
  const characters = Array.from(term).slice(0, MAX_INDEXED_TERM_LENGTH);
  return characters
    .slice(MIN_INDEXED_TERM_LENGTH - 1)
    .map((_, index) => characters.slice(index, index + MIN_INDEXED_TERM_LENGTH).join(''))
    .map((trigram) => `"${trigram.replace(/"/g, '""')}"`)
    .join(' ');
}

export function isIndexedTerm(term: string): boolean {
  return countCodePoints(term) >= MIN_INDEXED_TERM_LENGTH;
}

/**
 * Few index matches are sorted directly. With many, reading notes in sort order fills a page
 * sooner than the index can list them all.
 */
async function narrowByIndex(connection: Connection, terms: string[]): Promise<SQL | undefined> {
  const matchExpression = terms.filter(isIndexedTerm).map(quoteSearchTerm).join(' ');
  if (matchExpression === '') return undefined;

  const [rowIdsJson] = await connection.get<[string]>(sql`
    SELECT json_group_array(rowid) FROM (
      SELECT rowid FROM search_index WHERE search_index MATCH ${matchExpression}
      LIMIT ${MAX_SORTED_MATCH_COUNT + 1})`);
  const rowIds = JSON.parse(rowIdsJson) as number[];
  const isSelective = rowIds.length <= MAX_SORTED_MATCH_COUNT;
  return isSelective ? isOneOf(notesTable.rowId, rowIds) : undefined;
}

/** A condition on `notesTable`. */
export function containsTerm(term: string): SQL {
  return sql`(SELECT instr(normalized_text, ${term}) FROM search_texts WHERE note_row_id = notes.row_id)`;
}

/** Uses the first of `terms` that occurs after the title line. */
function buildSnippet(terms: string[]): SQL<string> {
  const titleLength = sql`nullif(instr(normalized_text, char(10)), 0)`;
  const snippets = terms.map(
    (term) => sql`(
      SELECT iif(position > ${SNIPPET_PREFIX_LENGTH + 1}, '…', '') ||
        substr(display_text, ${titleLength} + max(1, position - ${SNIPPET_PREFIX_LENGTH}), ${SNIPPET_LENGTH})
      FROM (SELECT nullif(instr(substr(normalized_text, ${titleLength} + 1), ${term}), 0) AS position))`,
  );
  return terms.length === 0 ? sql`''` : sql`coalesce(${sql.join(snippets, sql`, `)}, '')`;
}

/** Joins lines, and drops the part of a word that a snippet starts in. */
function formatSnippet(snippet: string): string {
  return snippet
    .replace(/\n+/g, ' ')
    .replace(/^…\S{0,16} /, '…')
    .trim();
}
