import {
  getAddedFiles,
  getNoteFiles,
  hasMediaChange,
  type MediaStatus,
} from '../../domain/media/mediaFile';
import type { NoteChange } from '../../domain/note/noteChange';
import type { Connection } from '../database';
import { isOneOf, splitIntoBatches } from '../sqlExpressions';
import { mediaFilesTable, mediaReferencesTable } from './mediaSchema';

/** Records which files each note refers to, which also queues new files for transfer. */
export async function updateMediaReferences(
  connection: Connection,
  allChanges: NoteChange[],
): Promise<void> {
  const changes = allChanges.filter(hasMediaChange);
  if (changes.length === 0) return;

  const addedFiles = changes.flatMap((change) => {
    const isFromServer = change.origin === 'sync' || change.origin === 'merge';
    const status: MediaStatus = isFromServer ? 'remote' : 'local';
    return getAddedFiles(change).map((file) => ({ ...file, status }));
  });
  for (const batch of splitIntoBatches(addedFiles)) {
    await connection.insert(mediaFilesTable).values(batch).onConflictDoNothing();
  }

  const noteIds = changes.map(({ noteId }) => noteId);
  await connection
    .delete(mediaReferencesTable)
    .where(isOneOf(mediaReferencesTable.noteId, noteIds));
  const references = changes.flatMap(({ noteId, next }) =>
    getNoteFiles(next).map(({ id }) => ({ mediaId: id, noteId })),
  );
  for (const batch of splitIntoBatches(references)) {
    await connection.insert(mediaReferencesTable).values(batch).onConflictDoNothing();
  }
}
