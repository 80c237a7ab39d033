import {
  generateEmail,
  SERVER_START_TIMEOUT_MS,
  startTestServer,
  TEST_PASSWORD,
} from '../../test/support/testServer';
import { AppDriver } from './appDriver';
import { expect, test as appTest } from './fixtures';

export { expect };

export const test = appTest.extend({
  /** The server's environment variables, which a file can set with `test.use`. */
  serverSettings: [{}, { option: true, scope: 'worker' }],

  /** The real server, shared by the tests of one worker. */
  server: [
    async ({ serverSettings }, provideFixture, workerInfo) => {
      const server = await startTestServer({
        CORS_ORIGINS: workerInfo.project.use.baseURL,
        ...serverSettings,
      });
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  /** A second fresh install, in a browser context of its own. */
  async secondApp({ browser }, provideFixture) {
    const context = await browser.newContext();
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
    const app = new AppDriver(await context.newPage());
    await app.launch();
    await provideFixture(app);
    await context.close();
    expect(pageErrors).toEqual([]);
  },
});

/** Signs `app` in to a new account without using the screens, and resolves to its email. */
export async function registerApp(app, server, email = generateEmail()) {
  await startSession(app, server, 'createAccount', email);
  return email;
}

export function signInApp(app, server, email) {
  return startSession(app, server, 'signIn', email);
}

function startSession(app, server, methodName, email) {
  return app.page.evaluate(
    async ({ serverUrl, method, request }) => {
      const { account, sync } = window.inkfold.services;
      await account.selectServer(serverUrl);
      await account[method](request);
      await sync.syncNow();
    },
    { serverUrl: server.url, method: methodName, request: { email, password: TEST_PASSWORD } },
  );
}
