import type { TimeComponents } from './timeExpression';
import {
  buildPattern,
  DAY_NAME,
  DAY_PART,
  joinAlternatives,
  MEASUREMENT_UNIT,
  MONTH,
  ORDINAL_SUFFIX,
  RESCHEDULING_VERB,
  TIME_PREPOSITION,
} from './timeVocabulary';

export interface TokenContext {
  components: TimeComponents;
  text: string;
  textBefore: string;
  textAfter: string;
}

/** Words that follow a time, unlike the noun after a quantity. */
const FUNCTION_WORD = joinAlternatives(`
  with, w, for, to, in, on, at, about, re, and, or, but, so, if, then, from, by, near, outside, via,
  before, after, until, till?, because, sharp, please, pls, instead, not, latest, ok, okay, works?,
  is, i, we, this, next, every, daily, noon, midnight, lunchtime,
  of (?:every|each), ${DAY_NAME}, ${DAY_PART}`);
const SCRIPTURE_BOOK = joinAlternatives(`
  genesis, exodus, leviticus, numbers, deuteronomy, judges, kings, chronicles, psalms?, proverbs,
  ecclesiastes, isaiah, jeremiah, ezekiel, acts, romans, corinthians, cor, galatians, ephesians,
  philippians, colossians, thessalonians, hebrews, revelation, quran, surah?, gita`);
const SCRIPTURE_AUTHOR =
  'matthew|matt|mark|luke|john|james|peter|timothy|samuel|daniel|joshua|job|ruth';
const NUMBER_LABEL = joinAlternatives(`
  v, ver, version, build, release, chapters?, ch, verses?, pages?, pp?, sections?, exercises?,
  questions?, problems?, units?, slides?, room, size, ratio, scale, odds, scored?, rated, rating, grade, timestamp,
  pace, lap, split, pb, duration, length, runtime, line, code, ref, id, number, no`);
const QUANTITY_VERB = 'add|bring|buy|deploy|install|order|pay|print|sell|take|transfer|use';
const MARGIN_VERB = 'beat|won|lost|reduce|increase|cut|multiply|divide|scale';

const TOKEN_END = buildPattern`^(?:$| ?[^\w\s']| ${FUNCTION_WORD}\b| ${MONTH} \d)`;
const ORDINAL = buildPattern`^(?:the )?\d+${ORDINAL_SUFFIX}$`;
const UNIT_AFTER = buildPattern`^ ?(?:[%°"$€£]|${MEASUREMENT_UNIT}\b)`;
const LABEL_BEFORE = buildPattern`\b${NUMBER_LABEL}[.:]? (?:of |is )?$`;
const AMOUNT_PREFIX = buildPattern`\b(?:${QUANTITY_VERB}|${MARGIN_VERB}\b.* by) $`;
const SCRIPTURE_BEFORE = buildPattern`(?:\b${SCRIPTURE_BOOK}|(?:^|[(:;,-] ?|\b(?:[123]|read|reading|study|memori[sz]e|see|on|from|in|\d+ and) )${SCRIPTURE_AUTHOR})\.? $`;
const HOUR_PREFIX = buildPattern`(?:\b${TIME_PREPOSITION}|\b(?:alarm|reminder|booked|scheduled|${DAY_NAME}) for|\b${RESCHEDULING_VERB} (?:\w+ )?to|\b(?:tonight|tomorrow|${DAY_PART}),?) $`;
const DAY_BEFORE = buildPattern`(?:\b${DAY_NAME}|\d${ORDINAL_SUFFIX}|\d/\d+),? $`;
const DAY_AFTER = buildPattern`^,? (?:(?:on )?${DAY_NAME}\b|on (?:the \d|${MONTH} \d))`;
const DAY_PART_AFTER = buildPattern`^,? (?:tonight|lunchtime|(?:in the|this|at|${DAY_NAME}) ${DAY_PART})\b`;
const DAY_PART_PREFIX = buildPattern`(?:\b(?:${DAY_NAME}|${MONTH}|yesterday|day|christmas|in the|at|by|before|due)|\d(?:${ORDINAL_SUFFIX})?),? (?:early |late |mid-?|the )?$`;
const DAY_PREPOSITION =
  /\b(?:on|by|due|before|until|till?|next|this|every|deadline|expires?|date):? $/i;
