import type { ReminderSchedule } from '../reminder/occurrences';
import { HOLIDAYS } from './calendarDates';
import { isPhraseRejected } from './contextRules';
import { findExpressions } from './findExpressions';
import { groupExpressions } from './groupExpressions';
import { normalizeSentence } from './normalizeSentence';
import { findClause, findSegments, getSourceText, removeSpans } from './phraseSpans';
import { inferDayPart, resolveSchedule } from './resolveSchedule';
import { findChangedSentences, type Sentence } from './sentences';
import { HOUR_WORD } from './spokenNumberRules';
import type { DayReference, DetectionOptions } from './timeExpression';
import { buildPattern, DAY_PART, joinAlternatives, MONTH, WEEKDAY } from './timeVocabulary';

export interface TimePhrase {
  /** The sentence as typed, or its part around this phrase if it has several. */
  sourceText: string;
  /** The date and time words, without case, spacing and prepositions. */
  timeKey: string;
  /** The remaining words of `sourceText`, in the same form. */
  subjectKey: string;
  /** Empty if the phrase is in the past or calls for no reminder. */
  schedules: ReminderSchedule[];
}

const HINT_FRAGMENT = String.raw`\d|day|morr?o|nite|noon|month|week|hour|minute|clock|${DAY_PART}`;
const HINT_WORD = joinAlternatives(String.raw`
  ${WEEKDAY}, ${MONTH}, ${Object.keys(HOLIDAYS).join('|')}, tm\w+, tomo, tdy, eo[dwm], cob, mins?,
  lunch ?time, first thing, [ap]\W*m, (?:at|by|to|past|half|around|before) (?:${HOUR_WORD})`);
const TIME_HINT = buildPattern`${HINT_FRAGMENT}|\b${HINT_WORD}\b`;

/** A sentence without a hint cannot hold a phrase, and skips the parser. */
export function hasTimeHint({ text }: Sentence): boolean {
  return TIME_HINT.test(text);
}

export function detectPhrasesInText(text: string, options: DetectionOptions): TimePhrase[] {
  return findChangedSentences(text, '').flatMap((sentence) => detectPhrases(sentence, options));
}

export function detectPhrases(sentence: Sentence, options: DetectionOptions): TimePhrase[] {
  if (!hasTimeHint(sentence)) return [];
  const normalizedSentence = normalizeSentence(sentence.text);
  const { text } = normalizedSentence;
  const groups = groupExpressions(text, findExpressions(text, options));
  let inheritedDay = groups.length > 0 ? parseDayHeading(sentence, options) : undefined;

  return findSegments(text, groups).map(({ group, segment }) => {
    const timeText = group.spans
      .map((span) => text.slice(span.startIndex, span.endIndex))
      .join(' ');
    const clauseSpan = findClause(text, group, segment);
    const clause = removeSpans(text, clauseSpan, group.spans);
    const textBefore = text.slice(clauseSpan.startIndex, group.startIndex);
    const textAfter = text.slice(group.endIndex, clauseSpan.endIndex);
    const schedules = group.times.flatMap((ownComponents) => {
      const { day, time, dayPart, repeat } = ownComponents;
      const components = {
        ...ownComponents,
        day: day ?? (time && !repeat ? inheritedDay : undefined),
      };
      if (time) inheritedDay = components.day;
      if (isPhraseRejected({ components, timeText, clause, textBefore, textAfter })) return [];
      const resolvedDayPart = dayPart ?? (time && inferDayPart(clause));
      return resolveSchedule({ ...components, dayPart: resolvedDayPart }, options.now) ?? [];
    });
    return {
      sourceText: getSourceText(sentence.text, normalizedSentence, segment, group),
      timeKey: getComparisonKey(timeText),
      subjectKey: getComparisonKey(removeSpans(text, segment, group.spans)),
      schedules: [...new Map(schedules.map((schedule) => [schedule.fireAt, schedule])).values()],
    };
  });
}

function parseDayHeading(
  { dayHeading }: Sentence,
  options: DetectionOptions,
): DayReference | undefined {
  if (dayHeading === null) return undefined;
  return findExpressions(dayHeading.replace(/['’]s\b/, ''), options)[0]?.components.day;
}

function getComparisonKey(text: string): string {
  return text.toLowerCase().replace(/\b(?:at|on|by)\b|[\s.,;!?()]/g, '');
}
