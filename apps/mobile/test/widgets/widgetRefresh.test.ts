import { millisecondsInHour } from 'date-fns/constants';

import { WIDGET_REFRESH_DELAY_MS } from '../../src/services/widgets/widgetTriggers';
import { buildReminder } from '../support/builders';
import { waitUntil } from '../support/waitUntil';
import { createWidgetDevice } from './widgetSupport';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

/** Starts the widget service with one drawn widget and one note, which a pinned widget shows. */
async function startWidget(type, noteFields = {}) {
  const widget = await createWidgetDevice(type);
  const note = await widget.device.addNote({ title: 'Original', ...noteFields });
  widget.device.widgets.start();
  await widget.device.widgets.setPinnedNote(widget.widgetId, note.id);
  async function expectRefresh(expectedData, delayMs = WIDGET_REFRESH_DELAY_MS) {
    jest.advanceTimersByTime(delayMs);
    await waitUntil(() => expect(widget.getDrawnData()).toMatchObject(expectedData));
  }
  return { ...widget, note, expectRefresh };
}

function setTitle(device, note, title, origin = 'editor') {
  return device.notes.updateNotes([note.id], origin, (storedNote) => ({ ...storedNote, title }));
}

test.each(['editor', 'sync', 'restore'])(
  'refreshes after a change with origin %s',
  async (origin) => {
    const { device, note, expectRefresh } = await startWidget('pinned');

    await setTitle(device, note, 'Changed', origin);

    await expectRefresh({ title: 'Changed' });
  },
);

test('shows "Note unavailable" while the pinned note is in the trash', async () => {
  const { device, note, expectRefresh } = await startWidget('pinned');

  await device.noteActions.moveNotes([note.id], 'trashed');
  await expectRefresh({ message: { title: 'Note unavailable' } });

  await device.noteActions.moveNotes([note.id], 'active');
  await expectRefresh({ title: 'Original' });
});

test('removes the reminders of a trashed note', async () => {
  const { device, note, expectRefresh } = await startWidget('remindersWeek', {
    reminders: [buildReminder()],
  });

  await device.noteActions.moveNotes([note.id], 'trashed');

  await expectRefresh({ rows: [] });
});

test('refreshes at midnight', async () => {
  const { device, expectRefresh } = await startWidget('remindersDay', {
    reminders: [buildReminder()],
  });

  device.adapters.clock.advanceTime(15 * millisecondsInHour);

  await expectRefresh({ rows: [{ title: 'Original' }] }, 15 * millisecondsInHour);
});

test('refreshes without delay when the app leaves the foreground', async () => {
  const { device, note, expectRefresh } = await startWidget('pinned');
  await setTitle(device, note, 'Changed');

  device.adapters.appLifecycle.setState('background');

  await expectRefresh({ title: 'Changed' }, 0);
});

test('refreshes without delay after a save that ends in the background', async () => {
  const { device, note, expectRefresh } = await startWidget('pinned');
  device.adapters.appLifecycle.setState('background');

  await setTitle(device, note, 'Changed');

  await expectRefresh({ title: 'Changed' }, 0);
});

test('draws once for a burst of edits', async () => {
  const { device, host, note, expectRefresh } = await startWidget('pinned');
  host.drawCount = 0;

  for (const title of ['A', 'AB', 'ABC']) await setTitle(device, note, title);

  await expectRefresh({ title: 'ABC' });
  expect(host.drawCount).toBe(1);
});

test('draws unchanged data only when the system asks', async () => {
  const { device, host, redrawWidget } = await startWidget('recent');
  host.drawCount = 0;

  await device.widgets.runBackgroundTask();
  await redrawWidget();

  expect(host.drawCount).toBe(1);
});

test('explains a launcher that cannot add widgets for an app', async () => {
  const { device, host } = await createWidgetDevice('recent');
  host.acceptsRequests = false;

  await expect(device.widgets.requestWidget('pinned')).rejects.toThrow('from the home screen');
});
