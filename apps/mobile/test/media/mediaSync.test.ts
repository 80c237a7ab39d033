import { randomBytes } from 'node:crypto';

import { createSignedInDevices, setUpTestServer, syncDevices } from '../support/signedInDevices';
import { readAttachment, readStoredFile } from '../support/storedData';
import { waitUntil } from '../support/waitUntil';
import {
  attachFile,
  getAttachments,
  getTransfer,
  readStrokes,
  saveDrawing,
  startRecording,
} from './mediaSupport';

const server = setUpTestServer();

let phoneA;
let phoneB;
beforeEach(async () => {
  [phoneA, phoneB] = await createSignedInDevices(server, 2);
  phoneB.start();
});

function waitForDownload(device, attachment) {
  return waitUntil(() => readAttachment(device, attachment));
}

test.each([
  ['Summer holiday 2026.jpg', 'image', 300_000],
  ['Café à Zürich.mov', 'video', 2_000_000],
  ['Interview 面接.mp3', 'audio', 50_000],
  ['Makefile', 'file', 200],
  ['empty.txt', 'file', 0],
])('opens “%s” with identical bytes on a second device', async (fileName, kind, sizeBytes) => {
  const content = randomBytes(sizeBytes);
  const { noteId, attachment } = await attachFile(phoneA.start(), { fileName, content });

  await waitForDownload(phoneB, attachment);
  const [received] = await getAttachments(phoneB, noteId);
  await phoneB.media.openAttachment(received);

  const [{ path }] = phoneB.adapters.media.openedFiles;
  expect(received).toMatchObject({ kind, fileName, sizeBytes });
  expect(path.split('/').at(-1)).toBe(fileName);
  expect(content.equals(await readStoredFile(phoneB, path))).toBe(true);
});

test('delivers a voice memo with identical bytes and its waveform', async () => {
  const note = await phoneA.start().addNote();
  await startRecording(phoneA, note.id, 8_000);
  await phoneA.media.recorder.stopRecording();
  const [recording] = await getAttachments(phoneA, note.id);

  expect(await waitForDownload(phoneB, recording)).toEqual(await readAttachment(phoneA, recording));
  expect(await getAttachments(phoneB, note.id)).toEqual([recording]);
});

test('delivers a drawing with an identical image and strokes', async () => {
  const note = await phoneA.start().addNote();
  const drawing = await saveDrawing(phoneA, note.id, '["original"]');

  expect(await waitForDownload(phoneB, drawing)).toEqual(await readAttachment(phoneA, drawing));
  await waitUntil(async () => expect(await readStrokes(phoneB, drawing)).toBe('["original"]'));
});

test('keeps both results of a drawing that was edited on two offline devices', async () => {
  const devices = [phoneA.start(), phoneB];
  const note = await phoneA.addNote();
  const original = await saveDrawing(phoneA, note.id, '["original"]');
  await waitForDownload(phoneB, original);

  for (const device of devices) device.adapters.networkMonitor.setState({ isOnline: false });
  await saveDrawing(phoneA, note.id, '["A"]', original.id);
  await saveDrawing(phoneB, note.id, '["B"]', original.id);
  for (const device of devices) device.adapters.networkMonitor.setState({ isOnline: true });

  for (const device of devices) {
    await waitUntil(async () => {
      const drawings = await getAttachments(device, note.id);
      const strokes = await Promise.all(drawings.map((drawing) => readStrokes(device, drawing)));
      expect(strokes.sort()).toEqual(['["A"]', '["B"]']);
    });
    expect(await device.notes.countNotes({})).toBe(1);
  }
});

test('downloads a file that is uploaded after its note arrived', async () => {
  const { attachment } = await attachFile(phoneA);
  await syncDevices(phoneA);
  await waitUntil(async () =>
    expect(await getTransfer(phoneB, attachment)).toMatchObject({
      status: 'remote',
      failureMessage: expect.stringContaining('hasn’t uploaded'),
    }),
  );

  await phoneA.media.ensureUploaded(attachment);

  expect(await waitForDownload(phoneB, attachment)).toEqual(
    await readAttachment(phoneA, attachment),
  );
});
