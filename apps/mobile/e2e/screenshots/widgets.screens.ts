import { expect, test } from '../support/fixtures';

/** Wide and high enough for every widget in every size. */
const GALLERY_VIEWPORT = { width: 1840, height: 2120 };

test('widget settings', async ({ app, page, captureScreen }) => {
  await app.launch('/widgets');
  await expect(app.getText('Available widgets')).toBeVisible();
  await captureScreen('widgets-settings');

  await app.pressButton('Add Pinned Note');
  await app.pressButton('Choose a note');
  await expect(app.getText('No notes yet')).toBeVisible();
  await captureScreen('widgets-chooser-empty');

  await app.addSampleNotes();
  await page.getByRole('radio', { name: /^Groceries/ }).click();
  await expect(app.getButton('Groceries')).toBeVisible();
  await captureScreen('widgets-settings-pinned');

  await app.pressButton('Groceries');
  await captureScreen('widgets-chooser');

  await page.getByRole('searchbox', { name: 'Find a note' }).fill('zeppelin');
  await captureScreen('widgets-chooser-no-match');

  await app.launch('/?gallery');
  await app.pressButton('Configure');
  await captureScreen('widgets-configuration');
});

test('widget gallery', async ({ app, page, captureScreen }) => {
  await page.setViewportSize(GALLERY_VIEWPORT);
  await app.launch('/?gallery');
  await expect(page.getByRole('group', { name: 'RemindersMonth iOS systemLarge' })).toBeVisible();
  await captureScreen('widgets-gallery-empty');

  await app.launch('/?gallery&samples');
  for (const [state, title] of [
    ['checklist', /^Groceries/],
    ['text', /^Cell biology/],
  ]) {
    await app.pressButton('Configure');
    await page.getByRole('radio', { name: title }).click();
    await expect(app.getButton('Configure')).toBeVisible();
    await captureScreen(`widgets-gallery-${state}`);
  }
});
