import { HANDOFF_DURATION_MS } from '../../src/services/sync/handoffService';
import { addPrivateNoteWithConflictCopy } from '../support/privateNotes';
import { createSignedInDevices, setUpTestServer, syncDevices } from '../support/signedInDevices';
import { waitUntil } from '../support/waitUntil';
import {
  countRequests,
  createSharedNote,
  installFakeTimeouts,
  setFields,
  setText,
} from './syncSupport';

const server = setUpTestServer();

beforeEach(installFakeTimeouts);

const getOffer = (device) => device.sync.handoff.store.getState().offer;

function waitForOffer(device, expectedOffer) {
  return waitUntil(() => expect(getOffer(device)).toMatchObject(expectedOffer));
}

async function createOffer() {
  const { devices, noteId } = await createSharedNote(server);
  devices[0].adapters.clock.advanceTime(1000);
  await setText(devices[0], noteId, 'new');
  await syncDevices(devices[0], devices[1].start());
  await waitForOffer(devices[1], { noteId });
  return { devices, noteId };
}

test('offers the note that was just edited elsewhere, with the name of that device', async () => {
  const { devices, noteId } = await createOffer();

  expect(getOffer(devices[1])).toEqual({ noteId, heading: 'Plan', deviceName: 'Phone A' });
});

test('ignores an old edit and a change that is no edit', async () => {
  const { devices, noteId } = await createSharedNote(server);
  const [deviceA, deviceB] = devices;
  await deviceA.addNote({ updatedAt: deviceA.adapters.clock.now() - HANDOFF_DURATION_MS });
  await deviceA.noteActions.setPinned([noteId], true);

  await syncDevices(deviceA, deviceB.start());

  expect(getOffer(deviceB)).toBeNull();
  expect(countRequests(deviceB, '/account/sessions')).toBe(0);
});

test('withdraws the offer after ten minutes', async () => {
  const { devices } = await createOffer();

  jest.advanceTimersByTime(HANDOFF_DURATION_MS);

  expect(getOffer(devices[1])).toBeNull();
});

test('withdraws the offer when its note is trashed', async () => {
  const { devices, noteId } = await createOffer();

  await devices[0].noteActions.moveNotes([noteId], 'trashed');
  await syncDevices(...devices);

  expect(getOffer(devices[1])).toBeNull();
});

test('keeps a dismissed offer hidden while the other device goes on typing', async () => {
  const { devices, noteId } = await createOffer();
  devices[1].sync.handoff.dismissOffer();

  devices[0].adapters.clock.advanceTime(1000);
  await setText(devices[0], noteId, 'newer');
  await syncDevices(...devices);

  expect(getOffer(devices[1])).toBeNull();
});

test('hides the heading once the offered note is made private', async () => {
  const { devices, noteId } = await createOffer();

  await setFields(devices[1], noteId, { isPrivate: true });

  expect(getOffer(devices[1]).heading).toBe('Private note');
});

test('shows no text of a private note or its conflict copy', async () => {
  const [deviceA, deviceB] = await createSignedInDevices(server);
  const { note, conflictCopy } = await addPrivateNoteWithConflictCopy(deviceA);
  deviceB.start();

  for (const { id: noteId } of [note, conflictCopy]) {
    deviceA.adapters.clock.advanceTime(1000);
    await setFields(deviceA, noteId, { colour: 'red' });
    await syncDevices(deviceA, deviceB);

    await waitForOffer(deviceB, { noteId });
    expect(getOffer(deviceB)).toEqual({ noteId, heading: 'Private note', deviceName: 'Phone A' });
  }
});
