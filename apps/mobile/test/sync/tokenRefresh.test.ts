import { createSignedInDevices, setUpTestServer } from '../support/signedInDevices';
import { waitUntil } from '../support/waitUntil';
import {
  countRequests,
  createSharedNote,
  describeNotes,
  dropResponse,
  expireAccessToken,
  getSession,
  interceptNextRequest,
  respondWith,
  startLiveDevice,
} from './syncSupport';

const REFRESH_PATH = '/auth/refresh';

const server = setUpTestServer();

test('shares one refresh between concurrent 401s, from axios and from other clients', async () => {
  const [device] = await createSignedInDevices(server, 1);
  const { account } = device;
  expireAccessToken(device);

  const responses = await Promise.all([
    account.http.get('/account/sessions'),
    account.http.get('/account/sessions'),
    account.sendAuthorized(({ serverUrl, headers }) =>
      fetch(`${serverUrl}/account/sessions`, { headers }),
    ),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(countRequests(device, REFRESH_PATH)).toBe(1);
});

test.each([
  ['a lost response', dropResponse],
  ['a 500', respondWith(500, '{"code":"internal_error","message":"database"}')],
  ['the 401 of a proxy', respondWith(401, '<html>Authentication required</html>')],
])('stays signed in after %s', async (_name, respond) => {
  const [device] = await createSignedInDevices(server, 1);
  expireAccessToken(device);
  interceptNextRequest(device, REFRESH_PATH, respond);
  await expect(device.account.listDeviceSessions()).rejects.toThrow();

  await expect(device.account.listDeviceSessions()).resolves.toHaveLength(1);
});

test('signs a revoked device out at once, and keeps its notes', async () => {
  const { devices } = await createSharedNote(server);
  const [deviceA, deviceB] = devices;
  await startLiveDevice(deviceB);

  await deviceA.account.signOutDevice(getSession(deviceB).sessionId);

  await waitUntil(() =>
    expect(deviceB.account.store.getState()).toMatchObject({
      session: null,
      isSessionRevoked: true,
    }),
  );
  expect(await describeNotes(deviceB)).toEqual(['Plan: ']);
});