const TIME_AFTER = buildPattern`^[,:]? (?:- )?(?:(?:at|from|by) (?:\d|noon|mid)|\d\d?(?:[:.]\d\d|(?:-[\d:]+)? ?[ap]m\b)|noon|${DAY_PART})`;
const TIME_BEFORE = /(?:\d ?[ap]m|:\d\d|at \d\d?|noon),? $/i;
const DATE_OR_DAY_AFTER = buildPattern`^(?:,? (?:the )?\d|(?: ?[-/&,] ?| (?:and|or|to) )${DAY_NAME}\b)`;

/** "$5.30", "ABC-12-10", "#12" */
function isPartOfCodeOrPrice({ text, textBefore, textAfter }: TokenContext): boolean {
  return (
    (/^\d/.test(text) && /(?:[\w$£€¥#+=]|\d[-:./,]|[A-Z]{2}-|\.\w+:|@)$/.test(textBefore)) ||
    (/\d$/.test(text) && /^(?:[-:./,]\d|[-/][a-z]|_)/i.test(textAfter))
  );
}

/** "1/2 cup", "at 5%", "march 5 miles" */
function isMeasurement({ text, textAfter }: TokenContext): boolean {
  return /\d$/.test(text) && UNIT_AFTER.test(textAfter);
}

/** "version 2.10", "chapters 4-6 tomorrow", but not "Release 10:30 Friday" */
function isLabelledNumber({ text, textBefore, textAfter }: TokenContext): boolean {
  const isTimeOfDay = text.includes(':') && DAY_AFTER.test(textAfter);
  return (
    /^[\d:./ -]+$/.test(text) &&
    LABEL_BEFORE.test(textBefore) &&
    !isTimeOfDay &&
    !TIME_AFTER.test(textAfter)
  );
}

/** "John 3:16" */
function isVerse({ components, textBefore, textAfter }: TokenContext): boolean {
  return (
    components.time?.notation === 'colon' &&
    SCRIPTURE_BEFORE.test(textBefore) &&
    !DAY_AFTER.test(textAfter)
  );
}

/** "at 3 options", but not "Friday at 7 dinner" */
function isQuantityOfNoun({ components, text, textBefore, textAfter }: TokenContext): boolean {
  if (components.time?.notation !== 'number' || TOKEN_END.test(textAfter)) return false;
  const isWrittenAsTime = text.includes('.') || /\bat $/i.test(textBefore);
  const precedesPluralOrName = /^ (?:[A-Z]|\w+s\b)/.test(textAfter);
  return (
    !isWrittenAsTime || precedesPluralOrName || !DAY_BEFORE.test(textBefore.replace(/at $/i, ''))
  );
}

/** "Take 2 tonight", "Pay 12.50 tomorrow", "Reduce the sauce by 1/2" */
function isAmountAfterVerb({ text, textBefore, textAfter }: TokenContext): boolean {
  return (
    /^\d+(?:[./-]\d+)?$/.test(text) && AMOUNT_PREFIX.test(textBefore) && !TIME_AFTER.test(textAfter)
  );
}

/** "on the 3rd floor", "take the 2nd" */
function isOrdinalOfNoun({ text, textBefore, textAfter }: TokenContext): boolean {
  if (!ORDINAL.test(text) || TIME_AFTER.test(textAfter)) return false;
  const isDatePosition =
    DAY_PREPOSITION.test(textBefore) || DAY_BEFORE.test(textBefore) || /^ of /i.test(textAfter);
  return !isDatePosition || !TOKEN_END.test(textAfter);
}

/** "10 students", "11.45": a number is an hour only beside a preposition, a day or a day part. */
function isBareNumber({ components, text, textBefore, textAfter }: TokenContext): boolean {
  if (components.time?.notation !== 'number') return false;
  if (/^\d{3}|^0$/.test(text)) return true;
  if (HOUR_PREFIX.test(textBefore) || DAY_PART_AFTER.test(textAfter)) return false;
  if (/\b(?:is|about|say) $/i.test(textBefore) && DAY_AFTER.test(textAfter)) return false;
  return /^\d+$/.test(text) || !(DAY_BEFORE.test(textBefore) || DAY_AFTER.test(textAfter));
}

/** "3/4", "24/7": without a year, it is a date only after a preposition or beside a time. */
function isFraction({ text, textBefore, textAfter }: TokenContext): boolean {
  if (!/^\d+\/\d+$/.test(text)) return false;
  if (text === '24/7' || /^ of\b/i.test(textAfter)) return true;
  if (DAY_PREPOSITION.test(textBefore))
    return !TOKEN_END.test(textAfter) && !TIME_AFTER.test(textAfter);
  return !(
    TIME_AFTER.test(textAfter) ||
    TIME_BEFORE.test(textBefore) ||
    DAY_BEFORE.test(textBefore)
  );
}

/** "we sat", "the sun", "to wed" */
function isWeekdayHomonym({ text, textBefore, textAfter }: TokenContext): boolean {
  if (!/^(?:sat|sun|wed|mon)$/i.test(text)) return false;
  if (/\b(?:the|i|we|he|she|they|full|morning) $/i.test(textBefore)) return true;
  const isCapitalisedAtEnd = /^[A-Z][a-z]+$/.test(text) && /^\W*$/.test(textAfter);
  return !(
    isCapitalisedAtEnd ||
    DAY_PREPOSITION.test(textBefore) ||
    TIME_BEFORE.test(textBefore) ||
    TIME_AFTER.test(textAfter) ||
    DATE_OR_DAY_AFTER.test(textAfter)
  );
}

/** "step 3 may fail", "you may first ask" */
function isModalMay({ text, textBefore, textAfter }: TokenContext): boolean {
  if (/^may/.test(text)) return /\b(?:i|you|we|he|she|it|they) $/i.test(textBefore);
  return /\d may$/.test(text) && !TOKEN_END.test(textAfter);
}

/** "good morning", "movie night" */
function isDayPartNoun({ components, textBefore, textAfter }: TokenContext): boolean {
  const isDayPartOnly = components.dayPart !== undefined && Object.keys(components).length === 1;
  return isDayPartOnly && !DAY_PART_PREFIX.test(textBefore) && !DAY_AFTER.test(textAfter);
}

/** "Monday's notes", "Cyber Monday", "a Sunday" */
function isDayInName({ components, text, textBefore, textAfter }: TokenContext): boolean {
  if (!components.day) return false;
  if (/^'s\b/.test(textAfter)) return !/\d|noon/.test(textAfter);
  if (/^weekday|^weekend/i.test(text)) return !/\b(?:at|on|over) the $/i.test(textBefore);
  return components.day.kind === 'weekday' && /\b(?:a|cyber|palm|ash|happy) $/i.test(textBefore);
}

const REJECTION_RULES = [
  isPartOfCodeOrPrice,
  isMeasurement,
  isLabelledNumber,
  isVerse,
  isQuantityOfNoun,
  isAmountAfterVerb,
  isOrdinalOfNoun,
  isBareNumber,
  isFraction,
  isWeekdayHomonym,
  isModalMay,
  isDayPartNoun,
  isDayInName,
];

/** Whether the adjacent words show that a token is not a date or a time. */
export function isTokenRejected(context: TokenContext): boolean {
  return REJECTION_RULES.some((matchesRule) => matchesRule(context));
}
