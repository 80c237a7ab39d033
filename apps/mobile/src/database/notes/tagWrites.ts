import { eq, notExists, sql } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import type { NoteLifecycleState, NoteSnapshot, NoteTag } from '../../domain/note/noteSnapshot';
import { getTagKey, getVisibleTags } from '../../domain/tag/noteTags';
import type { Connection } from '../database';
import { getExcludedValue, isOneOf, splitIntoBatches } from '../sqlExpressions';
import { noteTagsTable, tagsTable } from './noteSchema';
import type { StoredNoteWrite } from './noteWrites';

export async function replaceNoteTags(
  connection: Connection,
  allWrites: StoredNoteWrite[],
): Promise<void> {
  const writes = allWrites.filter(
    ({ note, previous }) => !isEqual(getTagLinks(note), previous ? getTagLinks(previous) : []),
  );
  if (writes.length === 0) return;

  await upsertTags(
    connection,
    writes.flatMap(({ note }) => getVisibleTags(note)),
  );
  await connection.delete(noteTagsTable).where(
    isOneOf(
      noteTagsTable.noteRowId,
      writes.map((write) => write.rowId),
    ),
  );
  const links = writes.flatMap(({ rowId, note }) =>
    getTagLinks(note).map(({ tag, listedState }) => ({
      rowId,
      key: getTagKey(tag.name),
      listedState,
    })),
  );
  await connection.run(sql`
    INSERT OR IGNORE INTO ${noteTagsTable} (note_row_id, tag_id, listed_state)
    SELECT link.value ->> 'rowId', ${tagsTable.id}, link.value ->> 'listedState'
    FROM json_each(${JSON.stringify(links)}) AS link
    JOIN ${tagsTable} ON ${tagsTable.key} = link.value ->> 'key'`);
  await deleteUnusedTags(connection);
}

export async function deleteUnusedTags(connection: Connection): Promise<void> {
  const links = connection
    .select()
    .from(noteTagsTable)
    .where(eq(noteTagsTable.tagId, tagsTable.id));
  await connection.delete(tagsTable).where(notExists(links));
}

function getTagLinks(
  note: NoteSnapshot,
): { tag: NoteTag; listedState: NoteLifecycleState | null }[] {
  const listedState = note.isPrivate || note.state === 'trashed' ? null : note.state;
  return getVisibleTags(note).map((tag) => ({ tag, listedState }));
}

async function upsertTags(connection: Connection, tags: NoteTag[]): Promise<void> {
  const distinctTags = new Map(tags.map((tag) => [`${tag.source}:${tag.name}`, tag]));
  const rows = [...distinctTags.values()].map(({ name, category, source }) => ({
    key: getTagKey(name),
    name,
    category,
    source,
  }));
  for (const batch of splitIntoBatches(rows)) {
    await connection
      .insert(tagsTable)
      .values(batch)
      .onConflictDoUpdate({
        target: tagsTable.key,
        set: {
          name: getExcludedValue(tagsTable.name),
          category: sql`coalesce(${getExcludedValue(tagsTable.category)}, ${tagsTable.category})`,
          // A tag that the user has applied once stays the user's.
          source: sql`iif(${tagsTable.source} = 'user', 'user', ${getExcludedValue(tagsTable.source)})`,
        },
      });
  }
}
