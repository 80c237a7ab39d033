import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { getNoteFiles } from '../../src/domain/media/mediaFile';
import { createGoogleDriveClient } from '../../src/services/backup/drive/googleDriveClient';
import { CLIENT_ID, REFRESH_TOKEN } from '../fakes/backup/driveServer';
import { buildReminder } from '../support/builders';
import { registerDevice } from '../support/signedInDevices';
import { createStoredAttachment, readLastSharedFile } from '../support/storedData';
import { createTestDevice } from '../support/testDevice';

export const PASSPHRASE = 'plum kettle orbit moss';
export const MEBIBYTE = 1024 * 1024;

export function createLocalDriveClient({ fileStore, secureStorage }, driveServer, options = {}) {
  return createGoogleDriveClient({
    clientId: CLIENT_ID,
    apiOrigin: driveServer.url,
    tokenUrl: `${driveServer.url}/token`,
    fileStore,
    secureStorage,
    retryDelaysMs: [0, 0],
    requestRefreshToken: async () => REFRESH_TOKEN,
    ...options,
  });
}

/** A signed-in device with a passphrase, connected to its in-memory Drive or to `driveServer`. */
export async function createDriveDevice(server, { driveServer, ...deviceOptions } = {}) {
  const device = await createTestDevice(deviceOptions);
  const { adapters } = device;
  if (driveServer) adapters.backup.driveClient = createLocalDriveClient(adapters, driveServer);
  adapters.reminders.notifier.permission = 'granted';
  await registerDevice(device, server);
  await device.backup.connectDrive();
  await device.backup.setPassphrase(PASSPHRASE);
  return device;
}

export async function addNoteWithAttachment(device, attachmentFields = {}) {
  const attachments = [await createStoredAttachment(device, attachmentFields)];
  return device.addNote({ title: 'Photo', attachments });
}

export async function addNotesOfEveryKind(device) {
  const attachments = await Promise.all(
    [
      { kind: 'image', fileName: 'Café terrace.JPG', sizeBytes: 70_001 },
      { kind: 'video', fileName: 'clip.mp4', sizeBytes: 2 * MEBIBYTE + 17 },
      { kind: 'file', fileName: 'empty', sizeBytes: 0 },
      { kind: 'file', fileName: 'report.pdf', sizeBytes: MEBIBYTE },
      { kind: 'audio', fileName: 'memo.m4a', sizeBytes: 1, transcript: 'Hi', waveformPeaks: [0.5] },
      { kind: 'drawing', fileName: 'Drawing.png', sizeBytes: 900, strokesMediaId: randomUUID() },
    ].map((fields) => createStoredAttachment(device, fields)),
  );
  const summary = {
    kind: 'summary',
    engine: 'device',
    text: 'Short',
    caption: null,
    attachmentId: null,
  };
  await device.addNotes([
    { title: 'Everything', attachments, tagNames: ['work'], reminders: [buildReminder()] },
    { title: 'Shares a file', attachments: attachments.slice(0, 1), state: 'archived' },
    { title: '买菜 🥬', items: ['[x] 豆腐', 'line\u2028separator'], colour: 'red', isPinned: true },
    { text: '🥬é"\\'.repeat(30_000), aiResults: [{ ...summary, id: randomUUID(), createdAt: 1 }] },
    { text: randomBytes(300_000).toString('base64'), isPrivate: true },
    { title: 'Trashed', state: 'trashed' },
  ]);
}

/** Every note without its sync metadata, and the content of every file that the notes refer to. */
export async function readLibrary({ notes: repository, adapters: { fileStore } }) {
  const notes = [];
  const files = {};
  for await (const batch of repository.iterateNotes()) {
    notes.push(...batch.map(({ deviceId, version, ...note }) => note));
    for (const { path } of batch.flatMap(getNoteFiles)) {
      files[path] = await readFile(new URL(await fileStore.resolveUri(path)), 'base64').catch(
        () => null,
      );
    }
  }
  return { notes, files };
}

export async function saveBackupBytes(device) {
  if (!device.backup.configStore.getState().hasPassphrase)
    await device.backup.setPassphrase(PASSPHRASE);
  await device.backup.saveBackupFile();
  return readLastSharedFile(device);
}

export async function openBackupBytes({ backup, adapters: { fileStore } }, bytes) {
  await fileStore.writeBytes('picked', bytes);
  return backup.openBackupFile(await fileStore.resolveUri('picked'));
}

export function restoreSource(device, source, request = {}) {
  const confirmDamagedMedia = async () => false;
  return device.backup.restoreBackup({
    source,
    passphrase: PASSPHRASE,
    confirmDamagedMedia,
    ...request,
  });
}

export async function restoreBytes(device, bytes, request = {}) {
  return restoreSource(device, await openBackupBytes(device, bytes), request);
}
