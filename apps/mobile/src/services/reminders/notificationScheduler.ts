import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { deriveId } from '../../domain/deriveId';
import type { NoteChange } from '../../domain/note/noteChange';
import { buildNotePreview, getPreviewHeading } from '../../domain/note/notePreview';
import type { NoteSnapshot, Reminder } from '../../domain/note/noteSnapshot';
import { getActiveReminders } from '../../domain/reminder/activeReminders';
import type { ReminderOccurrence, TimeRange } from '../../domain/reminder/occurrences';
import { describeOccurrence } from '../../domain/reminder/reminderDisplay';
import { createCoalescedTask } from '../../domain/utils/coalescedTask';
import { combineSubscriptions, type Unsubscribe } from '../../domain/utils/eventEmitter';
import type {
  NotificationContent,
  NotificationPermission,
  ReminderNotification,
} from '../../platform/reminders/notifier';
import type { CoreServices } from '../coreServices';
import type { ReminderQueries } from './reminderQueries';

/** iOS keeps at most 64 pending notifications. */
const MAX_SCHEDULED_NOTIFICATION_COUNT = 60;
/** Android can deliver an inexact alarm this late, so a notification stays pending past its time. */
const MAX_DELIVERY_DELAY_MS = millisecondsInHour;
/** Refills the queue and follows a time-zone change while the app stays open. */
const REFRESH_INTERVAL_MS = 5 * millisecondsInMinute;

export interface NotificationScheduler {
  permissionStore: StoreApi<{ permission: NotificationPermission }>;
  /** Makes the system's pending notifications equal the soonest occurrences. */
  reconcileNotifications(): Promise<void>;
  /** Opens Android's "Alarms & reminders" page. Null on a system that is always punctual. */
  configureExactAlarms: (() => Promise<void>) | null;
  start(): Unsubscribe;
}

export function createNotificationScheduler(
  { adapters, notes }: CoreServices,
  { listOccurrences }: ReminderQueries,
): NotificationScheduler {
  const { clock, appLifecycle, reportError } = adapters;
  const { notifier, openExactAlarmSettings } = adapters.reminders;
  const permissionStore = createStore<{ permission: NotificationPermission }>(() => ({
    permission: 'undetermined',
  }));
  // After a force stop, Android still lists notifications whose alarms it has removed. Only those
  // that this process scheduled count as pending.
  const confirmedIds = new Set<string>();
  let isStarted = false;

  async function listNotifications(range: TimeRange): Promise<ReminderNotification[]> {
    return (await listOccurrences(range, MAX_SCHEDULED_NOTIFICATION_COUNT)).map(buildNotification);
  }

  async function refreshPermission(hasUpcomingReminder: boolean): Promise<NotificationPermission> {
    const canPrompt = isStarted && appLifecycle.getState() === 'foreground';
    let permission = await notifier.getPermission();
    if (permission === 'undetermined' && hasUpcomingReminder && canPrompt) {
      permission = await notifier.requestPermission();
    }
    permissionStore.setState({ permission });
    return permission;
  }

  const reconcileNotifications = createCoalescedTask(async () => {
    const start = clock.now() + 1;
    const upcoming = await listNotifications({ start, end: Number.MAX_SAFE_INTEGER });
    const overdue = await listNotifications({ start: start - MAX_DELIVERY_DELAY_MS, end: start });
    const expectedIds = new Set([...overdue, ...upcoming].map(({ id }) => id));
    const pendingIds = new Set(await notifier.listScheduledIds());
    for (const id of pendingIds) {
      if (!expectedIds.has(id)) await notifier.cancelNotification(id);
    }
    for (const id of confirmedIds) {
      if (!expectedIds.has(id) || !pendingIds.has(id)) confirmedIds.delete(id);
    }
    if ((await refreshPermission(upcoming.length > 0)) !== 'granted') return;
    for (const notification of upcoming.filter(({ id }) => !confirmedIds.has(id))) {
      // iOS rejects a time that has just passed, which must not block the later notifications.
      await notifier
        .scheduleNotification(notification)
        .then(() => confirmedIds.add(notification.id), reportError);
    }
  });

  function requestReconciliation(): void {
    reconcileNotifications().catch(reportError);
  }

  return {
    permissionStore,
    reconcileNotifications,
    configureExactAlarms:
      openExactAlarmSettings &&
      (async () => {
        await openExactAlarmSettings();
        // An alarm that was set as inexact stays so until it is set again.
        confirmedIds.clear();
        await reconcileNotifications();
      }),
    start() {
      isStarted = true;
      requestReconciliation();
      const refreshTimer = setInterval(requestReconciliation, REFRESH_INTERVAL_MS);
      return combineSubscriptions([
        notes.subscribe((changes) => {
          if (changes.some(affectsNotifications)) requestReconciliation();
        }),
        appLifecycle.subscribe((state) => {
          if (state === 'foreground') requestReconciliation();
        }),
        () => {
          isStarted = false;
          clearInterval(refreshTimer);
        },
      ]);
    },
  };
}

function affectsNotifications({ previous, next }: NoteChange): boolean {
  return !isEqual(getNotificationInputs(previous), getNotificationInputs(next));
}

/** Everything that the notifications of `note` derive from. Most autosaves change none of it. */
function getNotificationInputs(note: NoteSnapshot | null): [Reminder, NotificationContent][] {
  if (!note || getActiveReminders(note).length === 0) return [];
  const preview = buildNotePreview(note);
  return preview.reminders.map((reminder) => [
    reminder,
    buildContent({ note: preview, reminder, time: reminder.fireAt }),
  ]);
}

function buildContent(occurrence: ReminderOccurrence): NotificationContent {
  return { title: getPreviewHeading(occurrence.note), body: describeOccurrence(occurrence) };
}

/** The id covers the text, so renaming a note or making it private replaces its notifications. */
function buildNotification(occurrence: ReminderOccurrence): ReminderNotification {
  const { note, reminder, time } = occurrence;
  const { title, body } = buildContent(occurrence);
  const id = deriveId(note.id, reminder.id, time, title, body);
  return { id, noteId: note.id, reminderId: reminder.id, fireAt: time, title, body };
}
