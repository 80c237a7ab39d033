import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { CoreAdapters } from '../coreAdapters';
import { appStateLifecycle } from './appStateLifecycle';
import { expoClipboard } from './expoClipboard';
import { expoDeviceInfo } from './expoDeviceInfo';
import { expoDocumentPicker } from './expoDocumentPicker';
import { expoFileStore } from './expoFileStore';
import { expoSecureStorage } from './expoSecureStorage';
import { openExpoSqlDriver } from './expoSqlDriver';
import { netInfoMonitor } from './netInfoMonitor';

export async function createCoreAdapters(): Promise<CoreAdapters> {
  const reportError = (error: unknown): void => console.error(error);
  return {
    sqlDriver: await openExpoSqlDriver(),
    settingsStorage: AsyncStorage,
    secureStorage: expoSecureStorage,
    fileStore: expoFileStore,
    clock: { now: () => Date.now() },
    generateId: randomUUID,
    deviceInfo: expoDeviceInfo,
    networkMonitor: netInfoMonitor,
    appLifecycle: appStateLifecycle,
    documentPicker: expoDocumentPicker,
    shareSheet: {
      async shareText(text) {
        await Share.share({ message: text });
      },
      shareFile: (uri, mime) => shareAsync(uri, { mimeType: mime }),
    },
    clipboard: expoClipboard,
    haptics: {
      playSelection: () => void selectionAsync().catch(reportError),
      playImpact: () => void impactAsync().catch(reportError),
    },
    linkOpener: {
      async openUrl(url) {
        await openURL(url);
      },
      openAppSettings: openSettings,
    },
    reportError,
  };
}
