import type { NoteChange } from '../../domain/note/noteChange';
import type { Connection } from '../database';

export async function updateOutbox(
  _connection: Connection,
  _changes: NoteChange[],
): Promise<void> {}
