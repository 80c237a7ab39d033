import { parseDate } from 'chrono-node/en';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { Timestamp } from '../note/noteSnapshot';
import type { DayPart } from '../reminder/dayParts';
import {
  getNthWeekday,
  getUpcomingAnnualDate,
  getUpcomingDayOfMonth,
  HOLIDAYS,
} from './calendarDates';
import { HOUR_WORD, parseNumberWords } from './spokenNumberRules';
import type { TimeComponents, TimeExpression } from './timeExpression';
import {
  buildPattern,
  DAY_NAME,
  DAY_PART,
  findMatches,
  FULL_WEEKDAY,
  MONTH,
  ORDINAL_SUFFIX,
  WEEKDAY,
} from './timeVocabulary';

interface TokenParser {
  pattern: RegExp;
  getComponents(now: Timestamp, ...lowerCaseGroups: string[]): TimeComponents;
}

const DAY_OF_MONTH = String.raw`[12]\d|3[01]|[1-9]`;

/** The kinds of token that chrono-node does not read, or reads with other default hours. */
const TOKEN_PARSERS: Record<string, TokenParser> = {
  /** "by 5", "Saturday 9-5" */
  bareHour: {
    pattern: /\b(1[0-2]|[1-9])(?:-(?:1[0-2]|[1-9]))?\b/,
    getComponents: (_now, hour) => ({
      time: { hour: Number(hour), minute: 0, isAmbiguous: true, notation: 'number' },
    }),
  },
  dayPart: {
    pattern: buildPattern`\b(?:(this|every|each) )?(${DAY_PART})s?\b`,
    getComponents: (now, determiner, dayPart) => ({
      dayPart: dayPart as DayPart,
      ...(determiner === 'this' && { day: { date: new Date(now), kind: 'relative' } }),
      ...(/every|each/.test(determiner) && { repeat: 'daily' }),
    }),
  },
  firstThing: { pattern: /\bfirst thing\b/i, getComponents: () => ({ dayPart: 'morning' }) },
  lunchtime: { pattern: /\blunch ?time\b/i, getComponents: () => ({ dayPart: 'lunchtime' }) },
  endOfDay: {
    pattern: buildPattern`\b(?:eod|cob|end of (?:the )?day|close of business|end of(?= ${DAY_NAME}\b))\b`,
    getComponents: () => ({ dayPart: 'endOfDay' }),
  },
  dailyRepeat: {
    pattern: /\b(?:every ?day|each day|daily)\b/i,
    getComponents: () => ({ repeat: 'daily' }),
  },
  weeklyRepeat: {
    pattern: buildPattern`\b(?:(?:every|each)(?: week|(?= ${WEEKDAY}\b))|weekly)\b`,
    getComponents: () => ({ repeat: 'weekly' }),
  },
  monthlyRepeat: {
    pattern: /\b(?:(?:every|each) month|monthly)\b/i,
    getComponents: () => ({ repeat: 'monthly' }),
  },
  /** "the 21st", "the 3rd of next month" */
  dayOfMonth: {
    pattern: buildPattern`\b(?:the |(?<=\b(?:${WEEKDAY}|on|by|due) ))(${DAY_OF_MONTH})${ORDINAL_SUFFIX}\b(?! (?:of )?${MONTH}\b)(?: (?:of )?(the|this|next) month)?`,
    getComponents(now, dayOfMonth, month) {
      const earliestTime = month === 'next' ? startOfMonth(addMonths(now, 1)).getTime() : now;
      return createCalendarDay(getUpcomingDayOfMonth(Number(dayOfMonth), earliestTime));
    },
  },
  /** "the first Monday of March" */
  nthWeekdayOfMonth: {
    pattern: buildPattern`\b(?:the )?(first|second|third|fourth|last|[1-4]${ORDINAL_SUFFIX}) (${FULL_WEEKDAY}) (?:of|in) (${MONTH})\b`,
    getComponents(now, ordinal, weekdayName, monthName) {
      const weekday = parseDay(weekdayName, now).getDay();
      const month = parseDay(`1 ${monthName}`, now).getMonth();
      const getDateInYear = (year: number): Date =>
        ordinal === 'last'
          ? getNthWeekday(new Date(year, month + 1), weekday, 0)
          : getNthWeekday(new Date(year, month), weekday, parseNumberWords(ordinal));
      return createCalendarDay(getUpcomingAnnualDate(getDateInYear, now));
    },
  },
  businessDayOffset: {
    pattern: buildPattern`\b(?:with)?in (\d\d?|${HOUR_WORD}) (?:business|working) days?\b`,
    getComponents: (now, count) => ({
      day: { date: addBusinessDays(now, parseNumberWords(count)), kind: 'offset' },
    }),
  },
  /** "a week on Friday", "two days from today" */
  offsetFromDay: {
    pattern: buildPattern`\b(?<!for )(?:in )?(a|\d\d?|${HOUR_WORD}) (?:(weeks?) (?:from|on|after)|days? (?:from|after)) (${DAY_NAME})\b`,
    getComponents(now, count, weekUnit, dayName) {
      const addUnits = weekUnit ? addWeeks : addDays;
      return createCalendarDay(addUnits(parseDay(dayName, now), parseNumberWords(count) || 1));
    },
  },
};

/** A holiday is a date after a preposition or before a time, but not in "Christmas party". */
const HOLIDAY_PARSERS = Object.entries(HOLIDAYS).map(([name, getDateInYear]): TokenParser => ({
  pattern: buildPattern`\b(?:(?<=\b(?:on|by|due) )${name}\b|${name}(?=,? (?:at )?(?:\d|noon|midnight|${DAY_PART})))`,
  getComponents: (now) => createCalendarDay(getUpcomingAnnualDate(getDateInYear, now)),
}));

export function findSupplementaryTokens(text: string, now: Timestamp): TimeExpression[] {
  return [...Object.values(TOKEN_PARSERS), ...HOLIDAY_PARSERS].flatMap((parser) =>
    findMatches(text, parser.pattern).map((match) => ({
      startIndex: match.index,
      endIndex: match.index + match[0].length,
      components: parser.getComponents(
        now,
        ...match.slice(1).map((group) => group?.toLowerCase() ?? ''),
      ),
    })),
  );
}

function createCalendarDay(date: Date): TimeComponents {
  return { day: { date, kind: 'calendar' } };
}

function parseDay(text: string, now: Timestamp): Date {
  return parseDate(text, new Date(now), { forwardDate: true }) ?? new Date(NaN);
}
