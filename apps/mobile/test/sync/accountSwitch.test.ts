import { millisecondsInDay } from 'date-fns/constants';

import { attachFile } from '../media/mediaSupport';
import {
  registerDevice,
  setUpTestServer,
  signInDevice,
  syncDevices,
} from '../support/signedInDevices';
import { getAllNotes, readAttachment } from '../support/storedData';
import { createTestDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';
import {
  countRequests,
  createSharedNote,
  describeNotes,
  interceptNextRequest,
  PULL_PATH,
  PUSH_PATH,
  recordPushes,
  setText,
} from './syncSupport';

const server = setUpTestServer();

/** Returns a device that synced one note and then signed out. */
async function createSignedOutDevice() {
  const { devices, noteId } = await createSharedNote(server, {}, 1);
  const [device] = devices;
  const { email } = device.account.store.getState().session;
  await device.account.signOut();
  return { device, noteId, email };
}

test('resumes with the same account, and sends only what changed while signed out', async () => {
  const { device, email } = await createSignedOutDevice();
  const note = await device.addNote();
  const pushes = recordPushes(device);

  await signInDevice(device, server, email);
  await syncDevices(device);

  expect(pushes).toMatchObject([[{ noteId: note.id }]]);
});

test('asks before uploading anything to a different account', async () => {
  const { device, email } = await createSignedOutDevice();
  const pushes = recordPushes(device.start());

  await registerDevice(device, server);
  await device.sync.syncNow();

  expect(device.account.store.getState()).toMatchObject({
    session: null,
    pendingSwitch: { previousEmail: email, noteCount: 1 },
  });
  expect(pushes).toEqual([]);
});

test('resets and uploads every note once the switch is confirmed', async () => {
  const { device } = await createSignedOutDevice();
  const hooks = { onReset: jest.fn(), onMediaMissing: jest.fn() };
  device.sync.addTransactionHooks(hooks);
  const otherDevice = await createTestDevice();
  await otherDevice.addNote({ title: 'Other account' });
  await signInDevice(device, server, await registerDevice(otherDevice, server));

  await device.account.confirmAccountSwitch();
  await syncDevices(otherDevice, device, otherDevice);

  for (const syncedDevice of [device, otherDevice]) {
    expect(await describeNotes(syncedDevice)).toEqual(['Other account: ', 'Plan: ']);
  }
  expect(hooks.onReset).toHaveBeenCalledTimes(1);
});

test('uploads a synced file again to the new account, without raising the version', async () => {
  const [device, otherDevice] = [await createTestDevice(), await createTestDevice()];
  await registerDevice(device, server);
  const content = Buffer.from('file content');
  const { attachment } = await attachFile(device, { content });
  await syncDevices(device);
  await device.media.ensureUploaded(attachment);
  const notes = await getAllNotes(device);
  await device.account.signOut();
  await signInDevice(device, server, await registerDevice(otherDevice, server));

  await device.account.confirmAccountSwitch();
  await syncDevices(device, otherDevice);
  await device.media.ensureUploaded(attachment);

  await otherDevice.media.ensureDownloaded(attachment);
  expect(content.equals(await readAttachment(otherDevice, attachment))).toBe(true);
  expect(await getAllNotes(device)).toEqual(notes);
});

test('can resume the first account after the switch is cancelled', async () => {
  const { device, email } = await createSignedOutDevice();
  const pushes = recordPushes(device);
  await registerDevice(device, server);

  await device.account.cancelAccountSwitch();
  await signInDevice(device, server, email);
  await syncDevices(device);

  expect(pushes).toEqual([]);
});

test('ends a cycle that is running when the account changes', async () => {
  const { devices, noteId } = await createSharedNote(server, {}, 1);
  const [device] = devices;
  const pullCount = countRequests(device, PULL_PATH);
  await setText(device, noteId, 'new');
  interceptNextRequest(device, PUSH_PATH, async (config, forward) => {
    const response = await forward(config);
    await device.account.signOut();
    await registerDevice(device, server);
    await device.account.confirmAccountSwitch();
    return response;
  });

  await device.sync.syncNow();

  expect(countRequests(device, PULL_PATH)).toBe(pullCount);
});

test('leaves the trash purge to the server until the device signs out', async () => {
  const { devices } = await createSharedNote(server, { state: 'trashed' }, 1);
  const [device] = devices;
  device.adapters.clock.advanceTime(31 * millisecondsInDay);
  await syncDevices(device.start());
  expect(await device.notes.countNotes({})).toBe(1);

  await device.account.signOut();
  const restartedDevice = (await device.restart()).start();

  await waitUntil(async () => expect(await restartedDevice.notes.countNotes({})).toBe(0));
});
