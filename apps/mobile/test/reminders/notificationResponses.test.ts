import { createTestDevice } from '../support/testDevice';
import {
  addNoteWithReminder,
  deliverNotifications,
  flushBackgroundWork,
  getNotifier,
  listScheduledTimes,
} from './reminderSupport';

let device;
let notifier;

beforeEach(async () => {
  device = (await createTestDevice()).start();
  notifier = getNotifier(device);
});

async function respondAt(time, action) {
  const [notification] = await deliverNotifications(device, time);
  notifier.sendResponse({ ...notification, action });
  await flushBackgroundWork();
}

test('a tap opens the note', async () => {
  const note = await addNoteWithReminder(device, '01-13 10:00');

  await respondAt('01-13 10:00', 'open');

  expect(device.noteOpener.store.getState().requestedNoteId).toBe(note.id);
});

test('a tap opens the note from a cold start', async () => {
  const note = await addNoteWithReminder(device, '01-13 10:00');
  device.stop();
  await respondAt('01-13 10:00', 'open');

  const launchedDevice = (await device.restart()).start();
  await flushBackgroundWork();

  expect(launchedDevice.noteOpener.store.getState().requestedNoteId).toBe(note.id);
});

test('a tap on the notification of a deleted note explains it', async () => {
  notifier.sendResponse({ noteId: 'deleted', reminderId: 'deleted', action: 'open' });
  await flushBackgroundWork();

  expect(device.toasts.store.getState().toast.message).toBe('This note has been deleted.');
});

test('Snooze fires again in ten minutes', async () => {
  await addNoteWithReminder(device, '01-13 10:00');

  await respondAt('01-13 12:30', 'snooze');

  expect(await listScheduledTimes(device)).toEqual(['01-13 12:40']);
});

test('Snooze does not shift later repeats', async () => {
  await addNoteWithReminder(device, '01-13 10:00', { repeat: 'daily' });

  await respondAt('01-13 10:00', 'snooze');

  expect((await listScheduledTimes(device)).slice(0, 2)).toEqual(['01-13 10:10', '01-14 10:00']);
});

test('Done removes a single reminder from its card', async () => {
  const note = await addNoteWithReminder(device, '01-13 10:00');

  await respondAt('01-13 10:00', 'done');

  expect(await device.notes.getPreviews([note.id])).toMatchObject([{ reminders: [] }]);
});

test('Done keeps the next occurrence of a repeating reminder', async () => {
  await addNoteWithReminder(device, '01-13 10:00', { repeat: 'weekly' });

  await respondAt('01-13 10:00', 'done');

  expect((await listScheduledTimes(device))[0]).toBe('01-20 10:00');
});
