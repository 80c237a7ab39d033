import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createEventEmitter } from '../../src/domain/utils/eventEmitter';
import { openMemorySqlDriver } from './memorySqlDriver';
import { createNodeFileStore } from './nodeFileStore';

/** Tuesday 12 January 2027, 09:00 local time. */
const TEST_START_TIME = new Date(2027, 0, 12, 9).getTime();

export async function createCoreFakes({
  deviceName = 'Test phone',
  now = TEST_START_TIME,
  sqlDriver,
} = {}) {
  const disk = { isFull: false, directory: join(tmpdir(), `inkfold-test-${randomUUID()}`) };
  /** What the app handed to the system, for tests to assert on. */
  const outputs = {
    copiedTexts: [],
    sharedTexts: [],
    sharedFiles: [],
    openedUrls: [],
    reportedErrors: [],
  };
  const documentPicker = { nextFiles: [], pickFiles: async () => documentPicker.nextFiles };
  const localeSettings = { languageTag: 'en-GB', uses24HourClock: true, firstWeekday: 1 };

  return {
    disk,
    outputs,
    sqlDriver: sqlDriver ?? (await openMemorySqlDriver(disk)),
    settingsStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    fileStore: createNodeFileStore(disk.directory, disk),
    clock: createFakeClock(now),
    generateId: () => randomUUID(),
    deviceInfo: {
      name: deviceName,
      platform: 'android',
      appVersion: '0.1.0',
      localeSettings,
      getLocaleSettings: () => localeSettings,
    },
    networkMonitor: createFakeNetworkMonitor(),
    appLifecycle: createObservableState('foreground'),
    documentPicker,
    shareSheet: {
      shareText: async (text) => void outputs.sharedTexts.push(text),
      shareFile: async (uri, mime) => void outputs.sharedFiles.push({ uri, mime }),
    },
    clipboard: { copyText: async (text) => void outputs.copiedTexts.push(text) },
    haptics: { playSelection: () => undefined, playImpact: () => undefined },
    linkOpener: {
      openUrl: async (url) => void outputs.openedUrls.push(url),
      openAppSettings: async () => void outputs.openedUrls.push('app-settings:'),
    },
    reportError: (error) => void outputs.reportedErrors.push(error),
  };
}

function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createFakeClock(startTime) {
  let time = startTime;
  return {
    now: () => time,
    setTime(newTime) {
      time = newTime;
    },
    advanceTime(durationMs) {
      time += durationMs;
    },
  };
}

function createObservableState(initialState) {
  const changes = createEventEmitter();
  let state = initialState;
  return {
    getState: () => state,
    subscribe: changes.subscribe,
    setState(newState) {
      state = newState;
      changes.emit(state);
    },
  };
}

function createFakeNetworkMonitor() {
  const network = createObservableState({ isOnline: true, isMetered: false });
  return {
    getState: async () => network.getState(),
    subscribe: network.subscribe,
    setState: (changes) => network.setState({ ...network.getState(), ...changes }),
  };
}
