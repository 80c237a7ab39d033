import {
  createSignedInDevices,
  registerDevice,
  setUpTestServer,
  signInDevice,
} from '../support/signedInDevices';
import { createTestDevice } from '../support/testDevice';
import { TEST_PASSWORD } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import {
  createSharedNote,
  describeNotes,
  dropRequest,
  getSession,
  getSyncState,
  interceptNextRequest,
  respondWith,
} from './syncSupport';

const NEW_PASSWORD = 'another long password';

const server = setUpTestServer({ PASSWORD_ATTEMPTS_PER_HOUR: '5' });

async function createSignedOutDevice() {
  const device = await createTestDevice();
  const email = await registerDevice(device, server);
  await device.account.signOut();
  return { device, email };
}

describe('signing in', () => {
  test('makes no request while signed out', async () => {
    const device = (await createTestDevice()).start();
    await device.addNote();

    await device.sync.syncNow();

    expect(getSyncState(device).status).toBe('signedOut');
    expect(device.adapters.sync).toMatchObject({ requestPaths: [], webSockets: [] });
  });

  test('keeps the session across a restart, in the secure store only', async () => {
    const [device] = await createSignedInDevices(server, 1);
    const session = getSession(device);

    expect(getSession(await device.restart())).toEqual(session);
    expect([...device.adapters.settingsStorage.items].join()).not.toContain(session.refreshToken);
  });

  test('ignores a session that the keychain kept from an earlier install', async () => {
    const [earlierInstall] = await createSignedInDevices(server, 1);
    const device = await createTestDevice();
    device.adapters.secureStorage = earlierInstall.adapters.secureStorage;

    expect((await device.restart()).account.isSignedIn()).toBe(false);
  });

  test('keeps a device signed in when a copy made from its system backup signs in', async () => {
    const [device] = await createSignedInDevices(server, 1);
    const restoredDevice = await createTestDevice({ sqlDriver: device.adapters.sqlDriver });

    await signInDevice(restoredDevice, server, getSession(device).email);

    expect(await device.account.listDeviceSessions()).toHaveLength(2);
  });

  test('shows a taken email under its field', async () => {
    const { device, email } = await createSignedOutDevice();

    const registration = device.account.createAccount({
      email: email.toUpperCase(),
      password: NEW_PASSWORD,
    });

    await expect(registration).rejects.toMatchObject({ field: 'email' });
  });

  test('says how long to wait after too many wrong passwords', async () => {
    const { device, email } = await createSignedOutDevice();
    const signIn = () => device.account.signIn({ email, password: 'wrong' });
    await expect(signIn()).rejects.toThrow('That email or password isn’t right.');
    await Promise.allSettled(Array.from({ length: 5 }, signIn));

    await expect(signIn()).rejects.toThrow(/^Too many attempts\. Try again in \d+ minutes\.$/);
  });

  test('signs in with the password set by an emailed code', async () => {
    const { device, email } = await createSignedOutDevice();
    await device.account.sendResetCode(email);
    const code = await server.waitForResetCode(email);

    await device.account.resetPassword({ email, code, newPassword: NEW_PASSWORD });

    expect(getSession(device).email).toBe(email);
  });
});

describe('server address', () => {
  test.each([
    ['Phones block most http:// addresses', dropRequest],
    ['not an Inkfold server', respondWith(200, '<html>Welcome</html>')],
    ['Update the app', respondWith(200, '{"service":"inkfold","schemaVersion":2}')],
  ])('refuses an address with "%s"', async (expectedText, respond) => {
    const device = await createTestDevice();
    interceptNextRequest(device, '/info', respond);

    await expect(device.account.selectServer(server.url)).rejects.toThrow(expectedText);

    expect(device.account.store.getState().serverUrl).toBeNull();
  });

  test('names the certificate when an https:// address does not answer', async () => {
    const device = await createTestDevice();
    interceptNextRequest(device, '/info', dropRequest);

    const verification = device.account.verifyServer(server.url.replace('http:', 'https:'));

    await expect(verification).rejects.toThrow('HTTPS certificate');
  });

  test.each([
    [true, 'Phones block most http:// addresses'],
    [false, 'You’re offline'],
  ])('names the cause of an unanswered sign-in (online: %s)', async (isOnline, expectedText) => {
    const { device, email } = await createSignedOutDevice();
    device.adapters.networkMonitor.setState({ isOnline });
    interceptNextRequest(device, '/auth/login', dropRequest);

    const signIn = device.account.signIn({ email, password: TEST_PASSWORD });

    await expect(signIn).rejects.toThrow(expectedText);
  });

  test('remembers the address across a restart', async () => {
    const device = await createTestDevice();
    await device.account.selectServer(server.url);

    expect((await device.restart()).account.store.getState().serverUrl).toBe(server.url);
  });
});

describe('the signed-out warning', () => {
  const hasWarning = (device) => device.account.store.getState().isSessionRevoked;

  async function createRevokedDevice() {
    const [device] = await createSignedInDevices(server, 1);
    await device.account.signOutDevice(getSession(device).sessionId);
    await device.sync.syncNow();
    return device;
  }

  test('survives a restart', async () => {
    const device = await createRevokedDevice();

    expect(hasWarning(await device.restart())).toBe(true);
  });

  test('appears when the secure store has lost the session', async () => {
    const [device] = await createSignedInDevices(server, 1);
    device.adapters.secureStorage.items.clear();

    expect(hasWarning(await device.restart())).toBe(true);
  });

  test('ends when the user chooses to stay signed out', async () => {
    const device = await createRevokedDevice();

    await device.account.signOut();

    expect(hasWarning(await device.restart())).toBe(false);
  });
});

describe('managing the account', () => {
  test('shows a wrong current password under its field', async () => {
    const [device] = await createSignedInDevices(server, 1);

    const request = device.account.replacePassword({
      currentPassword: 'wrong',
      newPassword: NEW_PASSWORD,
    });

    await expect(request).rejects.toMatchObject({ field: 'currentPassword' });
  });

  test('keeps only this device signed in after a password change', async () => {
    const [device] = await createSignedInDevices(server);

    await device.account.replacePassword({
      currentPassword: TEST_PASSWORD,
      newPassword: NEW_PASSWORD,
    });

    expect(await device.account.listDeviceSessions()).toMatchObject([{ isCurrent: true }]);
  });

  test('keeps the local notes when the account is deleted', async () => {
    const { devices } = await createSharedNote(server, {}, 1);

    await devices[0].account.deleteAccount(TEST_PASSWORD);

    expect(devices[0].account.isSignedIn()).toBe(false);
    expect(await describeNotes(devices[0])).toEqual(['Plan: ']);
  });

  test('signs out while offline', async () => {
    const [device] = await createSignedInDevices(server, 1);
    device.adapters.networkMonitor.setState({ isOnline: false });

    await device.account.signOut();

    expect((await device.restart()).account.isSignedIn()).toBe(false);
  });

  test('ends the server session of an offline sign-out on reconnecting', async () => {
    const [deviceA, deviceB] = await createSignedInDevices(server);
    const { networkMonitor, secureStorage } = deviceB.adapters;
    const { refreshToken } = getSession(deviceB);
    networkMonitor.setState({ isOnline: false });
    await deviceB.account.signOut();
    networkMonitor.setState({ isOnline: true });

    (await deviceB.restart()).start();

    await waitUntil(() => expect([...secureStorage.items].join()).not.toContain(refreshToken));
    expect(await deviceA.account.listDeviceSessions()).toHaveLength(1);
  });
});
