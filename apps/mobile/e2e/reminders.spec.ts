import { expect, test } from './support/fixtures';

/** A Tuesday. London is on UTC in January. */
const NOW = Date.parse('2027-01-12T14:00Z');

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

function listNotifications(page) {
  return page.evaluate(() => window.inkfold.services.adapters.reminders.notifier.scheduled);
}

async function listNotificationTimes(page) {
  const notifications = await listNotifications(page);
  return notifications.map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16));
}

async function writeNoteInAutomaticMode(app, text) {
  await app.openTab('Settings');
  await app.page.getByRole('radio', { name: /^Automatic/ }).click();
  await app.openTab('Notes');
  await app.pressButton('New note');
  await app.typeBody(text);
  await app.closeEditor();
}

test('acceptance 3: an automatic reminder is scheduled and appears in the calendar', async ({
  app,
  page,
}) => {
  await writeNoteInAutomaticMode(app, 'Meeting tomorrow at 10 AM');

  await expect(app.getText('Tomorrow 10:00')).toBeVisible();
  await expect.poll(() => listNotificationTimes(page)).toEqual(['2027-01-13T10:00']);
  await app.openTab('Calendar');
  await app.pressButton(/13 January, has reminders$/);
  await app.pressButton(/^Reminder at 10:00, Meeting tomorrow at 10 AM/);
  await expect(app.bodyEditor).toHaveText('Meeting tomorrow at 10 AM');
});

test('acceptance 4: a time in the past makes no reminder', async ({ app, page }) => {
  await writeNoteInAutomaticMode(app, 'Meeting yesterday at 9 AM');

  await app.openTab('Calendar');
  await expect(app.getButton(/12 January, today, has notes$/)).toBeVisible();
  await expect(app.getButton(/has reminders/)).toHaveCount(0);
  await app.pressButton(/^Note created at .*Meeting yesterday/);
  await app.pressButton('Reminder');
  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText([
    'Reminders',
    'Add a reminder',
  ]);
  expect(await listNotifications(page)).toEqual([]);
});

test('a suggestion is scheduled from the banner', async ({ app, page }) => {
  await app.addAndOpenNote({ title: 'Biology' });
  await app.typeBody('Lab report due Friday 3pm');
  await expect(app.getText('“Lab report due Friday 3pm”')).toBeVisible();
  expect(await listNotifications(page)).toEqual([]);

  await app.pressButton('Remind me: Friday, 15:00');

  await expect(app.getButton('Fri 15:00')).toBeVisible();
  await expect.poll(() => listNotificationTimes(page)).toEqual(['2027-01-15T15:00']);
});

test('the sheet adds, edits and deletes a reminder', async ({ app, page }) => {
  await app.addAndOpenNote({ title: 'Rent' });
  await app.pressButton('Reminder');
  await app.pressButton(/^Tomorrow morning/);
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.pressButton('Tomorrow 09:00');
  await app.pressButton('Tomorrow, 09:00');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-12');
  await expect(app.getText('That time has passed. Choose a later one.')).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();
  await page.getByLabel('Date', { exact: true }).fill('2027-01-31');
  await page.getByLabel('Time', { exact: true }).fill('08:30');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await app.pressButton('Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect
    .poll(async () => (await listNotificationTimes(page)).slice(0, 2))
    .toEqual(['2027-01-31T08:30', '2027-02-28T08:30']);

  await app.pressButton('Reminder');
  await app.pressButton(/^Delete reminder/);
  await expect.poll(() => listNotifications(page)).toEqual([]);
});

test('a reminder is kept under a banner when notifications are denied', async ({ app, page }) => {
  await app.setSwitch('notificationsDenied');
  await app.addAndOpenNote({ title: 'Rent' });
  await app.pressButton('Reminder');
  await app.pressButton(/^Tomorrow morning/);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.getText('Notifications off – enable in settings.')).toBeVisible();
  await expect(app.getButton('Tomorrow 09:00')).toBeVisible();
});

test('a double tap on an empty day adds one reminder, and its notification opens the note', async ({
  app,
  page,
}) => {
  await app.openTab('Calendar');
  await app.pressButton(/ 20 January/);
  await app.getButton('Add a reminder').evaluate((button) => {
    button.click();
    button.click();
  });
  await app.titleInput.fill('Passport photos');
  await app.closeEditor();
  await expect(app.getButton(/^Reminder at 09:00, Passport photos/)).toBeVisible();
  await expect(app.getButton(/^Reminder at/)).toHaveCount(1);

  await page.evaluate(() => {
    const { notifier } = window.inkfold.services.adapters.reminders;
    notifier.sendResponse({ ...notifier.scheduled[0], action: 'open' });
  });

  await expect(app.titleInput).toHaveValue('Passport photos');
});

test('a swipe changes the month and Today returns', async ({ app, page }) => {
  await app.openTab('Calendar');
  const { x, y } = await app.getButton(/ 17 January/).boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 160, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();

  await app.pressButton('Today');

  await expect(page.getByRole('heading', { name: 'January 2027' })).toBeVisible();
});
