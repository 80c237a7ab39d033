import { createFakeNotifier } from '../../../dev/standIns/reminders/fakeNotifier';

export function createReminderFakes() {
  return { notifier: createFakeNotifier() };
}
