import type { ArchiveManifest } from '../../../domain/backup/archiveRecords';
import { deriveArchiveKeys, deriveMasterKey } from '../../../domain/backup/keyDerivation';
import { getNoteFiles } from '../../../domain/media/mediaFile';
import { waitUnlessAborted } from '../../../domain/utils/abortSignal';
import {
  createSubtask,
  splitTaskBySize,
  type TaskContext,
} from '../../../domain/utils/taskContext';
import type { Adapters } from '../../../platform/adapters';
import type { CoreServices } from '../../coreServices';
import { createArchiveCipher } from '../archive/archiveCipher';
import {
  type Payload,
  readNoteBatches,
  readPayload,
  validateNotes,
} from '../archive/archivePayload';
import { createMediaCipher, getEncryptedSize } from '../archive/mediaCipher';
import { WORK_DIRECTORY } from '../operationRunner';
import type { BackupSource } from './backupSources';
import { planRestore } from './restoreNotes';

export interface RestoreRequest {
  source: BackupSource;
  passphrase: string;
  /** Called before anything changes. Resolves to true to restore without the damaged files. */
  confirmDamagedMedia(fileCount: number): Promise<boolean>;
}

export interface RestoreSummary {
  addedCount: number;
  copyCount: number;
  unchangedCount: number;
}

/** The temporary path of each decrypted media file, by its final path. */
type StagedPaths = Map<string, string>;

const PAYLOAD_PATH = `${WORK_DIRECTORY}/payload`;

/**
 * Authenticates the archive and every needed media file before the first write, and then only adds
 * notes, so an interrupted restore can run again. Resolves to null if the user declines.
 */
export async function restoreBackup(
  core: CoreServices,
  { source, passphrase, confirmDamagedMedia }: RestoreRequest,
  task: TaskContext,
): Promise<RestoreSummary | null> {
  const { fileStore } = core.adapters;
  task.setLabel('Checking passphrase…');
  const masterKey = await deriveMasterKey(passphrase, source.header, createSubtask(task, 0, 0.5));

  task.setLabel('Decrypting notes…');
  const cipher = createArchiveCipher(fileStore, source, deriveArchiveKeys(masterKey));
  await cipher.decryptPayload(PAYLOAD_PATH, createSubtask(task, 0.5, 0.55));
  const payload = await readPayload(fileStore, PAYLOAD_PATH, createSubtask(task, 0.55, 0.56));
  await validateNotes(fileStore, payload, createSubtask(task, 0.56, 0.6));

  task.setLabel('Decrypting files…');
  const { stagedPaths, damagedCount } = await stageMedia(
    core.adapters,
    source,
    payload.manifest,
    createSubtask(task, 0.6, 0.85),
  );
  if (damagedCount > 0) {
    const confirmation = confirmDamagedMedia(damagedCount);
    // A screen that has closed never answers.
    await waitUnlessAborted(confirmation, task.signal);
    if (task.signal.aborted || !(await confirmation)) return null;
  }

  task.setLabel('Restoring notes…');
  return commitNotes(core, payload, stagedPaths, createSubtask(task, 0.85, 1));
}

/** Decrypts the media files that the device lacks into the work directory. */
async function stageMedia(
  adapters: Adapters,
  source: BackupSource,
  manifest: ArchiveManifest,
  task: TaskContext,
): Promise<{ stagedPaths: StagedPaths; damagedCount: number }> {
  const cipher = await createMediaCipher(adapters, manifest.mediaKey);
  const stagedPaths: StagedPaths = new Map();
  let damagedCount = 0;
  let mediaOffset = 0;
  for (const [entry, subtask] of splitTaskBySize(task, manifest.media)) {
    if ((await adapters.fileStore.getSize(entry.path)) === null) {
      const stagedPath = `${WORK_DIRECTORY}/${entry.path}`;
      const range =
        entry.sizeBytes === 0
          ? { path: source.path, offset: 0, length: 0 }
          : await source.fetchMedia(entry, mediaOffset, createSubtask(subtask, 0, 0.8));
      const decryptionTask = createSubtask(subtask, 0.8, 1);
      const isIntact =
        range && (await cipher.decryptFile(entry, range, stagedPath, decryptionTask));
      if (isIntact) stagedPaths.set(entry.path, stagedPath);
      else damagedCount += 1;
    }
    mediaOffset += getEncryptedSize(entry);
    await subtask.reportProgress(1);
  }
  return { stagedPaths, damagedCount };
}

async function commitNotes(
  { notes, adapters: { fileStore } }: CoreServices,
  payload: Payload,
  stagedPaths: StagedPaths,
  task: TaskContext,
): Promise<RestoreSummary> {
  const summary: RestoreSummary = { addedCount: 0, copyCount: 0, unchangedCount: 0 };
  for await (const batch of readNoteBatches(fileStore, payload, task)) {
    await notes.runTransaction(async (transaction) => {
      const { missingNotes, copies, storedNotes } = await planRestore(transaction, batch);
      const newNotes = [...missingNotes, ...copies];
      // A stored note also gets a file that it refers to and the device lacks.
      for (const { path } of [...newNotes, ...storedNotes].flatMap(getNoteFiles)) {
        const stagedPath = stagedPaths.get(path);
        if (stagedPath !== undefined) await fileStore.moveFile(stagedPath, path);
        stagedPaths.delete(path);
      }
      await transaction.putNotes(newNotes, 'restore');
      summary.addedCount += missingNotes.length;
      summary.copyCount += copies.length;
      summary.unchangedCount += batch.length - newNotes.length;
    });
  }
  return summary;
}
