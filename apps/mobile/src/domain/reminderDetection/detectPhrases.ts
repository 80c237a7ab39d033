import type { ReminderSchedule } from '../reminder/occurrences';
import { isPhraseRejected } from './contextRules';
import { findExpressions } from './findExpressions';
import { groupExpressions } from './groupExpressions';
import { normalizeSentence, sliceTypedText } from './normalizeSentence';
import { findClause, findSegments, getSourceText, removeSpans } from './phraseSpans';
import { inferDayPart, resolveSchedule } from './resolveSchedule';
import { findChangedSentences, type Sentence } from './sentences';
import type { DayReference, DetectionOptions } from './timeExpression';

export interface TimePhrase {
  sentenceText: string;
  /** The sentence as typed, or its part around this phrase if it has several. */
  sourceText: string;
  /** The date and time words as typed. */
  typedTimeText: string;
  /** The date and time words, without case, spacing and prepositions. */
  timeKey: string;
  /** The remaining words of `sourceText`, in the same form. */
  subjectKey: string;
  /** Empty if the phrase is in the past or calls for no reminder. */
  schedules: ReminderSchedule[];
}

export function detectPhrasesInText(text: string, options: DetectionOptions): TimePhrase[] {
  return findChangedSentences(text, '').flatMap((sentence) => detectPhrases(sentence, options));
}

export function detectPhrases(sentence: Sentence, options: DetectionOptions): TimePhrase[] {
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
      const { day, time, repeat } = ownComponents;
      const components = {
        ...ownComponents,
        day: day ?? (time && !repeat ? inheritedDay : undefined),
      };
      if (time) inheritedDay = components.day;
      if (isPhraseRejected({ components, timeText, clause, textBefore, textAfter })) return [];
      const dayPart = components.dayPart ?? inferDayPart(components, clause);
      return resolveSchedule({ ...components, dayPart }, options.now) ?? [];
    });
    return {
      sentenceText: sentence.text,
      sourceText: getSourceText(normalizedSentence, segment, group),
      typedTimeText: sliceTypedText(normalizedSentence, group.startIndex, group.endIndex),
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
