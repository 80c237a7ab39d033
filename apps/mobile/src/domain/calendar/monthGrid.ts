import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { LocaleSettings } from '../dateFormat';
import type { Timestamp } from '../note/noteSnapshot';
import type { TimeRange } from '../reminder/occurrences';

/** A day is identified by the time at which it starts. */
export function getDayStart(time: Timestamp | Date, dayOffset = 0): Timestamp {
  return startOfDay(addDays(time, dayOffset)).getTime();
}

export function getDayRange(time: Timestamp): TimeRange {
  return { start: getDayStart(time), end: getDayStart(time, 1) };
}

export function getMonthRange(time: Timestamp): TimeRange {
  return { start: startOfMonth(time).getTime(), end: startOfMonth(addMonths(time, 1)).getTime() };
}

export function listMonthDays(time: Timestamp): Timestamp[] {
  return listDays(startOfMonth(time), getDaysInMonth(time));
}

/** Returns whole weeks, so the first and the last can hold days of the adjacent months. */
export function listMonthWeeks(
  time: Timestamp,
  weekStartsOn: LocaleSettings['firstWeekday'],
): Timestamp[][] {
  const firstDay = startOfWeek(startOfMonth(time), { weekStartsOn });
  return Array.from({ length: getWeeksInMonth(time, { weekStartsOn }) }, (_, weekIndex) =>
    listDays(addDays(firstDay, weekIndex * 7), 7),
  );
}

function listDays(firstDay: Date, dayCount: number): Timestamp[] {
  return Array.from({ length: dayCount }, (_, index) => getDayStart(firstDay, index));
}
