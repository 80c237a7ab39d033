import { deriveId } from '../../src/domain/deriveId';
import { createTestDevice } from '../support/testDevice';
import { describeReminders, getReminders, NOTE_ID, pressUndo, saveTexts } from './detectionSupport';
import { listScheduledTimes, parseLocalTime } from './reminderSupport';

let device;
let session;

beforeEach(async () => {
  device = (await createTestDevice()).start();
  session = await device.editor.openSession(NOTE_ID, { isNew: true });
});

afterEach(() => session.dispose());

async function acceptFirstReminder() {
  await device.reminders.acceptSuggestion(NOTE_ID, (await getReminders(device))[0].id);
}

async function dismissFirstReminder() {
  await device.reminders.dismissReminder(NOTE_ID, (await getReminders(device))[0]);
}

test('a phrase becomes a suggestion without a notification', async () => {
  await saveTexts(session, 'Lab report due Friday 3pm');

  expect(await describeReminders(device)).toEqual(['suggested 01-15 15:00']);
  expect(await listScheduledTimes(device)).toEqual([]);
});

test('the id derives from the note and the source text', async () => {
  await saveTexts(session, 'Lab report due Friday 3pm');

  expect(await getReminders(device)).toMatchObject([
    { id: deriveId(NOTE_ID, 'Lab report due Friday 3pm') },
  ]);
});

test('the title is read too', async () => {
  session.setTitle('Dentist tomorrow at 3');
  await session.saveNow();

  expect(await describeReminders(device)).toEqual(['suggested 01-13 15:00']);
});

test('a scan suggests each phrase of existing text once', async () => {
  const note = await device.addNote({ items: ['Vet Friday 9am', 'Essay due Thursday'] });

  await device.reminders.scanNote(note.id);
  await device.reminders.scanNote(note.id);

  expect(await describeReminders(device, note.id)).toEqual([
    'suggested 01-15 09:00',
    'suggested 01-14 09:00',
  ]);
});

test('an accepted reminder stays when its phrase is removed', async () => {
  await saveTexts(session, 'Dentist Friday 3pm');
  await acceptFirstReminder();

  await saveTexts(session, 'Nothing planned');

  expect(await describeReminders(device)).toEqual(['scheduled 01-15 15:00']);
});

test('an accepted reminder follows a time that is deleted and retyped', async () => {
  await saveTexts(session, 'Dentist Friday 3pm');
  await acceptFirstReminder();

  await saveTexts(session, 'Dentist Friday', 'Dentist Friday 4pm');

  expect(await describeReminders(device)).toEqual(['scheduled 01-15 16:00']);
});

test('Undo returns a moved reminder to its accepted time', async () => {
  await saveTexts(session, 'Dentist Friday 3pm');
  await acceptFirstReminder();
  await saveTexts(session, 'Dentist Friday 4pm');

  await pressUndo(device);

  expect(await describeReminders(device)).toEqual(['scheduled 01-15 15:00']);
});

test('a time that the user edited survives a typo fix', async () => {
  await saveTexts(session, 'Dentsit Friday 3pm');
  const [{ id }] = await getReminders(device);
  await device.reminders.saveReminder(
    NOTE_ID,
    { fireAt: parseLocalTime('01-15 14:30'), repeat: 'none' },
    id,
  );

  await saveTexts(session, 'Dentist Friday 3pm');

  expect(await describeReminders(device)).toEqual(['scheduled 01-15 14:30']);
});

test.each([
  ['its sentence is edited', ['The dentist on Friday at 3']],
  ['its sentence is deleted and retyped', ['', 'Dentist Friday at 3']],
  ['"pm" is added to its hour', ['Dentist Friday at 3pm']],
])('a dismissed suggestion does not return when %s', async (_edit, texts) => {
  await saveTexts(session, 'Dentist Friday at 3');
  await dismissFirstReminder();

  await saveTexts(session, ...texts);
  await device.reminders.scanNote(NOTE_ID);

  expect(await describeReminders(device)).toEqual(['dismissed 01-15 15:00']);
});
