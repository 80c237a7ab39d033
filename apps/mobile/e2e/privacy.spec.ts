import { getDrawingPage, openNewDrawing } from './support/canvasDriver';
import { expect, test } from './support/fixtures';

test('opens a private note only after the unlock', async ({ app, page }) => {
  await app.addAndOpenNote({ title: 'Diary', text: 'A quiet week' });
  await app.selectMenuItem('Note options', 'Make private');
  await app.pressButton('Make private');
  await app.closeEditor();
  await app.setSwitch('unlockFails');

  await app.getText('Private note').click();
  await expect(app.getText('This note is private')).toBeVisible();
  expect(await page.content()).not.toMatch(/Diary|quiet/);

  await app.setSwitch('unlockFails', false);
  await app.pressButton('Unlock');
  await expect(app.bodyEditor).toHaveText('A quiet week');
});

test('covers the canvas when another device makes its note private', async ({ app, page }) => {
  const { id } = await openNewDrawing(app);

  await page.evaluate(
    (noteId) =>
      window.inkfold.services.notes.updateNotes([noteId], 'sync', (note) => ({
        ...note,
        isPrivate: true,
      })),
    id,
  );

  await expect(app.getText('This note is private')).toBeVisible();
  await expect(getDrawingPage(app)).toBeHidden();
});
