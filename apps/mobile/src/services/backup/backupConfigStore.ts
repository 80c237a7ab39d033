import { createStore, type StoreApi } from 'zustand/vanilla';

import { type BackupConfig, DEFAULT_BACKUP_CONFIG } from '../../domain/backup/backupConfig';
import type { KeyValueStorage } from '../../platform/keyValueStorage';

export interface BackupConfigStore extends StoreApi<BackupConfig> {
  saveChanges(changes: Partial<BackupConfig>): Promise<void>;
}

const STORAGE_KEY = 'backupConfig';

export async function loadBackupConfigStore(storage: KeyValueStorage): Promise<BackupConfigStore> {
  const json = (await storage.getItem(STORAGE_KEY)) ?? '{}';
  const store = createStore<BackupConfig>(() => ({
    ...DEFAULT_BACKUP_CONFIG,
    ...(JSON.parse(json) as Partial<BackupConfig>),
  }));
  return {
    ...store,
    async saveChanges(changes) {
      store.setState(changes);
      await storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
    },
  };
}
