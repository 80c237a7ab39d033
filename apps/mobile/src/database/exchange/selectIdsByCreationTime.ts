import type { Timestamp } from '../../domain/note/noteSnapshot';
import type { Connection } from '../database';
import { notesTable } from '../notes/noteSchema';
import { isOneOf } from '../sqlExpressions';

export async function selectIdsByCreationTime(
  connection: Connection,
  creationTimes: Timestamp[],
): Promise<string[]> {
  const rows = await connection
    .select({ id: notesTable.id })
    .from(notesTable)
    .where(isOneOf(notesTable.createdAt, creationTimes));
  return rows.map(({ id }) => id);
}
