import { randomUUID } from 'node:crypto';

import { unzipSync } from 'fflate';

import { convertMarkdownToBlocks } from '../../src/domain/markdown/parseMarkdown';
import { getAttachmentFiles } from '../../src/domain/media/mediaFile';
import { MAX_ATTACHMENT_BYTES } from '../../src/domain/note/noteLimits';
import { createDocument, getPlainText } from '../../src/domain/richText/richText';
import { EXPORT_DIRECTORY } from '../../src/services/exchange/export/writeExportFile';
import { buildAttachment, buildReminder } from '../support/builders';
import { addPrivateNoteWithConflictCopy, PRIVATE_TEXT } from '../support/privateNotes';
import { createTestDevice } from '../support/testDevice';
import { formatItems, listNotesByTitle, runExport, runImport } from './exchangeSupport';

function readZipTexts(zip) {
  return Object.fromEntries(
    Object.entries(unzipSync(zip)).map(([path, bytes]) => [path, Buffer.from(bytes).toString()]),
  );
}

/** Each media file holds its own id. */
async function storeAttachment(device, fields) {
  const attachment = buildAttachment({ sizeBytes: 36, ...fields });
  for (const { id, path } of getAttachmentFiles(attachment))
    await device.adapters.fileStore.writeBytes(path, Buffer.from(id));
  return attachment;
}

async function createDeviceWithNotes() {
  const device = await createTestDevice();
  const attachments = [
    await storeAttachment(device, { fileName: '100% [sure] #1?.jpg' }),
    await storeAttachment(device, {
      kind: 'drawing',
      fileName: 'Sketch.png',
      mime: 'image/png',
      strokesMediaId: randomUUID(),
    }),
    await storeAttachment(device, {
      kind: 'audio',
      fileName: 'Memo.m4a',
      mime: 'audio/mp4',
      durationMs: 900,
      transcript: 'It’s "on"',
      waveformPeaks: [0.5],
    }),
    await storeAttachment(device, { kind: 'file', fileName: 'readme.md', mime: 'text/markdown' }),
  ];
  await device.addNotes([
    {
      title: 'Trip: "Oslo" / 2027',
      body: createDocument(
        convertMarkdownToBlocks(
          '# Plan\n\n**Pack** <u>light</u>\n\n&nbsp;\n\n1. Train\n   - [Times](https://example.com)',
        ),
      ),
      colour: 'teal',
      shape: 'washiTape',
      pattern: 'waves',
      isPinned: true,
      tags: [
        { name: 'travel', category: 'Life', source: 'ai', isDismissed: false },
        { name: 'work', category: null, source: 'ai', isDismissed: true },
      ],
      reminders: [buildReminder({ repeat: 'weekly' })],
      attachments,
    },
    {
      title: '',
      items: ['[x] 1. *Milk*', 'https://example.com/a_b'],
      state: 'archived',
      attachments: [attachments[0]],
    },
    {
      title: 'true',
      text: '---\n- [ ] not a task\n  indented',
      state: 'trashed',
      trashedAt: device.adapters.clock.now(),
      isPrivate: true,
      tagNames: ['2024', 'a, b'],
    },
    { title: '.hidden', items: [] },
  ]);
  return device;
}

test('importing an export on another device gives the same notes and files', async () => {
  const device = await createDeviceWithNotes();
  const removeDeviceFields = (note) => ({
    ...note,
    deviceId: '',
    checklistItems: formatItems(note),
  });

  const imported = await runImport({ 'export.zip': await runExport(device) });

  expect(imported.skippedItems).toEqual([]);
  expect(imported.notes.map(removeDeviceFields)).toEqual(
    (await listNotesByTitle(device)).map(removeDeviceFields),
  );
  for (const { id, path } of imported.notes.flatMap((note) =>
    note.attachments.flatMap(getAttachmentFiles),
  )) {
    expect(
      Buffer.from(await imported.device.adapters.fileStore.readBytes(path, 0, 99)).toString(),
    ).toBe(id);
  }
});

