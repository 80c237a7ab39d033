import { fromByteArray, toByteArray } from 'base64-js';

import { BackupError } from '../../domain/backup/backupErrors';
import {
  type ArchiveKeys,
  deriveArchiveKeys,
  deriveMasterKey,
  type KeyParameters,
  SALT_BYTES,
} from '../../domain/backup/keyDerivation';
import type { TaskContext } from '../../domain/utils/taskContext';
import type { Adapters } from '../../platform/adapters';
import type { BackupContext } from './backupContext';

export interface BackupKeys extends KeyParameters, ArchiveKeys {
  /** Labels the media files on Drive that `mediaKey` encrypted. */
  mediaKeyId: string;
  /** Base64. */
  mediaKey: string;
}

/** Byte strings are base64. The passphrase itself is never stored. */
interface StoredKeys {
  salt: string;
  iterationCount: number;
  masterKey: string;
  mediaKeyId: string;
  mediaKey: string;
}

const STORAGE_KEY = 'backup.keys';
const MEDIA_KEY_BYTES = 32;

/** Replaces the media key too, so the previous passphrase cannot open attachments added later. */
export async function replaceBackupKeys(
  { backup, secureStorage, generateId }: Adapters,
  passphrase: string,
  task: TaskContext,
): Promise<void> {
  const { crypto, iterationCount } = backup;
  const salt = crypto.getRandomBytes(SALT_BYTES);
  const storedKeys: StoredKeys = {
    salt: fromByteArray(salt),
    iterationCount,
    masterKey: fromByteArray(await deriveMasterKey(passphrase, { salt, iterationCount }, task)),
    mediaKeyId: generateId(),
    mediaKey: fromByteArray(crypto.getRandomBytes(MEDIA_KEY_BYTES)),
  };
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(storedKeys));
}

export async function loadBackupKeys({
  adapters,
  configStore,
}: BackupContext): Promise<BackupKeys> {
  const json = await adapters.secureStorage.getItem(STORAGE_KEY);
  // On iOS the keys survive a reinstall, and a move to a new phone brings the settings without them.
  if (json === null || !configStore.getState().hasPassphrase) {
    await configStore.saveChanges({ hasPassphrase: false });
    throw new BackupError('passphraseMissing');
  }
  const { masterKey, salt, ...storedKeys } = JSON.parse(json) as StoredKeys;
  return { ...storedKeys, ...deriveArchiveKeys(toByteArray(masterKey)), salt: toByteArray(salt) };
}
