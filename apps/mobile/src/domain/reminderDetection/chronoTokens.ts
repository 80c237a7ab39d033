import { casual, Chrono, GB, type ParsedResult } from 'chrono-node/en';

import { getUpcomingAnnualDate } from './calendarDates';
import type {
  ClockTime,
  DayReference,
  DetectionOptions,
  TimeComponents,
  TimeExpression,
} from './timeExpression';

// Without refiners, chrono-node reports each day and time separately, so that the rules can reject
// one of them and can join two that are not adjacent.
const MONTH_FIRST_PARSER = new Chrono({ parsers: casual.parsers, refiners: [] });
const DAY_FIRST_PARSER = new Chrono({ parsers: GB.parsers, refiners: [] });

const LEADING_CONNECTOR = /^[\s,(]*(?:(?:at|on|from)\s*)?/i;
const TRAILING_CONNECTOR = /(?:[\s,)]|at night|in the (?:morning|afternoon))+$/i;
const FUTURE_OFFSET = /^(?:in|within)\b|\b(?:later|from now)$/i;
const IDIOMATIC_OFFSET =
  /^in (?:the |a day)|\b(?:sec(?:ond)?s?|years?|quarters?)\b|\d[smdy]\b(?<!\d[05]m| 5m)/i;
const TIME_ZONE = /^ ?\(?(UTC|GMT|[ECMP][SD]?T|BST|CES?T|IST|JST|AE[SD]T)\b/;

export function findChronoTokens(text: string, options: DetectionOptions): TimeExpression[] {
  const hasNumericDate = /\d[/.-]\d/.test(text);
  const parser =
    hasNumericDate && isDayFirst(options.languageTag) ? DAY_FIRST_PARSER : MONTH_FIRST_PARSER;
  return parser.parse(text, new Date(options.now)).flatMap((result) => {
    const startIndex = result.index + (LEADING_CONNECTOR.exec(result.text)?.[0].length ?? 0);
    const endIndex = result.index + result.text.replace(TRAILING_CONNECTOR, '').length;
    const components = getComponents(result, text.slice(startIndex, endIndex), options);
    if (!components) return [];
    const zoneMatch = TIME_ZONE.exec(text.slice(endIndex));
    if (!components.time || !zoneMatch) return [{ startIndex, endIndex, components }];
    const time = { ...components.time, timeZone: zoneMatch[1] };
    return [{ startIndex, endIndex: endIndex + zoneMatch[0].length, components: { time } }];
  });
}

function isDayFirst(languageTag: string): boolean {
  const sample = new Date(2000, 10, 25).toLocaleDateString(languageTag, {
    numberingSystem: 'latn',
  });
  return sample.indexOf('25') <= sample.indexOf('11');
}

/** Returns null for a result that names no single day or time, such as "now" or "next month". */
function getComponents(
  result: ParsedResult,
  tokenText: string,
  options: DetectionOptions,
): TimeComponents | null {
  const { start } = result;
  if (/(?:today|morrow|yesterday|night)$/i.test(tokenText) && start.isCertain('day')) {
    const day: DayReference = { date: start.date(), kind: 'relative' };
    return /night/i.test(tokenText) ? { day, dayPart: 'night' } : { day };
  }
  if (result.tags().has('result/relativeDate')) return getOffsetComponents(result, options);
  if (/^now$/i.test(tokenText)) return null;
  if (start.isCertain('hour')) {
    // An ISO 8601 timestamp has both a day and a time.
    if (!start.isCertain('day')) return { time: getClockTime(result, tokenText) };
    return { day: { date: start.date(), kind: 'calendar' }, instant: start.date().getTime() };
  }
  if (start.isCertain('day')) {
    const date = start.date();
    const getDateInYear = (year: number): Date => new Date(year, date.getMonth(), date.getDate());
    if (date.getDate() !== start.get('day'))
      return { day: { date: new Date(NaN), kind: 'calendar' } };
    return {
      day: {
        date: start.isCertain('year') ? date : getUpcomingAnnualDate(getDateInYear, options.now),
        kind: 'calendar',
      },
    };
  }
  return start.isCertain('weekday') ? { day: { date: start.date(), kind: 'weekday' } } : null;
}

function getOffsetComponents(
  { start, text }: ParsedResult,
  { now }: DetectionOptions,
): TimeComponents | null {
  const date = start.date();
  // "2 days ago" is kept, so that the time beside it is not read as today's.
  if (date.getTime() < now && /\b(?:ago|last)\b/i.test(text))
    return { day: { date, kind: 'offset' } };
  if (!FUTURE_OFFSET.test(text) || IDIOMATIC_OFFSET.test(text)) return null;
  return start.isCertain('hour') ? { instant: date.getTime() } : { day: { date, kind: 'offset' } };
}

function getClockTime({ start }: ParsedResult, tokenText: string): ClockTime {
  const hour = /midnight/i.test(tokenText) ? 24 : (start.get('hour') ?? 0);
  const hasMeridiem = /[ap]m\b|noon|mid/i.test(tokenText);
  const isExplicit = hasMeridiem || /oclock/i.test(tokenText);
  const numericNotation = tokenText.includes(':') ? 'colon' : 'number';
  return {
    hour,
    minute: start.get('minute') ?? 0,
    isAmbiguous: !hasMeridiem && hour >= 1 && hour <= 12 && !tokenText.startsWith('0'),
    notation: isExplicit ? 'explicit' : numericNotation,
  };
}
