import { createTestDevice } from './testDevice';
import {
  generateEmail,
  SERVER_START_TIMEOUT_MS,
  startTestServer,
  TEST_PASSWORD,
} from './testServer';

/** Runs one server for the calling Jest file. The returned object is filled before its first test. */
export function setUpTestServer(settings = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(settings));
  }, SERVER_START_TIMEOUT_MS);
  afterAll(() => server.stop?.());
  return server;
}

/** Signs `device` in to a new account, and resolves to its email. */
export async function registerDevice(device, server) {
  const email = generateEmail();
  await device.account.selectServer(server.url);
  await device.account.createAccount({ email, password: TEST_PASSWORD });
  return email;
}

export async function signInDevice(device, server, email) {
  await device.account.selectServer(server.url);
  await device.account.signIn({ email, password: TEST_PASSWORD });
}

/** Returns "Phone A", "Phone B" and so on, signed in to one new account and not started. */
export async function createSignedInDevices(server, deviceCount = 2) {
  const devices = [];
  let email = null;
  for (let index = 0; index < deviceCount; index += 1) {
    const device = await createTestDevice({ deviceName: `Phone ${'ABCDEF'[index]}` });
    if (email) await signInDevice(device, server, email);
    else email = await registerDevice(device, server);
    devices.push(device);
  }
  return devices;
}

/** Runs a sync on each device in turn, and fails unless each ends up to date. */
export async function syncDevices(...devices) {
  for (const device of devices) {
    await device.sync.syncNow();
    const { status, errorMessage } = device.sync.store.getState();
    // A started device may have begun its next cycle already.
    if (status !== 'upToDate' && status !== 'syncing') {
      const cause = device.adapters.outputs.reportedErrors.at(-1);
      throw new Error(`Sync ended with status ${status}: ${errorMessage}`, { cause });
    }
  }
}
