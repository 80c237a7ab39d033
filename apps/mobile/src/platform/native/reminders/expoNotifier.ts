import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SNOOZE_MINUTES } from '../../../domain/reminder/reminderEdits';
import type { CoreAdapters } from '../../coreAdapters';
import type {
  NotificationPermission,
  NotificationResponse,
  Notifier,
} from '../../reminders/notifier';

const REMINDER_CHANNEL_ID = 'reminders';
const ALERT_CHANNEL_ID = 'alerts';
const REMINDER_CATEGORY_ID = 'reminder';
const PROMPT_STORAGE_KEY = 'hasRequestedNotificationPermission';

export function createExpoNotifier({ settingsStorage, reportError }: CoreAdapters): Notifier {
  // Without a handler, a notification that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const registration = registerChannelsAndActions().catch(reportError);

  async function getPermission(): Promise<NotificationPermission> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    // Android 13 reports "denied" with `canAskAgain` both before the first prompt and after it.
    const hasPrompted = (await settingsStorage.getItem(PROMPT_STORAGE_KEY)) !== null;
    const isUndetermined =
      Platform.OS === 'android'
        ? canAskAgain && !hasPrompted
        : status === Notifications.PermissionStatus.UNDETERMINED;
    return isUndetermined ? 'undetermined' : 'denied';
  }

  return {
    getPermission,
    async requestPermission() {
      // Android shows no prompt until the app has a channel.
      await registration;
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      await settingsStorage.setItem(PROMPT_STORAGE_KEY, 'true');
      return getPermission();
    },
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async scheduleNotification({ id, title, body, noteId, reminderId, fireAt }) {
      await registration;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          categoryIdentifier: REMINDER_CATEGORY_ID,
          data: { noteId, reminderId },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: REMINDER_CHANNEL_ID,
        },
      });
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    async showNotification({ title, body }) {
      await registration;
      if ((await getPermission()) !== 'granted') return;
      await Notifications.scheduleNotificationAsync({
        identifier: title,
        content: { title, body },
        trigger: Platform.OS === 'android' ? { channelId: ALERT_CHANNEL_ID } : null,
      });
    },
    subscribeToResponses(listener) {
      // The response that launched the app can also reach the listener.
      const handledIds = new Set<string>();

      function handleResponse(nativeResponse: Notifications.NotificationResponse): void {
        const { identifier } = nativeResponse.notification.request;
        Notifications.clearLastNotificationResponse();
        const response = parseResponse(nativeResponse);
        if (!response || handledIds.has(identifier)) return;
        handledIds.add(identifier);
        // Android keeps a notification after a press on one of its action buttons.
        Notifications.dismissNotificationAsync(identifier).catch(reportError);
        listener(response);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

async function registerChannelsAndActions(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
      name: 'Alerts',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  // An action that leaves a terminated app closed never reaches the response listener.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(REMINDER_CATEGORY_ID, [
    { identifier: 'snooze', buttonTitle: `Snooze ${SNOOZE_MINUTES} min`, options },
    { identifier: 'done', buttonTitle: 'Done', options },
  ]);
}

/** Returns null for a notification that is not a reminder's. */
function parseResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): NotificationResponse | null {
  const { noteId, reminderId } = notification.request.content.data ?? {};
  if (typeof noteId !== 'string' || typeof reminderId !== 'string') return null;
  const isButton = actionIdentifier === 'snooze' || actionIdentifier === 'done';
  return { noteId, reminderId, action: isButton ? actionIdentifier : 'open' };
}
