import { desc, sql } from 'drizzle-orm';

import type { NotePreview } from '../../domain/note/notePreview';
import type { Connection } from '../database';
import { selectPreviews } from '../notes/noteQueries';
import { notesTable } from '../notes/noteSchema';

/** The latest modified active notes, whether pinned or not. */
export function selectRecentPreviews(
  connection: Connection,
  limit: number,
): Promise<NotePreview[]> {
  return selectPreviews(connection, {
    // The unary plus makes SQLite scan the `updated_at` index instead of sorting every active note.
    where: sql`+${notesTable.state} = 'active'`,
    orderBy: [desc(notesTable.updatedAt)],
    range: { offset: 0, limit },
  });
}
