import type { Reminder } from '../../domain/note/noteSnapshot';
import type { ReminderSchedule } from '../../domain/reminder/occurrences';
import {
  getScheduleError,
  markAccepted,
  markDismissed,
  setReminderSchedule,
  updateReminder,
} from '../../domain/reminder/reminderEdits';
import { UserFacingError } from '../../domain/userFacingError';
import type { CoreServices } from '../coreServices';
import type { UndoAction } from '../notes/noteActions';

export interface ReminderActions {
  /** Adds a reminder, or reschedules `reminderId`. A time that has passed rejects with a `UserFacingError`. */
  saveReminder(noteId: string, schedule: ReminderSchedule, reminderId?: string): Promise<void>;
  acceptSuggestion(noteId: string, reminderId: string): Promise<void>;
  /** Dismisses a suggestion or deletes a scheduled reminder. */
  dismissReminder(noteId: string, reminder: Reminder): Promise<UndoAction>;
}

export function createReminderActions({ notes, adapters }: CoreServices): ReminderActions {
  function editReminder(
    noteId: string,
    reminderId: string,
    update: (reminder: Reminder) => Reminder,
  ): Promise<void> {
    return notes.updateNotes([noteId], 'user', (note) => updateReminder(note, reminderId, update));
  }

  return {
    async saveReminder(noteId, schedule, reminderId = adapters.generateId()) {
      const errorMessage = getScheduleError(schedule, adapters.clock.now());
      if (errorMessage !== null) throw new UserFacingError(errorMessage);
      await notes.editNote(noteId, (note) => setReminderSchedule(note, reminderId, schedule));
    },
    acceptSuggestion: (noteId, reminderId) => editReminder(noteId, reminderId, markAccepted),
    async dismissReminder(noteId, reminder) {
      await editReminder(noteId, reminder.id, markDismissed);
      return () => editReminder(noteId, reminder.id, () => reminder);
    },
  };
}
