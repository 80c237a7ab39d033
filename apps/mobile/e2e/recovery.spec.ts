import { expect, test } from './support/fixtures';

test('keeps the notes of a database that failed to open', async ({ app, page }) => {
  await app.addNotes([{ title: 'Survivor' }]);
  await app.setSwitch('databaseUnavailable');
  await page.reload();
  await expect(app.getText('Couldn’t open your notes')).toBeVisible();

  await page.evaluate(() => sessionStorage.clear());
  await app.pressButton('Retry');

  await expect(app.getText('Survivor')).toBeVisible();
});

test('shows the recovery screen after a render error', async ({ app }) => {
  await app.addNotes([{ title: 'Corrupt', colour: 'not a colour' }]);

  await expect(app.getText('Something went wrong')).toBeVisible();
});
