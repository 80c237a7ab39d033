import { eq, sql } from 'drizzle-orm';

import type { Connection } from '../database';
import { noteContentsTable, notesTable } from '../notes/noteSchema';

/** Returns the notes that have a photo or drawing whose text was never recognized. */
export async function selectNoteIdsWithUnreadImages(connection: Connection): Promise<string[]> {
  // The short preview rules out most notes before their snapshot is parsed. A private note's has no cover.
  const rows = await connection
    .select({ id: notesTable.id })
    .from(notesTable)
    .innerJoin(noteContentsTable, eq(noteContentsTable.noteRowId, notesTable.rowId))
    .where(
      sql`(preview ->> 'cover' IS NOT NULL OR preview ->> 'isPrivate') AND EXISTS (
        SELECT 1 FROM json_each(snapshot, '$.attachments')
        WHERE value ->> 'kind' IN ('image', 'drawing') AND value ->> 'recognizedText' IS NULL)`,
    );
  return rows.map((row) => row.id);
}
