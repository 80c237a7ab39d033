import { millisecondsInDay } from 'date-fns/constants';

import { getContentText } from '../../src/domain/note/note';
import { createDocumentFromText } from '../../src/domain/richText/richText';
import { createTestDevice } from '../support/testDevice';

let device;
let note;

async function listVersions() {
  const versions = await device.history.listVersions(note.id);
  return versions.map(({ reason, excerpt }) => [reason, excerpt]);
}

async function editInOneSession(...texts) {
  const session = await device.editor.openSession(note.id);
  for (const text of texts) {
    session.updateDraft({ body: createDocumentFromText(text) });
    await session.saveNow();
  }
  await device.editor.closeSession(session);
}

function pullText(text) {
  return device.notes.updateNotes([note.id], 'sync', (stored) => ({
    ...stored,
    deviceId: 'tablet',
    body: createDocumentFromText(text),
  }));
}

async function restoreLatestVersion() {
  const [summary] = await device.history.listVersions(note.id);
  await device.history.restoreVersion(note.id, await device.history.getVersion(summary.id));
}

beforeEach(async () => {
  device = await createTestDevice();
  note = await device.addNote({ text: 'first' });
});

test('keeps one version per editor session', async () => {
  await editInOneSession('sec', 'second');
  await editInOneSession('thi', 'third');
  expect(await listVersions()).toEqual([
    ['edit', 'second'],
    ['edit', 'first'],
  ]);
});

test('keeps the text that a checklist conversion replaces', async () => {
  const session = await device.editor.openSession(note.id);
  await session.toggleChecklist();
  expect(await listVersions()).toEqual([['conversion', 'first']]);
});

test('keeps the text that each sync replaces', async () => {
  await pullText('second');
  await pullText('third');
  expect(await listVersions()).toEqual([
    ['sync', 'second'],
    ['sync', 'first'],
  ]);
});

test('keeps one version while another device only adds text', async () => {
  await pullText('first, then');
  await pullText('first, and then');
  expect(await listVersions()).toEqual([['sync', 'first']]);
});

test('restores a version', async () => {
  await editInOneSession('second');
  await restoreLatestVersion();
  expect(getContentText(await device.notes.getNote(note.id))).toBe('first');
});

test('keeps the text that restoring a version replaces', async () => {
  await editInOneSession('second');
  await restoreLatestVersion();
  expect(await listVersions()).toContainEqual(['restore', 'second']);
});

test('purges versions older than 30 days', async () => {
  await editInOneSession('second');
  device.adapters.clock.advanceTime(2 * millisecondsInDay);
  await editInOneSession('third');
  device.adapters.clock.advanceTime(29 * millisecondsInDay);
  await device.history.purgeExpiredVersions();
  expect(await listVersions()).toEqual([['edit', 'second']]);
});

test('deletes the versions of a note that is deleted forever', async () => {
  await editInOneSession('second');
  await device.noteActions.deleteForever([note.id]);
  expect(await listVersions()).toEqual([]);
});
