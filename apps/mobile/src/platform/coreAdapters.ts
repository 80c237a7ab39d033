import type { IdGenerator } from '../domain/deriveId';
import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { DeviceInfo } from './deviceInfo';
import type { DocumentPicker } from './documentPicker';
import type { FileStore } from './fileStore';
import type { KeyValueStorage } from './keyValueStorage';
import type { NetworkMonitor } from './networkMonitor';
import type { ShareSheet } from './shareSheet';
import type { SqlDriver } from './sqlDriver';

/** Receives unexpected errors from work that has no caller to reject to. */
export type ErrorReporter = (error: unknown) => void;

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
  playImpact(): void;
}

export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  /** Opens the system's settings page for this app. */
  openAppSettings(): Promise<void>;
}

/** The device capabilities that more than one feature uses. */
export interface CoreAdapters {
  sqlDriver: SqlDriver;
  settingsStorage: KeyValueStorage;
  /** Keys may hold letters, digits, ".", "-" and "_". Values are readable by background tasks. */
  secureStorage: KeyValueStorage;
  fileStore: FileStore;
  clock: Clock;
  generateId: IdGenerator;
  deviceInfo: DeviceInfo;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  haptics: Haptics;
  linkOpener: LinkOpener;
  reportError: ErrorReporter;
}
