import {
  closeSheet,
  getCards,
  getChip,
  listCardTitles,
  longPressCard,
  searchNotes,
  selectOption,
} from './support/noteGridDriver';
import { expect, registerApp, test } from './support/serverFixtures';

test('acceptance 1: a fresh install shows an empty list with its prompt', async ({ app }) => {
  await expect(app.getText('Create your first note')).toBeVisible();
  await expect(app.getButton('New note')).toBeVisible();
  await expect(getCards(app)).toHaveCount(0);
});

test('acceptance 7: a trashed note leaves the list, and Restore returns it', async ({
  app,
  page,
}) => {
  await app.addNotes([{ title: 'Parking' }, { title: 'Groceries' }]);

  await longPressCard(app, 'Parking');
  await app.pressButton('Delete');
  await expect(getCards(app)).toHaveText(['Groceries']);
  await app.selectMenuItem('More', 'Trash');
  await expect(getCards(app, 'Parking')).toContainText('30 days left');
  await app.pressButton('Restore');

  await expect(app.getText('Trash is empty')).toBeVisible();
  await page.getByRole('link', { name: 'back' }).click();
  await expect.poll(() => listCardTitles(app)).toEqual(['Parking', 'Groceries']);
});

test('acceptance 8: a restyled card shows its style and sorts in the red position', async ({
  app,
}) => {
  await app.addNotes([
    { title: 'Orange', colour: 'orange' },
    { title: 'White' },
    { title: 'Restyled', colour: 'grey' },
  ]);

  await getCards(app, 'Restyled').click();
  await app.pressButton('Style');
  for (const option of ['Washi tape', 'Blueprint', 'Red']) await selectOption(app, option);
  await closeSheet(app);
  await app.closeEditor();

  const surface = getCards(app, 'Restyled').getByTestId('note-surface-red-washiTape-blueprint');
  await expect(surface.locator('path[fill="#FFDAD6"]')).toBeVisible();
  await app.openTab('Search');
  await app.selectMenuItem('Sort by: Date modified', 'Colour');
  await expect.poll(() => listCardTitles(app)).toEqual(['White', 'Restyled', 'Orange']);
});

test('acceptance 9: filtering by "work" finds only the note with that tag', async ({
  app,
  page,
}) => {
  await app.addNotes([{ title: 'Budget' }, { title: 'Homework' }]);
  await getCards(app, 'Budget').click();
  await app.pressButton('Tags');
  await page.getByRole('searchbox').fill('work');
  await app.pressButton('Create “work”');
  await closeSheet(app);
  await app.closeEditor();

  for (const tab of ['Notes', 'Search']) {
    await app.openTab(tab);
    await expect(getCards(app)).toHaveCount(2);
    await getChip(app, 'work').click();
    await expect.poll(() => listCardTitles(app)).toEqual(['Budget']);
  }
});

test('a note created under a tag filter appears in the list', async ({ app }) => {
  await app.addNotes([{ title: 'Budget', tagNames: ['work'] }]);
  await getChip(app, 'work').click();

  await app.pressButton('New note');
  await app.titleInput.fill('Untagged');
  await app.closeEditor();

  await expect(getCards(app, 'Untagged')).toBeVisible();
});

test('the list tells a signed-in user that the device is offline', async ({ app, server }) => {
  await registerApp(app, server);

  await app.setSwitch('offline');

  await expect(app.getButton('Sync status: Offline')).toBeVisible();
});

test('renames and deletes a tag on every note', async ({ app, page }) => {
  await app.addNotes([{ title: 'Other', tagNames: ['job'] }]);
  await app.addAndOpenNote({ title: 'Open', tagNames: ['job'] });
  await app.pressButton('Tags');

  await app.selectMenuItem('Options for job', 'Rename tag');
  await page.getByRole('textbox', { name: 'Tag name' }).fill('x'.repeat(41));
  await app.pressButton('Rename');
  await expect(app.getText('A tag can have up to 40 characters.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Tag name' }).fill('career');
  await app.pressButton('Rename');
  await expect(getChip(app, 'career')).toContainText('2 notes');

  await app.selectMenuItem('Options for career', 'Delete tag');
  await expect(getChip(app, 'career')).toBeHidden();
});

test('archives the selected notes, and Undo returns them', async ({ app }) => {
  await app.addNotes([{ title: 'First' }, { title: 'Second' }, { title: 'Third' }]);

  await longPressCard(app, 'First');
  await getCards(app, 'Third').click();
  await app.pressButton('Archive');
  await expect(getCards(app)).toHaveText(['Second']);
  await app.pressButton('Undo');

  await expect.poll(() => listCardTitles(app)).toEqual(['First', 'Second', 'Third']);
});

test('highlights a search match and marks an archived result', async ({ app }) => {
  await app.addNotes([
    { title: 'Lunch', text: 'The café by the jetty', state: 'archived' },
    { title: 'Closed café', state: 'trashed' },
    { title: 'Groceries' },
  ]);

  await app.pressButton('Search notes');
  await searchNotes(app, 'cafe');

  await expect(getCards(app)).toHaveText([/Lunch.*Archived/]);
  await expect(getCards(app).getByTestId('search-match')).toHaveText('café');
});

test('keeps the chosen theme after a restart', async ({ app, page }) => {
  await app.openTab('Settings');

  await selectOption(app, 'Dark');
  await app.launch();

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
});

test('a tablet edits beside the list and keeps the editor through a rotation', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 840, height: 700 });
  await app.addNotes([{ title: 'Draft' }]);

  await getCards(app, 'Draft').click();
  await app.titleInput.fill('Final');
  await expect(getCards(app, 'Final')).toBeVisible();
  await page.setViewportSize({ width: 700, height: 840 });

  await expect(getCards(app)).toHaveCount(0);
  await expect(app.titleInput).toBeFocused();
});

test('the calendar’s day list stays readable beside the editor', async ({ app, page }) => {
  await page.setViewportSize({ width: 1194, height: 834 });
  await app.addNotes([{ title: 'Draft' }]);
  await app.openTab('Calendar');
  const calendarRow = page.getByRole('button', { name: 'Note created at' });

  await calendarRow.click();

  await expect(app.titleInput).toBeVisible();
  await expect.poll(async () => (await calendarRow.boundingBox()).width).toBeGreaterThan(250);
});

test('a phone in landscape opens the editor over the list', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.addNotes([{ title: 'Draft' }]);

  await getCards(app, 'Draft').click();

  await expect(app.titleInput).toHaveValue('Draft');
  await expect(getCards(app)).toHaveCount(0);
});

test('a tablet loads further pages until its grid is full', async ({ app, page }) => {
  await page.setViewportSize({ width: 1194, height: 1000 });

  await app.addNotes(Array.from({ length: 45 }, (_, index) => ({ title: `Note ${index + 1}` })));

  await expect(getCards(app, 'Note 45')).toBeInViewport();
});
