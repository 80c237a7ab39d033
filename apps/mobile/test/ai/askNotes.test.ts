import { MAX_PROMPT_BYTES } from '../../src/domain/ai/chunking';
import { getPassageExcerpt, listCitations } from '../../src/domain/retrieval/citations';
import { runImport } from '../exchange/exchangeSupport';
import { buildAttachment } from '../support/builders';
import { addPrivateNoteWithConflictCopy, PRIVATE_TEXT } from '../support/privateNotes';
import { askNotes, createModelDevice, RECORDING_FIELDS } from './aiSupport';

const LIBRARY = [
  { title: 'Skye', text: 'Ferries from Mallaig at 09:40. Ticket was £18.' },
  { title: 'Flat', text: 'Wi-Fi: BT-7731 / orchid42' },
  { title: 'Boiler', text: 'Dave the plumber quoted £340. His mobile is 07700 900123.' },
  { title: 'Garage', text: 'The car needs two tyres before March.' },
  { title: 'Presents', text: 'A scarf for Mum, and a card.' },
  { title: 'Groceries', items: ['Carrots', '[x] Oat milk'] },
  { title: 'Tax', text: 'Capital gains allowance is 3,000.' },
  { title: 'GP', text: 'Tuesday 10:20, bring the blood results.', state: 'archived' },
  { title: 'Q1 planning', text: 'Ship onboarding first. Priya owns pricing.' },
  { title: 'Decorating', text: 'Hallway in sage green.' },
  {
    title: 'Lecture',
    attachments: [buildAttachment({ ...RECORDING_FIELDS, transcript: 'Glycolysis nets two ATP.' })],
  },
  {
    title: 'Receipt',
    attachments: [buildAttachment({ recognizedText: 'CAFÉ MÜLLER total 12.40' })],
  },
  { title: '项目', text: '预算会议在星期三下午。' },
  { title: 'Отпуск', text: 'Гостиница забронирована на май.' },
  { title: 'Readings', text: 'BP 142/90' },
  { title: 'Laptop', text: 'Two year guarantee from January.' },
  { title: 'Monstera', text: 'Every ten days.' },
  { title: 'To do', items: ['Ring the bank'] },
  { title: 'Stuff', text: 'Odds and ends' },
  { title: 'Old', text: 'Kayak rental', state: 'trashed' },
];

let device;

beforeEach(async () => {
  device = await createModelDevice();
  await device.addNotes(LIBRARY);
});

async function retrieveTitles(question) {
  const turn = await askNotes(device, question);
  expect(turn.failure).toBeNull();
  return turn.passages.map(({ noteTitle }) => noteTitle);
}

test.each([
  ['When does the ferry leave?', 'Skye'],
  ['What is on my to do list?', 'To do'],
  ['What’s in “Stuff”?', 'Stuff'],
  ['whats the wifi password', 'Flat'],
  ['What’s the plumber’s phone number?', 'Boiler'],
  ['What does my car need?', 'Garage'],
  ['What gift was I getting my mom?', 'Presents'],
  ['What do I need to buy?', 'Groceries'],
  ['When is my doctor’s appointment?', 'GP'],
  ['What did we decide for Q1?', 'Q1 planning'],
  ['Which colour did we pick for the hallway?', 'Decorating'],
  ['How much ATP does glycolysis produce?', 'Lecture'],
  ['How much did I spend at cafe muller?', 'Receipt'],
  ['What was my blood pressure?', 'Readings'],
  ['Is my computer still under warranty?', 'Laptop'],
  ['How often do I water the plant?', 'Monstera'],
  ['预算会议是什么时候？', '项目'],
  ['Когда гостиница?', 'Отпуск'],
])('answers %j from the note %j', async (question, expectedTitle) => {
  expect((await retrieveTitles(question))[0]).toBe(expectedTitle);
});

test.each([
  'What is the capital of Peru?',
  'Where can I rent a kayak?',
  'Hello!',
  '" OR * NEAR( \0 \ud800 %',
])('finds nothing for %j and asks no model', async (question) => {
  expect(await retrieveTitles(question)).toEqual([]);
  expect(device.adapters.ai.prompts).toEqual([]);
});

test('takes the subject of a follow-up from the earlier question', async () => {
  await askNotes(device, 'When does the ferry leave?');
  expect(await retrieveTitles('How much did it cost?')).toEqual(['Skye']);
});

test('drops the earlier subject for a new one', async () => {
  await askNotes(device, 'When does the ferry leave?');
  expect(await retrieveTitles('Who is Priya?')).toEqual(['Q1 planning']);
});

test('does not take a greeting for a follow-up', async () => {
  await askNotes(device, 'When does the ferry leave?');
  expect(await retrieveTitles('Thanks!')).toEqual([]);
});

test('tells the model which items of a checklist are done', async () => {
  await askNotes(device, 'What do I need to buy?');
  expect(device.adapters.ai.prompts[0].input).toContain('Carrots\nOat milk (done)');
});

test('finds the passage in the middle of a long note', async () => {
  const filler = 'Nothing happened on this day. '.repeat(2000);
  await device.addNote({ title: 'Journal', text: `${filler}The locker code is 4471. ${filler}` });
  const { question, passages } = await askNotes(device, 'What is the locker code?');
  expect(getPassageExcerpt(passages[0], question)).toMatch(/^… The locker code is 4471/);
});

test('keeps the prompt within the model’s context', async () => {
  await device.addNotes(
    Array.from({ length: 9 }, () => ({ title: '細'.repeat(200), text: '細胞。'.repeat(900) })),
  );
  await askNotes(device, '細胞'.repeat(250));
  expect(Buffer.byteLength(device.adapters.ai.prompts[0].input)).toBeLessThanOrEqual(
    MAX_PROMPT_BYTES,
  );
});

test('answers from an imported note', async () => {
  await runImport({ 'Allotment.md': 'Plant the garlic in **October**.' }, device);
  expect(await retrieveTitles('When do I plant garlic?')).toEqual(['Allotment']);
});

test('keeps the passages when there is no engine', async () => {
  device.adapters.ai.hasModels = false;
  expect(await askNotes(device, 'When is the ferry?')).toMatchObject({
    passages: [{ noteTitle: 'Skye' }],
    failure: { reason: 'cloudNotAllowed' },
  });
});

test('cites only the notes whose numbers the answer has', async () => {
  const { passages } = await askNotes(device, 'ferry or plumber?');
  expect(listCitations('See [2] and [9].', passages)).toEqual([
    { passage: passages[1], numbers: [2] },
  ]);
});

test.each([
  `Where is the ${PRIVATE_TEXT}?`,
  'What did I write recently?',
  'What is in my private note?',
])('leaves a private note and its conflict copy out of %j', async (question) => {
  device.adapters.clock.advanceTime(1000);
  const { note, conflictCopy } = await addPrivateNoteWithConflictCopy(device);
  const { passages } = await askNotes(device, question);
  expect(JSON.stringify([passages, device.adapters.ai.prompts])).not.toMatch(
    new RegExp(`${PRIVATE_TEXT}|${note.id}|${conflictCopy.id}`),
  );
});

test('removes the turns that used a note when it becomes private', async () => {
  device.start();
  await askNotes(device, 'Who is Priya?');
  const { passages } = await askNotes(device, 'When is the ferry?');
  await device.notes.editNote(passages[0].noteId, (note) => ({ ...note, isPrivate: true }));
  expect(device.ai.askNotes.store.getState().runs).toMatchObject([{ question: 'Who is Priya?' }]);
});
