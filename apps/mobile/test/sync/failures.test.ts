import { setUpTestServer, syncDevices } from '../support/signedInDevices';
import {
  createSharedNote,
  describeNotes,
  getSyncState,
  interceptNextRequest,
  PULL_PATH,
  PUSH_PATH,
  recordPushes,
  respondWith,
  setText,
} from './syncSupport';

const server = setUpTestServer();

/** Returns two devices, of which the first has an unsent edit. */
async function createPendingEdit() {
  const { devices, noteId } = await createSharedNote(server, { text: 'old' });
  await setText(devices[0], noteId, 'new');
  return { devices, noteId };
}

/** Starts a sync that never continues past its request for `path`, and launches the app again. */
async function killDuringRequest(device, path, { isRequestDelivered }) {
  await new Promise((resolve) => {
    interceptNextRequest(device, path, async (config, forward) => {
      if (isRequestDelivered) await forward(config);
      resolve();
      return new Promise(() => undefined);
    });
    device.sync.syncNow();
  });
  return device.restart();
}

async function fillDiskDuringRequest(device, path) {
  interceptNextRequest(device, path, (config, forward) => {
    device.adapters.disk.isFull = true;
    return forward(config);
  });
  await device.sync.syncNow();
  device.adapters.disk.isFull = false;
}

describe('a killed app', () => {
  test.each([false, true])(
    'completes its push once (request delivered: %s)',
    async (isRequestDelivered) => {
      const { devices } = await createPendingEdit();
      const restartedDevice = await killDuringRequest(devices[0], PUSH_PATH, {
        isRequestDelivered,
      });

      await syncDevices(restartedDevice, devices[1]);

      expect(await describeNotes(devices[1])).toEqual(['Plan: new']);
      expect(getSyncState(devices[1]).cursor).toBe(2);
    },
  );

  test('repeats its pull', async () => {
    const { devices } = await createPendingEdit();
    await syncDevices(devices[0]);
    const restartedDevice = await killDuringRequest(devices[1], PULL_PATH, {
      isRequestDelivered: true,
    });

    await syncDevices(restartedDevice);

    expect(await describeNotes(restartedDevice)).toEqual(['Plan: new']);
  });
});

describe('a failed disk write', () => {
  test('queues nothing for a save that failed', async () => {
    const { devices, noteId } = await createSharedNote(server, {}, 1);
    const [device] = devices;
    const pushes = recordPushes(device);
    device.adapters.disk.isFull = true;
    await expect(setText(device, noteId, 'unsaved')).rejects.toThrow('SQLITE_FULL');
    device.adapters.disk.isFull = false;

    await syncDevices(device);

    expect(pushes).toEqual([]);
  });

  test('stores neither a pulled page nor its cursor', async () => {
    const { devices } = await createPendingEdit();
    await syncDevices(devices[0]);
    await fillDiskDuringRequest(devices[1], PULL_PATH);
    expect(getSyncState(devices[1])).toMatchObject({
      status: 'error',
      errorMessage: expect.stringContaining('free space'),
      cursor: 1,
    });

    await syncDevices(devices[1]);

    expect(await describeNotes(devices[1])).toEqual(['Plan: new']);
  });

  test('stores neither a merge nor its copy, and makes the copy once later', async () => {
    const { devices, noteId } = await createPendingEdit();
    const [deviceA, deviceB] = devices;
    await setText(deviceA, noteId, 'newer');
    await syncDevices(deviceA);
    await setText(deviceB, noteId, 'other');
    await fillDiskDuringRequest(deviceB, PUSH_PATH);
    expect(await describeNotes(deviceB)).toEqual(['Plan: other']);

    await syncDevices(deviceB, deviceA);

    expect(await describeNotes(deviceA)).toEqual(['Plan (conflict copy): other', 'Plan: newer']);
  });
});

describe('a failing server', () => {
  test('loses nothing when the server is killed during a push', async () => {
    const { devices } = await createPendingEdit();
    interceptNextRequest(devices[0], PUSH_PATH, async (config, forward) => {
      const [request] = await Promise.allSettled([forward(config), server.kill()]);
      if (request.status === 'rejected') throw request.reason;
      return request.value;
    });
    await devices[0].sync.syncNow();
    await server.restart();
    expect(getSyncState(devices[0]).status).toBe('error');

    await syncDevices(...devices);

    expect(await describeNotes(devices[1])).toEqual(['Plan: new']);
  });

  test.each([
    ['a 503', respondWith(503, '{"code":"service_unavailable","message":"database"}')],
    ['the page of a captive portal', respondWith(200, '<html>Accept the terms</html>')],
  ])('keeps the edit queued after %s', async (_name, respond) => {
    const { devices } = await createPendingEdit();
    interceptNextRequest(devices[0], PUSH_PATH, respond);

    await devices[0].sync.syncNow();

    expect(getSyncState(devices[0])).toMatchObject({
      status: 'error',
      errorMessage: 'The server had a problem. Please try again in a moment.',
      pendingOps: 1,
    });
  });

  test('asks an outdated app to update, and keeps its edit queued', async () => {
    const { devices } = await createPendingEdit();
    interceptNextRequest(devices[0], PUSH_PATH, (config, forward) =>
      forward({
        ...config,
        data: JSON.stringify({ ...JSON.parse(config.data), schemaVersion: 0 }),
      }),
    );

    await devices[0].sync.syncNow();

    expect(getSyncState(devices[0])).toMatchObject({ status: 'updateRequired', pendingOps: 1 });
  });
});

describe('a restored server database', () => {
  /** Resolves to the function that restores the current notes under a new generation. */
  async function backUpServerNotes() {
    await server.runSql('CREATE TABLE notes_backup AS TABLE notes');
    return () =>
      server.runSql(`
        TRUNCATE notes;
        INSERT INTO notes TABLE notes_backup;
        DROP TABLE notes_backup;
        UPDATE users SET sequence_number =
          (SELECT coalesce(max(sequence_number), 0) FROM notes WHERE user_id = users.id);
        UPDATE server_state SET database_generation = gen_random_uuid();
      `);
  }

  test('receives what it lost, and unchanged notes get no copy', async () => {
    const { devices, noteId } = await createSharedNote(server, { text: 'old' });
    const [deviceA, deviceB] = devices;
    await deviceA.addNote({ title: 'Unchanged' });
    await syncDevices(deviceA);
    const restoreServerNotes = await backUpServerNotes();
    await setText(deviceA, noteId, 'new');
    await deviceA.addNote({ title: 'Added' });
    await syncDevices(deviceA, deviceB);
    await restoreServerNotes();

    await syncDevices(deviceA, deviceB, deviceA);

    for (const device of devices) {
      expect(await describeNotes(device)).toEqual([
        'Added: ',
        'Plan (conflict copy): old',
        'Plan: new',
        'Unchanged: ',
      ]);
    }
    expect(
      await server.runSql("SELECT count(*) FROM notes WHERE snapshot->>'title' = 'Added'"),
    ).toBe('1');
  });

  test('deletes no local note with a restored tombstone', async () => {
    const { devices, noteId } = await createSharedNote(server);
    const [deviceA, deviceB] = devices;
    await deviceA.noteActions.deleteForever([noteId]);
    await syncDevices(deviceA);
    const restoreServerNotes = await backUpServerNotes();
    await setText(deviceB, noteId, 'revived');
    await syncDevices(deviceB);
    await restoreServerNotes();

    await syncDevices(deviceB, deviceA);

    expect(await describeNotes(deviceA)).toEqual(['Plan: revived']);
  });
});
