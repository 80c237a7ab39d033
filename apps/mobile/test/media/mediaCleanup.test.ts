import { millisecondsInDay } from 'date-fns/constants';

import { getAttachmentPath } from '../../src/domain/note/mediaPaths';
import { CLEANUP_DELAY_MS, deleteOrphanFiles } from '../../src/services/media/mediaCleanup';
import { createTestDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';
import { attachFile, listMediaFiles, saveDrawing } from './mediaSupport';

let device;
beforeEach(async () => {
  device = await createTestDevice();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  device.start();
});

function waitForFilesOf(attachments) {
  return waitUntil(async () =>
    expect(await listMediaFiles(device)).toEqual(attachments.map(getAttachmentPath)),
  );
}

test('deletes a note’s files, strokes included, when it is deleted forever', async () => {
  const { noteId } = await attachFile(device);
  await saveDrawing(device, noteId, '[]');

  await device.noteActions.deleteForever([noteId]);

  await waitForFilesOf([]);
});

test('keeps a file that a duplicate of the deleted note refers to', async () => {
  const { noteId, attachment } = await attachFile(device);
  await device.noteActions.duplicateNote(await device.notes.getNote(noteId));
  await attachFile(device, { noteId });

  await device.noteActions.deleteForever([noteId]);

  await waitForFilesOf([attachment]);
});

test('keeps a removed attachment’s file only while the removal can be undone', async () => {
  const { noteId, attachment } = await attachFile(device);
  await attachFile(device, { noteId });
  await device.media.removeAttachment(noteId, attachment);

  await device.noteActions.deleteForever([noteId]);
  await waitForFilesOf([attachment]);

  jest.advanceTimersByTime(CLEANUP_DELAY_MS);
  await waitForFilesOf([]);
});

test('deletes a file that lost its last reference just before a restart', async () => {
  const { noteId, attachment } = await attachFile(device);
  await device.media.removeAttachment(noteId, attachment);

  device = (await device.restart()).start();
  jest.advanceTimersByTime(CLEANUP_DELAY_MS);

  await waitForFilesOf([]);
});

test('deletes a file without a note only after two scans a day apart', async () => {
  const { attachment } = await attachFile(device);
  await device.adapters.fileStore.writeBytes('media/orphan.jpg', new Uint8Array(1));

  await deleteOrphanFiles(device);
  await deleteOrphanFiles(device);
  expect(await listMediaFiles(device)).toHaveLength(2);

  device.adapters.clock.advanceTime(millisecondsInDay);
  await deleteOrphanFiles(device);
  expect(await listMediaFiles(device)).toEqual([getAttachmentPath(attachment)]);
});
