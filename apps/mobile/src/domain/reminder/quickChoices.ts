import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { Timestamp } from '../note/noteSnapshot';
import { DAY_PART_HOURS, type DayPart } from './dayParts';

export interface QuickChoice {
  kind: 'inAnHour' | 'thisEvening' | 'tomorrowMorning' | 'nextWeek';
  fireAt: Timestamp;
}

/** Leaves out a choice that is not later than the one before it, such as "This evening" at 19:00. */
export function listQuickChoices(now: Timestamp): QuickChoice[] {
  const choices: QuickChoice[] = [
    { kind: 'inAnHour', fireAt: startOfMinute(addHours(now, 1)).getTime() },
    { kind: 'thisEvening', fireAt: getDayPartTime(now, 'evening') },
    { kind: 'tomorrowMorning', fireAt: getDayPartTime(addDays(now, 1), 'morning') },
    { kind: 'nextWeek', fireAt: getDayPartTime(nextMonday(now), 'morning') },
  ];
  return choices.filter(({ fireAt }, index) => fireAt > (choices[index - 1]?.fireAt ?? now));
}

/** The morning of a later day, or the next full hour. */
export function getDefaultReminderTime(day: Timestamp, now: Timestamp): Timestamp {
  return day > now ? getDayPartTime(day, 'morning') : startOfHour(addHours(now, 1)).getTime();
}

function getDayPartTime(day: Timestamp | Date, dayPart: DayPart): Timestamp {
  return setHours(startOfDay(day), DAY_PART_HOURS[dayPart]).getTime();
}
