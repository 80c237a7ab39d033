import {
  chooseBackupFile,
  openBackupScreen,
  submitNewPassphrase,
  submitRestorePassphrase,
} from '../support/backupDriver';
import { expect, registerApp, test } from '../support/serverFixtures';

/** Suspends uploads until the returned function is called. */
async function suspendUploads(app) {
  await app.page.evaluate(() => {
    const { driveClient } = window.inkfold.services.adapters.backup;
    const { upload } = driveClient;
    driveClient.upload = async (file, task) => {
      while (!window.areUploadsResumed) await task.reportProgress(0.5);
      return upload(file, task);
    };
  });
  return () => app.page.evaluate(() => (window.areUploadsResumed = true));
}

test('backup while signed out', async ({ app, page, captureScreen }) => {
  await openBackupScreen(app, 5_000_000);
  await captureScreen('backup-signed-out');
  await app.pressButton('Save backup to a file');
  await submitNewPassphrase(app, 'something else');
  await captureScreen('backup-passphrase-mismatch');
  await submitNewPassphrase(app);
  await captureScreen('backup-passphrase-progress');
  await app.pressButton('Cancel');
  await page.goBack();
  await app.pressButton('Restore from backup');
  await chooseBackupFile(app, Buffer.from('Shopping list'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('backup-restore-invalid-file');
});

test('backup in a build without Drive', async ({ app, page, captureScreen }) => {
  await page.evaluate(() => (window.inkfold.services.backup.isDriveSupported = false));
  await openBackupScreen(app);
  await captureScreen('backup-unsupported');
});

test('backup to Drive and restore', async ({ app, page, server, captureScreen }) => {
  await app.addSampleNotes();
  await registerApp(app, server);
  await openBackupScreen(app);
  await app.pressButton('Connect Google Drive');
  await captureScreen('backup-no-passphrase');
  await app.pressButton('Restore from backup');
  await captureScreen('backup-restore-empty');
  await page.goBack();
  await app.pressButton('Choose a passphrase');
  await submitNewPassphrase(app);
  const resumeUploads = await suspendUploads(app);
  await app.pressButton('Back up now');
  await captureScreen('backup-running');
  await resumeUploads();
  await expect(app.getText('Backed up')).toBeVisible();
  await page.getByRole('radio', { name: 'Daily' }).click();
  await expect(app.getText('Passphrase set')).toBeHidden();
  await captureScreen('backup-ok');
  await app.setSwitch('driveRevoked');
  await app.pressButton('Back up now');
  await captureScreen('backup-failed');
  await app.pressButton('Reconnect Google Drive');
  await expect(app.getText('Backed up')).toBeVisible();

  await app.setSwitch('offline');
  await app.pressButton('Restore from backup');
  await captureScreen('backup-restore-offline');
  await app.setSwitch('offline', false);
  await app.pressButton('Try again');
  await captureScreen('backup-restore-list');
  await page.evaluate(async () => {
    const { backup, fileStore } = window.inkfold.services.adapters;
    const [file] = await backup.driveClient.list('media');
    await backup.driveClient.delete(file.id);
    await fileStore.deleteDirectory('media');
  });
  await page
    .getByRole('button', { name: /^Today/ })
    .first()
    .click();
  await submitRestorePassphrase(app, 'not the passphrase');
  await captureScreen('backup-restore-wrong-passphrase');
  await submitRestorePassphrase(app);
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen('backup-restore-damaged-attachment');
  await app.pressButton('Restore the rest');
  await expect(app.getText('Restore complete')).toBeVisible();
  await captureScreen('backup-restore-complete');
});
