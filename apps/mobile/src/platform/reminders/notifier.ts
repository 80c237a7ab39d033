import type { Timestamp } from '../../domain/note/noteSnapshot';
import type { Unsubscribe } from '../../domain/utils/eventEmitter';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationContent {
  title: string;
  body: string;
}

/** The reminder that a notification announces. */
export interface NotificationTarget {
  noteId: string;
  reminderId: string;
}

export interface ReminderNotification extends NotificationContent, NotificationTarget {
  id: string;
  fireAt: Timestamp;
}

export interface NotificationResponse extends NotificationTarget {
  /** `open` is a tap on the notification itself. */
  action: 'open' | 'snooze' | 'done';
}

/** The system's local notifications. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt. */
  requestPermission(): Promise<NotificationPermission>;
  /** Returns the ids of the notifications that have not been delivered yet. */
  listScheduledIds(): Promise<string[]>;
  /** Replaces a pending notification that has the same id. */
  scheduleNotification(notification: ReminderNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Delivers at once, in place of one with the same title. Does nothing without permission. */
  showNotification(content: NotificationContent): Promise<void>;
  /** Reports each response once, including the one that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}
