import { randomUUID } from 'node:crypto';

import { buildAttachment, buildReminder } from '../../test/support/builders';
import { generateEmail, TEST_PASSWORD } from '../../test/support/testServer';
import {
  openAccountScreen,
  pressDialogButton,
  selectServer,
  submitForm,
  submitSignIn,
} from '../support/accountDriver';
import { expect, registerApp, signInApp, test } from '../support/serverFixtures';

async function addDeviceSession(request, server, email, name) {
  const device = { id: randomUUID(), name, platform: 'ios' };
  await request.post(`${server.url}/auth/login`, {
    data: { email, password: TEST_PASSWORD, device },
  });
}

function waitForText(app, text) {
  return expect(app.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

test('signed-out account screens', async ({ app, page, server, captureScreen }) => {
  await openAccountScreen(app);
  await captureScreen('sync-sign-in');
  await submitSignIn(app, 'ada@example', '');
  await captureScreen('sync-sign-in-invalid');
  await selectServer(app, server);
  await submitSignIn(app, 'ada@inkfold.test');
  await waitForText(app, 'isn’t right');
  await captureScreen('sync-sign-in-refused');

  await page.getByRole('button', { name: 'Server address' }).click();
  await submitForm(app, { Address: `${server.url}/other` }, 'Test connection');
  await waitForText(app, 'not an Inkfold server');
  await captureScreen('sync-server-failed');
  await submitForm(app, { Address: server.url }, 'Test connection');
  await waitForText(app, 'Connected');
  await captureScreen('sync-server-connected');
  await app.pressButton('Use this server');

  await app.pressButton('Create an account');
  await captureScreen('sync-create-account');
  await page.goBack();
  await app.pressButton('Forgot password?');
  await captureScreen('sync-reset-request');
  await app.pressButton('Send code');
  await submitForm(
    app,
    { Code: '000000', 'New password': TEST_PASSWORD },
    'Set password and sign in',
  );
  await waitForText(app, 'That code');
  await captureScreen('sync-reset-code');
});

test('sync statuses', async ({ app, page, server, captureScreen }) => {
  await registerApp(app, server);
  await openAccountScreen(app);
  await waitForText(app, 'All your notes are synced.');
  await captureScreen('sync-up-to-date');

  await app.setSwitch('offline');
  // The server rejects a timestamp that is not an integer.
  const reminders = [buildReminder({ fireAt: 0.5, status: 'dismissed' })];
  await app.addNotes([
    { title: 'Thesis draft', reminders },
    { title: 'Groceries' },
    { title: 'Trip' },
  ]);
  await waitForText(app, '3 changes waiting');
  await captureScreen('sync-offline');
  await app.pressButton('Sign out');
  await captureScreen('sync-sign-out');
  await pressDialogButton(app, 'Cancel');
  await app.getText('Offline').evaluate((element) => element.scrollIntoView({ block: 'end' }));

  await page.route('**/sync/push', (route) => route.abort());
  await app.setSwitch('offline', false);
  await waitForText(app, 'Can’t reach');
  await captureScreen('sync-error');

  await page.route('**/sync/push', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), schemaVersion: 0 } }),
  );
  await page.getByRole('button', { name: /Retry|Sync now/ }).click();
  await waitForText(app, 'too old');
  await captureScreen('sync-update-required');

  const heldRoutes = [];
  await page.route('**/sync/push', (route) => heldRoutes.push(route));
  await app.pressButton('Sync now');
  await captureScreen('sync-syncing');
  await heldRoutes[0].continue();
  await waitForText(app, 'The server refused');
  await captureScreen('sync-rejected');
});

test('account management', async ({ app, page, request, server, captureScreen }) => {
  await app.addNotes([{ title: 'Groceries' }, { title: 'Trip' }]);
  const email = await registerApp(app, server, `a.very.long.address.of.${generateEmail()}`);
  await openAccountScreen(app);
  await app.pressButton('Devices');
  await waitForText(app, 'No other devices');
  await captureScreen('sync-devices-empty');
  await page.goBack();

  await addDeviceSession(request, server, email, 'iPad Air');
  await addDeviceSession(request, server, email, 'Ada’s old Galaxy Tab in the kitchen drawer');
  await app.setSwitch('offline');
  await app.pressButton('Devices');
  await waitForText(app, 'Couldn’t load');
  await captureScreen('sync-devices-offline');
  await app.setSwitch('offline', false);
  await app.pressButton('Retry');
  await waitForText(app, 'iPad Air');
  await captureScreen('sync-devices');
  await app.pressButton('Sign out iPad Air');
  await captureScreen('sync-devices-sign-out');
  await pressDialogButton(app, 'Cancel');
  await page.goBack();

  await app.pressButton('Change password');
  await captureScreen('sync-change-password');
  await page.goBack();
  await app.getButton('Delete account').scrollIntoViewIfNeeded();
  await captureScreen('sync-long-email');
  await app.pressButton('Delete account');
  await captureScreen('sync-delete-account');
  await page.goBack();

  await page.evaluate(() => {
    const { account } = window.inkfold.services;
    return account.signOutDevice(account.store.getState().session.sessionId);
  });
  await waitForText(app, 'This device was signed out');
  await captureScreen('sync-session-revoked');
  await app.pressButton('Create an account');
  await submitForm(app, { Email: generateEmail(), Password: TEST_PASSWORD }, 'Create account');
  await waitForText(app, 'Upload notes');
  await captureScreen('sync-account-switch');
});

test('unsynced files', async ({ app, server, captureScreen }) => {
  await app.addNotes([{ title: 'Receipt', attachments: [buildAttachment()] }]);
  await registerApp(app, server);
  await openAccountScreen(app);
  await waitForText(app, '1 file not synced yet');
  await captureScreen('sync-files-waiting');
  await app.pressButton('Delete account');
  await waitForText(app, 'will be lost');
  await captureScreen('sync-delete-account-files-waiting');
});

test('continue banner', async ({ app, secondApp, server, captureScreen }) => {
  await app.addSampleNotes();
  await signInApp(secondApp, server, await registerApp(app, server));
  await secondApp.addNotes([{ title: 'Essay outline', text: 'Start with the harbour.' }]);
  await waitForText(app, 'Continue from');
  await captureScreen('sync-continue');
});
