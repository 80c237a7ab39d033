import type { Timestamp } from '../../../src/domain/note/noteSnapshot';
import type {
  NotificationContent,
  NotificationPermission,
  NotificationResponse,
  Notifier,
  ReminderNotification,
} from '../../../src/platform/reminders/notifier';

/** iOS silently discards pending notifications past this count. */
const SYSTEM_PENDING_LIMIT = 64;

/** Records calls, and takes the part of the system and the user. */
export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptResult: NotificationPermission;
  promptCount: number;
  /** Pending notifications, soonest first. */
  scheduled: ReminderNotification[];
  /** The content of each `showNotification` call that had permission. */
  shown: NotificationContent[];
  /** Removes the notifications that are due at `now`, and returns those that the user sees. */
  deliverDueNotifications(now: Timestamp): ReminderNotification[];
  /** Without a subscriber, the response waits for the next one, as on a cold start. */
  sendResponse(response: NotificationResponse): void;
}

export function createFakeNotifier(): FakeNotifier {
  let responseListener: ((response: NotificationResponse) => void) | null = null;
  let launchResponse: NotificationResponse | null = null;

  const notifier: FakeNotifier = {
    permission: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    scheduled: [],
    shown: [],
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.promptCount += 1;
        notifier.permission = notifier.promptResult;
      }
      return notifier.permission;
    },
    listScheduledIds: async () => notifier.scheduled.map(({ id }) => id),
    async scheduleNotification(notification) {
      notifier.scheduled = [
        ...notifier.scheduled.filter(({ id }) => id !== notification.id),
        notification,
      ]
        .sort((first, second) => first.fireAt - second.fireAt)
        .slice(0, SYSTEM_PENDING_LIMIT);
    },
    async cancelNotification(cancelledId) {
      notifier.scheduled = notifier.scheduled.filter(({ id }) => id !== cancelledId);
    },
    async showNotification(content) {
      if (notifier.permission === 'granted') notifier.shown.push(content);
    },
    subscribeToResponses(listener) {
      responseListener = listener;
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => {
        responseListener = null;
      };
    },
    deliverDueNotifications(now) {
      const dueNotifications = notifier.scheduled.filter(({ fireAt }) => fireAt <= now);
      notifier.scheduled = notifier.scheduled.slice(dueNotifications.length);
      return notifier.permission === 'granted' ? dueNotifications : [];
    },
    sendResponse(response) {
      if (responseListener) responseListener(response);
      else launchResponse = response;
    },
  };
  return notifier;
}
