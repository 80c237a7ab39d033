import type { BackupSummary } from '../../domain/backup/backupConfig';
import { getBackupFileName } from '../../domain/backup/backupFileName';
import { createSubtask, splitTaskBySize, type TaskContext } from '../../domain/utils/taskContext';
import { TEMPORARY_DIRECTORY } from '../../platform/fileStore';
import { writeArchive } from './archive/archiveWriter';
import { createMediaCipher } from './archive/mediaCipher';
import type { BackupDependencies } from './backupContext';
import type { BackupKeys } from './backupKeys';
import { WORK_DIRECTORY } from './operationRunner';

/** Kept until the next app start, because the receiving app reads after the share sheet closes. */
const OUTPUT_DIRECTORY = `${TEMPORARY_DIRECTORY}/backup-output`;

/** Writes the archive and its media as one file. */
export async function writeBackupFile(
  dependencies: BackupDependencies,
  keys: BackupKeys,
  task: TaskContext,
): Promise<{ uri: string; summary: BackupSummary }> {
  const { fileStore, clock } = dependencies.adapters;
  await fileStore.deleteDirectory(OUTPUT_DIRECTORY);
  const path = `${WORK_DIRECTORY}/archive`;
  const { media, summary } = await writeArchive(
    dependencies,
    { path, keys, isMediaEmbedded: true },
    createSubtask(task, 0, 0.5),
  );

  task.setLabel('Encrypting files…');
  const cipher = await createMediaCipher(dependencies.adapters, keys.mediaKey);
  for (const [entry, subtask] of splitTaskBySize(createSubtask(task, 0.5, 1), media)) {
    await cipher.encryptFile(entry, path, subtask);
  }

  const outputPath = `${OUTPUT_DIRECTORY}/${getBackupFileName(clock.now())}`;
  await fileStore.moveFile(path, outputPath);
  return { uri: await fileStore.resolveUri(outputPath), summary };
}
