import { createFakeNotifier } from '../../../dev/standIns/reminders/fakeNotifier';

export function createReminderFakes({ linkOpener }) {
  return { notifier: createFakeNotifier(), openExactAlarmSettings: linkOpener.openAppSettings };
}
