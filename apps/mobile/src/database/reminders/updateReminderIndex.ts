import type { NoteChange } from '../../domain/note/noteChange';
import type { Connection } from '../database';

export async function updateReminderIndex(
  _connection: Connection,
  _changes: NoteChange[],
): Promise<void> {}
