/** Builds a case-insensitive pattern. Each interpolated value becomes a non-capturing group. */
export function buildPattern(source: TemplateStringsArray, ...fragments: string[]): RegExp {
  return new RegExp(String.raw(source, ...fragments.map((fragment) => `(?:${fragment})`)), 'i');
}

/** Joins a comma-separated list of patterns into one alternation. */
export function joinAlternatives(list: string): string {
  return list.trim().split(/,\s+/).join('|');
}

export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  // Most rules match nothing, and `test` avoids compiling a global copy of their patterns.
  return pattern.test(text) ? [...text.matchAll(new RegExp(pattern, `${pattern.flags}g`))] : [];
}

export const FULL_WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
export const WEEKDAY = `${FULL_WEEKDAY}|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun`;
export const MONTH = joinAlternatives(`
  jan(?:uary)?, feb(?:ruary)?, mar(?:ch)?, apr(?:il)?, may, june?, july?, aug(?:ust)?,
  sep(?:t|tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`);
export const DAY_NAME = `today|tonight|tomorrow|${WEEKDAY}`;
export const DAY_PART = 'morning|afternoon|evening|night';
export const ORDINAL_SUFFIX = 'st|nd|rd|th';
export const CLOCK_HOUR = '1[0-2]|0?[1-9]';
export const TIME_PREPOSITION = 'at|by|around|circa|before|until|till?|from|after';
export const RESCHEDULING_VERB = '(?:mov|reschedul|chang|postpon)(?:e|ed|ing)|push(?:ed)?|shifted';
export const RANGE_CONNECTOR = '-|to|until|till?|through|thru';

export const MEASUREMENT_UNIT = joinAlternatives(`
  cups?, tsp, tbsp, teaspoons?, tablespoons?, oz, lbs?, [km]?g, ml, lit(?:re|er)s?, [ckm]m,
  inch(?:es)?, ft, feet, miles?, met(?:re|er)s?, mph, kph, rpm, bpm, fps, [kmg]hz, degrees?,
  percent, dollars?, euros?, pounds?, bucks, cents?, points?, pts, stars?, pace, ratio, scale,
  aspect, mark, apiece, per`);
