import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Timestamp } from '../note/noteSnapshot';

/** A date without a year that passed this recently means that date, not next year's. */
const RECENT_DAY_COUNT = 14;
const SUNDAY = 0;
const THURSDAY = 4;

/** Keyed by a pattern of the name. Easter is the Western one, and Thanksgiving the United States'. */
export const HOLIDAYS: Record<string, (year: number) => Date> = {
  '(?:christmas|xmas) eve': (year) => new Date(year, 11, 24),
  '(?:christmas|xmas)(?: day)?': (year) => new Date(year, 11, 25),
  'boxing day': (year) => new Date(year, 11, 26),
  "new year'?s eve|nye": (year) => new Date(year, 11, 31),
  "new year'?s(?: day)?": (year) => new Date(year, 0, 1),
  "valentine'?s(?: day)?": (year) => new Date(year, 1, 14),
  "st\\.? patrick'?s day": (year) => new Date(year, 2, 17),
  'good friday': (year) => addDays(getEasterSunday(year), -2),
  'easter(?: sunday| day)?': getEasterSunday,
  'easter monday': (year) => addDays(getEasterSunday(year), 1),
  halloween: (year) => new Date(year, 9, 31),
  'thanksgiving(?: day)?': (year) => getNthWeekday(new Date(year, 10), THURSDAY, 4),
  'black friday': (year) => addDays(getNthWeekday(new Date(year, 10), THURSDAY, 4), 1),
};

export function getUpcomingAnnualDate(getDateInYear: (year: number) => Date, now: Timestamp): Date {
  const year = new Date(now).getFullYear();
  const isUpcoming = (date: Date): boolean =>
    differenceInCalendarDays(now, date) <= RECENT_DAY_COUNT;
  return [year - 1, year].map(getDateInYear).find(isUpcoming) ?? getDateInYear(year + 1);
}

/** Skips months that are too short for `dayOfMonth`, which must be from 1 to 31. */
export function getUpcomingDayOfMonth(dayOfMonth: number, now: Timestamp): Date {
  let date = new Date(now);
  while (date.getDate() !== dayOfMonth) date = addDays(date, 1);
  return date;
}

/** `weekday` 0 is Sunday, and `ordinal` 1 is the first such weekday on or after `startDate`. */
export function getNthWeekday(startDate: Date, weekday: number, ordinal: number): Date {
  return addDays(startDate, ((weekday - startDate.getDay() + 7) % 7) + (ordinal - 1) * 7);
}

/** The first Sunday after the ecclesiastical full moon. The constants hold from 1900 to 2199. */
function getEasterSunday(year: number): Date {
  const lunarOffset = (19 * (year % 19) + 24) % 30;
  const fullMoonDayInMarch = 21 + lunarOffset - (lunarOffset >= 28 ? 1 : 0);
  return getNthWeekday(new Date(year, 2, fullMoonDayInMarch + 1), SUNDAY, 1);
}
