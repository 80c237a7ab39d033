import { Chrono } from 'chrono-node/en';
import isEqual from 'fast-deep-equal';

import { deriveId } from '../../src/domain/deriveId';
import { createDocumentFromText } from '../../src/domain/richText/richText';
import { createTestDevice } from '../support/testDevice';
import { flushBackgroundWork, formatTime, listScheduledTimes, parseTime } from './reminderSupport';

const NOTE_ID = '0b6f6a3e-3c0b-4f55-9c55-1f2d5d7c9a10';
const NEXT_WEEK = parseTime('01-19 09:00');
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
});

afterEach(() => session.dispose());

/** Saves each text in turn as the note's body, as consecutive autosaves do. */
async function saveTexts(...texts) {
  for (const text of texts) {
    session.updateDraft({ body: createDocumentFromText(text) });
    await session.saveNow();
    await flushBackgroundWork();
  }
}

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
  await Promise.all([waitForDetection(() => true), saveTexts(text)]);
}

async function getReminders(noteId = NOTE_ID) {
  await flushBackgroundWork();
  return (await device.notes.getNote(noteId)).reminders;
}

async function describeReminders(noteId) {
  return (await getReminders(noteId)).map(
    ({ status, fireAt }) => `${status} ${formatTime(fireAt)}`,
  );
}

async function acceptFirstReminder() {
  await device.reminders.acceptSuggestion(NOTE_ID, (await getReminders())[0].id);
}

async function dismissFirstReminder() {
  await device.reminders.dismissReminder(NOTE_ID, (await getReminders())[0]);
}

const pressUndo = () => device.toasts.store.getState().toast.action.run();

describe('in ask mode', () => {
  test('a phrase becomes a suggestion without a notification', async () => {
    await saveTexts('Lab report due Friday 3pm');

    expect(await describeReminders()).toEqual(['suggested 01-15 15:00']);
    expect(await listScheduledTimes(device)).toEqual([]);
  });

  test('the id derives from the note and the source text', async () => {
    await saveTexts('Lab report due Friday 3pm');

    expect(await getReminders()).toMatchObject([
      { id: deriveId(NOTE_ID, 'Lab report due Friday 3pm') },
    ]);
  });

  test('the title is read too', async () => {
    session.setTitle('Dentist tomorrow at 3');
    await session.saveNow();

    expect(await describeReminders()).toEqual(['suggested 01-13 15:00']);
  });

  test('a scan suggests each phrase of existing text once', async () => {
    const note = await device.addNote({ items: ['Vet Friday 9am', 'Essay due Thursday'] });

    await device.reminders.scanNote(note.id);
    await device.reminders.scanNote(note.id);

    expect(await describeReminders(note.id)).toEqual([
      'suggested 01-15 09:00',
      'suggested 01-14 09:00',
    ]);
  });

  test('an accepted reminder stays when its phrase is removed', async () => {
    await saveTexts('Dentist Friday 3pm');
    await acceptFirstReminder();

    await saveTexts('Nothing planned');

    expect(await describeReminders()).toEqual(['scheduled 01-15 15:00']);
  });

  test('an accepted reminder follows a time that is deleted and retyped', async () => {
    await saveTexts('Dentist Friday 3pm');
    await acceptFirstReminder();

    await saveTexts('Dentist Friday', 'Dentist Friday 4pm');

    expect(await describeReminders()).toEqual(['scheduled 01-15 16:00']);
  });

  test('Undo returns a moved reminder to its accepted time', async () => {
    await saveTexts('Dentist Friday 3pm');
    await acceptFirstReminder();
    await saveTexts('Dentist Friday 4pm');

    await pressUndo();

    expect(await describeReminders()).toEqual(['scheduled 01-15 15:00']);
  });

  test('a time that the user edited survives a typo fix', async () => {
    await saveTexts('Dentsit Friday 3pm');
    const [{ id }] = await getReminders();
    await device.reminders.saveReminder(
      NOTE_ID,
      { fireAt: parseTime('01-15 14:30'), repeat: 'none' },
      id,
    );

    await saveTexts('Dentist Friday 3pm');

    expect(await describeReminders()).toEqual(['scheduled 01-15 14:30']);
  });

  test.each([
    ['its sentence is edited', ['The dentist on Friday at 3']],
    ['its sentence is deleted and retyped', ['', 'Dentist Friday at 3']],
    ['"pm" is added to its hour', ['Dentist Friday at 3pm']],
  ])('a dismissed suggestion does not return when %s', async (_edit, texts) => {
    await saveTexts('Dentist Friday at 3');
    await dismissFirstReminder();

    await saveTexts(...texts);
    await device.reminders.scanNote(NOTE_ID);

    expect(await describeReminders()).toEqual(['dismissed 01-15 15:00']);
  });
});

