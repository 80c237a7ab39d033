import { findHintExcerpts, hasTimeHint } from './timeHints';
import { buildPattern, MONTH, ORDINAL_SUFFIX, WEEKDAY } from './timeVocabulary';

export interface Sentence {
  text: string;
  /** The line above, such as "Friday:", that gives a day to the times listed under it. */
  dayHeading: string | null;
}

/** A longer sentence, such as dictation without punctuation, is parsed in excerpts. */
const MAX_SENTENCE_LENGTH = 1000;
/** A longer run of numbers is data, not prose, and parsing it would block the editor. */
const MAX_EXCERPT_LENGTH = 4000;
const MAX_HEADING_DISTANCE = 12;

const SENTENCE_END = /[.!?]\s+(?=["“(]?[A-Za-z])/g;
const ABBREVIATION = buildPattern`(?:\b(?:mrs?|ms|dr|prof|st|appt|approx|vs|e\.g|i\.e|[ap] ?|mon|tues?|wed|thu|thurs?|fri|jan|feb|aug|sept?|oct|nov|dec))$`;
/** "It starts at 3pm." belongs to the sentence before it, which names the day. */
const TIME_DETAIL = /^(?:it(?:['’]s| is) at|(?:it )?(?:starts|begins)(?: at)?) \d/i;
const MERIDIEM_END = /[ap] ?\. ?m ?$/i;
const DAY_START = buildPattern`^(?:${WEEKDAY}|${MONTH}|[ecmp][sd]?t)\b`;
const CALENDAR_DATE = String.raw`(?:(?:${MONTH}) \d\d?(?:${ORDINAL_SUFFIX})?|\d\d?(?:${ORDINAL_SUFFIX})? (?:${MONTH}))(?:,? \d{4})?|\d{1,4}[/.-]\d\d?[/.-]\d{1,4}`;
const DAY_HEADING = buildPattern`^(?:\w+ for |(?:date|when): )?(?:today|tomorrow|yesterday|(?:next |last )?${WEEKDAY}|(?:${WEEKDAY},? )?${CALENDAR_DATE})(?:(?:['’]s)? (?:plans?|schedule|agenda))?:?$`;

/** Returns each distinct sentence of `text` that `otherText` lacks and that has a time hint. */
export function findChangedSentences(text: string, otherText: string): Sentence[] {
  const lines = text.split('\n');
  const otherLines = otherText.split('\n');
  const lineSet = new Set(lines);
  const otherLineSet = new Set(otherLines);
  const knownSentences = new Set(
    otherLines.filter((line) => !lineSet.has(line)).flatMap(splitSentences),
  );
  return listSentences(lines, (line) => !otherLineSet.has(line)).filter((sentence) => {
    const isNew = !knownSentences.has(sentence.text);
    knownSentences.add(sentence.text);
    return isNew;
  });
}

/** Ignores letter case. */
export function findSentencesContaining(text: string, words: string): Sentence[] {
  const containsWords = (part: string): boolean => part.toLowerCase().includes(words.toLowerCase());
  return listSentences(text.split('\n'), containsWords).filter((sentence) =>
    containsWords(sentence.text),
  );
}

function listSentences(lines: string[], isLineIncluded: (line: string) => boolean): Sentence[] {
  return lines.flatMap((line, lineIndex) =>
    isLineIncluded(line)
      ? splitSentences(line).map((text) => ({ text, dayHeading: findDayHeading(lines, lineIndex) }))
      : [],
  );
}

/** Leaves out sentences without a time hint. */
function splitSentences(line: string): string[] {
  const startIndexes = [...line.matchAll(SENTENCE_END)].flatMap(({ 0: separator, index }) => {
    const nextIndex = index + separator.length;
    const textBefore = line.slice(Math.max(0, index - 10), index);
    const textAfter = line.slice(nextIndex, nextIndex + 20);
    return isAbbreviation(textBefore, textAfter) || TIME_DETAIL.test(textAfter) ? [] : [nextIndex];
  });
  return [0, ...startIndexes]
    .map((startIndex, index) => line.slice(startIndex, startIndexes[index]).trim())
    .flatMap((sentence) =>
      sentence.length > MAX_SENTENCE_LENGTH ? findHintExcerpts(sentence) : sentence,
    )
    .filter((sentence) => sentence.length <= MAX_EXCERPT_LENGTH && hasTimeHint(sentence));
}

/** The full stop of "p.m." also ends the sentence if a capitalised word other than a day follows. */
function isAbbreviation(textBefore: string, textAfter: string): boolean {
  if (MERIDIEM_END.test(textBefore)) return /^[a-z(]/.test(textAfter) || DAY_START.test(textAfter);
  return ABBREVIATION.test(textBefore);
}

/** A heading applies until the next blank line. */
function findDayHeading(lines: string[], lineIndex: number): string | null {
  const nearestBoundary = lines
    .slice(Math.max(0, lineIndex - MAX_HEADING_DISTANCE), lineIndex)
    .map((line) => line.trim())
    .reverse()
    .find((line) => line === '' || DAY_HEADING.test(line));
  return nearestBoundary || null;
}
