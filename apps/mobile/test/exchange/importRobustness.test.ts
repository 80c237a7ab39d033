import { randomBytes } from 'node:crypto';

import { MAX_IMPORT_FILE_BYTES, MAX_ZIP_ENTRY_COUNT } from '../../src/domain/exchange/importLimits';
import { SKIP_REASONS } from '../../src/domain/exchange/skipReasons';
import { readAttachment } from '../support/storedData';
import { createTestDevice } from '../support/testDevice';
import { runImport, writePickedFiles } from './exchangeSupport';
import { buildEnex, buildEnexResource, buildKeepJson, buildZip } from './sourceBuilders';

const SOURCES = {
  'a.json': buildKeepJson({ title: '買い物', textContent: 'Молоко\nخبز' }),
  'b.enex': buildEnex([
    {
      title: 'Δείπνο',
      content: '<div>नमस्ते</div>\n<div>😀</div>',
      elements: buildEnexResource('x', 'image/png'),
    },
  ]),
  'c.md': '---\ntags: [été]\n---\n# Café\n\nOne\nTwo\n',
  'd.txt': '하나\n둘\n',
};
const DIRECTORY_SIGNATURE = 'PK\x01\x02';

/** Every note has one attachment, which holds its title. */
function buildLargeEnex(noteCount) {
  const titles = Array.from({ length: noteCount }, (_value, index) => `Note ${index}`);
  return {
    'large.enex': buildEnex(
      titles.map((title) => ({ title, elements: buildEnexResource(title, 'image/png') })),
    ),
  };
}

/** Overwrites a 32-bit field in the directory header of every entry. */
function buildAlteredZip(contents, fieldOffset, value) {
  const zip = buildZip(contents);
  for (
    let offset = zip.indexOf(DIRECTORY_SIGNATURE);
    offset >= 0;
    offset = zip.indexOf(DIRECTORY_SIGNATURE, offset + 4)
  ) {
    zip.writeUInt32LE(value, offset + fieldOffset);
  }
  return zip;
}

/** Inserts the ZIP64 end record and its locator into a ZIP without a comment. */
function convertToZip64(zip, entryCount) {
  const endOffset = zip.length - 22;
  const records = Buffer.alloc(76);
  records.write('PK\x06\x06');
  records.writeUInt32LE(entryCount, 32);
  records.writeUInt32LE(zip.readUInt32LE(endOffset + 12), 40);
  records.writeUInt32LE(zip.readUInt32LE(endOffset + 16), 48);
  records.write('PK\x06\x07', 56);
  records.writeUInt32LE(endOffset, 64);
  return Buffer.concat([
    zip.subarray(0, endOffset),
    records,
    zip.subarray(endOffset).fill(0xff, 8, 20),
  ]);
}

test.each([
  ['unchanged', (name, text) => [name, text]],
  ['with a byte-order mark', (name, text) => [name, `\ufeff${text}`]],
  ['with trailing spaces', (name, text) => [name, text.replace(/\n?$/, ' $&')]],
  ['with CRLF line ends', (name, text) => [name, text.replaceAll('\n', '\r\n')]],
  [
    'with upper-case extensions',
    (name, text) => [name.replace(/\..*/, (extension) => extension.toUpperCase()), text],
  ],
  ['in ZIP files', (name, text) => [`${name}.ZIP`, buildZip({ [`notes/${name}`]: text })]],
  [
    'in ZIP64 files',
    (name, text) => [`${name}.zip`, convertToZip64(buildZip({ [name]: text }, { level: 0 }), 1)],
  ],
])('adds nothing when the same files are imported again %s', async (_description, convertFile) => {
  const first = await runImport(SOURCES);

  const second = await runImport(
    Object.fromEntries(Object.entries(SOURCES).map((file) => convertFile(...file))),
    first.device,
  );

  expect(second).toMatchObject({ notes: first.notes, duplicateCount: 4, skippedItems: [] });
});

test('keeps the edits of a note that is imported again', async () => {
  const { device, note } = await runImport({ 'a.md': 'Text' });
  await device.notes.editNote(note.id, (storedNote) => ({ ...storedNote, title: 'Edited' }));

  expect((await runImport({ 'a.md': 'Text' }, device)).notes).toMatchObject([{ title: 'Edited' }]);
});

test('detects no reminders in imported text', async () => {
  const device = (await createTestDevice()).start();
  await device.settings.updateSettings({ reminderMode: 'automatic' });

  const { note } = await runImport({ 'a.txt': 'Meeting tomorrow at 10 AM' }, device);
  await device.reminders.runBackgroundTask();

  expect((await device.notes.getNote(note.id)).reminders).toEqual([]);
});

