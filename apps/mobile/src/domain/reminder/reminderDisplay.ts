import { formatClockTime, formatRelativeDateTime, type LocaleSettings } from '../dateFormat';
import { getPreviewHeading, type NotePreview } from '../note/notePreview';
import type { Reminder, ReminderRepeat, Timestamp } from '../note/noteSnapshot';
import {
  compareTimes,
  getNextOccurrence,
  getNextScheduledTime,
  type ReminderOccurrence,
  type ReminderSchedule,
} from './occurrences';

export interface ReminderTiming {
  reminder: Reminder;
  /** The next occurrence, or the last one if `hasFired`. */
  time: Timestamp;
  /** The `fired` status, which each device derives from its own clock. */
  hasFired: boolean;
}

/** Returns the reminders with `status`: upcoming ones, soonest first, then fired ones, latest first. */
export function listReminderTimings(
  reminders: Reminder[],
  status: Reminder['status'],
  now: Timestamp,
): ReminderTiming[] {
  const timings = reminders
    .filter((reminder) => reminder.status === status)
    .map((reminder) => {
      const nextTime = getNextOccurrence(reminder, now);
      const time = nextTime ?? reminder.snoozedUntil ?? reminder.fireAt;
      return { reminder, time, hasFired: nextTime === null };
    })
    .sort(compareTimes);
  return [
    ...timings.filter(({ hasFired }) => !hasFired),
    ...timings.filter(({ hasFired }) => hasFired).reverse(),
  ];
}

/** A suggestion whose time has passed is no longer offered. */
export function listSuggestions(reminders: Reminder[], now: Timestamp): ReminderTiming[] {
  return listReminderTimings(reminders, 'suggested', now).filter(({ hasFired }) => !hasFired);
}

export function describeRepeat(repeat: ReminderRepeat): string | null {
  return repeat === 'none' ? null : `Repeats ${repeat}`;
}

/** Returns one line about `note` that does not repeat its heading. */
export function describeNoteContent(note: NotePreview): string | null {
  if (note.checklist) return `${note.checklist.doneCount} of ${note.checklist.totalCount} done`;
  return note.excerpt.split('\n')[note.title === '' ? 1 : 0] || null;
}

/** Returns the line under the note's heading in the calendar and in a notification. */
export function describeOccurrence({ reminder, note }: ReminderOccurrence): string {
  const { sourceText, repeat } = reminder;
  if (sourceText !== null && !getPreviewHeading(note).includes(sourceText)) return sourceText;
  return describeRepeat(repeat) ?? describeNoteContent(note) ?? 'Reminder';
}

/** "Every Monday at 18:00." */
export function describeSchedule(
  { fireAt, repeat }: ReminderSchedule,
  locale: LocaleSettings,
): string {
  const date = new Date(fireAt);
  const time = formatClockTime(fireAt, locale);
  const formatDate = (options: Intl.DateTimeFormatOptions): string =>
    date.toLocaleDateString(locale.languageTag, options);
  switch (repeat) {
    case 'none':
      return `Once, on ${formatDate({ weekday: 'long', day: 'numeric', month: 'long' })} at ${time}.`;
    case 'daily':
      return `Every day at ${time}.`;
    case 'weekly':
      return `Every ${formatDate({ weekday: 'long' })} at ${time}.`;
    case 'monthly': {
      const exception = date.getDate() > 28 ? ', or on the last day of a shorter month' : '';
      return `On day ${date.getDate()} of every month at ${time}${exception}.`;
    }
  }
}

export function getConfirmationMessage(
  schedule: ReminderSchedule,
  now: Timestamp,
  locale: LocaleSettings,
): string {
  const nextTime = getNextScheduledTime(schedule, now) ?? schedule.fireAt;
  return `Reminder set: ${formatRelativeDateTime(nextTime, now, locale)}`;
}
