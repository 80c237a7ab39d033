import { getContentText } from '../../src/domain/note/note';
import { createDocumentFromText } from '../../src/domain/richText/richText';
import { AUTO_TAG_DELAY_MS } from '../../src/services/ai/noteTagging';
import { attachFile } from '../media/mediaSupport';
import { setUpTestServer, syncDevices } from '../support/signedInDevices';
import { getAllNotes } from '../support/storedData';
import { waitUntil } from '../support/waitUntil';
import {
  countRequests,
  createSharedNote,
  describeNotes,
  installFakeTimeouts,
  PUSH_PATH,
  setFields,
  setText,
} from './syncSupport';

const server = setUpTestServer();

beforeEach(installFakeTimeouts);

async function openSharedNote() {
  const { devices, noteId } = await createSharedNote(server, { text: 'old' });
  const [deviceA, deviceB] = devices;
  const session = await deviceA.editor.openSession(noteId);
  return {
    deviceA,
    deviceB,
    noteId,
    session,
    typeText: (text) => session.updateDraft({ body: createDocumentFromText(text) }),
    getDraftText: () => getContentText(session.store.getState().draft),
  };
}

test('never overwrites the open editor with a pull, and keeps the pulled text as a copy', async () => {
  const { deviceA, deviceB, noteId, session, typeText, getDraftText } = await openSharedNote();
  typeText('typing on A');
  await setText(deviceB, noteId, 'from B');

  await syncDevices(deviceB, deviceA);
  expect(getDraftText()).toBe('typing on A');
  await session.saveNow();
  await syncDevices(deviceA, deviceB);

  expect(await describeNotes(deviceB)).toEqual([
    'Plan (conflict copy): from B',
    'Plan: typing on A',
  ]);
});

test('merges a pulled title with the body that is being typed', async () => {
  const { deviceA, deviceB, noteId, session, typeText } = await openSharedNote();
  typeText('typing on A');
  await setFields(deviceB, noteId, { title: 'From B' });

  await syncDevices(deviceB, deviceA);
  await session.saveNow();

  expect(await describeNotes(deviceA)).toEqual(['From B: typing on A']);
});

test('shows a pulled change in an editor without unsaved input', async () => {
  const { deviceA, deviceB, noteId, getDraftText } = await openSharedNote();
  await setText(deviceB, noteId, 'from B');

  await syncDevices(deviceB, deviceA);

  expect(getDraftText()).toBe('from B');
});

test('makes no copy when automation runs on both devices while they are offline', async () => {
  const { deviceA, deviceB, noteId, session, typeText } = await openSharedNote();
  const devices = [deviceA, deviceB];
  Object.assign(deviceB.adapters.ai, {
    hasModels: true,
    modelOutput: 'work: work',
    imageText: 'Client budget and agenda on the office whiteboard',
  });
  for (const device of devices)
    device.start().adapters.networkMonitor.setState({ isOnline: false });
  typeText('Project meeting with the client about the budget tomorrow at 10 AM');
  await session.saveNow();
  await attachFile(deviceB, { noteId });
  await waitUntil(async () => {
    jest.advanceTimersByTime(AUTO_TAG_DELAY_MS);
    for (const { notes } of devices) expect((await notes.getNote(noteId)).tags).not.toEqual([]);
  });

  for (const device of devices) device.adapters.networkMonitor.setState({ isOnline: true });
  await syncDevices(deviceA, deviceB, deviceA);

  for (const device of devices) {
    expect(await getAllNotes(device)).toMatchObject([
      {
        body: session.store.getState().draft.body,
        tags: expect.arrayContaining([expect.objectContaining({ name: 'work' })]),
        reminders: [{ source: 'ai' }],
        attachments: [{ recognizedText: deviceB.adapters.ai.imageText }],
      },
    ]);
  }
});

test('makes no copy in a minute of typing with sync on', async () => {
  const { deviceA, deviceB, typeText } = await openSharedNote();
  deviceA.start();
  deviceB.start();
  let text = '';

  for (let second = 1; second <= 60; second += 1) {
    const pushCount = countRequests(deviceA, PUSH_PATH);
    for (const keystrokeDelayMs of [50, 50, 900]) {
      text += 'x';
      typeText(text);
      deviceA.adapters.clock.advanceTime(keystrokeDelayMs);
      jest.advanceTimersByTime(keystrokeDelayMs);
    }
    // Typing resumes as soon as the autosave's push has begun, without waiting for its response.
    await waitUntil(() => expect(countRequests(deviceA, PUSH_PATH)).toBeGreaterThan(pushCount));
  }
  await syncDevices(deviceA, deviceB);

  expect(await describeNotes(deviceB)).toEqual([`Plan: ${text}`]);
});
