import { asc, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { ContentSource } from '../../domain/note/noteSnapshot';
import { getTagKey } from '../../domain/tag/noteTags';
import type { Connection } from '../database';
import { notesTable, noteTagsTable, tagsTable } from './noteSchema';

export interface TagSummary {
  name: string;
  category: string | null;
  source: ContentSource;
  /** Active and archived notes. */
  noteCount: number;
  activeNoteCount: number;
}

/** Returns the tags of notes that are neither trashed nor private, most used first. */
export function selectTags(connection: Connection): Promise<TagSummary[]> {
  const noteCount = sql<number>`count(*)`;
  return connection
    .select({
      name: tagsTable.name,
      category: tagsTable.category,
      source: tagsTable.source,
      noteCount,
      activeNoteCount: sql<number>`sum(${notesTable.state} = 'active')`,
    })
    .from(noteTagsTable)
    .innerJoin(tagsTable, eq(tagsTable.id, noteTagsTable.tagId))
    .innerJoin(notesTable, eq(notesTable.rowId, noteTagsTable.noteRowId))
    .where(sql`${notesTable.state} != 'trashed' AND NOT ${notesTable.isPrivate}`)
    .groupBy(noteTagsTable.tagId)
    .orderBy(desc(noteCount), asc(tagsTable.key));
}

/** Returns the stored spelling of the tag called `name` in any letter case. */
export async function selectTagName(connection: Connection, name: string): Promise<string | null> {
  const [tag] = await connection
    .select({ name: tagsTable.name })
    .from(tagsTable)
    .where(eq(tagsTable.key, getTagKey(name)));
  return tag?.name ?? null;
}

/** A condition on `notesTable`. */
export function hasTag(name: string): SQL {
  return sql`EXISTS (
    SELECT 1 FROM note_tags
    WHERE note_tags.note_row_id = notes.row_id
      AND note_tags.tag_id = (SELECT tags.id FROM tags WHERE tags.key = ${getTagKey(name)}))`;
}
