import { getPlainText } from '../../src/domain/richText/richText';
import { runImport } from './exchangeSupport';
import { buildKeepJson } from './sourceBuilders';

function buildRevision(textContent, day, fields = {}) {
  return buildKeepJson({
    textContent,
    createdTimestampUsec: Date.UTC(2022, 0, 1) * 1000,
    userEditedTimestampUsec: Date.UTC(2022, 0, day) * 1000,
    ...fields,
  });
}

function getStatesByText(notes) {
  return Object.fromEntries(notes.map(({ body, state }) => [getPlainText(body), state]));
}

const OLD_REVISION = buildRevision('Old', 2);
const NEW_REVISION = buildRevision('New', 3);

test('a later revision moves the note of an earlier import to the trash', async () => {
  const { device } = await runImport({ 'a.json': OLD_REVISION });

  const { notes, outdatedCount } = await runImport({ 'a.json': NEW_REVISION }, device);

  expect(getStatesByText(notes)).toEqual({ Old: 'trashed', New: 'active' });
  expect(outdatedCount).toBe(1);
});

test('importing a note again with its missing attachment leaves one active note', async () => {
  const json = buildRevision('Shed', 2, { attachments: [{ filePath: 'shed.png' }] });
  const { device } = await runImport({ 'a.json': json });

  const { notes } = await runImport({ 'a.json': json, 'shed.png': 'png' }, device);

  expect(notes.filter(({ state }) => state === 'active')).toMatchObject([
    { attachments: [{ fileName: 'shed.png' }] },
  ]);
});

test('a note that the user has changed stays beside its later revision', async () => {
  const { device, note } = await runImport({ 'a.json': OLD_REVISION });
  await device.notes.updateNotes([note.id], 'organisation', (storedNote) => ({
    ...storedNote,
    isPinned: true,
  }));

  const { notes } = await runImport({ 'a.json': NEW_REVISION }, device);

  expect(getStatesByText(notes)).toEqual({ Old: 'active', New: 'active' });
});

test('a note stays beside a later revision that lacks its attachment', async () => {
  const fields = { attachments: [{ filePath: 'shed.png' }] };
  const { device } = await runImport({
    'a.json': buildRevision('Old', 2, fields),
    'shed.png': 'png',
  });

  const { notes } = await runImport({ 'a.json': buildRevision('New', 3, fields) }, device);

  expect(getStatesByText(notes)).toEqual({ Old: 'active', New: 'active' });
});

test('an edit of an earlier revision does not outdate the later one', async () => {
  const { device, note } = await runImport({ 'a.json': OLD_REVISION });
  await device.notes.editNote(note.id, (storedNote) => ({ ...storedNote, colour: 'red' }));
  await runImport({ 'a.json': NEW_REVISION }, device);

  const { notes } = await runImport({ 'a.json': OLD_REVISION }, device);

  expect(getStatesByText(notes)).toEqual({ Old: 'active', New: 'active' });
});

test.each([
  ['an earlier revision', { 'a.json': buildRevision('New', 1) }],
  ['a note with another title', { 'a.json': buildRevision('New', 3, { title: 'Other' }) }],
  ['an export that holds both notes', { 'a.json': OLD_REVISION, 'b.json': NEW_REVISION }],
])('%s trashes nothing', async (_description, files) => {
  const { device } = await runImport({ 'a.json': OLD_REVISION });

  const { notes } = await runImport(files, device);

  expect(getStatesByText(notes)).toEqual({ Old: 'active', New: 'active' });
});
