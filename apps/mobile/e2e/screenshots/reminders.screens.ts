import { buildReminder } from '../../test/support/builders';
import { expect, test } from '../support/fixtures';

const parseTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}Z`);
const createReminder = (dayAndTime, fields) =>
  buildReminder({ fireAt: parseTime(dayAndTime), ...fields });

const CALENDAR_NOTES = [
  {
    title: 'Q1 planning',
    colour: 'blue',
    createdAt: parseTime('04T10:00'),
    reminders: [createReminder('08T09:00', { repeat: 'weekly' })],
  },
  {
    title: 'Cell biology 7',
    colour: 'purple',
    createdAt: parseTime('12T11:20'),
    text: 'The Krebs cycle runs in the mitochondrial matrix.',
    reminders: [createReminder('15T15:00', { sourceText: 'Lab report due Friday 3pm' })],
  },
  {
    title: 'Groceries',
    colour: 'yellow',
    createdAt: parseTime('11T18:00'),
    items: ['Lemons', 'Sourdough', '[x] Oat milk', '[x] Eggs', '[x] Basil'],
    reminders: [createReminder('15T18:30')],
  },
  {
    title: 'Diary',
    isPrivate: true,
    createdAt: parseTime('12T07:45'),
    reminders: [createReminder('12T21:00')],
  },
  {
    title: 'Everything to ask the joiner about the oak worktop, the splashback and the corner unit',
    text: 'Start with the lead time, then the price of oiling both sides before it is fitted.',
    colour: 'red',
    createdAt: parseTime('12T13:05'),
  },
];

test.beforeEach(({ page }) => page.clock.setSystemTime(parseTime('12T14:00')));

test('calendar', async ({ app, page, captureScreen }) => {
  await app.openTab('Calendar');
  await expect(app.getText('Nothing on this day')).toBeVisible();
  await captureScreen('reminders-calendar-empty');
  await app.addNotes(CALENDAR_NOTES);
  await captureScreen('reminders-calendar-today');
  await app.pressButton(/ 15 January/);
  await captureScreen('reminders-calendar-day');
  for (let index = 0; index < 8; index += 1) await app.pressButton('Next month');
  await captureScreen('reminders-calendar-future');
  await page.evaluate(() => {
    const { adapters } = window.inkfold.services;
    adapters.reportError = () => undefined;
    adapters.sqlDriver.query = () => Promise.reject(new Error('disk I/O error'));
  });
  await app.pressButton('Today');
  await captureScreen('reminders-calendar-error');
});

test('editor and sheet', async ({ app, page, captureScreen }) => {
  await app.addAndOpenNote({
    title: 'Cell biology 7',
    colour: 'purple',
    reminders: [createReminder('18T18:00', { repeat: 'weekly' }), createReminder('11T09:00')],
  });
  await app.typeBody('Lab report due Friday 3pm.');
  await expect(app.getButton(/^Remind me/)).toBeVisible();
  await captureScreen('reminders-banner');
  await page.keyboard.type(
    ' Email Dr. Okafor tomorrow morning about the electron transport chain results and the missing samples.',
  );
  await expect(app.getButton('1 more suggestion')).toBeVisible();
  await captureScreen('reminders-banner-several');
  await app.pressButton('1 more suggestion');
  await captureScreen('reminders-sheet');
  await app.pressButton(/^Monday, 18:00/);
  await captureScreen('reminders-form');
  await app.pressButton('Cancel');
  await app.pressButton('Pick a date and time');
  await page.getByLabel('Time', { exact: true }).fill('08:00');
  await captureScreen('reminders-form-past');
});

test('automatic mode and denied notifications', async ({ app, page, captureScreen }) => {
  await app.updateSettings({ reminderMode: 'automatic' });
  await app.addAndOpenNote({ title: 'Kitchen remodel', colour: 'red' });
  await app.pressButton('Reminder');
  await captureScreen('reminders-sheet-empty');
  await app.pressButton('Close');
  await app.typeBody('Call the joiner tomorrow at 10 AM');
  await expect(app.getText('Reminder set: Tomorrow 10:00')).toBeVisible();
  await captureScreen('reminders-automatic');
  await app.setSwitch('notificationsDenied');
  await page.keyboard.type(' about the oak worktop.');
  await expect(app.getText('Notifications off – enable in settings.')).toBeVisible();
  await expect(app.getText('Reminder set: Tomorrow 10:00')).toBeHidden();
  await captureScreen('reminders-denied');
  await app.closeEditor();
  await app.openTab('Settings');
  await app.getText('Notifications off – enable in settings.').scrollIntoViewIfNeeded();
  await captureScreen('reminders-settings-denied');
});
