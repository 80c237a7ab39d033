import { millisecondsInWeek } from 'date-fns/constants';

import { buildReminder } from '../test/support/builders';
import { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { longPressCard } from './support/noteGridDriver';

const APP_START_TIMEOUT_MS = 60_000;

/** Returns the widget in its three Android sizes and its three iOS sizes. */
function getWidgets(page, widgetName) {
  return page.getByRole('group', { name: widgetName });
}

function expectWidgetsToShow(page, widgetName, text) {
  return expect(getWidgets(page, widgetName).filter({ hasText: text })).toHaveCount(6);
}

test('acceptance 12: a Pinned Note widget shows "Note unavailable" once its note is deleted forever', async ({
  app,
  page,
  context,
}) => {
  await app.addNotes([{ title: 'Door code', text: '4711' }]);
  await app.openTab('Settings');
  await app.pressButton('Widgets');
  await app.pressButton('Add Pinned Note');
  await app.pressButton('Choose a note');
  await page.getByRole('radio', { name: 'Door code' }).click();
  await expect(page.getByRole('searchbox', { name: 'Find a note' })).toBeHidden();
  const homeScreen = new AppDriver(await context.newPage());
  await homeScreen.launch('/?gallery');
  await expectWidgetsToShow(homeScreen.page, 'PinnedNote', '4711');

  await page.getByRole('link', { name: 'back' }).click();
  await app.openTab('Notes');
  await longPressCard(app, 'Door code');
  await app.pressButton('Delete');
  await app.selectMenuItem('More', 'Trash');
  await app.pressButton('Delete forever');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete forever' }).click();
  await expect(app.getText('Trash is empty')).toBeVisible();

  await expectWidgetsToShow(homeScreen.page, 'PinnedNote', 'Note unavailable');
});

test('all five widgets show a note, and a tap opens it from a cold start', async ({
  app,
  page,
}) => {
  const reminder = buildReminder({ fireAt: Date.now() - millisecondsInWeek, repeat: 'daily' });
  await app.addNotes([{ title: 'Water the fern', reminders: [reminder] }]);
  await app.launch('/?gallery');
  await app.pressButton('Configure');
  await page.getByRole('radio', { name: 'Water the fern' }).click();
  for (const name of [
    'PinnedNote',
    'RecentList',
    'RemindersDay',
    'RemindersWeek',
    'RemindersMonth',
  ]) {
    await expectWidgetsToShow(page, name, 'Water the fern');
  }

  await getWidgets(page, 'RecentList').first().getByText('Water the fern').click();

  await expect(app.titleInput).toHaveValue('Water the fern', { timeout: APP_START_TIMEOUT_MS });
});

test('the + button of Recent List opens a new note', async ({ app, page }) => {
  await app.launch('/?gallery');

  await page.getByRole('link', { name: 'New note', exact: true }).first().click();

  await expect(app.titleInput).toBeEmpty({ timeout: APP_START_TIMEOUT_MS });
});

test('a tap on a Pinned Note widget without a note opens its chooser', async ({ app, page }) => {
  await app.addNotes([{ title: 'Door code' }]);
  await app.launch('/?gallery');

  await getWidgets(page, 'PinnedNote').first().getByText('Choose a note').click();
  await page.getByRole('radio', { name: 'Door code' }).click({ timeout: APP_START_TIMEOUT_MS });

  await expect(app.getButton('Door code')).toBeVisible();
});

test('a link to a missing note says so', async ({ app }) => {
  await app.launch(`/note/${crypto.randomUUID()}`);

  await expect(app.getText('Note unavailable')).toBeVisible();
});
