import { expect, test } from '../support/fixtures';
import {
  closeSheet,
  getCards,
  getChip,
  longPressCard,
  searchNotes,
  selectOption,
} from '../support/noteGridDriver';

test('empty screens', async ({ app, captureScreen }) => {
  await captureScreen('list-empty');
  await app.openTab('Search');
  await captureScreen('search-empty');
  await app.openTab('Notes');
  await app.selectMenuItem('More', 'Archive');
  await captureScreen('archive-empty');
  await app.openTab('Trash');
  await captureScreen('trash-empty');
});

test('notes list', async ({ app, page, captureScreen }) => {
  await app.addSampleNotes();
  await expect(getCards(app, 'Dolomites').locator('img')).toBeVisible();
  await captureScreen('list');
  await longPressCard(app, 'Groceries');
  await getCards(app, 'Cell biology').click();
  await captureScreen('list-selection');
  await app.pressButton('Colour');
  await captureScreen('list-selection-colour');
  await selectOption(app, 'Green');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, 2000);
  await captureScreen('list-undo');
});

test('unusual cards', async ({ app, page, captureScreen }) => {
  const notes = await app.addNotes([
    {
      title: 'A very long title '.repeat(10),
      text: 'Donaudampfschifffahrtsgesellschaft'.repeat(9),
      tagNames: ['a tag with a name that is far too long', 'two', 'three', 'four', 'five'],
    },
    { title: 'Budget (conflict copy)', text: 'Rent 950, travel 120', colour: 'green' },
    { title: 'Diary', isPrivate: true, colour: 'purple', pattern: 'stars' },
    { title: 'Scanned contract', text: 'Page 1 of 80', colour: 'grey' },
    { items: ['No title', '[x] Pinned'], isPinned: true, shape: 'indexCard' },
  ]);
  await page.evaluate(
    (noteId) =>
      window.inkfold.services.sync.store.setState({ status: 'error', rejectedNoteIds: [noteId] }),
    notes[3].id,
  );
  await captureScreen('list-marks');
});

test('failed load', async ({ app, page, captureScreen }) => {
  await page.evaluate(() => {
    window.inkfold.services.notes.listNotes = () => Promise.reject(new Error('disk I/O error'));
  });
  await app.addNotes([{ title: 'Groceries' }]);
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen('list-error');
});

test('search', async ({ app, captureScreen }) => {
  await app.addSampleNotes();
  await app.pressButton('Search notes');
  await captureScreen('search');
  await searchNotes(app, 'cafe');
  await captureScreen('search-results');
  await getChip(app, 'Has reminder').click();
  await captureScreen('search-no-results');
});

test('archive and trash', async ({ app, captureScreen }) => {
  await app.addSampleNotes();
  await app.selectMenuItem('More', 'Archive');
  await captureScreen('archive');
  await app.openTab('Trash');
  await captureScreen('trash');
  await longPressCard(app, 'Parking');
  await captureScreen('trash-selection');
  await app.pressButton('Cancel');
  await app.pressButton('Empty trash');
  await captureScreen('trash-confirmation');
});

test('style and tags sheets', async ({ app, page, captureScreen }) => {
  await app.addSampleNotes();
  await getCards(app, 'Kitchen remodel').click();
  await app.pressButton('Style');
  await captureScreen('style-shapes');
  await selectOption(app, 'White');
  await selectOption(app, 'Leaves');
  await captureScreen('style-patterns');
  await closeSheet(app);
  await app.pressButton('Tags');
  await captureScreen('tags');
  await page.getByRole('searchbox').fill('ho');
  await captureScreen('tags-create');
  await app.selectMenuItem('Options for home', 'Rename tag');
  await captureScreen('tags-rename');
});

test('settings', async ({ app, page, captureScreen }) => {
  await app.openTab('Settings');
  await captureScreen('settings');
  await page.getByRole('switch', { name: 'Dynamic colour' }).click();
  await selectOption(app, 'Forest');
  await captureScreen('settings-dynamic-colour');
  await page.mouse.wheel(0, 2000);
  await captureScreen('settings-end');
});

test('split view', async ({ app, page, captureScreen }) => {
  await page.setViewportSize({ width: 1194, height: 834 });
  await app.addSampleNotes();
  await captureScreen('split-view-grid');
  await getCards(app, 'Cell biology').click();
  await expect(app.bodyEditor).toContainText('Krebs cycle');
  await captureScreen('split-view');
  await app.openTab('Calendar');
  await captureScreen('split-view-calendar');
});
