import { HEARTBEAT_TIMEOUT_MS } from '../../src/services/sync/liveConnection';
import { setUpTestServer, syncDevices } from '../support/signedInDevices';
import { waitUntil } from '../support/waitUntil';
import {
  countRequests,
  createSharedNote,
  dropRequest,
  expireAccessToken,
  getSyncState,
  getText,
  installFakeTimeouts,
  interceptNextRequest,
  interceptRequests,
  PULL_PATH,
  PUSH_PATH,
  setText,
  startLiveDevice,
  waitForSyncState,
} from './syncSupport';

const server = setUpTestServer();

beforeEach(installFakeTimeouts);

function waitForText(device, noteId, expectedText) {
  return waitUntil(async () => expect(await getText(device, noteId)).toBe(expectedText));
}

/** Returns a started device that waits to retry a failed push. */
async function createDeviceInBackoff() {
  const { devices, noteId } = await createSharedNote(server, {}, 1);
  const [device] = devices;
  await startLiveDevice(device);
  interceptNextRequest(device, PUSH_PATH, dropRequest);
  await setText(device, noteId, 'new');
  await waitForSyncState(device, { status: 'error', pendingOps: 1 });
  return device;
}

describe('live updates', () => {
  test('delivers an edit to the other device unasked', async () => {
    const { devices, noteId } = await createSharedNote(server);
    await Promise.all(devices.map(startLiveDevice));

    await setText(devices[0], noteId, 'new');

    await waitForText(devices[1], noteId, 'new');
  });

  test('runs no automation on a pulled note', async () => {
    const { devices, noteId } = await createSharedNote(server);
    const text = 'Project meeting with the client about the budget tomorrow at 10 AM';
    await startLiveDevice(devices[1]);
    await setText(devices[0], noteId, text);
    await syncDevices(...devices);

    await jest.advanceTimersByTimeAsync(30_000);
    await syncDevices(devices[1]);

    expect(await devices[1].notes.getNote(noteId)).toMatchObject({
      version: 2,
      tags: [],
      reminders: [],
    });
  });

  test('replaces a connection without heartbeats', async () => {
    const { devices } = await createSharedNote(server, {}, 1);
    await startLiveDevice(devices[0]);

    jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + 1000);

    expect(devices[0].adapters.sync.webSockets).toHaveLength(2);
  });

  test('replaces the connection after a switch from Wi-Fi to mobile data', async () => {
    const { devices } = await createSharedNote(server, {}, 1);
    await startLiveDevice(devices[0]);

    devices[0].adapters.networkMonitor.setState({ isMetered: true });

    expect(devices[0].adapters.sync.webSockets).toHaveLength(2);
  });

  test('polls while WebSockets are blocked', async () => {
    const { devices, noteId } = await createSharedNote(server);
    const [deviceA, deviceB] = devices;
    const { openSocket } = deviceB.adapters.sync;
    deviceB.adapters.sync.openSocket = (url, listener) => openSocket(`${url}/blocked`, listener);
    await syncDevices(deviceB.start());
    await setText(deviceA, noteId, 'new');
    await syncDevices(deviceA);

    await waitUntil(async () => {
      jest.advanceTimersByTime(1000);
      expect(await getText(deviceB, noteId)).toBe('new');
    });
  });

  test('refreshes an access token that the socket refused', async () => {
    const { devices } = await createSharedNote(server, {}, 1);
    const [device] = devices;
    interceptRequests(device, PULL_PATH, dropRequest);
    expireAccessToken(device);

    device.start();

    await waitUntil(() => expect(countRequests(device, '/auth/refresh')).toBe(1));
  });

  test('closes the socket in the background, and still sends the last edit', async () => {
    const { devices, noteId } = await createSharedNote(server);
    await Promise.all(devices.map(startLiveDevice));
    const [webSocket] = devices[0].adapters.sync.webSockets;

    devices[0].adapters.appLifecycle.setState('background');
    await setText(devices[0], noteId, 'new');

    await waitForText(devices[1], noteId, 'new');
    expect(webSocket.readyState).not.toBe(webSocket.OPEN);
  });
});

describe('retries', () => {
  test('counts changes while offline, and sends them on reconnecting', async () => {
    const { devices, noteId } = await createSharedNote(server);
    const [deviceA, deviceB] = devices;
    await Promise.all(devices.map(startLiveDevice));
    deviceA.adapters.networkMonitor.setState({ isOnline: false });
    await setText(deviceA, noteId, 'new');
    await deviceA.addNote();
    await waitForSyncState(deviceA, { status: 'offline', pendingOps: 2 });

    deviceA.adapters.networkMonitor.setState({ isOnline: true });

    await waitForText(deviceB, noteId, 'new');
  });

  test('retries after the backoff delay', async () => {
    const device = await createDeviceInBackoff();

    jest.advanceTimersByTime(1000);

    await waitForSyncState(device, { status: 'upToDate', pendingOps: 0 });
  });

  test('sends no request for an edit made during the backoff delay', async () => {
    const device = await createDeviceInBackoff();
    const pushCount = countRequests(device, PUSH_PATH);

    await device.addNote();
    await jest.advanceTimersByTimeAsync(499);

    expect(getSyncState(device).pendingOps).toBe(2);
    expect(countRequests(device, PUSH_PATH)).toBe(pushCount);
  });

  test('syncs at once on returning to the foreground', async () => {
    const device = await createDeviceInBackoff();
    device.adapters.appLifecycle.setState('background');

    device.adapters.appLifecycle.setState('foreground');

    await waitForSyncState(device, { status: 'upToDate', pendingOps: 0 });
  });
});
