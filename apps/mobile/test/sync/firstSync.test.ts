import { restoreBytes, saveBackupBytes } from '../backup/backupSupport';
import {
  createSignedInDevices,
  registerDevice,
  setUpTestServer,
  signInDevice,
  syncDevices,
} from '../support/signedInDevices';
import { createTestDevice } from '../support/testDevice';
import {
  addNumberedNotes,
  describeNotes,
  dropRequest,
  getSyncState,
  getText,
  interceptRequests,
  PULL_PATH,
  PUSH_PATH,
  recordPushes,
  startLiveDevice,
} from './syncSupport';

const server = setUpTestServer();

test('gives 150 notes from 100 local and 50 remote ones', async () => {
  const [deviceA, deviceB] = [await createTestDevice(), await createTestDevice()];
  await addNumberedNotes(deviceA, 50);
  await addNumberedNotes(deviceB, 100);

  await signInDevice(deviceB, server, await registerDevice(deviceA, server));
  await syncDevices(deviceA, deviceB, deviceA);

  for (const device of [deviceA, deviceB]) expect(await device.notes.countNotes({})).toBe(150);
});

test('starts from no sync state after a backup is restored, and duplicates nothing', async () => {
  const [oldDevice, newDevice] = await createSignedInDevices(server);
  await oldDevice.addNote({ title: 'Backed up', items: ['Milk'] });
  await syncDevices(oldDevice);
  const backupBytes = await saveBackupBytes(oldDevice);
  await oldDevice.addNote({ title: 'Later' });
  const pushes = recordPushes(newDevice);

  await restoreBytes(newDevice, backupBytes);
  await syncDevices(oldDevice, newDevice);

  expect(pushes).toMatchObject([[{ baseSequenceNumber: 0, deviceId: newDevice.deviceId }]]);
  expect(await describeNotes(newDevice)).toEqual(['Backed up: Milk', 'Later: ']);
});

test('resumes an interrupted upload after the last accepted batch', async () => {
  const [device] = await createSignedInDevices(server, 1);
  await addNumberedNotes(device, 230);
  const stopIntercepting = interceptRequests(device, PUSH_PATH, (config, forward, requestIndex) =>
    requestIndex === 0 ? forward(config) : dropRequest(),
  );
  await device.sync.syncNow();
  stopIntercepting();
  const restartedDevice = await device.restart();
  const pushes = recordPushes(restartedDevice);

  await syncDevices(restartedDevice);

  expect(pushes.map((operations) => operations.length)).toEqual([30]);
  expect(getSyncState(restartedDevice).cursor).toBe(230);
});

test('resumes an interrupted download after the last stored page', async () => {
  const [deviceA, deviceB] = await createSignedInDevices(server);
  await addNumberedNotes(deviceA, 25);
  await syncDevices(deviceA);
  const cursors = [];
  interceptRequests(deviceB, PULL_PATH, (config, forward, requestIndex) => {
    cursors.push(config.params.since);
    return requestIndex === 1
      ? dropRequest()
      : forward({ ...config, params: { ...config.params, limit: 10 } });
  });
  await deviceB.sync.syncNow();
  const restartedDevice = await deviceB.restart();

  await syncDevices(restartedDevice);

  expect(cursors).toEqual([0, 10, 10, 20]);
  expect(await restartedDevice.notes.countNotes({})).toBe(25);
});

test('syncs 200 notes of 1 MB', async () => {
  const [deviceA, deviceB] = await createSignedInDevices(server);
  const text = 'x'.repeat(1024 * 1024);
  // Private notes stay out of the search index, which would dominate the duration of this test.
  for (let index = 0; index < 20; index += 1)
    await addNumberedNotes(deviceA, 10, { text, isPrivate: true });
  await startLiveDevice(deviceB);

  await syncDevices(deviceA, deviceB);

  const noteIds = await deviceB.notes.listNoteIds({});
  expect(noteIds).toHaveLength(200);
  expect(await getText(deviceB, noteIds[199])).toHaveLength(text.length);
}, 300_000);
