import { sql } from 'drizzle-orm';

import type { Connection } from '../database';
import { selectPreviews } from './noteQueries';
import { noteContentsTable } from './noteSchema';

export async function hasPrivateNotes(connection: Connection): Promise<boolean> {
  const previews = await selectPreviews(connection, {
    where: sql`json_extract(${noteContentsTable.preview}, '$.isPrivate')`,
    range: { offset: 0, limit: 1 },
  });
  return previews.length > 0;
}
