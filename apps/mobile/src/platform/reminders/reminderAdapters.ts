import type { Notifier } from './notifier';

export interface ReminderAdapters {
  notifier: Notifier;
}
