import { getMediaOffset } from '../../../domain/backup/archiveHeader';
import type { MediaEntry } from '../../../domain/backup/archiveRecords';
import type { TaskContext } from '../../../domain/utils/taskContext';
import type { DriveClient } from '../../../platform/backup/driveClient';
import { type FileStore, TEMPORARY_DIRECTORY } from '../../../platform/fileStore';
import { type FileRange, getFileRange } from '../../fileChunks';
import { type ArchiveFile, openArchiveFile } from '../archive/archiveCipher';
import { getEncryptedSize } from '../archive/mediaCipher';
import { type DriveBackup, listDriveMedia } from '../driveCatalog';
import { WORK_DIRECTORY } from '../operationRunner';

/** A backup whose archive is on this device and has a valid header. */
export interface BackupSource extends ArchiveFile {
  /**
   * Resolves to the encrypted bytes of `entry`, or null if they are missing. `mediaOffset` is the
   * encrypted size of the entries before it in the manifest.
   */
  fetchMedia(entry: MediaEntry, mediaOffset: number, task: TaskContext): Promise<FileRange | null>;
}

/** Outlives an operation, so a mistyped passphrase needs no second download. */
export const SOURCE_PATH = `${TEMPORARY_DIRECTORY}/backup-source`;

export async function openFileSource(
  fileStore: FileStore,
  uri: string,
  task: TaskContext,
): Promise<BackupSource> {
  task.setLabel('Opening backup…');
  await fileStore.copyFromUri(uri, SOURCE_PATH);
  await task.reportProgress(1);
  const archive = await openArchiveFile(fileStore, SOURCE_PATH);
  const { path, header } = archive;
  return {
    ...archive,
    async fetchMedia(entry, mediaOffset) {
      const length = getEncryptedSize(entry);
      // An archive that was downloaded from Drive by hand has no media.
      if (mediaOffset + length > header.mediaLength) return null;
      return { path, offset: getMediaOffset(header) + mediaOffset, length };
    },
  };
}

export async function openDriveSource(
  fileStore: FileStore,
  drive: DriveClient,
  backup: DriveBackup,
  task: TaskContext,
): Promise<BackupSource> {
  task.setLabel('Downloading backup…');
  const mediaFiles = await listDriveMedia(drive, backup.mediaKeyId, task.signal);
  await drive.download(backup, SOURCE_PATH, task);
  return {
    ...(await openArchiveFile(fileStore, SOURCE_PATH)),
    async fetchMedia(entry, _mediaOffset, mediaTask) {
      const file = mediaFiles.get(entry.id);
      if (!file) return null;
      const path = `${WORK_DIRECTORY}/downloaded-media`;
      await drive.download(file, path, mediaTask);
      return getFileRange(fileStore, path);
    },
  };
}
