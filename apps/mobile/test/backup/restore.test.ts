import { getContentText } from '../../src/domain/note/note';
import { createDocumentFromText } from '../../src/domain/richText/richText';
import { buildAttachment, buildNote } from '../support/builders';
import { createTestDevice } from '../support/testDevice';
import {
  addNotesOfEveryKind,
  addNoteWithAttachment,
  MEBIBYTE,
  openBackupBytes,
  readLibrary,
  restoreBytes,
  restoreSource,
  saveBackupBytes,
} from './backupSupport';

let device, newDevice;

beforeEach(async () => {
  device = await createTestDevice();
  newDevice = await createTestDevice();
});

function replaceText(noteId, text, fields = {}) {
  return device.notes.editNote(noteId, (note) => ({
    ...note,
    ...fields,
    body: createDocumentFromText(text),
  }));
}

function flipByte(bytes, index) {
  return bytes.with(index, bytes.at(index) ^ 1);
}

async function expectNothingRestored() {
  expect(await newDevice.notes.countNotes({})).toBe(0);
  expect(await newDevice.adapters.fileStore.listFiles('media')).toEqual([]);
}

test('restores every kind of note and attachment from a file, byte for byte, signed out', async () => {
  await addNotesOfEveryKind(device);

  const summary = await restoreBytes(newDevice, await saveBackupBytes(device));

  expect(summary).toEqual({ addedCount: 6, copyCount: 0, unchangedCount: 0 });
  expect(await readLibrary(newDevice)).toEqual(await readLibrary(device));
});

test('restores a note that a merge left above the size limit', async () => {
  const note = buildNote({ text: 'long line '.repeat(220_000) });
  await device.notes.runTransaction((transaction) => transaction.putNotes([note], 'merge'));
  expect(await restoreBytes(newDevice, await saveBackupBytes(device))).toMatchObject({
    addedCount: 1,
  });
});

test('leaves a note with the same text as it is', async () => {
  const { id } = await device.addNote({ text: 'Same' });
  const bytes = await saveBackupBytes(device);
  await replaceText(id, 'Same', { colour: 'blue' });
  const expectedNote = await device.notes.getNote(id);

  expect(await restoreBytes(device, bytes)).toEqual({
    addedCount: 0,
    copyCount: 0,
    unchangedCount: 1,
  });
  expect(await device.notes.getNote(id)).toEqual(expectedNote);
});

test('adds a copy with the attachments where the text differs, private if the note now is', async () => {
  const note = await addNoteWithAttachment(device);
  const bytes = await saveBackupBytes(device);
  await replaceText(note.id, 'Edited', { isPrivate: true });

  await restoreBytes(device, bytes);

  const copies = (await readLibrary(device)).notes.filter(({ id }) => id !== note.id);
  const { body, attachments } = note;
  expect(copies).toMatchObject([
    { title: 'Photo (restored copy)', body, attachments, isPrivate: true },
  ]);
  expect(getContentText(await device.notes.getNote(note.id))).toBe('Edited');
});

test('adds each earlier text once, however often its backup is restored', async () => {
  const { id } = await device.addNote({ text: 'First' });
  const firstBytes = await saveBackupBytes(device);
  await replaceText(id, 'Second');
  const secondBytes = await saveBackupBytes(device);
  await replaceText(id, 'Third');

  for (const bytes of [firstBytes, firstBytes, secondBytes, firstBytes, secondBytes]) {
    await restoreBytes(device, bytes);
  }

  const { notes } = await readLibrary(device);
  expect(notes.map(getContentText).sort()).toEqual(['First', 'Second', 'Third']);
});

test('gives an existing note back a file that the device lost', async () => {
  await addNoteWithAttachment(device);
  const expectedLibrary = await readLibrary(device);
  const bytes = await saveBackupBytes(device);
  await device.adapters.fileStore.deleteDirectory('media');

  await restoreBytes(device, bytes);

  expect(await readLibrary(device)).toEqual(expectedLibrary);
});

test('a wrong passphrase changes nothing, and the right one then works', async () => {
  await addNoteWithAttachment(device);
  const source = await openBackupBytes(newDevice, await saveBackupBytes(device));

  const attempt = restoreSource(newDevice, source, { passphrase: 'wrong' });

  await expect(attempt).rejects.toMatchObject({ code: 'wrongPassphrase' });
  await expectNothingRestored();
  expect(await restoreSource(newDevice, source)).toMatchObject({ addedCount: 1 });
});

