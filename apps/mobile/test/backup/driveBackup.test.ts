import { millisecondsInDay } from 'date-fns/constants';

import { startDriveServer } from '../fakes/backup/driveServer';
import { setUpTestServer, signInDevice, syncDevices } from '../support/signedInDevices';
import { createTestDevice } from '../support/testDevice';
import {
  addNotesOfEveryKind,
  addNoteWithAttachment,
  createDriveDevice,
  readLibrary,
  restoreSource,
} from './backupSupport';

const server = setUpTestServer();
let device, drive;

async function runBackups(backupCount, { backup, adapters } = device) {
  for (let index = 0; index < backupCount; index += 1) {
    adapters.clock.advanceTime(millisecondsInDay);
    await backup.backUpToDrive();
  }
  return backup.configStore.getState();
}

/** `backupIndex` counts from the newest backup. */
async function restoreFromDrive(targetDevice, backupIndex = 0) {
  const driveBackup = (await targetDevice.backup.listDriveBackups()).at(backupIndex);
  return restoreSource(targetDevice, await targetDevice.backup.openDriveBackup(driveBackup));
}

async function deleteNotesAndFiles(notes) {
  const noteIds = notes.map((note) => note.id);
  await device.notes.runTransaction((transaction) => transaction.deleteNotes(noteIds, 'user'));
  await device.adapters.fileStore.deleteDirectory('media');
}

const getFileIds = (kind) => drive.getFiles(kind).map((file) => file.id);

test("restores every kind of attachment byte for byte on a fresh install, over Drive's protocol", async () => {
  const driveServer = await startDriveServer();
  try {
    const oldDevice = await createDriveDevice(server, { driveServer, deviceName: '📱'.repeat(40) });
    const newDevice = await createDriveDevice(server, { driveServer });
    await addNotesOfEveryKind(oldDevice);

    expect(await runBackups(1, oldDevice)).toMatchObject({
      lastStatus: 'ok',
      lastGoodBackup: { noteCount: 6, attachmentCount: 6 },
    });
    await restoreFromDrive(newDevice);

    expect(await readLibrary(newDevice)).toEqual(await readLibrary(oldDevice));
  } finally {
    driveServer.stop();
  }
});

describe('with an in-memory Drive', () => {
  beforeEach(async () => {
    device = await createDriveDevice(server);
    ({ drive } = device.adapters.backup);
  });

  test('a second backup sends only the archive and new files', async () => {
    await addNoteWithAttachment(device);
    await runBackups(1);
    const { attachments } = await addNoteWithAttachment(device);
    const uploads = [];
    drive.onUpload = (file) => uploads.push(file.properties.mediaId ?? file.kind);

    await runBackups(1, await device.restart());

    expect(uploads).toEqual([attachments[0].id, 'archive']);
  });

  test.each([
    ['driveRevoked', () => (drive.isRevoked = true)],
    ['driveFull', () => (drive.isFull = true)],
    ['offline', () => device.adapters.networkMonitor.setState({ isOnline: false })],
    ['verificationFailed', () => (drive.onUpload = (file) => (file.bytes[120] ^= 1))],
    ['unknown', () => (device.adapters.disk.isFull = true)],
  ])(
    'the failure %s is recorded, notifies, and keeps every good backup',
    async (code, arrangeFailure) => {
      const { lastGoodBackup } = await runBackups(5);
      const expectedIds = getFileIds('archive');
      arrangeFailure();

      expect(await runBackups(1)).toMatchObject({
        lastStatus: 'failed',
        lastErrorCode: code,
        lastGoodBackup,
      });
      expect(device.adapters.reminders.notifier.shown).toMatchObject([{ title: 'Backup failed' }]);
      expect(getFileIds('archive')).toEqual(expectedIds);
    },
  );

  test('a cancelled backup is no failure, and the next one reuses its uploads', async () => {
    await addNoteWithAttachment(device);
    await addNoteWithAttachment(device);
    drive.onUpload = () => device.backup.cancelOperation('driveBackup');

    expect(await runBackups(1)).toMatchObject({ lastStatus: 'never' });
    expect(getFileIds('archive')).toEqual([]);

    drive.onUpload = () => undefined;
    await runBackups(1);
    expect(getFileIds('media')).toHaveLength(2);
  });

  test('succeeds when attachments are deleted while it runs', async () => {
    await device.addNote({ title: 'Stays' });
    const notes = [await addNoteWithAttachment(device), await addNoteWithAttachment(device)];
    drive.onUpload = () => deleteNotesAndFiles(notes);

    expect(await runBackups(1)).toMatchObject({ lastStatus: 'ok' });
    expect(await restoreFromDrive(device)).toMatchObject({ addedCount: 0, unchangedCount: 1 });
  });

  test("keeps this device's last five backups and all files of other devices", async () => {
    const otherDevice = await createDriveDevice(server);
    otherDevice.adapters.backup.drive.files = drive.files;
    await addNoteWithAttachment(otherDevice);
    await runBackups(1, otherDevice);
    const otherFileIds = [...drive.files.keys()];
    const ownArchiveIds = [];
    drive.onUpload = (file) => ownArchiveIds.push(file.id);

    await runBackups(7);

    expect([...drive.files.keys()]).toEqual([...otherFileIds, ...ownArchiveIds.slice(2)]);
  });

  test('prunes nothing after a backup with under half the previous note count', async () => {
    const notes = await device.addNotes([{ title: 'A' }, { title: 'B' }, { title: 'C' }]);
    await runBackups(5);
    await deleteNotesAndFiles(notes.slice(1));

    await runBackups(1);

    expect(getFileIds('archive')).toHaveLength(6);
  });

  test('deletes a media file only when the last backup that needs it expires', async () => {
    await device.addNote({ title: 'Stays' });
    const note = await addNoteWithAttachment(device);
    await runBackups(3);
    await deleteNotesAndFiles([note]);

    await runBackups(4);
    expect(getFileIds('media')).toHaveLength(1);
    await runBackups(1);
    expect(getFileIds('media')).toEqual([]);
  });

  test('an earlier backup opens with its own passphrase after a change', async () => {
    const note = await addNoteWithAttachment(device);
    const expectedLibrary = await readLibrary(device);
    await runBackups(5);
    await device.backup.setPassphrase('a different passphrase');
    await runBackups(1);
    await deleteNotesAndFiles([note]);

    await restoreFromDrive(device, -1);

    expect(await readLibrary(device)).toEqual(expectedLibrary);
  });

  test("backs up another device's attachment, and a restore returns it to both after deletion", async () => {
    const otherDevice = await createTestDevice();
    await signInDevice(otherDevice, server, device.account.store.getState().session.email);
    const note = await addNoteWithAttachment(otherDevice);
    const expectedLibrary = await readLibrary(otherDevice);
    await syncDevices(otherDevice, device);
    await otherDevice.media.ensureUploaded(note.attachments[0]);
    await runBackups(1);
    await deleteNotesAndFiles([note]);
    await syncDevices(device, otherDevice);

    await restoreFromDrive(device);
    await syncDevices(device, otherDevice);

    expect(await readLibrary(device)).toEqual(expectedLibrary);
    expect((await readLibrary(otherDevice)).notes).toEqual(expectedLibrary.notes);
  });
});
