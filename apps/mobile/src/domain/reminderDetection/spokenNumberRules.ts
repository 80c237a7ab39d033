import type { RewriteRule } from './rewriteRules';
import {
  buildPattern,
  CLOCK_HOUR,
  DAY_NAME,
  DAY_PART,
  MONTH,
  TIME_PREPOSITION,
  WEEKDAY,
} from './timeVocabulary';

/** Each word's index is one less than its value. */
const CARDINALS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'.split(
    ' ',
  );

const WORD_VALUES = new Map<string, number>([
  ...[CARDINALS, ORDINALS].flatMap((words) =>
    words.map((word, index) => [word, index + 1] as const),
  ),
  ...Object.entries({ twenty: 20, thirty: 30, forty: 40, fifty: 50 }),
  ...Object.entries({ twentieth: 20, thirtieth: 30, quarter: 15, half: 30 }),
]);

const DIGIT_WORD = CARDINALS.slice(0, 9).join('|');
export const HOUR_WORD = CARDINALS.slice(0, 12).join('|');
const MINUTE_WORD = `(?:twenty|thirty|forty|fifty)(?:[ -](?:${DIGIT_WORD}))?|oh?[ -](?:${DIGIT_WORD})|${CARDINALS.slice(9).join('|')}`;
const MINUTE_COUNT = `${MINUTE_WORD}|${DIGIT_WORD}|[1-5]?\\d`;
const MINUTES = 'min(?:ute)?s?';
const HOUR = `(?:${HOUR_WORD}|${CLOCK_HOUR})(?=\\b|[ap]m)`;
const ORDINAL_WORD = `(?:(?:twenty|thirty)[ -])?(?:${ORDINALS.join('|')})|twentieth|thirtieth`;
const TIME_SUFFIX = ` (?:[ap]m|oclock|tonight|(?:in the|this|at) (?:${DAY_PART}))\\b`;

/** Reads "twenty-seven", "twenty second", "quarter" or digits. */
export function parseNumberWords(words: string): number {
  return words
    .toLowerCase()
    .split(/[ -]/)
    .reduce((sum, word) => sum + (WORD_VALUES.get(word) ?? (parseInt(word, 10) || 0)), 0);
}

function formatSpokenTime(hour: string, minute: string): string {
  const minuteSuffix = minute === '' ? '' : `:${String(parseNumberWords(minute)).padStart(2, '0')}`;
  return `${parseNumberWords(hour)}${minuteSuffix}`;
}

/** Number words become digits only beside a word that makes them a date or a time. */
export const SPOKEN_NUMBER_RULES: Record<string, RewriteRule> = {
  /** "February twenty second" */
  ordinalAfterMonth: {
    pattern: buildPattern`\b(${MONTH} (?:the )?|(?:${WEEKDAY},?|on|by) the )(${ORDINAL_WORD})\b`,
    getReplacement: (prefix, ordinal) => `${prefix}${parseNumberWords(ordinal)}th`,
  },
  /** "the third of May" */
  ordinalBeforeMonth: {
    pattern: buildPattern`\b(${ORDINAL_WORD})(?= (?:of )?${MONTH}\b| of \w+ month\b)`,
    getReplacement: (ordinal) => `${parseNumberWords(ordinal)}th`,
  },
  /** "half past three", "20 min past 8" */
  minutesPastHour: {
    pattern: buildPattern`\b(?:at )?(?:a )?(half|quarter|${MINUTE_COUNT})(?: ${MINUTES})? past (${HOUR})`,
    getReplacement: (minute, hour) => `at ${formatSpokenTime(hour, minute)} oclock`,
  },
  /** "at half 7" */
  halfHour: {
    pattern: buildPattern`\b(${TIME_PREPOSITION}|${DAY_NAME}) half (${HOUR})`,
    getReplacement: (prefix, hour) => `${prefix} ${formatSpokenTime(hour, 'half')}`,
  },
  /** "at 7 and a half" */
  halfAfterHour: {
    pattern: buildPattern`\bat (${HOUR}) and a half\b`,
    getReplacement: (hour) => `at ${formatSpokenTime(hour, 'half')}`,
  },
  /** "quarter to five". Other minutes need "at" or "minutes", since "five to ten" is usually a range. */
  minutesToHour: {
    pattern: buildPattern`\b(?:at )?(?:a )?(quarter|(?<=at )(?:five|ten|twenty(?:[ -]five)?)|${MINUTE_COUNT}(?= ${MINUTES}))(?: ${MINUTES})? (?:to|till?) (${HOUR})(?! h| ${MINUTE_WORD})`,
    getReplacement: (minute, hour) =>
      `at ${formatSpokenTime(`${parseNumberWords(hour) - 1 || 12}`, `${60 - parseNumberWords(minute)}`)} oclock`,
  },
  /** "at seven twenty-seven" */
  hourAfterPreposition: {
    pattern: buildPattern`\b(${TIME_PREPOSITION}|${DAY_NAME}|${DAY_PART}) (${HOUR_WORD})(?:[ -](${MINUTE_WORD})(?: minutes)?)?\b(?!-)`,
    getReplacement: (prefix, hour, minute) => `${prefix} ${formatSpokenTime(hour, minute)}`,
  },
  /** "nine am", "eleven five pm", "one in the morning" */
  hourBeforeMeridiem: {
    pattern: buildPattern`\b(${HOUR_WORD})(?:[ -](${MINUTE_WORD}|(?<= )${DIGIT_WORD}))?(?=${TIME_SUFFIX})(?<!one(?= tonight| this))`,
    getReplacement: formatSpokenTime,
  },
  /** "in forty five minutes" */
  offsetAboveTwelve: {
    pattern: buildPattern`\b(${MINUTE_WORD})(?= (?:${MINUTES}|hours|days)\b)`,
    getReplacement: (count) => `${parseNumberWords(count)}`,
  },
};
