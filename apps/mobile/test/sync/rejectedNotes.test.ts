import { buildReminder } from '../support/builders';
import { createSignedInDevices, setUpTestServer, syncDevices } from '../support/signedInDevices';
import {
  addNumberedNotes,
  describeNotes,
  getSyncState,
  interceptRequests,
  PUSH_PATH,
  recordPushes,
  respondWith,
  setFields,
  waitForSyncState,
} from './syncSupport';

const server = setUpTestServer();

/** The server refuses a timestamp that is not an integer. */
async function createRejectedNote() {
  const devices = await createSignedInDevices(server);
  const [note] = await devices[0].addNotes([
    { title: 'Invalid', reminders: [buildReminder({ fireAt: 0.5, status: 'dismissed' })] },
    { title: 'Valid' },
  ]);
  await syncDevices(...devices);
  return { devices, noteId: note.id };
}

test('holds up no other note, and keeps the local edits', async () => {
  const { devices, noteId } = await createRejectedNote();

  expect(getSyncState(devices[0])).toMatchObject({ rejectedNoteIds: [noteId], pendingOps: 0 });
  expect(await describeNotes(devices[0])).toEqual(['Invalid: ', 'Valid: ']);
  expect(await describeNotes(devices[1])).toEqual(['Valid: ']);
});

test('is queued again by its next edit', async () => {
  const { devices, noteId } = await createRejectedNote();
  await setFields(devices[0], noteId, { reminders: [] });

  devices[0].start();

  await waitForSyncState(devices[0], { status: 'upToDate', rejectedNoteIds: [], pendingOps: 0 });
});

test('is not sent again by an automatic sync', async () => {
  const { devices } = await createRejectedNote();
  const restartedDevice = await devices[0].restart();
  const pushes = recordPushes(restartedDevice);

  await waitForSyncState(restartedDevice.start(), { status: 'upToDate' });

  expect(pushes).toEqual([]);
});

test('is sent again by Sync now', async () => {
  const { devices, noteId } = await createRejectedNote();
  const pushes = recordPushes(devices[0]);

  await devices[0].sync.syncNow();

  expect(pushes).toMatchObject([[{ noteId }]]);
});

test('rejects only the note that is too large for a proxy', async () => {
  const devices = await createSignedInDevices(server);
  await addNumberedNotes(devices[0], 4);
  const largeNote = await devices[0].addNote({ text: 'x'.repeat(20_000) });
  interceptRequests(devices[0], PUSH_PATH, (config, forward) =>
    config.data.length > 10_000 ? respondWith(413, '<h1>Too large</h1>')(config) : forward(config),
  );

  await syncDevices(...devices);

  expect(getSyncState(devices[0]).rejectedNoteIds).toEqual([largeNote.id]);
  expect(await devices[1].notes.countNotes({})).toBe(4);
});
