import type { Notifier } from './notifier';

export interface ReminderAdapters {
  notifier: Notifier;
  /**
   * Opens the page on which the user allows exact alarms, and resolves when the user returns. Null
   * except on Android 12 and later.
   */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
