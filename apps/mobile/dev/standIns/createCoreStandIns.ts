import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { LocaleSettings } from '../../src/domain/dateFormat';
import type { CoreAdapters } from '../../src/platform/coreAdapters';
import { appStateLifecycle } from '../../src/platform/native/appStateLifecycle';
import { expoClipboard } from '../../src/platform/native/expoClipboard';
import { expoDeviceInfo } from '../../src/platform/native/expoDeviceInfo';
import { expoDocumentPicker } from '../../src/platform/native/expoDocumentPicker';
import type { NetworkState } from '../../src/platform/networkMonitor';
import { isSwitchEnabled, switchChanges } from '../previewSwitches';
import { createPreviewFileStore } from './previewFileStore';
import { openPreviewSqlDriver } from './previewSqlDriver';

export async function createCoreStandIns(): Promise<CoreAdapters> {
  return {
    sqlDriver: await openPreviewSqlDriver(),
    settingsStorage: AsyncStorage,
    secureStorage: {
      getItem: (key) => AsyncStorage.getItem(`secure.${key}`),
      setItem: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
      removeItem: (key) => AsyncStorage.removeItem(`secure.${key}`),
    },
    fileStore: createPreviewFileStore(),
    clock: { now: () => Date.now() },
    generateId: randomUUID,
    deviceInfo: { ...expoDeviceInfo, name: 'Browser preview', getLocaleSettings },
    networkMonitor: {
      getState: async () => getNetworkState(),
      subscribe: (listener) => switchChanges.subscribe(() => listener(getNetworkState())),
    },
    appLifecycle: appStateLifecycle,
    documentPicker: expoDocumentPicker,
    shareSheet: {
      shareText: async (text) =>
        downloadFile(URL.createObjectURL(new Blob([text], { type: 'text/plain' }))),
      shareFile: async (uri) => downloadFile(uri),
    },
    clipboard: expoClipboard,
    haptics: { playSelection: () => undefined, playImpact: () => undefined },
    linkOpener: {
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
      openAppSettings: async () =>
        console.info('A phone opens the system settings for the app here.'),
    },
    reportError: (error) => console.error(error),
  };
}

function getNetworkState(): NetworkState {
  return { isOnline: !isSwitchEnabled('offline'), isMetered: isSwitchEnabled('metered') };
}

/** In a browser, expo-localization numbers weekdays from Monday; on a phone, from Sunday. */
function getLocaleSettings(): LocaleSettings {
  const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag: navigator.language,
    uses24HourClock: !hour12,
    firstWeekday: navigator.language === 'en-US' ? 0 : 1,
  };
}

function downloadFile(url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: 'Inkfold' }).click();
}
