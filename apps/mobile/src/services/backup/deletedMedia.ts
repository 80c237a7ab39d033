import type { FileStore } from '../../platform/fileStore';
import { WORK_DIRECTORY } from './operationRunner';

/** A media file was deleted after the archive's manifest listed it. */
export class DeletedMediaError extends Error {
  override name = 'DeletedMediaError';
}

/** Repeats `writeBackup` after a `DeletedMediaError`, so no manifest lists a missing file. */
export async function retryOnDeletedMedia<Result>(
  fileStore: FileStore,
  writeBackup: () => Promise<Result>,
): Promise<Result> {
  try {
    return await writeBackup();
  } catch (error) {
    if (!(error instanceof DeletedMediaError)) throw error;
    await fileStore.deleteDirectory(WORK_DIRECTORY);
    return retryOnDeletedMedia(fileStore, writeBackup);
  }
}
