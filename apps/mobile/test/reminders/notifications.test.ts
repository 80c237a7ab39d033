import { buildReminder } from '../support/builders';
import { addPrivateNoteWithConflictCopy, PRIVATE_TEXT } from '../support/privateNotes';
import { createTestDevice } from '../support/testDevice';
import {
  addNoteWithReminder,
  deliverNotifications,
  flushBackgroundWork,
  getNotifier,
  listScheduledTimes,
  parseLocalTime,
} from './reminderSupport';

let device;
let notifier;

beforeEach(async () => {
  device = (await createTestDevice()).start();
  notifier = getNotifier(device);
});

describe('scheduling', () => {
  test('a notification shows the note’s title and the source phrase', async () => {
    await addNoteWithReminder(device, '01-13 10:00', { sourceText: 'Booster tomorrow at 10' });

    expect(notifier.scheduled).toMatchObject([{ title: 'Vet', body: 'Booster tomorrow at 10' }]);
  });

  test.each([
    ['start', '03-12 12:00', ['03-13 08:00', '03-14 08:00', '03-15 08:00']],
    ['end', '11-05 12:00', ['11-06 08:00', '11-07 08:00', '11-08 08:00']],
  ])(
    'daily 08:00 holds across the %s of daylight saving time',
    async (_change, now, expectedTimes) => {
      device.adapters.clock.setTime(parseLocalTime(now));

      await addNoteWithReminder(device, '01-13 08:00', { repeat: 'daily' });

      expect((await listScheduledTimes(device)).slice(0, 3)).toEqual(expectedTimes);
    },
  );

  test('monthly on the 31st uses a short month’s last day and returns to the 31st', async () => {
    await addNoteWithReminder(device, '01-31 09:00', { repeat: 'monthly' });

    expect((await listScheduledTimes(device)).slice(0, 5)).toEqual([
      '01-31 09:00',
      '02-28 09:00',
      '03-31 09:00',
      '04-30 09:00',
      '05-31 09:00',
    ]);
  });

  test('five reminders at 09:00 give five notifications', async () => {
    const reminders = Array.from({ length: 5 }, () =>
      buildReminder({ fireAt: parseLocalTime('01-13 09:00') }),
    );
    await device.addNotes([
      { reminders: reminders.slice(0, 3) },
      { reminders: reminders.slice(3) },
    ]);

    expect(await deliverNotifications(device, '01-13 09:00')).toHaveLength(5);
  });

  test.each([
    [
      'the app returns to the foreground',
      () => device.adapters.appLifecycle.setState('foreground'),
    ],
    [
      'the background task runs',
      async () => (await device.restart()).reminders.runBackgroundTask(),
    ],
  ])(
    'of 100 reminders the soonest 60 are scheduled, and the rest when %s',
    async (_trigger, triggerRefill) => {
      const times = Array.from(
        { length: 100 },
        (_, index) => parseLocalTime('01-13 10:00') + index * 60_000,
      );
      await device.addNotes(times.map((fireAt) => ({ reminders: [buildReminder({ fireAt })] })));
      await flushBackgroundWork();
      expect(notifier.scheduled.map(({ fireAt }) => fireAt)).toEqual(times.slice(0, 60));

      await deliverNotifications(device, '01-13 10:49');
      await triggerRefill();
      await flushBackgroundWork();

      expect(notifier.scheduled.map(({ fireAt }) => fireAt)).toEqual(times.slice(50));
    },
  );

  test('trashing a note cancels its notifications', async () => {
    const note = await addNoteWithReminder(device, '01-13 10:00');

    await device.noteActions.moveNotes([note.id], 'trashed');

    expect(await listScheduledTimes(device)).toEqual([]);
  });

  test('deleting a note forever cancels its notifications', async () => {
    const note = await addNoteWithReminder(device, '01-13 10:00');

    await device.noteActions.deleteForever([note.id]);

    expect(await listScheduledTimes(device)).toEqual([]);
  });

  test('archiving a note keeps its notifications', async () => {
    const note = await addNoteWithReminder(device, '01-13 10:00');

    await device.noteActions.moveNotes([note.id], 'archived');

    expect(await listScheduledTimes(device)).toEqual(['01-13 10:00']);
  });

  test('restoring a note reschedules only its future reminders', async () => {
    const reminders = ['01-13 10:00', '01-20 10:00'].map((time) =>
      buildReminder({ fireAt: parseLocalTime(time) }),
    );
    const note = await device.addNote({ reminders, state: 'trashed' });
    device.adapters.clock.setTime(parseLocalTime('01-13 10:05'));

    await device.noteActions.moveNotes([note.id], 'active');

    expect(await listScheduledTimes(device)).toEqual(['01-20 10:00']);
  });

  test('a notification that the system delivers late is not cancelled', async () => {
    await addNoteWithReminder(device, '01-13 10:00');
    device.adapters.clock.setTime(parseLocalTime('01-13 10:05'));

    await device.reminders.reconcileNotifications();

    expect(await listScheduledTimes(device)).toEqual(['01-13 10:00']);
  });

  test('a refused notification blocks no other and is tried again', async () => {
    jest.spyOn(notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('refused'));
    await addNoteWithReminder(device, '01-13 10:00', { repeat: 'daily' });
    expect(notifier.scheduled).toHaveLength(59);

    await device.reminders.reconcileNotifications();

    expect(notifier.scheduled).toHaveLength(60);
  });

  test('a reminder in the past is refused', async () => {
    const note = await device.addNote();

    await expect(
      device.reminders.saveReminder(note.id, {
        fireAt: parseLocalTime('01-12 08:59'),
        repeat: 'none',
      }),
    ).rejects.toThrow('That time has passed');
  });

  test('Undo restores a deleted reminder', async () => {
    const note = await addNoteWithReminder(device, '01-13 10:00');
    const undoDeletion = await device.reminders.dismissReminder(note.id, note.reminders[0]);

    await undoDeletion();

    expect(await listScheduledTimes(device)).toEqual(['01-13 10:00']);
  });
});

