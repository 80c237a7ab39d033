import { parseDate } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { getDate } from 'date-fns/getDate';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { Timestamp } from '../note/noteSnapshot';
import { DAY_PART_HOURS, type DayPart } from '../reminder/dayParts';
import { getNextScheduledTime, type ReminderSchedule } from '../reminder/occurrences';
import { getNthWeekday } from './calendarDates';
import type { ClockTime, TimeComponents } from './timeExpression';

const LAST_AFTERNOON_HOUR = 6;
const LAST_NIGHT_HOUR = 4;
const MORNING_EVENT = /^\W*morning\b/i;
const EVENING_EVENT = /\b(?:dinner|supper|drinks|pub|evening|night|concert|gig|cinema|movie)\b/i;

/** Returns null for a time in the past, and for components that name no time. */
export function resolveSchedule(
  components: TimeComponents,
  now: Timestamp,
): ReminderSchedule | null {
  const { day, time, dayPart, instant, repeat = 'none' } = components;
  if (instant)
    return instant > now ? { fireAt: startOfMinute(instant).getTime(), repeat: 'none' } : null;
  if (!day && !time && !dayPart && repeat !== 'daily') return null;
  const candidateTimes = getCandidateDays(components, now).flatMap((date) => {
    const isNamedLaterDay = day !== undefined && !(repeat === 'none' && isSameDay(date, now));
    return getCandidateHours(components, isNamedLaterDay).map((hour) =>
      getTimeOnDay(date, hour, time),
    );
  });
  const fireAt = candidateTimes.find((candidateTime) => candidateTime > now);
  return fireAt === undefined
    ? advanceSchedule({ fireAt: Math.min(...candidateTimes), repeat }, now)
    : { fireAt, repeat };
}

function advanceSchedule(schedule: ReminderSchedule, now: Timestamp): ReminderSchedule | null {
  const fireAt = getNextScheduledTime(schedule, now);
  if (fireAt === null) return null;
  // A monthly repeat that started on 28 February would never return to the 31st.
  const isShortMonth =
    schedule.repeat === 'monthly' && getDate(fireAt) !== getDate(schedule.fireAt);
  return isShortMonth ? schedule : { ...schedule, fireAt };
}

/** On a named day, "Dinner at 7" is in the evening and "Morning run at 6" in the morning. */
export function inferDayPart({ day, time }: TimeComponents, clause: string): DayPart | undefined {
  if (!day || !time) return undefined;
  if (MORNING_EVENT.test(clause)) return 'morning';
  return EVENING_EVENT.test(clause) ? 'evening' : undefined;
}

function getCandidateDays({ day }: TimeComponents, now: Timestamp): Date[] {
  const today = new Date(now);
  if (!day) return [today, addDays(today, 1)];
  if (day.kind !== 'weekday') return [day.date];
  // chrono-node gives the nearest such weekday, which can be in the past.
  const date = day.date > today ? day.date : getNthWeekday(today, day.date.getDay(), 1);
  return [date, addDays(date, 7)];
}

/** Hours from 24 are on the following day, as in "Friday at midnight" and "tonight at 1". */
function getCandidateHours(
  { day, time, dayPart }: TimeComponents,
  isNamedLaterDay: boolean,
): number[] {
  if (!time) return [DAY_PART_HOURS[dayPart ?? 'morning']];
  const morningHour = time.hour % 12;
  if (dayPart === 'night' && (time.isAmbiguous ? morningHour : time.hour) <= LAST_NIGHT_HOUR) {
    return [day ? morningHour + 24 : morningHour];
  }
  if (!time.isAmbiguous) return [time.hour];
  if (dayPart) return [dayPart === 'morning' ? morningHour : morningHour + 12];
  if (isNamedLaterDay) return [morningHour <= LAST_AFTERNOON_HOUR ? morningHour + 12 : morningHour];
  return [morningHour, morningHour + 12];
}

function getTimeOnDay(date: Date, hour: number, time: ClockTime | undefined): Timestamp {
  const localTime = new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    hour,
    time?.minute ?? 0,
  );
  if (!time?.timeZone || Number.isNaN(localTime.getTime())) return localTime.getTime();
  const zonedText = `${localTime.toDateString()} at ${localTime.toTimeString().slice(0, 5)} ${time.timeZone}`;
  return (parseDate(zonedText) ?? localTime).getTime();
}
