import { createDocumentFromText } from '../../src/domain/richText/richText';
import { createTestDevice } from '../support/testDevice';
import { describeReminders, getReminders, NOTE_ID, pressUndo, saveTexts } from './detectionSupport';
import { listScheduledTimes, parseLocalTime } from './reminderSupport';

const NEXT_WEEK = parseLocalTime('01-19 09:00');

let device;
let session;

beforeEach(async () => {
  device = (await createTestDevice()).start();
  session = await device.editor.openSession(NOTE_ID, { isNew: true });
  await device.settings.updateSettings({ reminderMode: 'automatic' });
});

afterEach(() => session.dispose());

test('a phrase is scheduled and announced', async () => {
  await saveTexts(session, 'Meeting tomorrow at 10 AM');

  expect(await listScheduledTimes(device)).toEqual(['01-13 10:00']);
  expect(device.toasts.store.getState().toast.message).toBe('Reminder set: Tomorrow 10:00');
});

test('Undo dismisses the reminder', async () => {
  await saveTexts(session, 'Meeting tomorrow at 10 AM');

  await pressUndo(device);

  expect(await describeReminders(device)).toEqual(['dismissed 01-13 10:00']);
  expect(await listScheduledTimes(device)).toEqual([]);
});

test.each([
  ['Meeting tomorrow at 10 AM with Sam.', '01-13 10:00'],
  ['Call the bank tomorrow at 10 p.m. about the loan', '01-13 22:00'],
  ['Tomorrow call the plumber', '01-13 09:00'],
  ['At 4pm on Friday 22 January see Kim', '01-22 16:00'],
])('a save after every character of "%s" leaves one reminder', async (text, expectedTime) => {
  await saveTexts(session, ...Array.from(text, (_, index) => text.slice(0, index + 1)));

  expect(await describeReminders(device)).toEqual([`scheduled ${expectedTime}`]);
});

test('typing on removes a reminder whose hour becomes a quantity', async () => {
  await saveTexts(session, 'Stop at 3', 'Stop at 3 shops');

  expect(await describeReminders(device)).toEqual([]);
});

test('changing 3pm to 4pm leaves one reminder', async () => {
  await saveTexts(session, 'Dentist Friday 3pm', 'Dentist Friday 4pm');

  expect(await describeReminders(device)).toEqual(['scheduled 01-15 16:00']);
  expect(await listScheduledTimes(device)).toEqual(['01-15 16:00']);
});

test('removing the phrase removes the reminder', async () => {
  await saveTexts(session, 'Dentist Friday 3pm', 'Dentist');

  expect(await describeReminders(device)).toEqual([]);
});

test('fixing a typo next week does not move "tomorrow"', async () => {
  await saveTexts(session, 'Meting tomorrow at 10 AM');
  device.adapters.clock.setTime(NEXT_WEEK);

  await saveTexts(session, 'Meeting tomorrow at 10am');

  expect(await getReminders(device)).toMatchObject([
    { fireAt: parseLocalTime('01-13 10:00'), sourceText: 'Meeting tomorrow at 10am' },
  ]);
});

test('fixing a typo next week does not revive a phrase without a reminder', async () => {
  await saveTexts(session, 'Meting today at 8am\nCal Sam tomorrow');
  device.adapters.clock.setTime(parseLocalTime('01-19 07:00'));

  await saveTexts(session, 'Meeting today at 8am\nCall Sam tomorrow');

  expect(await describeReminders(device)).toEqual([]);
});

test('converting to a checklist next week changes nothing', async () => {
  await saveTexts(session, 'Call Sam tomorrow\nBuy milk');
  device.adapters.clock.setTime(NEXT_WEEK);

  await session.toggleChecklist();

  expect(await describeReminders(device)).toEqual(['scheduled 01-13 09:00']);
});

test('the same source text is scheduled once', async () => {
  await saveTexts(session, 'Dentist Friday 3pm', 'Dentist Friday 3pm\ndentist friday 3pm.');

  expect(await describeReminders(device)).toEqual(['scheduled 01-15 15:00']);
});

