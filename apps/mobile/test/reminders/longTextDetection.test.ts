import { Chrono } from 'chrono-node/en';
import isEqual from 'fast-deep-equal';

import { createTestDevice } from '../support/testDevice';
import { describeReminders, getReminders, NOTE_ID, saveTexts } from './detectionSupport';

/** 12,000 characters that the detector must parse to reject. */
const LONG_DIARY = Array.from(
  { length: 100 },
  (_, index) => `We met on Monday at 4pm about item ${index}${' and other things'.repeat(5)}`,
).join('\n');
const DICTATION = 'and there is more to say '.repeat(50);

let device;
let session;

beforeEach(async () => {
  device = (await createTestDevice()).start();
  session = await device.editor.openSession(NOTE_ID, { isNew: true });
  await device.settings.updateSettings({ reminderMode: 'automatic' });
});

afterEach(() => session.dispose());

/** Resolves when detection stores reminders that satisfy `isExpected`. */
function waitForDetection(isExpected) {
  return new Promise((resolve) => {
    device.notes.subscribe(([{ previous, next }]) => {
      const hasChanged = !isEqual(previous?.reminders ?? [], next.reminders);
      if (hasChanged && isExpected(next.reminders)) resolve(undefined);
    });
  });
}

/** A long text is parsed in batches, over several turns of the event loop. */
async function saveLongText(text) {
  await Promise.all([waitForDetection(() => true), saveTexts(session, text)]);
}

test('a phrase at the end of a long paste is detected', async () => {
  await saveLongText(`${LONG_DIARY}\nDentist Friday 3pm`);

  expect(await describeReminders(device)).toEqual(['scheduled 01-15 15:00']);
});

test('deleting a long text removes the reminder at its end', async () => {
  await saveLongText(`${LONG_DIARY}\nDentist Friday 3pm`);

  await saveLongText('Nothing planned');

  expect(await describeReminders(device)).toEqual([]);
});

test('an edit made while a long paste is parsed leaves one reminder', async () => {
  const reminderMoved = waitForDetection(([{ sourceText }]) => sourceText.endsWith('4pm'));

  await saveTexts(
    session,
    `${LONG_DIARY}\nDentist Friday 3pm`,
    `${LONG_DIARY}\nDentist Friday 4pm`,
  );
  await reminderMoved;

  expect(await describeReminders(device)).toEqual(['scheduled 01-15 16:00']);
});

test('a phrase in long dictation without punctuation is detected', async () => {
  await saveTexts(session, `${DICTATION} so call the vet tomorrow at 10am ${DICTATION}`);

  expect(await describeReminders(device)).toEqual(['scheduled 01-13 10:00']);
});

test('a reminder stays when its sentence becomes long', async () => {
  await saveTexts(
    session,
    'Call the vet tomorrow at 10am',
    `Call the vet tomorrow at 10am ${DICTATION}`,
  );

  expect(await describeReminders(device)).toEqual(['scheduled 01-13 10:00']);
});

test('a pasted timetable adds at most 50 reminders', async () => {
  await saveTexts(
    session,
    Array.from({ length: 70 }, (_, index) => `Call the team in ${index + 2} days`).join('\n'),
  );

  expect(await getReminders(device)).toHaveLength(50);
});

test('only the changed paragraph goes to chrono-node', async () => {
  await saveTexts(session, 'Vet Friday 9am\nGym Monday 6pm');
  const parseSpy = jest.spyOn(Chrono.prototype, 'parse');

  await saveTexts(session, 'Vet Friday 9am\nGym Monday 7pm');

  const parsedTexts = parseSpy.mock.calls.map(([text]) => text);
  parseSpy.mockRestore();
  expect(new Set(parsedTexts)).toEqual(new Set(['Gym Monday 6pm', 'Gym Monday 7pm']));
});