describe('in automatic mode', () => {
  beforeEach(() => device.settings.updateSettings({ reminderMode: 'automatic' }));

  test('a phrase is scheduled and announced', async () => {
    await saveTexts('Meeting tomorrow at 10 AM');

    expect(await listScheduledTimes(device)).toEqual(['01-13 10:00']);
    expect(device.toasts.store.getState().toast.message).toBe('Reminder set: Tomorrow 10:00');
  });

  test('Undo dismisses the reminder', async () => {
    await saveTexts('Meeting tomorrow at 10 AM');

    await pressUndo();

    expect(await describeReminders()).toEqual(['dismissed 01-13 10:00']);
    expect(await listScheduledTimes(device)).toEqual([]);
  });

  test.each([
    ['Meeting tomorrow at 10 AM with Sam.', '01-13 10:00'],
    ['Call the bank tomorrow at 10 p.m. about the loan', '01-13 22:00'],
    ['Tomorrow call the plumber', '01-13 09:00'],
    ['At 4pm on Friday 22 January see Kim', '01-22 16:00'],
  ])('a save after every character of "%s" leaves one reminder', async (text, expectedTime) => {
    await saveTexts(...Array.from(text, (_, index) => text.slice(0, index + 1)));

    expect(await describeReminders()).toEqual([`scheduled ${expectedTime}`]);
  });

  test('typing on removes a reminder whose hour becomes a quantity', async () => {
    await saveTexts('Stop at 3', 'Stop at 3 shops');

    expect(await describeReminders()).toEqual([]);
  });

  test('changing 3pm to 4pm leaves one reminder', async () => {
    await saveTexts('Dentist Friday 3pm', 'Dentist Friday 4pm');

    expect(await describeReminders()).toEqual(['scheduled 01-15 16:00']);
    expect(await listScheduledTimes(device)).toEqual(['01-15 16:00']);
  });

  test('removing the phrase removes the reminder', async () => {
    await saveTexts('Dentist Friday 3pm', 'Dentist');

    expect(await describeReminders()).toEqual([]);
  });

  test('fixing a typo next week does not move "tomorrow"', async () => {
    await saveTexts('Meting tomorrow at 10 AM');
    device.adapters.clock.setTime(NEXT_WEEK);

    await saveTexts('Meeting tomorrow at 10am');

    expect(await getReminders()).toMatchObject([
      { fireAt: parseTime('01-13 10:00'), sourceText: 'Meeting tomorrow at 10am' },
    ]);
  });

  test('fixing a typo next week does not revive a phrase without a reminder', async () => {
    await saveTexts('Meting today at 8am\nCal Sam tomorrow');
    device.adapters.clock.setTime(parseTime('01-19 07:00'));

    await saveTexts('Meeting today at 8am\nCall Sam tomorrow');

    expect(await describeReminders()).toEqual([]);
  });

  test('converting to a checklist next week changes nothing', async () => {
    await saveTexts('Call Sam tomorrow\nBuy milk');
    device.adapters.clock.setTime(NEXT_WEEK);

    await session.toggleChecklist();

    expect(await describeReminders()).toEqual(['scheduled 01-13 09:00']);
  });

  test('the same source text is scheduled once', async () => {
    await saveTexts('Dentist Friday 3pm', 'Dentist Friday 3pm\ndentist friday 3pm.');

    expect(await describeReminders()).toEqual(['scheduled 01-15 15:00']);
  });

  test('removing one of two equal phrases keeps the reminder', async () => {
    await saveTexts('Dentist Friday 3pm\nNote. Dentist Friday 3pm.', 'Dentist Friday 3pm');

    expect(await describeReminders()).toEqual(['scheduled 01-15 15:00']);
  });

  test('time words that already made a reminder make no second one', async () => {
    await saveTexts('Call Sam tomorrow', 'Call Sam tomorrow\nPay rent tomorrow');

    expect(await describeReminders()).toEqual(['scheduled 01-13 09:00']);
  });

  test('a new sentence next week does not revive "tomorrow"', async () => {
    await saveTexts('Call Sam tomorrow');
    device.adapters.clock.setTime(NEXT_WEEK);

    await saveTexts('Call Sam tomorrow\nPay rent tomorrow');

    expect(await describeReminders()).toEqual(['scheduled 01-13 09:00']);
  });

  test('a save halfway through a phrase gives no reminder to older text with its first words', async () => {
    await saveTexts('Cal Sam tomorrow', 'Call Sam tomorrow');

    await saveTexts(
      'Call Sam tomorrow\nPay rent tomorrow',
      'Call Sam tomorrow\nPay rent tomorrow 5pm',
    );

    expect(await describeReminders()).toEqual(['scheduled 01-13 17:00']);
  });

  test('a scan next week resolves the new sentence alone', async () => {
    await saveTexts('Call Sam tomorrow');
    device.adapters.clock.setTime(NEXT_WEEK);
    await saveTexts('Call Sam tomorrow\nPay rent tomorrow');

    await device.reminders.scanNote(NOTE_ID);

    expect(await describeReminders()).toEqual(['scheduled 01-13 09:00', 'scheduled 01-20 09:00']);
  });

  test.each([
    ['part of a longer phrase', 'Vet Friday 3pm', 'Essay due Friday', '01-15 09:00'],
    ['under another day heading', 'Friday:\n9am standup', '\nMonday:\n9am vet', '01-18 09:00'],
  ])('time words that are %s make their own reminder', async (_kind, text, addedText, time) => {
    await saveTexts(text, `${text}\n${addedText}`);

    expect(await describeReminders()).toEqual([expect.any(String), `scheduled ${time}`]);
  });

  test('a reminder passes to another sentence with its time words', async () => {
    await saveTexts('Call Sam tomorrow\nPay rent tomorrow', 'Pay rent tomorrow');

    expect(await getReminders()).toMatchObject([{ sourceText: 'Pay rent tomorrow' }]);
  });

  test('changing one of two sentences with the same time words keeps both times', async () => {
    await saveTexts('Vet Friday 3pm\nGym Friday 3pm', 'Vet Friday 4pm\nGym Friday 3pm');

    expect(await listScheduledTimes(device)).toEqual(['01-15 15:00', '01-15 16:00']);
  });

  test('a phrase at the end of a long paste is detected', async () => {
    await saveLongText(`${LONG_DIARY}\nDentist Friday 3pm`);

    expect(await describeReminders()).toEqual(['scheduled 01-15 15:00']);
  });

  test('deleting a long text removes the reminder at its end', async () => {
    await saveLongText(`${LONG_DIARY}\nDentist Friday 3pm`);

    await saveLongText('Nothing planned');

    expect(await describeReminders()).toEqual([]);
  });

  test('an edit made while a long paste is parsed leaves one reminder', async () => {
    const reminderMoved = waitForDetection(([{ sourceText }]) => sourceText.endsWith('4pm'));

    await saveTexts(`${LONG_DIARY}\nDentist Friday 3pm`, `${LONG_DIARY}\nDentist Friday 4pm`);
    await reminderMoved;

    expect(await describeReminders()).toEqual(['scheduled 01-15 16:00']);
  });

  test('a phrase in long dictation without punctuation is detected', async () => {
    await saveTexts(`${DICTATION} so call the vet tomorrow at 10am ${DICTATION}`);

    expect(await describeReminders()).toEqual(['scheduled 01-13 10:00']);
  });

  test('a reminder stays when its sentence becomes long', async () => {
    await saveTexts('Call the vet tomorrow at 10am', `Call the vet tomorrow at 10am ${DICTATION}`);

    expect(await describeReminders()).toEqual(['scheduled 01-13 10:00']);
  });

  test('a monthly phrase typed late on the 31st returns to the 31st', async () => {
    device.adapters.clock.setTime(parseTime('01-31 20:00'));

    await saveTexts('Pay rent on the 31st of every month');

    expect((await listScheduledTimes(device)).slice(0, 2)).toEqual(['02-28 09:00', '03-31 09:00']);
  });

  test('a pasted timetable adds at most 50 reminders', async () => {
    await saveTexts(
      Array.from({ length: 70 }, (_, index) => `Call the team in ${index + 2} days`).join('\n'),
    );

    expect(await getReminders()).toHaveLength(50);
  });

  test('only the changed paragraph goes to chrono-node', async () => {
    await saveTexts('Vet Friday 9am\nGym Monday 6pm');
    const parseSpy = jest.spyOn(Chrono.prototype, 'parse');

    await saveTexts('Vet Friday 9am\nGym Monday 7pm');

    const parsedTexts = parseSpy.mock.calls.map(([text]) => text);
    parseSpy.mockRestore();
    expect(new Set(parsedTexts)).toEqual(new Set(['Gym Monday 6pm', 'Gym Monday 7pm']));
  });

  test('text that is replaced outside the editor loses its reminders and gains none', async () => {
    await saveTexts('Dentist Friday 3pm');

    await device.notes.editNote(NOTE_ID, (note) => ({
      ...note,
      body: createDocumentFromText('Vet tomorrow at 9am'),
    }));

    expect(await describeReminders()).toEqual([]);
  });

  test('an imported note gets no reminder', async () => {
    const note = await device.addNote({ text: 'Meeting tomorrow at 10 AM' });

    expect(await describeReminders(note.id)).toEqual([]);
  });

  test('a scan schedules the phrases of existing text', async () => {
    const note = await device.addNote({ text: 'Vet Friday 9am' });

    await device.reminders.scanNote(note.id);

    expect(await listScheduledTimes(device)).toEqual(['01-15 09:00']);
  });
});