test('removing one of two equal phrases keeps the reminder', async () => {
  await saveTexts(session, 'Dentist Friday 3pm\nNote. Dentist Friday 3pm.', 'Dentist Friday 3pm');

  expect(await describeReminders(device)).toEqual(['scheduled 01-15 15:00']);
});

test('time words that already made a reminder make no second one', async () => {
  await saveTexts(session, 'Call Sam tomorrow', 'Call Sam tomorrow\nPay rent tomorrow');

  expect(await describeReminders(device)).toEqual(['scheduled 01-13 09:00']);
});

test('a new sentence next week does not revive "tomorrow"', async () => {
  await saveTexts(session, 'Call Sam tomorrow');
  device.adapters.clock.setTime(NEXT_WEEK);

  await saveTexts(session, 'Call Sam tomorrow\nPay rent tomorrow');

  expect(await describeReminders(device)).toEqual(['scheduled 01-13 09:00']);
});

test('a save halfway through a phrase gives no reminder to older text with its first words', async () => {
  await saveTexts(session, 'Cal Sam tomorrow', 'Call Sam tomorrow');

  await saveTexts(
    session,
    'Call Sam tomorrow\nPay rent tomorrow',
    'Call Sam tomorrow\nPay rent tomorrow 5pm',
  );

  expect(await describeReminders(device)).toEqual(['scheduled 01-13 17:00']);
});

test('a scan next week resolves the new sentence alone', async () => {
  await saveTexts(session, 'Call Sam tomorrow');
  device.adapters.clock.setTime(NEXT_WEEK);
  await saveTexts(session, 'Call Sam tomorrow\nPay rent tomorrow');

  await device.reminders.scanNote(NOTE_ID);

  expect(await describeReminders(device)).toEqual([
    'scheduled 01-13 09:00',
    'scheduled 01-20 09:00',
  ]);
});

test.each([
  ['part of a longer phrase', 'Vet Friday 3pm', 'Essay due Friday', '01-15 09:00'],
  ['under another day heading', 'Friday:\n9am standup', '\nMonday:\n9am vet', '01-18 09:00'],
])('time words that are %s make their own reminder', async (_kind, text, addedText, time) => {
  await saveTexts(session, text, `${text}\n${addedText}`);

  expect(await describeReminders(device)).toEqual([expect.any(String), `scheduled ${time}`]);
});

test('a reminder passes to another sentence with its time words', async () => {
  await saveTexts(session, 'Call Sam tomorrow\nPay rent tomorrow', 'Pay rent tomorrow');

  expect(await getReminders(device)).toMatchObject([{ sourceText: 'Pay rent tomorrow' }]);
});

test('changing one of two sentences with the same time words keeps both times', async () => {
  await saveTexts(session, 'Vet Friday 3pm\nGym Friday 3pm', 'Vet Friday 4pm\nGym Friday 3pm');

  expect(await listScheduledTimes(device)).toEqual(['01-15 15:00', '01-15 16:00']);
});

test('a monthly phrase typed late on the 31st returns to the 31st', async () => {
  device.adapters.clock.setTime(parseLocalTime('01-31 20:00'));

  await saveTexts(session, 'Pay rent on the 31st of every month');

  expect((await listScheduledTimes(device)).slice(0, 2)).toEqual(['02-28 09:00', '03-31 09:00']);
});

test('text that is replaced outside the editor loses its reminders and gains none', async () => {
  await saveTexts(session, 'Dentist Friday 3pm');

  await device.notes.editNote(NOTE_ID, (note) => ({
    ...note,
    body: createDocumentFromText('Vet tomorrow at 9am'),
  }));

  expect(await describeReminders(device)).toEqual([]);
});

test('an imported note gets no reminder', async () => {
  const note = await device.addNote({ text: 'Meeting tomorrow at 10 AM' });

  expect(await describeReminders(device, note.id)).toEqual([]);
});

test('a scan schedules the phrases of existing text', async () => {
  const note = await device.addNote({ text: 'Vet Friday 9am' });

  await device.reminders.scanNote(note.id);

  expect(await listScheduledTimes(device)).toEqual(['01-15 09:00']);
});
