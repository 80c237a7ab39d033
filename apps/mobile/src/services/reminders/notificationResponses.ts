import { formatClockTime } from '../../domain/dateFormat';
import type { Reminder } from '../../domain/note/noteSnapshot';
import { getActiveReminders } from '../../domain/reminder/activeReminders';
import { getSnoozeEnd, markDone, updateReminder } from '../../domain/reminder/reminderEdits';
import { UserFacingError } from '../../domain/userFacingError';
import type { Unsubscribe } from '../../domain/utils/eventEmitter';
import type { NotificationResponse } from '../../platform/reminders/notifier';
import type { CoreServices } from '../coreServices';

export function startResponseHandling(core: CoreServices): Unsubscribe {
  return core.adapters.reminders.notifier.subscribeToResponses((response) => {
    handleResponse(core, response).catch((error: unknown) =>
      core.toasts.showErrorToast(error, 'The reminder couldn’t be updated.'),
    );
  });
}

async function handleResponse(
  { notes, noteOpener, toasts, adapters }: CoreServices,
  { action, noteId, reminderId }: NotificationResponse,
): Promise<void> {
  const note = await notes.getNote(noteId);
  if (!note) throw new UserFacingError('This note has been deleted.');
  if (action === 'open') {
    noteOpener.openNote(noteId);
    return;
  }

  if (!getActiveReminders(note).some(({ id }) => id === reminderId)) {
    throw new UserFacingError('This reminder is no longer set.');
  }
  const editReminder = (update: (reminder: Reminder) => Reminder): Promise<void> =>
    notes.updateNotes([noteId], 'organisation', (storedNote) =>
      updateReminder(storedNote, reminderId, update),
    );

  if (action === 'done') {
    await editReminder(markDone);
    toasts.showToast({ message: 'Reminder done' });
  } else {
    const snoozedUntil = getSnoozeEnd(adapters.clock.now());
    await editReminder((reminder) => ({ ...reminder, snoozedUntil, isUserEdited: true }));
    const locale = adapters.deviceInfo.getLocaleSettings();
    toasts.showToast({ message: `Snoozed until ${formatClockTime(snoozedUntil, locale)}` });
  }
}
