import { generateEmail, TEST_PASSWORD } from '../test/support/testServer';
import {
  openAccountScreen,
  pressDialogButton,
  submitForm,
  submitSignIn,
} from './support/accountDriver';
import { expect, registerApp, signInApp, test } from './support/serverFixtures';

const ACCEPTANCE_TIMEOUT_MS = 10_000;
const NEW_PASSWORD = 'another long password';

async function signOut(app) {
  await app.pressButton('Sign out');
  await pressDialogButton(app, 'Sign out');
}

test('acceptance 10: an offline edit reaches the other device within 10 s of reconnecting', async ({
  app,
  secondApp,
  server,
}) => {
  await signInApp(secondApp, server, await registerApp(app, server));
  await app.addAndOpenNote({ title: 'Trip' });
  await expect(secondApp.getText('Trip').first()).toBeVisible();

  await app.setSwitch('offline');
  await app.typeBody('Pack the tent');
  await app.closeEditor();
  await openAccountScreen(app);
  await expect(app.getText('Offline')).toBeVisible();
  await expect(app.getText('1 change waiting')).toBeVisible();
  await expect(secondApp.getText('Pack the tent')).toBeHidden();
  await app.setSwitch('offline', false);

  await expect(secondApp.getText('Pack the tent')).toBeVisible({ timeout: ACCEPTANCE_TIMEOUT_MS });
  await expect(app.getText('Up to date')).toBeVisible();
});

test('continues a note that is still open on another device, and makes no copy', async ({
  app,
  secondApp,
  server,
}) => {
  await signInApp(secondApp, server, await registerApp(app, server));
  await app.addAndOpenNote({ title: 'Essay' });
  await secondApp.pressButton('Continue from Browser preview: Essay');

  await app.typeBody('One');
  await expect(secondApp.bodyEditor).toHaveText('One');
  await app.typeBody(' two');
  await expect(secondApp.bodyEditor).toHaveText('One two');
  await secondApp.typeBody(' three');

  await expect(app.bodyEditor).toHaveText('One two three');
  expect(await app.page.evaluate(() => window.inkfold.services.notes.countNotes({}))).toBe(1);
});

test('signs another device out from the device list', async ({ app, secondApp, server }) => {
  await signInApp(secondApp, server, await registerApp(app, server));
  await openAccountScreen(secondApp);
  await openAccountScreen(app);
  await app.pressButton('Devices');

  await app.pressButton('Sign out Browser preview');
  await pressDialogButton(app, 'Sign out');

  await expect(app.getText('No other devices')).toBeVisible();
  await expect(secondApp.page.getByText('This device was signed out')).toBeVisible();
});

test('creates an account on a server that passed the connection test', async ({ app, server }) => {
  const email = generateEmail();
  await openAccountScreen(app);
  await app.page.getByRole('button', { name: 'Server address' }).click();
  await submitForm(app, { Address: server.url }, 'Test connection');
  await expect(app.getText('Connected. This server is ready to use.')).toBeVisible();
  await app.pressButton('Use this server');
  await app.pressButton('Create an account');
  await submitForm(app, { Email: email, Password: 'short' }, 'Create account');
  await expect(app.getText('Use at least 8 characters.')).toBeVisible();

  await submitForm(app, { Password: TEST_PASSWORD }, 'Create account');

  await expect(app.getText('Up to date')).toBeVisible();
  await expect(app.getText(email)).toBeVisible();
});

test('resets a forgotten password with the emailed code', async ({ app, server }) => {
  const email = await registerApp(app, server);
  await openAccountScreen(app);
  await signOut(app);
  await submitSignIn(app, email, 'wrong password');
  await expect(app.getText('That email or password isn’t right.')).toBeVisible();

  await app.pressButton('Forgot password?');
  await app.pressButton('Send code');
  const code = await server.waitForResetCode(email);
  await submitForm(app, { Code: code, 'New password': NEW_PASSWORD }, 'Set password and sign in');

  await expect(app.getText('Up to date')).toBeVisible();
});

test('deletes the account with its changed password, and keeps the local notes', async ({
  app,
  server,
}) => {
  await app.addNotes([{ title: 'Kept' }]);
  await registerApp(app, server);
  await openAccountScreen(app);
  await app.pressButton('Change password');
  await submitForm(
    app,
    { 'Current password': TEST_PASSWORD, 'New password': NEW_PASSWORD },
    'Save password',
  );
  await app.pressButton('Delete account');
  await submitForm(app, { Password: TEST_PASSWORD }, 'Delete account forever');
  await expect(app.getText('That password isn’t right.')).toBeVisible();

  await submitForm(app, { Password: NEW_PASSWORD }, 'Delete account forever');

  await expect(app.getText('Sign in to sync')).toBeVisible();
  await app.launch();
  await expect(app.getText('Kept')).toBeVisible();
});

test('asks before uploading notes to a different account', async ({ app, server }) => {
  await app.addNotes([{ title: 'Kept' }]);
  const firstEmail = await registerApp(app, server);
  await openAccountScreen(app);
  await signOut(app);
  await app.pressButton('Create an account');
  await submitForm(app, { Email: generateEmail(), Password: TEST_PASSWORD }, 'Create account');
  await expect(app.page.getByRole('alertdialog')).toContainText(firstEmail);

  await pressDialogButton(app, 'Upload');

  await expect(app.getText('Up to date')).toBeVisible();
});
