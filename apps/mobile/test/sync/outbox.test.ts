import {
  MAX_ATTACHMENT_COUNT,
  MAX_BODY_DEPTH,
  MAX_TAG_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../src/domain/note/noteLimits';
import { createDocument } from '../../src/domain/richText/richText';
import { runBackgroundTasks } from '../../src/services/startServices';
import { buildAttachment, buildReminder } from '../support/builders';
import { createSignedInDevices, setUpTestServer, syncDevices } from '../support/signedInDevices';
import {
  addNumberedNotes,
  countRequests,
  createSharedNote,
  describeNotes,
  dropResponse,
  getText,
  interceptNextRequest,
  PULL_PATH,
  PUSH_PATH,
  recordPushes,
  setFields,
  setText,
} from './syncSupport';

const server = setUpTestServer();

describe('operations', () => {
  test('coalesces unsent edits into one operation with the raised version', async () => {
    const { devices, noteId } = await createSharedNote(server, {}, 1);
    const [device] = devices;
    const pushes = recordPushes(device);
    for (const title of ['One', 'Two', 'Three']) await setFields(device, noteId, { title });

    await syncDevices(device);

    expect(pushes).toMatchObject([[{ version: 4, snapshot: { title: 'Three' } }]]);
  });

  test('makes no duplicate when a push response is dropped', async () => {
    const { devices, noteId } = await createSharedNote(server);
    await setText(devices[0], noteId, 'first');
    interceptNextRequest(devices[0], PUSH_PATH, dropResponse);
    await devices[0].sync.syncNow();
    await setText(devices[0], noteId, 'second');

    await syncDevices(...devices);

    expect(await describeNotes(devices[1])).toEqual(['Plan: second']);
  });

  test('resends an unanswered operation unchanged, and queues a later edit behind it', async () => {
    const { devices, noteId } = await createSharedNote(server, {}, 1);
    const [device] = devices;
    interceptNextRequest(device, PUSH_PATH, dropResponse);
    const pushes = recordPushes(device);
    await setFields(device, noteId, { title: 'First' });
    await device.sync.syncNow();
    await setFields(device, noteId, { title: 'Second' });

    await syncDevices(device);

    expect(pushes.map(([operation]) => operation.snapshot.title)).toEqual([
      'First',
      'First',
      'Second',
    ]);
    expect(pushes[1]).toEqual(pushes[0]);
  });

  test('never pulls while an operation is unanswered', async () => {
    const [device] = await createSignedInDevices(server, 1);
    await device.addNote();
    interceptNextRequest(device, PUSH_PATH, dropResponse);

    await device.sync.syncNow();

    expect(countRequests(device, PULL_PATH)).toBe(0);
  });

  test('runs one cycle at a time', async () => {
    const [device] = await createSignedInDevices(server, 1);
    await device.addNote();
    let secondSync;
    interceptNextRequest(device, PUSH_PATH, (config, forward) => {
      secondSync = device.sync.syncNow();
      return forward(config);
    });

    await device.sync.syncNow();
    await secondSync;

    const syncPaths = device.adapters.sync.requestPaths.filter((path) => path.startsWith('/sync'));
    expect(syncPaths).toEqual([PUSH_PATH, PULL_PATH, PULL_PATH]);
  });

  test('merges an edit made during a pull instead of overwriting it', async () => {
    const { devices, noteId } = await createSharedNote(server);
    const [deviceA, deviceB] = devices;
    await setFields(deviceA, noteId, { title: 'From A' });
    interceptNextRequest(deviceB, PULL_PATH, async (config, forward) => {
      await setText(deviceB, noteId, 'from B');
      return forward(config);
    });

    await syncDevices(deviceA, deviceB, deviceA);

    for (const device of devices) expect(await describeNotes(device)).toEqual(['From A: from B']);
  });

  test('queues nothing when a background task runs after a reminder has fired', async () => {
    const reminder = buildReminder({ repeat: 'daily' });
    const { devices } = await createSharedNote(server, { reminders: [reminder] }, 1);
    const [device] = devices;
    const pushes = recordPushes(device);
    device.adapters.clock.setTime(reminder.fireAt + 1);

    await runBackgroundTasks(device);
    await syncDevices(device);

    expect(pushes).toEqual([]);
  });

  test('limits a batch of deletions by the size of the deleted notes', async () => {
    const [device] = await createSignedInDevices(server, 1);
    await addNumberedNotes(device, 2, {
      text: 'x'.repeat(600_000),
      isPrivate: true,
      state: 'trashed',
    });
    await syncDevices(device);
    const pushes = recordPushes(device);
    await device.noteActions.emptyTrash();

    await syncDevices(device);

    expect(pushes).toMatchObject([[{ snapshot: null }], [{ snapshot: null }]]);
  });

  test('does not download its own writes', async () => {
    const [device] = await createSignedInDevices(server, 1);
    await addNumberedNotes(device, 3);
    let page;
    interceptNextRequest(device, PULL_PATH, async (config, forward) => {
      const response = await forward(config);
      page = JSON.parse(response.data);
      return response;
    });

    await syncDevices(device);

    expect(page).toEqual({ notes: [], cursor: 3, hasMore: false });
  });
});

describe('content', () => {
  test('delivers a snapshot unchanged, so that a round trip is no edit', async () => {
    const { devices, noteId } = await createSharedNote(server, {
      text: '"</script>" \\ \u2028 密 😀',
      tagNames: ['Work'],
      reminders: [buildReminder()],
      attachments: [buildAttachment({ kind: 'audio', waveformPeaks: [0, 1e-7, 0.12] })],
    });
    const [deviceA, deviceB] = devices;

    expect(await deviceB.notes.getNote(noteId)).toEqual(await deviceA.notes.getNote(noteId));
    expect(countRequests(deviceB, PUSH_PATH)).toBe(0);
  });

  test('syncs text that held a NUL character and a lone surrogate', async () => {
    const { devices, noteId } = await createSharedNote(server, { text: 'a\0b\ud800c' });

    expect(await getText(devices[1], noteId)).toBe('a\ufffdb\ufffdc');
  });

  test('syncs a note at the limits of the app', async () => {
    let block = { type: 'paragraph' };
    for (let depth = 2; depth < MAX_BODY_DEPTH; depth += 1)
      block = { type: 'blockquote', content: [block] };

    const { devices } = await createSharedNote(server, {
      title: '😀'.repeat(MAX_TITLE_LENGTH),
      tagNames: ['😀'.repeat(MAX_TAG_NAME_LENGTH)],
      body: createDocument([block]),
      attachments: Array.from({ length: MAX_ATTACHMENT_COUNT }, () => buildAttachment()),
    });

    expect(await devices[1].notes.countNotes({})).toBe(1);
  });

  test('reports the files that the server lacks', async () => {
    const [device] = await createSignedInDevices(server, 1);
    const hooks = { onReset: jest.fn(), onMediaMissing: jest.fn() };
    device.sync.addTransactionHooks(hooks);
    const attachment = buildAttachment();
    await device.addNote({ attachments: [attachment] });

    await syncDevices(device);

    expect(hooks.onMediaMissing).toHaveBeenCalledWith(expect.anything(), [attachment.id]);
  });
});
