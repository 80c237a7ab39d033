import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

import type { NotePreview } from '../note/notePreview';
import type { Reminder, ReminderRepeat, Timestamp } from '../note/noteSnapshot';

export type ReminderSchedule = Pick<Reminder, 'fireAt' | 'repeat'>;

/** Includes `start` and excludes `end`. */
export interface TimeRange {
  start: Timestamp;
  end: Timestamp;
}

/** One time at which a reminder fires. */
export interface ReminderOccurrence {
  time: Timestamp;
  reminder: Reminder;
  note: NotePreview;
}

const REPEAT_INTERVALS = {
  daily: { addIntervals: addDays, nominalLengthMs: millisecondsInDay },
  weekly: { addIntervals: addWeeks, nominalLengthMs: millisecondsInWeek },
  monthly: { addIntervals: addMonths, nominalLengthMs: 31 * millisecondsInDay },
} satisfies Record<Exclude<ReminderRepeat, 'none'>, unknown>;

/**
 * Returns the first time of `schedule` that is later than `after`. Each time is counted from
 * `fireAt` in local time, so neither a daylight-saving change nor a short month shifts later ones.
 */
export function getNextScheduledTime(
  { fireAt, repeat }: ReminderSchedule,
  after: Timestamp,
): Timestamp | null {
  if (fireAt > after) return fireAt;
  if (repeat === 'none') return null;
  const { addIntervals, nominalLengthMs } = REPEAT_INTERVALS[repeat];
  for (let count = Math.floor((after - fireAt) / nominalLengthMs); ; count += 1) {
    const time = addIntervals(fireAt, count).getTime();
    if (time > after) return time;
    if (Number.isNaN(time)) return null;
  }
}

/** Includes a pending snooze. Null means that the reminder has fired for the last time. */
export function getNextOccurrence(reminder: Reminder, after: Timestamp): Timestamp | null {
  const scheduledTime = getNextScheduledTime(reminder, after);
  const { snoozedUntil } = reminder;
  if (snoozedUntil === null || snoozedUntil <= after) return scheduledTime;
  return Math.min(snoozedUntil, scheduledTime ?? Infinity);
}

export function isUpcoming(reminder: Reminder, now: Timestamp): boolean {
  return reminder.status !== 'dismissed' && getNextOccurrence(reminder, now) !== null;
}

export function getOccurrenceTimes(
  reminder: Reminder,
  { start, end }: TimeRange,
  limit = Infinity,
): Timestamp[] {
  const times: Timestamp[] = [];
  let time = getNextOccurrence(reminder, start - 1);
  while (time !== null && time < end && times.length < limit) {
    times.push(time);
    time = getNextOccurrence(reminder, time);
  }
  return times;
}

/** Returns the earliest `limit` occurrences in `range`, in time order. */
export function expandOccurrences(
  notes: NotePreview[],
  range: TimeRange,
  limit = Infinity,
): ReminderOccurrence[] {
  const occurrences: ReminderOccurrence[] = [];
  let { end } = range;
  for (const note of notes) {
    for (const reminder of note.reminders) {
      const times = getOccurrenceTimes(reminder, { start: range.start, end }, limit);
      occurrences.push(...times.map((time) => ({ time, reminder, note })));
      if (occurrences.length > limit) {
        // Later reminders need no expansion past the last occurrence that is kept.
        occurrences.sort(compareTimes).splice(limit);
        end = occurrences.at(-1)?.time ?? end;
      }
    }
  }
  return occurrences.sort(compareTimes);
}

export function compareTimes(first: { time: Timestamp }, second: { time: Timestamp }): number {
  return first.time - second.time;
}
