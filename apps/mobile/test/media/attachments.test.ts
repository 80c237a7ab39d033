import { readFile, rm } from 'node:fs/promises';

import { MAX_ATTACHMENT_BYTES } from '../../src/domain/note/noteLimits';
import { buildAttachment } from '../support/builders';
import { readAttachment } from '../support/storedData';
import { createTestDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';
import {
  attachFile,
  createPickedFile,
  getAttachments,
  listMediaFiles,
  readStrokes,
  saveDrawing,
} from './mediaSupport';

let device;
beforeEach(async () => {
  device = await createTestDevice();
});

function addNoteWithAttachments(count) {
  return device.addNote({ attachments: Array.from({ length: count }, () => buildAttachment()) });
}

function createPickedFiles(fileNames) {
  return Promise.all(fileNames.map((fileName) => createPickedFile(device, { fileName })));
}

describe('attaching', () => {
  test('keeps a copy after the source file is deleted', async () => {
    const note = await device.addNote();
    const file = await createPickedFile(device, { content: 'pixels' });
    const { attachments } = await device.media.attachFiles(note.id, [file]);
    await rm(new URL(file.uri));

    expect(String(await readAttachment(device, attachments[0]))).toBe('pixels');
  });

  test('stores the duration of a video', async () => {
    const { attachment } = await attachFile(device, { fileName: 'clip.mp4' });
    expect(attachment).toMatchObject({ kind: 'video', durationMs: 60_000 });
  });

  test('accepts a file of exactly 100 MB', async () => {
    const { attachment } = await attachFile(device, { sizeBytes: MAX_ATTACHMENT_BYTES });
    expect(attachment.sizeBytes).toBe(MAX_ATTACHMENT_BYTES);
  });

  test.each([
    ['reported', MAX_ATTACHMENT_BYTES + 1],
    ['unreported', null],
  ])(
    'names a file whose %s size is over 100 MB and attaches the rest',
    async (_name, sizeBytes) => {
      const note = await device.addNote();
      const largeFile = await createPickedFile(device, {
        fileName: 'Film.mov',
        sizeBytes: MAX_ATTACHMENT_BYTES + 1,
      });
      const files = [{ ...largeFile, sizeBytes }, await createPickedFile(device)];

      const { skippedMessages } = await device.media.attachFiles(note.id, files);

      expect(skippedMessages).toEqual(['“Film.mov” wasn’t attached. A file can be up to 100 MB.']);
      expect(await getAttachments(device, note.id)).toMatchObject([{ fileName: 'photo.jpg' }]);
      expect(await listMediaFiles(device)).toHaveLength(1);
    },
  );

  test('attaches up to the 30th file and names the others', async () => {
    const note = await addNoteWithAttachments(29);
    const result = await device.media.attachFiles(
      note.id,
      await createPickedFiles(['a', 'b', 'c']),
    );

    expect(result).toMatchObject({
      attachments: [{ fileName: 'a' }],
      skippedMessages: ['“b”, “c” weren’t attached. A note can have up to 30 attachments.'],
    });
  });

  test('leaves the note unchanged on a full disk', async () => {
    const note = await device.addNote({ text: 'Keep me' });
    const file = await createPickedFile(device);
    device.adapters.disk.isFull = true;

    const { skippedMessages } = await device.media.attachFiles(note.id, [file]);

    expect(skippedMessages).toEqual([expect.stringMatching(/photo\.jpg.*free space/)]);
    expect(await device.notes.getNote(note.id)).toEqual(note);
  });

  test.each([
    ['cameraPhoto', 'camera'],
    ['cameraVideo', 'microphone'],
    ['library', 'photos'],
  ])('leaves the note unchanged when %s lacks the %s permission', async (source, permission) => {
    const note = await device.addNote();
    device.adapters.media.picker.nextFiles = [await createPickedFile(device)];
    device.adapters.media.deniedPermissions = [permission];

    await expect(device.media.attachFromSource(note.id, source)).rejects.toMatchObject({
      permission,
    });
    expect(await device.notes.getNote(note.id)).toEqual(note);
  });

  test('names a camera photo by its date and deletes the cached copy', async () => {
    const note = await device.addNote();
    const files = await createPickedFiles(['0B7C1F52.jpeg']);
    device.adapters.media.picker.nextFiles = files;

    const { attachments } = await device.media.attachFromSource(note.id, 'cameraPhoto');

    expect(attachments[0].fileName).toBe('Photo 2027-01-12 09.00.jpeg');
    expect(device.adapters.media.deletedPickerUris).toEqual([files[0].uri]);
  });

  test('attaches a photo that was taken while Android had ended the app', async () => {
    const note = await device.addNote();
    await device.media.attachFromSource(note.id, 'cameraPhoto');
    device = await device.restart();
    device.adapters.media.picker.pendingFiles = await createPickedFiles(['0B7C1F52.jpeg']);

    device.start();

    await waitUntil(() => expect(device.noteOpener.store.getState().requestedNoteId).toBe(note.id));
    expect(await getAttachments(device, note.id)).toMatchObject([{ kind: 'image' }]);
  });

  test('keeps a camera video that is too large, so that the user can save it elsewhere', async () => {
    const note = await device.addNote();
    const file = await createPickedFile(device, { sizeBytes: MAX_ATTACHMENT_BYTES + 1 });
    device.adapters.media.picker.nextFiles = [file];

    const { skippedCapture } = await device.media.attachFromSource(note.id, 'cameraVideo');

    expect(skippedCapture.uri).toBe(file.uri);
    expect(device.adapters.media.deletedPickerUris).toEqual([]);
  });
});

describe('drawings', () => {
  test('replaces an edited drawing at its index, under a new id', async () => {
    const note = await device.addNote();
    const original = await saveDrawing(device, note.id, '[1]');
    const { attachment: photo } = await attachFile(device, { noteId: note.id });

    const edited = await saveDrawing(device, note.id, '[1,2]', original.id);

    expect(edited.id).not.toBe(original.id);
    expect(await getAttachments(device, note.id)).toEqual([edited, photo]);
    expect(await readStrokes(device, edited)).toBe('[1,2]');
  });

  test('keeps an edit of a drawing that was removed meanwhile', async () => {
    const note = await device.addNote();
    const original = await saveDrawing(device, note.id, '[1]');
    await device.media.removeAttachment(note.id, original);

    const edited = await saveDrawing(device, note.id, '[1,2]', original.id);

    expect(await getAttachments(device, note.id)).toEqual([edited]);
  });

  test('refuses a drawing as the 31st attachment and leaves no file', async () => {
    const note = await addNoteWithAttachments(30);

    await expect(saveDrawing(device, note.id, '[]')).rejects.toThrow('up to 30 attachments');
    expect(await listMediaFiles(device)).toEqual([]);
  });
});

describe('removing', () => {
  test('restores the attachment at its index on undo', async () => {
    const note = await addNoteWithAttachments(3);
    const undoRemoval = await device.media.removeAttachment(note.id, note.attachments[1]);
    expect(await getAttachments(device, note.id)).toHaveLength(2);

    await undoRemoval();

    expect(await getAttachments(device, note.id)).toEqual(note.attachments);
  });

  test('restores a discarded private note as private on undo', async () => {
    const { id, attachments } = await device.addNote({
      isPrivate: true,
      attachments: [buildAttachment()],
    });
    const undoRemoval = await device.media.removeAttachment(id, attachments[0]);
    await device.noteActions.deleteForever([id]);

    await undoRemoval();

    expect(await device.notes.getNote(id)).toMatchObject({ isPrivate: true, attachments });
  });
});

describe('sharing', () => {
  test.each([
    ['Relevé #3 [100%].pdf', 'Relevé #3 [100%].pdf'],
    ['../../inkfold.db', '.._.._inkfold.db'],
    ['..', 'File'],
    [`${'語'.repeat(200)}.pdf`, `${'語'.repeat(60)}.pdf`],
  ])('shares file %# under a usable form of its name', async (fileName, expectedName) => {
    const { attachment } = await attachFile(device, { fileName, content: 'content' });

    await device.media.shareAttachment(attachment);

    const [{ uri }] = device.adapters.outputs.sharedFiles;
    expect(decodeURIComponent(uri).split('/').slice(-2)).toEqual([attachment.id, expectedName]);
    expect(await readFile(new URL(uri), 'utf8')).toBe('content');
  });
});