test('importing an export on the same device adds nothing', async () => {
  const device = await createDeviceWithNotes();

  const { notes, duplicateCount } = await runImport(
    { 'export.zip': await runExport(device) },
    device,
  );

  expect([notes.length, duplicateCount]).toEqual([4, 4]);
});

test('an exported file that was edited elsewhere is imported once, beside its note', async () => {
  const device = await createTestDevice();
  await device.addNote({ title: 'Plan', text: 'Original' });
  const files = {
    'Plan.md': readZipTexts(await runExport(device))['Notes/Plan.md'].replace('Original', 'Edited'),
  };

  await runImport(files, device);
  const { notes } = await runImport(files, device);

  expect(notes.map(({ body }) => getPlainText(body)).sort()).toEqual(['Edited', 'Original']);
});

test('gives notes with equal titles different files, ignoring case', async () => {
  const device = await createTestDevice();
  await device.addNotes(
    ['Plan', 'Plan', 'PLAN', 'Plan (2)', '../Plan', '😀'.repeat(200)].map((title) => ({ title })),
  );

  const paths = Object.keys(readZipTexts(await runExport(device)));

  expect(new Set(paths.map((path) => path.toLowerCase())).size).toBe(6);
  expect(paths.filter((path) => !/^Notes\/[^/.][^/]{0,70}\.md$/u.test(path))).toEqual([]);
});

test('names an attachment that is not on the device, and exports its note', async () => {
  const device = await createTestDevice();
  await device.addNote({ title: 'Plan', attachments: [buildAttachment()] });

  const paths = Object.keys(readZipTexts(await runExport(device)));

  expect(paths).toEqual(['Notes/Plan.md']);
  expect(device.exchange.store.getState().result.report.skippedItems).toMatchObject([
    { name: '“Plan”: photo.jpg' },
  ]);
});

test('names the attachments that would take the ZIP past the 4 GB of its format', async () => {
  const device = await createTestDevice();
  for (const title of ['Day 1', 'Day 2']) {
    const attachments = await Promise.all(
      Array.from({ length: 18 }, () =>
        storeAttachment(device, { sizeBytes: MAX_ATTACHMENT_BYTES }),
      ),
    );
    await device.addNote({ title, attachments });
  }

  await device.exchange.exportNotes();

  expect(device.exchange.store.getState().result.report).toMatchObject({
    noteCount: 2,
    attachmentCount: 35,
    skippedItems: [{ reason: expect.stringContaining('3.5 GB') }],
  });
});

test.each([
  ['a full disk', (device) => (device.adapters.disk.isFull = true), { type: 'exportFailed' }],
  ['Cancel', (device) => device.exchange.cancelTask(), null],
])('shares no file after %s', async (_description, interruptExport, expectedResult) => {
  const device = await createDeviceWithNotes();

  const pendingExport = device.exchange.exportNotes();
  interruptExport(device);
  await pendingExport;

  expect(device.exchange.store.getState()).toEqual({ status: null, result: expectedResult });
  expect(device.adapters.outputs.sharedFiles).toEqual([]);
});

describe('with a private note and its conflict copy', () => {
  async function createLockedDevice(unlockResult) {
    const device = await createTestDevice();
    await addPrivateNoteWithConflictCopy(device, {
      attachments: [await storeAttachment(device, {})],
    });
    await device.addNote({ title: 'Public' });
    device.adapters.privacy.unlockResult = unlockResult;
    return device;
  }

  test.each(['refused', 'noScreenLock'])(
    'writes nothing if the unlock result is %s',
    async (unlockResult) => {
      const device = await createLockedDevice(unlockResult);

      await device.exchange.exportNotes();

      expect(device.exchange.store.getState().result.type).toBe('exportLocked');
      expect(await device.adapters.fileStore.listFiles(EXPORT_DIRECTORY)).toEqual([]);
    },
  );

  test('exports the other notes without an unlock', async () => {
    const device = await createLockedDevice('refused');

    const texts = readZipTexts(await runExport(device, { omitsPrivateNotes: true }));

    expect(Object.keys(texts)).toEqual(['Notes/Public.md']);
    expect(JSON.stringify(texts)).not.toContain(PRIVATE_TEXT);
  });
});
