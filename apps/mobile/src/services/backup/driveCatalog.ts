import { truncateText } from '../../domain/utils/text';
import type { DriveClient, DriveFile } from '../../platform/backup/driveClient';

/** Stored unencrypted beside an archive, so that backups can be listed without a passphrase. */
export interface BackupDescription {
  deviceId: string;
  deviceName: string;
  mediaKeyId: string;
  noteCount: number;
  /** The archive and its media together. */
  totalBytes: number;
}

export interface DriveBackup extends DriveFile, BackupDescription {}

/** 28 code points of 4 bytes, and the key, fit the 124 bytes of a Drive property. */
const MAX_DEVICE_NAME_LENGTH = 28;

export function encodeDescription(description: BackupDescription): Record<string, string> {
  return {
    ...description,
    deviceName: truncateText(description.deviceName, MAX_DEVICE_NAME_LENGTH),
    noteCount: String(description.noteCount),
    totalBytes: String(description.totalBytes),
  };
}

/** Returns the backups of every device, newest first. */
export async function listDriveBackups(drive: DriveClient): Promise<DriveBackup[]> {
  const files = await drive.list('archive');
  return files
    .map((file) => ({
      ...file,
      deviceId: file.properties.deviceId ?? '',
      deviceName: file.properties.deviceName ?? '',
      mediaKeyId: file.properties.mediaKeyId ?? '',
      noteCount: Number(file.properties.noteCount),
      totalBytes: Number(file.properties.totalBytes),
    }))
    .sort((first, second) => second.createdAt - first.createdAt);
}

/** Returns the media files that one media key encrypted, by media id. */
export async function listDriveMedia(
  drive: DriveClient,
  mediaKeyId: string,
  signal: AbortSignal,
): Promise<Map<string, DriveFile>> {
  const files = await drive.list('media', signal);
  return new Map(
    files
      .filter((file) => file.properties.mediaKeyId === mediaKeyId)
      // A file that was uploaded again replaces its damaged predecessor in the map.
      .sort((first, second) => first.createdAt - second.createdAt)
      .map((file) => [file.properties.mediaId ?? '', file]),
  );
}
