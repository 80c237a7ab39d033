import { and, asc, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { NotePreview } from '../../domain/note/notePreview';
import { parseSearchTerms } from '../../domain/search/searchText';
import { countCodePoints } from '../../domain/text';
import type { Connection } from '../database';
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
  const terms = parseSearchTerms(query.text);
  const orderBy = [...SORT_COLUMNS[query.sort], desc(notesTable.updatedAt), asc(notesTable.rowId)];
  // Sorting row ids first limits the work on previews and snippets to one page.
  const pageRowIds = connection
    .select({ rowId: notesTable.rowId })
    .from(notesTable)
    .where(buildCondition(query, terms))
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

/** Quotes `term` as an FTS5 string, in which no character is an operator. */
export function quoteSearchTerm(term: string): string {
  return `"${term.replace(/"/g, '""')}"`;
}

export function isIndexedTerm(term: string): boolean {
  return countCodePoints(term) >= MIN_INDEXED_TERM_LENGTH;
}

function buildCondition({ tagName, hasReminder }: SearchQuery, terms: string[]): SQL | undefined {
  const matchExpression = terms.filter(isIndexedTerm).map(quoteSearchTerm).join(' ');
  const shortTerms = terms.filter((term) => !isIndexedTerm(term));
  return and(
    sql`notes.state != 'trashed'`,
    hasReminder ? sql`notes.has_reminder` : undefined,
    tagName ? hasTag(tagName) : undefined,
    matchExpression
      ? sql`notes.row_id IN (SELECT rowid FROM search_index WHERE search_index MATCH ${matchExpression})`
      : undefined,
    ...shortTerms.map(
      (term) =>
        sql`(SELECT instr(normalized_text, ${term}) FROM search_texts WHERE note_row_id = notes.row_id)`,
    ),
  );
}

function buildSnippet(terms: string[]): SQL<string> {
  const titleLength = sql`instr(normalized_text || char(10), char(10))`;
  return sql`(
    SELECT coalesce(
      iif(min(position) > ${SNIPPET_PREFIX_LENGTH + 1}, '…', '') ||
        substr(display_text, ${titleLength} + max(1, min(position) - ${SNIPPET_PREFIX_LENGTH}), ${SNIPPET_LENGTH}),
      '')
    FROM (
      SELECT nullif(instr(substr(normalized_text, ${titleLength} + 1), value), 0) AS position
      FROM json_each(${JSON.stringify(terms)})))`;
}

/** Joins lines, and drops the part of a word that a snippet starts in. */
function formatSnippet(snippet: string): string {
  return snippet
    .replace(/\s+/g, ' ')
    .replace(/^…\S{0,16} /, '…')
    .trim();
}
