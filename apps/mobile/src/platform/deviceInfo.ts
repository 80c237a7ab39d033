import type { LocaleSettings } from '../domain/dateFormat';

export interface DeviceInfo {
  name: string;
  platform: 'android' | 'ios';
  appVersion: string;
  /** Read on every call, because the user can change them while the app runs. */
  getLocaleSettings(): LocaleSettings;
}
