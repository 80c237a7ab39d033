import type { NoteChange } from '../../domain/note/noteChange';
import type { Connection } from '../database';

export async function updateMediaReferences(
  _connection: Connection,
  _changes: NoteChange[],
): Promise<void> {}
