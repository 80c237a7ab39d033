import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import type { Timestamp } from './note/noteSnapshot';

export interface LocaleSettings {
  /** BCP 47, such as "en-GB". */
  languageTag: string;
  uses24HourClock: boolean;
  /** 0 is Sunday, as in date-fns. */
  firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
}

type WeekdayFormat = 'long' | 'short';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "15:00" or "3:00 PM". */
export function formatClockTime(time: Timestamp, locale: LocaleSettings): string {
  return new Date(time).toLocaleTimeString(locale.languageTag, {
    hour: locale.uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
  });
}

/** "Today", "Tomorrow", a weekday within the next week, otherwise "15 Jan" or "15 Jan 2025". */
export function formatRelativeDay(
  time: Timestamp,
  now: Timestamp,
  locale: LocaleSettings,
  weekday: WeekdayFormat = 'long',
): string {
  const dayOffset = differenceInCalendarDays(time, now);
  const options: Intl.DateTimeFormatOptions =
    dayOffset > 0 && dayOffset < 7
      ? { weekday }
      : { day: 'numeric', month: 'short', year: isSameYear(time, now) ? undefined : 'numeric' };
  return (
    RELATIVE_DAY_NAMES[dayOffset] ?? new Date(time).toLocaleDateString(locale.languageTag, options)
  );
}

/** "Tomorrow 10:00". */
export function formatRelativeDateTime(
  time: Timestamp,
  now: Timestamp,
  locale: LocaleSettings,
  weekday?: WeekdayFormat,
): string {
  return `${formatRelativeDay(time, now, locale, weekday)} ${formatClockTime(time, locale)}`;
}
