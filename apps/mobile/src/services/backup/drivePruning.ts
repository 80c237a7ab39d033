import { getDeviceValue, setDeviceValue } from '../../database/deviceState';
import { selectExpiredBackups } from '../../domain/backup/backupRetention';
import type { DriveClient } from '../../platform/backup/driveClient';
import type { CoreServices } from '../coreServices';
import type { VerifiedBackup } from './driveBackup';
import { listDriveBackups } from './driveCatalog';

/** The Drive ids of the media files that each verified archive of this device needs, by its id. */
type MediaReferences = Map<string, string[]>;

const MEDIA_REFERENCES_KEY = 'backupMediaReferences';

/** Deletes this device's expired backups, and its media files that no remaining backup needs. */
export async function pruneDriveBackups(
  core: CoreServices,
  drive: DriveClient,
  newBackup: VerifiedBackup,
  signal: AbortSignal,
): Promise<void> {
  const references = await loadReferences(core);
  await saveReferences(core, references.set(newBackup.driveFileId, newBackup.mediaFileIds));

  const earlierBackups = (await listDriveBackups(drive)).filter(
    ({ id, deviceId }) => deviceId === core.deviceId && id !== newBackup.driveFileId,
  );
  // An archive without references belongs to a run that was killed before its verification.
  const goodBackups = earlierBackups.filter(({ id }) => references.has(id));
  const expiredBackups = selectExpiredBackups(goodBackups, newBackup.summary.noteCount);
  if (expiredBackups.length === 0) return;

  const retainedReferences: MediaReferences = new Map(
    goodBackups
      .filter((backup) => !expiredBackups.includes(backup))
      .map(({ id }) => [id, references.get(id) ?? []]),
  );
  await saveReferences(core, retainedReferences.set(newBackup.driveFileId, newBackup.mediaFileIds));

  const retainedFileIds = new Set([...retainedReferences].flat(2));
  const ownMedia = (await drive.list('media', signal)).filter(
    (file) => file.properties.deviceId === core.deviceId,
  );
  // Archives go first, so an interruption leaves no backup without its media.
  for (const file of [...earlierBackups, ...ownMedia]) {
    if (!signal.aborted && !retainedFileIds.has(file.id)) await drive.delete(file.id);
  }
}

async function loadReferences({ database }: CoreServices): Promise<MediaReferences> {
  const json = await database.read((connection) =>
    getDeviceValue(connection, MEDIA_REFERENCES_KEY),
  );
  return new Map(JSON.parse(json ?? '[]') as [string, string[]][]);
}

function saveReferences({ database }: CoreServices, references: MediaReferences): Promise<void> {
  const json = JSON.stringify([...references]);
  return database.write((connection) => setDeviceValue(connection, MEDIA_REFERENCES_KEY, json));
}
