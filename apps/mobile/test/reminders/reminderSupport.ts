import { setImmediate } from 'node:timers/promises';

import { lightFormat } from 'date-fns/lightFormat';

import { buildReminder } from '../support/builders';

/** Reads "MM-dd HH:mm" as a local time in 2027. */
export function parseLocalTime(text) {
  return new Date(`2027-${text.replace(' ', 'T')}`).getTime();
}

export function formatLocalTime(time) {
  return lightFormat(time, 'MM-dd HH:mm');
}

/** The fake database and notifier use only microtasks, which all run before the next macrotask. */
export function flushBackgroundWork() {
  return setImmediate();
}

export function getNotifier(device) {
  return device.adapters.reminders.notifier;
}

export async function listScheduledTimes(device) {
  await flushBackgroundWork();
  return getNotifier(device).scheduled.map(({ fireAt }) => formatLocalTime(fireAt));
}

/** Advances the clock to `time`, and returns the notifications that the user sees on the way. */
export async function deliverNotifications(device, time) {
  await flushBackgroundWork();
  device.adapters.clock.setTime(parseLocalTime(time));
  return getNotifier(device).deliverDueNotifications(parseLocalTime(time));
}

export async function addNoteWithReminder(device, time, reminderFields = {}) {
  const note = await device.addNote({
    title: 'Vet',
    reminders: [buildReminder({ fireAt: parseLocalTime(time), ...reminderFields })],
  });
  await flushBackgroundWork();
  return note;
}
