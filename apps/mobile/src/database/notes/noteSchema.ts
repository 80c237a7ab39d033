import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { NotePreview } from '../../domain/note/notePreview';
import type { ContentSource, NoteLifecycleState } from '../../domain/note/noteSnapshot';

/** The columns that lists filter and sort by. Rows are narrow, so that a scan reads few pages. */
export const notesTable = sqliteTable('notes', {
  rowId: integer('row_id').primaryKey(),
  id: text('id').notNull(),
  state: text('state').$type<NoteLifecycleState>().notNull(),
  isPinned: integer('is_pinned', { mode: 'boolean' }).notNull(),
  hasReminder: integer('has_reminder', { mode: 'boolean' }).notNull(),
  colourIndex: integer('colour_index').notNull(),
  titleSortKey: text('title_sort_key').notNull(),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
  trashedAt: integer('trashed_at'),
});

export const noteContentsTable = sqliteTable('note_contents', {
  noteRowId: integer('note_row_id').primaryKey(),
  preview: text('preview', { mode: 'json' }).$type<NotePreview>().notNull(),
  /** The `NoteSnapshot` as JSON. Every other note column and table derives from it. */
  snapshot: text('snapshot').notNull(),
});

export const tagsTable = sqliteTable('tags', {
  id: integer('id').primaryKey(),
  key: text('key').notNull(),
  name: text('name').notNull(),
  category: text('category'),
  source: text('source').$type<ContentSource>().notNull(),
});

export const noteTagsTable = sqliteTable('note_tags', {
  noteRowId: integer('note_row_id').notNull(),
  tagId: integer('tag_id').notNull(),
  /** The note's state, or null if it is trashed or private. It lets tags be counted without a join. */
  listedState: text('listed_state').$type<NoteLifecycleState>(),
});

/** The content table of the FTS5 table `search_index`. Both texts have the same offsets. */
export const searchTextsTable = sqliteTable('search_texts', {
  noteRowId: integer('note_row_id').primaryKey(),
  normalizedText: text('normalized_text').notNull(),
  displayText: text('display_text').notNull(),
});
