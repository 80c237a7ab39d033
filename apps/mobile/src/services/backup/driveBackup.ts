import type { MediaEntry } from '../../domain/backup/archiveRecords';
import type { BackupSummary } from '../../domain/backup/backupConfig';
import { BackupError } from '../../domain/backup/backupErrors';
import { getBackupFileName } from '../../domain/backup/backupFileName';
import { createSubtask, splitTaskBySize, type TaskContext } from '../../domain/utils/taskContext';
import type { DriveClient, DriveFile } from '../../platform/backup/driveClient';
import { createArchiveCipher, openArchiveFile } from './archive/archiveCipher';
import { writeArchive } from './archive/archiveWriter';
import { createMediaCipher, getEncryptedSize } from './archive/mediaCipher';
import type { BackupDependencies } from './backupContext';
import type { BackupKeys } from './backupKeys';
import { encodeDescription, listDriveMedia } from './driveCatalog';
import { WORK_DIRECTORY } from './operationRunner';

interface UploadDependencies extends BackupDependencies {
  drive: DriveClient;
  keys: BackupKeys;
}

export interface VerifiedBackup {
  driveFileId: string;
  mediaFileIds: string[];
  summary: BackupSummary;
}

const ARCHIVE_PATH = `${WORK_DIRECTORY}/archive`;
const ENCRYPTED_MEDIA_PATH = `${WORK_DIRECTORY}/encrypted-media`;

/** The archive goes up after its media, so an interrupted run leaves no incomplete backup. */
export async function uploadBackup(
  dependencies: UploadDependencies,
  task: TaskContext,
): Promise<VerifiedBackup> {
  const { adapters, deviceId, drive, keys } = dependencies;
  // Listing first reveals revoked access before any work is spent on encryption.
  const uploadedMedia = await listDriveMedia(drive, keys.mediaKeyId, task.signal);
  const { media, summary } = await writeArchive(
    dependencies,
    { path: ARCHIVE_PATH, keys, isMediaEmbedded: false },
    createSubtask(task, 0, 0.3),
  );

  task.setLabel('Uploading files…');
  const mediaTask = createSubtask(task, 0.3, 0.8);
  const mediaFileIds = await uploadNewMedia(dependencies, media, uploadedMedia, mediaTask);

  task.setLabel('Uploading notes…');
  const name = getBackupFileName(adapters.clock.now());
  const properties = encodeDescription({
    deviceId,
    deviceName: adapters.deviceInfo.name,
    mediaKeyId: keys.mediaKeyId,
    noteCount: summary.noteCount,
    totalBytes: summary.sizeBytes,
  });
  const archive = await drive.upload(
    { path: ARCHIVE_PATH, name, kind: 'archive', properties },
    createSubtask(task, 0.8, 0.9),
  );

  task.setLabel('Verifying backup…');
  try {
    await verifyUploadedArchive(dependencies, archive, createSubtask(task, 0.9, 1));
  } catch (error) {
    await drive.delete(archive.id).catch(adapters.reportError);
    throw error;
  }
  return { driveFileId: archive.id, mediaFileIds, summary };
}

/** Resolves to the Drive ids of all of `media`. An empty file needs none. */
async function uploadNewMedia(
  { adapters, deviceId, drive, keys }: UploadDependencies,
  media: MediaEntry[],
  uploadedMedia: Map<string, DriveFile>,
  task: TaskContext,
): Promise<string[]> {
  const fileIds: string[] = [];
  const newMedia: MediaEntry[] = [];
  for (const entry of media) {
    const file = uploadedMedia.get(entry.id);
    if (file?.sizeBytes === getEncryptedSize(entry)) fileIds.push(file.id);
    else if (entry.sizeBytes > 0) newMedia.push(entry);
  }

  const cipher = await createMediaCipher(adapters, keys.mediaKey);
  for (const [entry, subtask] of splitTaskBySize(task, newMedia)) {
    await adapters.fileStore.deleteFile(ENCRYPTED_MEDIA_PATH);
    await cipher.encryptFile(entry, ENCRYPTED_MEDIA_PATH, createSubtask(subtask, 0, 0.1));
    const properties = { deviceId, mediaKeyId: keys.mediaKeyId, mediaId: entry.id };
    const file = await drive.upload(
      { path: ENCRYPTED_MEDIA_PATH, name: `attachment-${entry.id}`, kind: 'media', properties },
      createSubtask(subtask, 0.1, 1),
    );
    if (file.sizeBytes !== getEncryptedSize(entry)) throw new BackupError('verificationFailed');
    fileIds.push(file.id);
  }
  return fileIds;
}

/** Downloads the archive as a restore would, and checks its MAC. */
async function verifyUploadedArchive(
  { adapters: { fileStore }, drive, keys }: UploadDependencies,
  file: DriveFile,
  task: TaskContext,
): Promise<void> {
  await drive.download(file, ARCHIVE_PATH, createSubtask(task, 0, 0.5));
  try {
    const archive = await openArchiveFile(fileStore, ARCHIVE_PATH);
    await createArchiveCipher(fileStore, archive, keys).verifyArchive(createSubtask(task, 0.5, 1));
  } catch (cause) {
    throw new BackupError('verificationFailed', { cause });
  }
}
