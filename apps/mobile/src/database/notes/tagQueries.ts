import { asc, count, desc, eq, gt, type SQL, sql } from 'drizzle-orm';

import type { ContentSource } from '../../domain/note/noteSnapshot';
import { getTagKey } from '../../domain/tag/noteTags';
import type { Connection } from '../database';
import { noteTagsTable, tagsTable } from './noteSchema';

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
  const counts = connection
    .select({
      tagId: noteTagsTable.tagId,
      noteCount: count(noteTagsTable.listedState).as('note_count'),
      activeNoteCount: sql<number>`sum(${noteTagsTable.listedState} = 'active')`.as(
        'active_note_count',
      ),
    })
    .from(noteTagsTable)
    .groupBy(noteTagsTable.tagId)
    .as('counts');
  const { name, category, source } = tagsTable;
  return connection
    .select({
      name,
      category,
      source,
      noteCount: counts.noteCount,
      activeNoteCount: counts.activeNoteCount,
    })
    .from(counts)
    .innerJoin(tagsTable, eq(tagsTable.id, counts.tagId))
    .where(gt(counts.noteCount, 0))
    .orderBy(desc(counts.noteCount), asc(tagsTable.key));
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