test.each([
  ['a.docx', 'unsupportedFile', 'text'],
  ['a.json', 'invalidJson', '{"title":'],
  ['a.json', 'notKeepNote', '{"title":"IMG_1.jpg"}'],
  ['a.enex', 'notEnex', '<html></html>'],
  ['a.enex', 'notEnex', ''],
  ['a.txt', 'notUtf8', Buffer.from('café', 'latin1')],
  ['a.txt', 'notUtf8', Buffer.from('plain', 'utf16le')],
  ['a.zip', 'damagedZip', ''],
  ['a.zip', 'damagedZip', buildZip(SOURCES).subarray(0, 300)],
  ['a.zip', 'tooManyEntries', convertToZip64(buildZip(SOURCES), MAX_ZIP_ENTRY_COUNT + 1)],
  ['a.zip', 'unpackedTooLarge', buildAlteredZip(SOURCES, 24, 0xf0000000)],
])('skips %s as %s and imports the other file', async (name, reason, content) => {
  const { notes, skippedItems } = await runImport({ [name]: content, 'Valid.md': 'Text' });

  expect(skippedItems).toEqual([{ name, reason: SKIP_REASONS[reason] }]);
  expect(notes).toMatchObject([{ title: 'Valid' }]);
});

test.each([
  ['a wrong checksum', 'damagedZip', 16, 1],
  ['more data than it declares', 'damagedZip', 24, 2],
  ['a password', 'encryptedZip', 8, 1],
])('skips a ZIP entry with %s', async (_description, reason, fieldOffset, value) => {
  const { skippedItems } = await runImport({
    'a.zip': buildAlteredZip({ 'a.md': 'Text' }, fieldOffset, value),
  });

  expect(skippedItems).toEqual([{ name: 'a.md', reason: SKIP_REASONS[reason] }]);
});

test('unpacks an attachment that spans many chunks', async () => {
  const content = randomBytes(300_000).toString('hex');

  const { device, note } = await runImport({
    'a.zip': buildZip({ 'a.md': '![](scan.png)', 'scan.png': content }),
  });

  expect(String(await readAttachment(device, note.attachments[0]))).toBe(content);
});

test('refuses a file over the size limit without reading it', async () => {
  const { adapters, exchange } = await createTestDevice();
  adapters.documentPicker.nextFiles = [
    { uri: 'file:///missing', fileName: 'a.zip', sizeBytes: MAX_IMPORT_FILE_BYTES + 1 },
  ];

  await exchange.importNotes();

  expect(exchange.store.getState().result.report.skippedItems).toEqual([
    { name: 'a.zip', reason: SKIP_REASONS.fileTooLarge },
  ]);
});

test('skips a note over the size limit and saves the rest of its batch', async () => {
  const { notes, skippedItems } = await runImport({
    'Large.txt': 'x'.repeat(2_200_000),
    'Small.txt': 'x',
  });

  expect(skippedItems).toEqual([{ name: 'Large', reason: SKIP_REASONS.noteTooLarge }]);
  expect(notes).toMatchObject([{ title: 'Small' }]);
});

test('names the attachments after the 30th', async () => {
  const elements = Array.from({ length: 31 }, (_value, index) =>
    buildEnexResource('x', 'image/png', `${index + 1}.png`),
  ).join('');

  const { note, skippedItems } = await runImport({ 'a.enex': buildEnex([{ elements }]) });

  expect(note.attachments).toHaveLength(30);
  expect(skippedItems).toEqual([
    { name: '“Allotment”: 31.png', reason: SKIP_REASONS.tooManyAttachments },
  ]);
});

describe('an import that ends after its first batch can be run again', () => {
  const NOTE_COUNT = 230;

  async function expectSecondImportToComplete(device) {
    const { notes, duplicateCount } = await runImport(buildLargeEnex(NOTE_COUNT), device);
    const contents = await Promise.all(
      notes.map((note) => readAttachment(device, note.attachments[0])),
    );
    expect([notes.length, duplicateCount]).toEqual([NOTE_COUNT, 100]);
    expect(contents.map(String)).toEqual(notes.map(({ title }) => title));
  }

  test.each([
    ['cancelled', (device) => device.exchange.cancelTask()],
    ['failed', (device) => (device.adapters.disk.isFull = true)],
  ])('when it is %s', async (expectedOutcome, interruptImport) => {
    const device = await createTestDevice();
    const unsubscribe = device.notes.subscribe(() => interruptImport(device));

    expect((await runImport(buildLargeEnex(NOTE_COUNT), device)).outcome).toBe(expectedOutcome);

    unsubscribe();
    device.adapters.disk.isFull = false;
    await expectSecondImportToComplete(device);
  });

  test('when the app is killed between two attachments', async () => {
    const device = await createTestDevice();
    const { fileStore, documentPicker } = device.adapters;
    const { moveFile } = fileStore;
    documentPicker.nextFiles = await writePickedFiles(device, buildLargeEnex(NOTE_COUNT));
    let moveCount = 0;

    // The 110th move never settles, like any pending call of a killed process.
    await new Promise((resolve) => {
      fileStore.moveFile = (...paths) =>
        ++moveCount === 110 ? new Promise(() => resolve()) : moveFile(...paths);
      void device.exchange.importNotes();
    });

    await expectSecondImportToComplete(await device.restart());
  });
});
