import { createDecipheriv, createHash, createHmac, pbkdf2Sync } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { inflateRawSync } from 'node:zlib';

import { createTestDevice } from '../support/testDevice';
import {
  addNoteWithAttachment,
  PASSPHRASE,
  readLibrary,
  restoreBytes,
  saveBackupBytes,
} from './backupSupport';

const getSalt = (file) => file.subarray(13, 29);
const getIv = (file) => file.subarray(61, 77);

/** Follows docs/backup.md with Node's own primitives, and none of the app's code. */
function decodeBackupFile(file) {
  const masterKey = pbkdf2Sync(PASSPHRASE, getSalt(file), file.readUInt32BE(9), 32, 'sha256');
  const deriveKey = (purpose) => createHmac('sha256', masterKey).update(purpose).digest();
  const macOffset = 97 + file.readUInt32BE(77);
  const mac = createHmac('sha256', deriveKey('authentication')).update(file.subarray(0, macOffset));
  const checksum = createHash('sha256').update(file.subarray(0, 89)).digest().subarray(0, 8);
  const media = file.subarray(macOffset + 32);
  expect(file.toString('latin1', 0, 9)).toBe('INKFOLD\x00\x01');
  expect(file.subarray(29, 61)).toEqual(deriveKey('key check'));
  expect(Number(file.readBigUInt64BE(81))).toBe(media.length);
  expect(file.subarray(89, 97)).toEqual(checksum);
  expect(file.subarray(macOffset, macOffset + 32)).toEqual(mac.digest());

  const decipher = createDecipheriv('aes-256-cbc', deriveKey('encryption'), getIv(file));
  const payload = Buffer.concat([decipher.update(file.subarray(97, macOffset)), decipher.final()]);
  const manifestOffset = payload.length - 4 - payload.readUInt32BE(payload.length - 4);
  const lines = inflateRawSync(payload.subarray(0, manifestOffset))
    .toString()
    .trimEnd()
    .split('\n');
  const manifest = JSON.parse(payload.subarray(manifestOffset, -4));
  return { notes: lines.map((line) => JSON.parse(line)), manifest, media };
}

test('an independent reader decodes the documented format', async () => {
  const device = await createTestDevice();
  const note = await addNoteWithAttachment(device, { sizeBytes: 100 });

  const { notes, manifest, media } = decodeBackupFile(await saveBackupBytes(device));

  const [{ id, path }] = manifest.media;
  const mediaKey = Buffer.from(manifest.mediaKey, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', mediaKey, media.subarray(0, 12))
    .setAAD(Buffer.from(`${id}:0`))
    .setAuthTag(media.subarray(-16));
  const content = Buffer.concat([decipher.update(media.subarray(12, -16)), decipher.final()]);
  expect(notes).toEqual([note]);
  expect({ [path]: content.toString('base64') }).toEqual((await readLibrary(device)).files);
});

test('uses a new IV for each archive, and a new salt and media key for each passphrase', async () => {
  const device = await createTestDevice();
  await device.addNote({ title: 'Plan' });
  const firstFile = await saveBackupBytes(device);
  const secondFile = await saveBackupBytes(device);
  await device.backup.setPassphrase(PASSPHRASE);
  const thirdFile = await saveBackupBytes(device);

  expect(getIv(secondFile)).not.toEqual(getIv(firstFile));
  expect(getSalt(secondFile)).toEqual(getSalt(firstFile));
  expect(getSalt(thirdFile)).not.toEqual(getSalt(firstFile));
  expect(decodeBackupFile(thirdFile).manifest).not.toEqual(decodeBackupFile(firstFile).manifest);
});

// Users keep such files for years. If this fails, change the reader and never the backup file.
test('restores a backup file that release 0.1.0 wrote in format version 1', async () => {
  const readFixture = (fileName) => readFile(join(__dirname, '../fixtures/backup', fileName));
  const device = await createTestDevice();

  await restoreBytes(device, await readFixture('version1.inkfold'), {
    passphrase: 'pâté 密码 version 1',
  });

  expect(await readLibrary(device)).toMatchObject(JSON.parse(await readFixture('version1.json')));
});
