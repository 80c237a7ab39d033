import type { NoteSnapshot, Reminder } from '../note/noteSnapshot';

/** Returns the reminders that can fire. An archived note keeps its reminders; a trashed one has none. */
export function getActiveReminders(note: NoteSnapshot | null): Reminder[] {
  if (!note || note.state === 'trashed') return [];
  return note.reminders.filter((reminder) => reminder.status === 'scheduled');
}
