import { buildReminder } from '../support/builders';
import { addPrivateNoteWithConflictCopy, PRIVATE_TEXT } from '../support/privateNotes';
import { createTestDevice } from '../support/testDevice';
import { formatLocalTime, parseLocalTime } from './reminderSupport';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function getMarkedDays(time) {
  const { noteDays, reminderDays } = await device.reminders.getMonthMarkers(parseLocalTime(time));
  const getDayNumbers = (days) => [...days].map((day) => new Date(day).getDate());
  return { notes: getDayNumbers(noteDays), reminders: getDayNumbers(reminderDays) };
}

const listDayItems = (time, noteLimit = 100) =>
  device.reminders.listDayItems(parseLocalTime(time), noteLimit);

test('notes and reminders mark their local days separately', async () => {
  await device.addNote({
    createdAt: parseLocalTime('01-04 23:59'),
    reminders: [buildReminder({ fireAt: parseLocalTime('01-31 00:00') })],
  });

  expect(await getMarkedDays('01-12 09:00')).toEqual({ notes: [4], reminders: [31] });
});

test('a repeat marks every occurrence from its start', async () => {
  await device.addNote({
    reminders: [buildReminder({ fireAt: parseLocalTime('03-08 18:00'), repeat: 'weekly' })],
  });

  expect(await getMarkedDays('03-01 00:00')).toEqual({ notes: [], reminders: [8, 15, 22, 29] });
});

test('a trashed note marks no day', async () => {
  await device.addNote({ state: 'trashed', reminders: [buildReminder()] });

  expect(await getMarkedDays('01-12 09:00')).toEqual({ notes: [], reminders: [] });
});

test('a day lists its notes and occurrences in time order', async () => {
  await device.addNotes([
    { title: 'Lecture', createdAt: parseLocalTime('01-05 11:00'), state: 'archived' },
    {
      title: 'Pills',
      reminders: [buildReminder({ fireAt: parseLocalTime('01-01 08:00'), repeat: 'daily' })],
    },
    { title: 'Vet', reminders: [buildReminder({ fireAt: parseLocalTime('01-05 16:00') })] },
  ]);

  const items = await listDayItems('01-05 00:00');

  expect(items.map(({ time, note }) => `${formatLocalTime(time)} ${note.title}`)).toEqual([
    '01-05 08:00 Pills',
    '01-05 11:00 Lecture',
    '01-05 16:00 Vet',
  ]);
});

test('a day lists no more notes than the limit', async () => {
  await device.addNotes([{}, {}, {}]);

  expect(await listDayItems('01-12 00:00', 2)).toHaveLength(2);
});

test('no text of a private note or its conflict copy reaches the calendar', async () => {
  await addPrivateNoteWithConflictCopy(device, {
    reminders: [
      buildReminder({
        fireAt: parseLocalTime('01-12 18:00'),
        sourceText: `Sell the ${PRIVATE_TEXT} at 6`,
      }),
    ],
  });

  const items = await listDayItems('01-12 00:00');

  expect(items).toHaveLength(3);
  expect(JSON.stringify(items)).not.toContain(PRIVATE_TEXT);
});
