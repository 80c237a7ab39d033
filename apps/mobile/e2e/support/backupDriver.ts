import { expect } from '@playwright/test';

const PASSPHRASE = 'plum kettle orbit moss';

/** Lowers the iteration count for new passphrases; a restore reads it from the backup. */
export async function openBackupScreen(app, iterationCount = 1000) {
  await app.page.evaluate((count) => {
    window.inkfold.services.adapters.backup.iterationCount = count;
  }, iterationCount);
  await app.openTab('Settings');
  await app.page.getByRole('button', { name: /^Backup/ }).click();
  await expect(app.getButton('Restore from backup')).toBeVisible();
}

export async function submitNewPassphrase(app, confirmation = PASSPHRASE) {
  await app.page.getByLabel('New passphrase').fill(PASSPHRASE);
  await app.page.getByLabel('Repeat passphrase').fill(confirmation);
  await app.pressButton('Set passphrase');
}

export async function submitRestorePassphrase(app, passphrase = PASSPHRASE) {
  await app.page.getByLabel('Backup passphrase').fill(passphrase);
  await app.pressButton('Restore');
}

export async function chooseBackupFile(app, buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a backup file');
  const file = {
    name: 'Inkfold-2027-01-12-0900.inkfold',
    mimeType: 'application/octet-stream',
    buffer,
  };
  await (await fileChooser).setFiles(file);
}
