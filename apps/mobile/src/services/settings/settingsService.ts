import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../platform/keyValueStorage';

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  isDynamicColourEnabled: boolean;
  /** The hex colour that the dynamic palette derives from where there is no wallpaper palette. */
  seedColour: string | null;
  aiMode: 'deviceOnly' | 'allowCloud';
  isAutoTaggingEnabled: boolean;
  reminderMode: 'ask' | 'automatic';
}

export interface SettingsService {
  store: StoreApi<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

const STORAGE_KEY = 'settings';

const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  isDynamicColourEnabled: false,
  seedColour: null,
  aiMode: 'deviceOnly',
  isAutoTaggingEnabled: true,
  reminderMode: 'ask',
};

export async function loadSettingsService(storage: KeyValueStorage): Promise<SettingsService> {
  const storedSettings = JSON.parse(
    (await storage.getItem(STORAGE_KEY)) ?? '{}',
  ) as Partial<Settings>;
  const store = createStore<Settings>(() => ({ ...DEFAULT_SETTINGS, ...storedSettings }));
  return {
    store,
    async updateSettings(changes) {
      store.setState(changes);
      await storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
    },
  };
}
