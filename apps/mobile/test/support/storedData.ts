import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { getAttachmentFiles } from '../../src/domain/media/mediaFile';
import { getAttachmentPath } from '../../src/domain/note/mediaPaths';
import { buildAttachment } from './builders';

const STROKES_FILE_BYTES = 500;

/** Sorted by id. */
export async function getAllNotes(device) {
  const notes = [];
  for await (const batch of device.notes.iterateNotes()) notes.push(...batch);
  return notes;
}

/** Writes the attachment's files, with random bytes unless `content` is given. */
export async function createStoredAttachment(device, fields = {}, content = undefined) {
  const attachment = buildAttachment(content ? { sizeBytes: content.length, ...fields } : fields);
  for (const { id, path, sizeBytes } of getAttachmentFiles(attachment)) {
    const bytes = content ?? randomBytes(id === attachment.id ? sizeBytes : STROKES_FILE_BYTES);
    await device.adapters.fileStore.writeBytes(path, bytes);
  }
  return attachment;
}

export async function readStoredFile(device, path) {
  return readFile(new URL(await device.adapters.fileStore.resolveUri(path)));
}

export function readAttachment(device, attachment) {
  return readStoredFile(device, getAttachmentPath(attachment));
}

export function readLastSharedFile(device) {
  return readFile(new URL(device.adapters.outputs.sharedFiles.at(-1).uri));
}
