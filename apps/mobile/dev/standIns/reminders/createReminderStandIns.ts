import type { CoreAdapters } from '../../../src/platform/coreAdapters';
import type { ReminderAdapters } from '../../../src/platform/reminders/reminderAdapters';
import { isSwitchEnabled, switchChanges } from '../../previewSwitches';
import { createFakeNotifier } from './fakeNotifier';

export function createReminderStandIns({ linkOpener }: CoreAdapters): ReminderAdapters {
  const notifier = createFakeNotifier();
  if (isSwitchEnabled('notificationsDenied')) notifier.permission = 'denied';
  switchChanges.subscribe((name) => {
    if (name !== 'notificationsDenied') return;
    notifier.permission = isSwitchEnabled(name) ? 'denied' : 'granted';
  });
  return { notifier, openExactAlarmSettings: linkOpener.openAppSettings };
}
