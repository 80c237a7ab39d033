import type { NoteChange } from '../../domain/note/noteChange';
import type { Reminder } from '../../domain/note/noteSnapshot';
import { getConfirmationMessage } from '../../domain/reminder/reminderDisplay';
import { markDismissed } from '../../domain/reminder/reminderEdits';
import type { CoreServices } from '../coreServices';

/**
 * Shows a toast for the reminders that detection scheduled or moved. Undo dismisses a new reminder,
 * and returns an accepted one to its previous time.
 */
export function announceReminders(
  { notes, toasts, adapters: { clock, deviceInfo } }: CoreServices,
  { noteId, previous, next }: NoteChange,
): void {
  if (!previous || !next) return;
  const previousById = new Map(previous.reminders.map((reminder) => [reminder.id, reminder]));
  const announcedReminders = next.reminders.filter(
    ({ id, status, fireAt }) => status === 'scheduled' && previousById.get(id)?.fireAt !== fireAt,
  );
  const [firstReminder] = announcedReminders;
  if (!firstReminder) return;

  function revertReminder(reminder: Reminder): Reminder {
    if (!announcedReminders.some(({ id }) => id === reminder.id)) return reminder;
    const previousReminder = previousById.get(reminder.id);
    return previousReminder?.isUserEdited
      ? { ...previousReminder, sourceText: reminder.sourceText }
      : markDismissed(reminder);
  }

  toasts.showUndo(
    announcedReminders.length === 1
      ? getConfirmationMessage(firstReminder, clock.now(), deviceInfo.getLocaleSettings())
      : `${announcedReminders.length} reminders set`,
    () =>
      notes.updateNotes([noteId], 'user', (note) => ({
        ...note,
        reminders: note.reminders.map(revertReminder),
      })),
  );
}
