import { randomUUID } from 'node:crypto';

import { getPlainText } from '../../src/domain/richText/richText';
import { getAllNotes, readLastSharedFile } from '../support/storedData';
import { createTestDevice } from '../support/testDevice';

/** `contents` maps each file name to its text or bytes. */
export function writePickedFiles({ adapters: { fileStore } }, contents) {
  return Promise.all(
    Object.entries(contents).map(async ([fileName, content]) => {
      const path = `picked/${randomUUID()}`;
      await fileStore.writeBytes(path, Buffer.from(content));
      return { uri: await fileStore.resolveUri(path), fileName, mime: '', sizeBytes: null };
    }),
  );
}

/** Resolves to the result of the import, its report's fields, and every note of the device by title. */
export async function runImport(contents, existingDevice = null) {
  const device = existingDevice ?? (await createTestDevice());
  device.adapters.documentPicker.nextFiles = await writePickedFiles(device, contents);
  await device.exchange.importNotes();
  const { outcome, report } = device.exchange.store.getState().result;
  const notes = await listNotesByTitle(device);
  return {
    device,
    outcome,
    ...report,
    notes,
    note: notes[0],
    text: notes[0] && getPlainText(notes[0].body),
  };
}

/** Resolves to the bytes of the ZIP that reached the share sheet. */
export async function runExport(device, options = undefined) {
  await device.exchange.exportNotes(options);
  return readLastSharedFile(device);
}

export async function listNotesByTitle(device) {
  return (await getAllNotes(device)).sort(
    (first, second) => first.title.localeCompare(second.title) || first.id.localeCompare(second.id),
  );
}

export function formatItems(note) {
  return note.checklistItems.map(({ text, done }) => (done ? `[x] ${text}` : text));
}