test.each([
  ['an empty file', 'notABackup', () => Buffer.alloc(0)],
  ['another kind of file', 'notABackup', () => Buffer.from('PK\x03\x04'.repeat(99))],
  ['a newer format', 'newerFormat', (bytes) => bytes.with(8, 2)],
  ['a truncated header', 'truncated', (bytes) => bytes.subarray(0, 40)],
  ['truncated ciphertext', 'truncated', (bytes) => bytes.subarray(0, 200)],
  ['truncated media', 'truncated', (bytes) => bytes.subarray(0, -1)],
  ['an altered salt', 'altered', (bytes) => flipByte(bytes, 15)],
  ['altered ciphertext', 'altered', (bytes) => flipByte(bytes, 150)],
  ['an altered MAC', 'altered', (bytes) => flipByte(bytes, 97 + bytes.readUInt32BE(77))],
  ['appended bytes', 'altered', (bytes) => Buffer.concat([bytes, Buffer.alloc(1)])],
])('refuses %s as %s and changes nothing', async (_name, code, damageFile) => {
  await addNoteWithAttachment(device);
  const bytes = damageFile(await saveBackupBytes(device));

  await expect(restoreBytes(newDevice, bytes)).rejects.toMatchObject({ code });
  await expectNothingRestored();
});

test('refuses an attachment id that would leave the media directory', async () => {
  await addNoteWithAttachment(device, { id: '../outside' });

  const attempt = restoreBytes(newDevice, await saveBackupBytes(device));

  await expect(attempt).rejects.toMatchObject({ code: 'altered' });
  expect(await newDevice.adapters.fileStore.getSize('outside.jpg')).toBeNull();
});

test('a value from a newer app in a later batch changes nothing', async () => {
  await device.addNotes([
    {
      text: 'fills a batch '.repeat(4000),
      isPinned: true,
      id: '00000000-0000-4000-8000-000000000000',
    },
    { colour: 'ultraviolet' },
  ]);

  const attempt = restoreBytes(newDevice, await saveBackupBytes(device));

  await expect(attempt).rejects.toMatchObject({ code: 'newerFormat' });
  await expectNothingRestored();
});

test('reordered attachment chunks change nothing unless the user agrees', async () => {
  await addNoteWithAttachment(device, { sizeBytes: 2 * MEBIBYTE });
  const bytes = await saveBackupBytes(device);
  const chunkLength = MEBIBYTE + 28;
  const reorderedBytes = Buffer.concat([
    bytes.subarray(0, -2 * chunkLength),
    bytes.subarray(-chunkLength),
    bytes.subarray(-2 * chunkLength, -chunkLength),
  ]);
  const confirmDamagedMedia = jest.fn(async () => false);

  expect(await restoreBytes(newDevice, reorderedBytes, { confirmDamagedMedia })).toBeNull();
  expect(confirmDamagedMedia).toHaveBeenCalledWith(1);
  await expectNothingRestored();
});

test('restores everything but a damaged attachment if the user agrees', async () => {
  await addNoteWithAttachment(device);
  await addNoteWithAttachment(device);
  const bytes = flipByte(await saveBackupBytes(device), -1);

  await restoreBytes(newDevice, bytes, { confirmDamagedMedia: async () => true });

  expect(await newDevice.notes.countNotes({})).toBe(2);
  expect(await newDevice.adapters.fileStore.listFiles('media')).toHaveLength(1);
});

test('backs up the notes and counts an attachment that cannot be downloaded', async () => {
  await device.addNote({ title: 'From another device', attachments: [buildAttachment()] });
  const bytes = await saveBackupBytes(device);

  expect(await device.backup.saveBackupFile()).toMatchObject({ skippedAttachmentCount: 1 });
  expect(await restoreBytes(newDevice, bytes)).toMatchObject({ addedCount: 1 });
});

test('a full disk changes nothing, and the restore works once there is space', async () => {
  await addNoteWithAttachment(device);
  const source = await openBackupBytes(newDevice, await saveBackupBytes(device));
  newDevice.adapters.disk.isFull = true;

  await expect(restoreSource(newDevice, source)).rejects.toThrow('ENOSPC');
  await expectNothingRestored();

  newDevice.adapters.disk.isFull = false;
  await restoreSource(newDevice, source);
  expect(await readLibrary(newDevice)).toEqual(await readLibrary(device));
});

test('a restore that is killed part-way keeps complete notes and can run again', async () => {
  for (let index = 0; index < 4; index += 1) {
    await replaceText((await addNoteWithAttachment(device)).id, 'fills a batch '.repeat(4000));
  }
  const bytes = await saveBackupBytes(device);
  const expectedLibrary = await readLibrary(device);
  const { fileStore, sqlDriver } = newDevice.adapters;
  const { moveFile } = fileStore;
  await new Promise((onKilled) => {
    let moveCount = 0;
    fileStore.moveFile = async (...paths) => {
      await moveFile(...paths);
      moveCount += 1;
      if (moveCount === 3) await new Promise(() => onKilled());
    };
    restoreBytes(newDevice, bytes);
  });
  // SQLite discards the open transaction of a killed process.
  await sqlDriver.executeScript('ROLLBACK');
  const restartedDevice = await newDevice.restart();

  const { files } = await readLibrary(restartedDevice);
  expect(expectedLibrary.files).toMatchObject(files);
  expect(await restoreBytes(restartedDevice, bytes)).toEqual({
    addedCount: 2,
    copyCount: 0,
    unchangedCount: 2,
  });
  expect(await readLibrary(restartedDevice)).toEqual(expectedLibrary);
});
