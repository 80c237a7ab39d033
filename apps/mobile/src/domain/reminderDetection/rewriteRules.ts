import {
  buildPattern,
  CLOCK_HOUR,
  DAY_NAME,
  FULL_WEEKDAY,
  MONTH,
  ORDINAL_SUFFIX,
  RESCHEDULING_VERB,
  TIME_PREPOSITION,
  WEEKDAY,
} from './timeVocabulary';

export interface RewriteRule {
  pattern: RegExp;
  /** Receives the capture groups; a group that did not match is an empty string. */
  getReplacement(...groups: string[]): string;
}

const TIME_PREFIX = `${TIME_PREPOSITION}|${DAY_NAME}`;
const MILITARY_HOUR = String.raw`[01]\d|2[0-3]`;
const DAY_PART_ABBREVIATIONS: Record<string, string> = {
  am: 'morning',
  morn: 'morning',
  pm: 'afternoon',
  arvo: 'afternoon',
  eve: 'evening',
  nite: 'night',
};

/** Rules run in order, and each sees the output of the previous one. */
export const SPELLING_RULES: Record<string, RewriteRule> = {
  linkOrEmailAddress: {
    pattern: /(?:https?:\/\/|www\.)\S+|\b[\w.+-]{1,64}@[a-z][\w-]*\.[a-z.]+/i,
    getReplacement: () => 'link',
  },
  typographicDash: { pattern: /[‐-―]/, getReplacement: () => '-' },
  typographicApostrophe: { pattern: /[‘’]/, getReplacement: () => "'" },
  redundantWhiteSpace: { pattern: /\s{2,}|[^\S ]/, getReplacement: () => ' ' },
  /** "@ 3" and "Friday@3", but not "react@18". */
  atSign: {
    pattern: buildPattern`(?:(?:^| |(?<=${DAY_NAME}))[@~] ?(?=\d|noon|midnight)|@(?=[\d:.]+ ?[ap]m\b))`,
    getReplacement: () => ' at ',
  },
  /** "3pm/Friday", "fri15 jan" */
  missingSpace: {
    pattern: buildPattern`(\d ?[ap]m)/|\b(${WEEKDAY})(?=\d)`,
    getReplacement: (time, weekday) => `${time || weekday} `,
  },
  tomorrow: {
    pattern: /\b(?:tmrw?|tmw|tmrow?|tomo|tomm?orr?ow?|2morr?ow?|2mrw)\b/i,
    getReplacement: () => 'tomorrow',
  },
  tonight: { pattern: /\b(?:tonite|2nite|2night)\b/i, getReplacement: () => 'tonight' },
  today: { pattern: /\b(?:2day|tdy)\b/i, getReplacement: () => 'today' },
  next: { pattern: /\bnxt\b/i, getReplacement: () => 'next' },
  week: { pattern: /(?<![a-z])wk(s?)\b/i, getReplacement: (plural) => `week${plural}` },
  wednesday: { pattern: /\bweds\b/i, getReplacement: () => 'Wed' },
  abbreviationFullStop: {
    pattern: buildPattern`\b(${WEEKDAY}|${MONTH})\.(?=,? ?\w)`,
    getReplacement: (name) => name,
  },
  spacedMeridiem: {
    pattern: /(?<![a-z'])([ap])(?: ?\. ?| )m\b(?: ?\.)?/i,
    getReplacement: (letter) => `${letter}m`,
  },
  oClock: { pattern: /(?<![a-z])o ?'? ?clock\b/i, getReplacement: () => 'oclock' },
  approximation: {
    pattern: /\bat (?:about|around|approx\w*\.?|roughly|exactly)/i,
    getReplacement: () => 'at',
  },
  endOfPeriod: {
    pattern: /\b(?:eo([wm])|end of (?:the |this )?(week))\b/i,
    getReplacement: (letter) => (letter.toLowerCase() === 'm' ? 'end of month' : 'Friday'),
  },
};

export const NOTATION_RULES: Record<string, RewriteRule> = {
  /** "7ish" */
  approximateHour: {
    pattern: /(?:\bat )?(?<![\w.])(\d{1,2}(?:[:.]\d\d)?|noon) ?-?ish\b/i,
    getReplacement: (time) => `at ${time}`,
  },
  /** "7 o'clock pm" */
  redundantOClock: { pattern: /oclock ?(?=oclock|[ap]m\b)/i, getReplacement: () => '' },
  /** "at 9p", but not the seat in "at 3A" */
  singleLetterMeridiem: {
    pattern: buildPattern`\b(${TIME_PREFIX} ${CLOCK_HOUR}|${CLOCK_HOUR}:\d\d)([ap])\b(?! each| per)`,
    getReplacement: (time, letter) => (letter === 'A' ? `${time}A` : `${time}${letter}m`),
  },
  /** "15:00 pm" */
  redundantMeridiem: {
    pattern: /(?<![\w:])((?:1[3-9]|2[0-3])[:.]\d\d) ?pm\b/i,
    getReplacement: (time) => time,
  },
  /** "12 noon" */
  redundantTwelve: {
    pattern: /\b12(?:[:.]00)? ?(?:oclock )?(noon|midday|midnight)\b/i,
    getReplacement: (name) => name,
  },
  /** "at 7 30" */
  spaceBeforeMinutes: {
    pattern: buildPattern`\b(at ${CLOCK_HOUR}) ([0-5]\d)(?= ?[ap]m\b|$|[.,?!]| ${DAY_NAME})`,
    getReplacement: (hour, minute) => `${hour}:${minute}`,
  },
  /** "at 0900", "Friday 1430". The minutes are a multiple of five, unlike those of most years. */
  militaryTime: {
    pattern: buildPattern`\b(${DAY_NAME},? (?:at )?|at (?=0|\d{4} (?:on )?${DAY_NAME})|(?=\d{4} ?hrs\b)|at (?=\d{4} hours))(${MILITARY_HOUR})([0-5][05])(?: ?h(?:ou)?rs)?\b`,
    getReplacement: (prefix, hour, minute) => `${prefix}${hour}:${minute}`,
  },
  /** "at 18h30" */
  continentalTime: {
    pattern: buildPattern`\b((?:at|${DAY_NAME}|${MONTH}) (?:[7-9]|${MILITARY_HOUR}))h([0-5]\d)?\b`,
    getReplacement: (hour, minute) => `${hour}:${minute || '00'}`,
  },
  /** Without "at", chrono-node reads the hour of "14 Jan 18.45" or "Jan 14, 10-11am" as a year. */
  timeAfterMonthDate: {
    pattern: buildPattern`(\d${ORDINAL_SUFFIX}? (?:of )?${MONTH}|\b${MONTH} \d\d?${ORDINAL_SUFFIX}?)(?:,| -)? (?=\d\d?(?:[:.]\d\d|(?: ?(?:-|to) ?[\d:.]+)? ?[ap]m)\b)`,
    getReplacement: (date) => `${date} at `,
  },
  /** "15.1. 14:00", "15.01 at 14:00" */
  dottedDateBeforeTime: {
    pattern: /(?<![\d.])(\d\d?)\.(\d\d?)\.?(?=,? (?:at )?\d\d?(?::\d\d| ?[ap]m))/i,
    getReplacement: (first, second) => `${first}/${second}`,
  },
  /** "15/1 - 3pm" is not the range "1 - 3pm". */
  dashAfterNumericDate: {
    pattern: /(\d\/\d\d?) - (?=\d\d?(?::\d\d| ?[ap]m))/i,
    getReplacement: (date) => `${date} at `,
  },
  /** "on 15 at 8:00", "8pm on 15" */
  cardinalDayOfMonth: {
    pattern: /\bon (\d\d?)(?= at \d)|(?<=(?:at [\d:]{1,5}|\d ?[ap]m) )on (\d\d?)(?=[.?!]?$)/i,
    getReplacement: (dayBeforeTime, dayAfterTime) => `on the ${dayBeforeTime || dayAfterTime}th`,
  },
  /** "moved from 3pm to 4pm" is not a range. */
  rescheduledTime: {
    pattern: buildPattern`(\b${RESCHEDULING_VERB}\b.{0,40}\d(?: ?[ap]m)? to) (?=\d)`,
    getReplacement: (prefix) => `${prefix} at `,
  },
  /** "between 1 and 3 on Friday" */
  bareHourRange: {
    pattern: buildPattern`\bbetween (${CLOCK_HOUR}) and (${CLOCK_HOUR})\b(?![:.]\d| ?[ap]m)`,
    getReplacement: (startHour, endHour) => `from ${startHour}-${endHour}`,
  },
  /** "March the 3rd" */
  articleInDate: {
    pattern: buildPattern`\b(${MONTH}) the (?=\d)`,
    getReplacement: (month) => `${month} `,
  },
  /** "next week on Tuesday" */
  weekBeforeWeekday: {
    pattern: buildPattern`\b((?:next|this|last) week),? (?:on )?(${WEEKDAY})\b`,
    getReplacement: (week, weekday) => `${weekday} ${week}`,
  },
  /** "this coming Friday" */
  comingWeekday: {
    pattern: buildPattern`\b(?:this |the )?(?:up)?coming (?=${WEEKDAY}\b)`,
    getReplacement: () => 'this ',
  },
  /** "Mondays" */
  pluralWeekday: {
    pattern: buildPattern`\b(?:on |every )?(${FULL_WEEKDAY})s\b`,
    getReplacement: (weekday) => `every ${weekday}`,
  },
  everyWorkingDay: {
    pattern: /\b(?:every (?:week|work|working )day|(?:on )?weekdays)\b/i,
    getReplacement: () => 'every Monday, Tuesday, Wednesday, Thursday, Friday',
  },
  /** "an hour and a half" */
  hourAndAHalf: {
    pattern: /\b(an|\d) (?:hours? and a half|and a half hours)\b/i,
    getReplacement: (count) => `${Number(count) || 1}.5 hours`,
  },
  /** "in 1h30" */
  compactOffset: {
    pattern: /\b(in \d\d?) ?h(?:rs?)?([0-5]\d)(?:m|mins?)?\b/i,
    getReplacement: (hours, minutes) => `${hours} hours ${minutes} minutes`,
  },
  /** "tomorrow pm" */
  abbreviatedDayPart: {
    pattern: buildPattern`\b(${DAY_NAME}) (am|morn|pm|arvo|eve|nite)\b(?! i\b)`,
    getReplacement: (day, part) => `${day} ${DAY_PART_ABBREVIATIONS[part.toLowerCase()]}`,
  },
};