describe('permission', () => {
  test('is asked once, at the first reminder', async () => {
    await device.addNote({ title: 'No reminder' });
    await flushBackgroundWork();
    expect(notifier.promptCount).toBe(0);

    await addNoteWithReminder(device, '01-13 10:00');
    await addNoteWithReminder(device, '01-14 10:00');

    expect(notifier.promptCount).toBe(1);
  });

  test('a reminder that was kept after a denial is scheduled once settings allow it', async () => {
    notifier.promptResult = 'denied';
    await addNoteWithReminder(device, '01-13 10:00');
    expect(device.reminders.permissionStore.getState().permission).toBe('denied');

    notifier.permission = 'granted';
    device.adapters.appLifecycle.setState('foreground');

    expect(await listScheduledTimes(device)).toEqual(['01-13 10:00']);
  });
});

describe('private notes', () => {
  test('no text of a private note or its conflict copy reaches a notification', async () => {
    const { conflictCopy } = await addPrivateNoteWithConflictCopy(device, {
      reminders: [buildReminder({ sourceText: `Sell the ${PRIVATE_TEXT} tomorrow` })],
    });
    await device.reminders.saveReminder(conflictCopy.id, {
      fireAt: parseLocalTime('01-14 10:00'),
      repeat: 'none',
    });

    expect(await listScheduledTimes(device)).toHaveLength(2);
    expect(JSON.stringify(notifier.scheduled)).not.toContain(PRIVATE_TEXT);
  });

  test('making a note private replaces its pending notification', async () => {
    const note = await addNoteWithReminder(device, '01-13 10:00', {
      sourceText: 'Booster tomorrow at 10',
    });

    await device.notes.editNote(note.id, (storedNote) => ({ ...storedNote, isPrivate: true }));
    await flushBackgroundWork();

    expect(notifier.scheduled).toMatchObject([{ title: 'Private note', body: 'Reminder' }]);
  });
});
