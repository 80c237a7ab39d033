import { WIDGET_TYPES } from '../../src/domain/widgets/widgetData';
import { buildReminder } from '../support/builders';
import { addPrivateNoteWithConflictCopy, PRIVATE_TEXT } from '../support/privateNotes';
import { addWidget, createWidgetDevice } from './widgetSupport';

function buildReminderNote(title, day, fields = {}) {
  return {
    title,
    reminders: [buildReminder({ fireAt: new Date(2027, 0, day, 15).getTime(), ...fields })],
  };
}

describe('Pinned Note', () => {
  test('asks for a note until one is chosen', async () => {
    const { widgetId, redrawWidget, getDrawnData } = await createWidgetDevice('pinned');

    await redrawWidget();

    expect(getDrawnData()).toMatchObject({
      link: `inkfold://widgets/${widgetId}`,
      message: { title: 'Choose a note' },
    });
  });

  test('shows the text in the colour of the note, and links to it', async () => {
    const { device, widgetId, getDrawnData } = await createWidgetDevice('pinned');
    const note = await device.addNote({ title: 'Wi-Fi', text: 'Guest network', colour: 'teal' });

    await device.widgets.setPinnedNote(widgetId, note.id);

    expect(getDrawnData()).toMatchObject({
      title: 'Wi-Fi',
      text: 'Guest network',
      colour: 'teal',
      link: `inkfold://note/${note.id}`,
    });
  });

  test('shows the first 40 items of a checklist and the progress of all', async () => {
    const { device, widgetId, getDrawnData } = await createWidgetDevice('pinned');
    const note = await device.addNote({ items: ['[x] Milk', ...Array(44).fill('Egg')] });

    await device.widgets.setPinnedNote(widgetId, note.id);

    expect(getDrawnData().items).toHaveLength(40);
    expect(getDrawnData().progressLabel).toBe('1/45');
  });

  test('keeps a separate note for each widget across a restart', async () => {
    const { device, widgetId } = await createWidgetDevice('pinned');
    const [first, second] = await device.addNotes([{ title: 'First' }, { title: 'Second' }]);
    await device.widgets.setPinnedNote(widgetId, first.id);
    await device.widgets.setPinnedNote(addWidget(device, 'pinned').widgetId, second.id);

    const configs = await (await device.restart()).widgets.listPinnedWidgets();

    expect(configs.map(({ note }) => note.title)).toEqual(['First', 'Second']);
  });

  test('deletes the choice of a removed widget', async () => {
    const { device, widgetId } = await createWidgetDevice('pinned');
    await device.widgets.setPinnedNote(widgetId, (await device.addNote()).id);

    await device.widgets.deleteWidgetConfig(widgetId);

    expect(await device.widgets.listPinnedWidgets()).toMatchObject([{ noteId: null }]);
  });
});

test('Recent List shows the 10 latest active notes, without moving pinned ones up', async () => {
  const { device, redrawWidget, getRowTitles } = await createWidgetDevice('recent');
  const titles = Array.from({ length: 10 }, (_value, index) => `Note ${index}`);
  await device.addNotes([
    { title: 'Archived', state: 'archived' },
    { title: 'Trashed', state: 'trashed' },
    ...titles.map((title) => ({ title })),
    { title: 'Old', isPinned: true },
  ]);

  await redrawWidget();

  expect(getRowTitles()).toEqual(titles);
});

describe('reminder widgets on Tuesday 12 January', () => {
  const NOTES = Object.entries({
    Yesterday: 11,
    Today: 12,
    Sunday: 17,
    Monday: 18,
    Last: 31,
    February: 32,
  }).map(([title, day]) => buildReminderNote(title, day));

  test.each([
    ['remindersDay', ['Today']],
    ['remindersWeek', ['Today', 'Sunday']],
    ['remindersMonth', ['Today', 'Sunday', 'Monday', 'Last']],
  ])('%s lists the rest of its period', async (type, expectedTitles) => {
    const { device, redrawWidget, getRowTitles } = await createWidgetDevice(type);
    await device.addNotes(NOTES);

    await redrawWidget();

    expect(getRowTitles()).toEqual(expectedTitles);
  });

  test('ends the week on Saturday where weeks start on Sunday', async () => {
    const { device, redrawWidget, getRowTitles } = await createWidgetDevice('remindersWeek');
    device.adapters.deviceInfo.localeSettings.firstWeekday = 0;
    await device.addNotes(NOTES);

    await redrawWidget();

    expect(getRowTitles()).toEqual(['Today']);
  });

  test('counts the repeats that exceed the row limit', async () => {
    const { device, host, redrawWidget, getDrawnData } = await createWidgetDevice('remindersMonth');
    host.maxRowCount = 2;
    await device.addNote(buildReminderNote('Pills', 1, { repeat: 'daily' }));

    await redrawWidget();

    expect(getDrawnData()).toMatchObject({
      rows: [{ detail: 'Today 15:00' }, { detail: 'Tomorrow 15:00' }],
      totalCount: 20,
    });
  });

  test('gives a timeline host an entry for each midnight, then an expiry notice', async () => {
    const { device, host, redrawWidget, getTimeline } = await createWidgetDevice('remindersDay');
    host.futureDayCount = 1;
    await device.addNote(buildReminderNote('Dentist', 13));

    await redrawWidget();

    expect(getTimeline()).toMatchObject([
      { data: { rows: [] } },
      { startTime: new Date(2027, 0, 13).getTime(), data: { rows: [{ title: 'Dentist' }] } },
      { startTime: new Date(2027, 0, 14).getTime(), data: { message: { title: 'Open Inkfold' } } },
    ]);
  });
});

test.each(WIDGET_TYPES)(
  '%s receives no text of a private note or its conflict copy',
  async (type) => {
    const { device, widgetId, getTimeline } = await createWidgetDevice(type);
    const { reminders } = buildReminderNote('', 12, { sourceText: PRIVATE_TEXT });
    await addPrivateNoteWithConflictCopy(device, { reminders });
    const noteIds = await device.notes.listNoteIds({});

    expect(noteIds).toHaveLength(2);
    for (const noteId of noteIds) {
      await device.widgets.setPinnedNote(widgetId, noteId);
      expect(JSON.stringify(getTimeline())).toContain('Private note');
      expect(JSON.stringify(getTimeline())).not.toContain(PRIVATE_TEXT);
    }
  },
);

test.each(WIDGET_TYPES)('%s holds no null, which iOS cannot store', async (type) => {
  const { device, widgetId, getTimeline } = await createWidgetDevice(type);
  const note = await device.addNote(buildReminderNote('', 12));

  await device.widgets.setPinnedNote(widgetId, note.id);

  expect(JSON.stringify(getTimeline())).not.toContain('null');
});
