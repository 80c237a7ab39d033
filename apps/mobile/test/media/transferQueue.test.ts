import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { truncate } from 'node:fs/promises';

import { MAX_METERED_DOWNLOAD_BYTES } from '../../src/domain/media/transferDescription';
import { getAttachmentPath } from '../../src/domain/note/mediaPaths';
import { MAX_ATTACHMENT_BYTES } from '../../src/domain/note/noteLimits';
import { addPrivateNoteWithConflictCopy, PRIVATE_TEXT } from '../support/privateNotes';
import {
  createSignedInDevices,
  registerDevice,
  setUpTestServer,
  syncDevices,
} from '../support/signedInDevices';
import { readAttachment } from '../support/storedData';
import { createTestDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';
import { attachFile, getTransfer, listMediaFiles } from './mediaSupport';

const CONTENT = randomBytes(500_000);
const server = setUpTestServer();

let phoneA;
let phoneB;
beforeEach(async () => {
  [phoneA, phoneB] = await createSignedInDevices(server, 2);
});

function waitForStatus(device, attachment, expectedStatus) {
  return waitUntil(async () =>
    expect((await getTransfer(device, attachment)).status).toBe(expectedStatus),
  );
}

/** Runs `interruptTransfer` once, after the first chunk of the device's next transfer. */
function interceptTransfer(device, interruptTransfer) {
  const { transport } = device.adapters.media;
  const { interceptChunk } = transport;
  return new Promise((resolve) => {
    transport.interceptChunk = async ({ transferredBytes, signal }) => {
      if (transferredBytes === 0) return;
      transport.interceptChunk = interceptChunk;
      resolve(signal);
      await interruptTransfer(signal);
    };
  });
}

/** Attaches a file whose upload hangs until it is aborted. */
async function startStalledUpload(device) {
  const stalled = interceptTransfer(device.start(), (signal) => once(signal, 'abort'));
  return { ...(await attachFile(device, { content: CONTENT })), signal: await stalled };
}

async function expectContentOnServer(attachment) {
  await syncDevices(phoneA, phoneB);
  await phoneB.media.ensureDownloaded(attachment);
  expect(CONTENT.equals(await readAttachment(phoneB, attachment))).toBe(true);
}

describe('uploads', () => {
  test('reports the progress of a running upload', async () => {
    const { attachment } = await startStalledUpload(phoneA);

    const progress = phoneA.media.transfers.store.getState().progressById[attachment.id];
    expect(progress).toBeGreaterThan(0);
    expect(progress).toBeLessThan(1);
  });

  test('syncs text and other files while an upload is stalled', async () => {
    const { noteId } = await startStalledUpload(phoneA);

    const { attachment } = await attachFile(phoneA, { noteId });
    await phoneA.notes.editNote(noteId, (note) => ({ ...note, title: 'Typed meanwhile' }));
    await syncDevices(phoneA, phoneB);

    expect((await phoneB.notes.getNote(noteId)).title).toBe('Typed meanwhile');
    await waitForStatus(phoneA, attachment, 'synced');
  });

  test('aborts the upload of a removed attachment', async () => {
    const { noteId, attachment, signal } = await startStalledUpload(phoneA);
    await phoneA.media.removeAttachment(noteId, attachment);
    await waitUntil(() => expect(signal.aborted).toBe(true));
  });

  test('skips a cancelled upload while it sends other files', async () => {
    const { attachment } = await startStalledUpload(phoneA);
    const { transfers } = phoneA.media;

    transfers.cancelTransfer(attachment);
    await waitUntil(() => expect(transfers.store.getState().progressById).toEqual({}));
    await waitForStatus(phoneA, (await attachFile(phoneA)).attachment, 'synced');

    expect(phoneA.adapters.media.transport.uploadedPaths).toHaveLength(2);
    expect((await getTransfer(phoneA, attachment)).failureMessage).toBe('Transfer cancelled');
  });

  test('sends a cancelled upload on Retry', async () => {
    const { attachment } = await startStalledUpload(phoneA);
    const { transfers } = phoneA.media;
    transfers.cancelTransfer(attachment);
    await waitUntil(() => expect(transfers.store.getState().progressById).toEqual({}));

    await transfers.transferAttachment(attachment);

    await expectContentOnServer(attachment);
  });

  test('continues after the app is killed during an upload', async () => {
    const { attachment } = await startStalledUpload(phoneA);

    phoneA = (await phoneA.restart()).start();

    await waitForStatus(phoneA, attachment, 'synced');
    await expectContentOnServer(attachment);
  });

  test('continues after the server is killed during an upload', async () => {
    interceptTransfer(phoneA.start(), server.kill);
    const { attachment } = await attachFile(phoneA, { content: CONTENT });
    await waitUntil(async () =>
      expect((await getTransfer(phoneA, attachment)).failureMessage).not.toBeNull(),
    );

    await server.restart();

    await waitForStatus(phoneA, attachment, 'synced');
    await expectContentOnServer(attachment);
  });

  test('marks a file failed on 413, and uploads it on Retry', async () => {
    const { attachment } = await attachFile(phoneA, { content: CONTENT });
    const url = new URL(await phoneA.adapters.fileStore.resolveUri(getAttachmentPath(attachment)));
    await truncate(url, MAX_ATTACHMENT_BYTES + 1);

    await waitForStatus(phoneA.start(), attachment, 'failed');

    await truncate(url, CONTENT.length);
    await phoneA.media.transfers.transferAttachment(attachment);
    await expectContentOnServer(attachment);
  });

  test('uploads the files of a signed-out device at its first sign-in', async () => {
    const device = (await createTestDevice()).start();
    const { attachment } = await attachFile(device);
    expect((await getTransfer(device, attachment)).status).toBe('local');

    await registerDevice(device, server);

    await waitForStatus(device, attachment, 'synced');
  });

  test('does not send a file that the server already has', async () => {
    const { attachment } = await attachFile(phoneA);

    await phoneA.media.ensureUploaded(attachment);
    await phoneA.media.ensureUploaded(attachment);

    expect(phoneA.adapters.media.transport.uploadedPaths).toHaveLength(1);
  });

  test('uploads a synced file again when a push reports it missing', async () => {
    const { transport } = phoneA.adapters.media;
    await syncDevices(phoneA);
    const { attachment } = await attachFile(phoneA, { content: CONTENT });
    jest.spyOn(transport, 'uploadFile').mockResolvedValueOnce(204);
    await phoneA.media.ensureUploaded(attachment);

    await syncDevices(phoneA.start());

    await waitForStatus(phoneA, attachment, 'synced');
    await expectContentOnServer(attachment);
  });
});

describe('downloads', () => {
  async function shareFile(fields) {
    const { attachment } = await attachFile(phoneA, fields);
    await phoneA.media.ensureUploaded(attachment);
    await syncDevices(phoneA, phoneB);
    return attachment;
  }

  test('keeps no part of an interrupted download', async () => {
    const attachment = await shareFile({ content: CONTENT });
    interceptTransfer(phoneB, () => Promise.reject(new Error('Connection reset')));

    await expect(phoneB.media.ensureDownloaded(attachment)).rejects.toThrow(
      'Check your connection',
    );

    expect(await listMediaFiles(phoneB)).toEqual([]);
    await expectContentOnServer(attachment);
  });

  test('names free space as a possible cause on a full disk', async () => {
    const attachment = await shareFile();
    phoneB.adapters.disk.isFull = true;
    await expect(phoneB.media.ensureDownloaded(attachment)).rejects.toThrow('free space');
  });

  test('downloads a large file by itself only on an unmetered network', async () => {
    const smallFile = await shareFile();
    const largeFile = await shareFile({ sizeBytes: MAX_METERED_DOWNLOAD_BYTES + 1 });
    phoneB.adapters.networkMonitor.setState({ isMetered: true });

    await waitForStatus(phoneB.start(), smallFile, 'synced');
    expect(phoneB.adapters.sync.requestPaths).not.toContain(`/media/${largeFile.id}`);

    phoneB.adapters.networkMonitor.setState({ isMetered: false });
    await waitForStatus(phoneB, largeFile, 'synced');
  });
});

describe('the list of transfers', () => {
  test('names each unsynced file and its note', async () => {
    const note = await phoneA.addNote({ title: 'Dolomites' });
    await phoneA.media.ensureUploaded((await attachFile(phoneA, { noteId: note.id })).attachment);
    const { attachment } = await attachFile(phoneA, { noteId: note.id });

    expect(await phoneA.media.transfers.listUnsyncedTransfers()).toMatchObject({
      transfers: [{ attachment, noteHeading: 'Dolomites', status: 'local' }],
      unlistedCount: 0,
    });
  });

  test('shows no text or file name of a private note or its conflict copy', async () => {
    await addPrivateNoteWithConflictCopy(phoneA);
    for (const noteId of await phoneA.notes.listNoteIds({})) {
      await attachFile(phoneA, { noteId, fileName: `${PRIVATE_TEXT}.jpg` });
    }

    const { transfers } = await phoneA.media.transfers.listUnsyncedTransfers();

    expect(transfers.map(({ attachment }) => attachment.kind)).toEqual(['file', 'file']);
    expect(JSON.stringify(transfers)).not.toContain(PRIVATE_TEXT);
  });
});
