import { millisecondsInMinute } from 'date-fns/constants';

import type { NoteSnapshot, Reminder, Timestamp } from '../note/noteSnapshot';
import type { ReminderSchedule } from './occurrences';

export const SNOOZE_MINUTES = 10;

export function createUserReminder(id: string, { fireAt, repeat }: ReminderSchedule): Reminder {
  return {
    id,
    fireAt,
    repeat,
    source: 'user',
    status: 'scheduled',
    sourceText: null,
    isUserEdited: true,
    snoozedUntil: null,
  };
}

/** Leaves `note` unchanged if it has no reminder with `reminderId`. */
export function updateReminder(
  note: NoteSnapshot,
  reminderId: string,
  update: (reminder: Reminder) => Reminder,
): NoteSnapshot {
  const reminders = note.reminders.map((reminder) =>
    reminder.id === reminderId ? update(reminder) : reminder,
  );
  return { ...note, reminders };
}

/** Reschedules the reminder with `reminderId`, or adds it. */
export function setReminderSchedule(
  note: NoteSnapshot,
  reminderId: string,
  schedule: ReminderSchedule,
): NoteSnapshot {
  const reminder = createUserReminder(reminderId, schedule);
  return note.reminders.some(({ id }) => id === reminderId)
    ? updateReminder(note, reminderId, ({ source, sourceText }) => ({
        ...reminder,
        source,
        sourceText,
      }))
    : { ...note, reminders: [...note.reminders, reminder] };
}

export function markAccepted(reminder: Reminder): Reminder {
  return { ...reminder, status: 'scheduled', isUserEdited: true };
}

/** The reminder stays in the note, so that detection does not suggest it again. */
export function markDismissed(reminder: Reminder): Reminder {
  return { ...reminder, status: 'dismissed', isUserEdited: true, snoozedUntil: null };
}

/** Completes one occurrence: a repeating reminder continues. */
export function markDone(reminder: Reminder): Reminder {
  return reminder.repeat === 'none' ? markDismissed(reminder) : { ...reminder, snoozedUntil: null };
}

export function getSnoozeEnd(now: Timestamp): Timestamp {
  return now + SNOOZE_MINUTES * millisecondsInMinute;
}

/** Returns the message to show under the time field, or null if `schedule` will fire. */
export function getScheduleError(
  { fireAt, repeat }: ReminderSchedule,
  now: Timestamp,
): string | null {
  return repeat === 'none' && fireAt <= now ? 'That time has passed. Choose a later one.' : null;
}
