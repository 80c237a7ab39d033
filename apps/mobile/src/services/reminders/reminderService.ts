import { combineSubscriptions } from '../../domain/utils/eventEmitter';
import type { CoreServices } from '../coreServices';
import { startResponseHandling } from './notificationResponses';
import { createNotificationScheduler, type NotificationScheduler } from './notificationScheduler';
import { createReminderActions, type ReminderActions } from './reminderActions';
import { createReminderDetector, type ReminderDetector } from './reminderDetector';
import { createReminderQueries, type ReminderQueries } from './reminderQueries';

export interface ReminderService
  extends ReminderQueries, ReminderActions, ReminderDetector, NotificationScheduler {
  runBackgroundTask(): Promise<void>;
}

export function createReminderService(core: CoreServices): ReminderService {
  const queries = createReminderQueries(core.database);
  const detector = createReminderDetector(core);
  const scheduler = createNotificationScheduler(core, queries);
  return {
    ...queries,
    ...createReminderActions(core),
    ...detector,
    ...scheduler,
    start: () =>
      combineSubscriptions([detector.start(), scheduler.start(), startResponseHandling(core)]),
    runBackgroundTask: scheduler.reconcileNotifications,
  };
}
