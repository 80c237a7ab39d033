import { readFile } from 'node:fs/promises';

import {
  chooseBackupFile,
  openBackupScreen,
  submitNewPassphrase,
  submitRestorePassphrase,
} from './support/backupDriver';
import { expect, registerApp, test } from './support/serverFixtures';

/** The SHA-256 digest of every media file, by path. */
function hashMediaFiles(app) {
  return app.page.evaluate(async () => {
    const { fileStore } = window.inkfold.services.adapters;
    const digests = {};
    for (const path of await fileStore.listFiles('media')) {
      const bytes = await fileStore.readBytes(path, 0, await fileStore.getSize(path));
      digests[path] = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join();
    }
    return digests;
  });
}

test('acceptance 11: with Drive access revoked, a backup fails and the last good one is kept', async ({
  app,
  page,
  server,
}) => {
  await app.addNotes([{ title: 'Backed-up note' }]);
  await registerApp(app, server);
  await openBackupScreen(app);
  await app.pressButton('Connect Google Drive');
  await app.pressButton('Choose a passphrase');
  await submitNewPassphrase(app);
  await app.pressButton('Back up now');
  await expect(app.getText('Backed up')).toBeVisible();
  await page.getByRole('radio', { name: 'Daily' }).click();

  await app.setSwitch('driveRevoked');
  await app.pressButton('Back up now');

  await expect(page.getByRole('heading', { name: 'Backup failed' })).toBeVisible();
  await expect(app.getText('Last good backup')).toBeVisible();
  await app.pressButton('Restore from backup');
  await app.pressButton('Reconnect Google Drive');
  await page.getByRole('button', { name: /1 note/ }).click();
  await submitRestorePassphrase(app);
  await expect(app.getText('Restore complete')).toBeVisible();
});

test('a backup file restores notes and attachments on a fresh install, signed out', async ({
  app,
  page,
  secondApp,
}) => {
  await app.addSampleNotes();
  await openBackupScreen(app);
  await app.pressButton('Save backup to a file');
  await submitNewPassphrase(app, 'a different passphrase');
  await expect(app.getText('The two passphrases don’t match.')).toBeVisible();
  const download = page.waitForEvent('download');
  await submitNewPassphrase(app);
  const backupBytes = await readFile(await (await download).path());

  await openBackupScreen(secondApp);
  await secondApp.pressButton('Restore from backup');
  await chooseBackupFile(secondApp, backupBytes);
  await submitRestorePassphrase(secondApp, 'not the passphrase');
  await expect(secondApp.getText('That isn’t the passphrase for this backup.')).toBeVisible();
  await submitRestorePassphrase(secondApp);
  await secondApp.pressButton('Go to notes');

  await expect(secondApp.getText('Groceries')).toBeVisible();
  const expectedDigests = await hashMediaFiles(app);
  expect(expectedDigests).not.toEqual({});
  expect(await hashMediaFiles(secondApp)).toEqual(expectedDigests);
});
