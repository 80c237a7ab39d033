import { randomBytes, randomUUID } from 'node:crypto';
import { truncate } from 'node:fs/promises';

import { getStrokesPath } from '../../src/domain/note/mediaPaths';
import { readStoredFile } from '../support/storedData';

/** Returns a picked file outside the media directory. A large `sizeBytes` gives a sparse file. */
export async function createPickedFile(
  device,
  {
    fileName = 'photo.jpg',
    mime = 'application/octet-stream',
    content = randomBytes(64),
    sizeBytes,
  } = {},
) {
  const { fileStore } = device.adapters;
  const path = `picked/${randomUUID()}`;
  await fileStore.writeBytes(path, Buffer.from(content));
  const uri = await fileStore.resolveUri(path);
  if (sizeBytes) await truncate(new URL(uri), sizeBytes);
  return { uri, fileName, mime, sizeBytes: sizeBytes ?? content.length };
}

/** Attaches one file to a new note, or to `noteId`. */
export async function attachFile(device, { noteId = randomUUID(), ...fileFields } = {}) {
  const file = await createPickedFile(device, fileFields);
  const { attachments } = await device.media.attachFiles(noteId, [file]);
  return { noteId, attachment: attachments[0] };
}

export async function saveDrawing(device, noteId, strokesJson, replacedAttachmentId = null) {
  const { uri: pngUri } = await createPickedFile(device);
  return device.media.saveDrawing(noteId, { pngUri, strokesJson, replacedAttachmentId });
}

export async function startRecording(device, noteId, durationMs) {
  await device.media.recorder.startRecording(noteId);
  const { session } = device.adapters.media.recorder;
  await session.captureSound(durationMs);
  return session;
}

export async function getAttachments(device, noteId) {
  return (await device.notes.getNote(noteId)).attachments;
}

export async function getTransfer(device, attachment) {
  return (await device.media.transfers.getTransfers([attachment]))[0];
}

export async function readStrokes(device, drawing) {
  await device.media.ensureDownloaded(drawing);
  return String(await readStoredFile(device, getStrokesPath(drawing.strokesMediaId)));
}

export function listMediaFiles(device) {
  return device.adapters.fileStore.listFiles('media');
}
