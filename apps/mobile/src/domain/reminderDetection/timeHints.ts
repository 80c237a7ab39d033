import { HOLIDAYS } from './calendarDates';
import { HOUR_WORD } from './spokenNumberRules';
import type { TextSpan } from './timeExpression';
import {
  buildPattern,
  DAY_PART,
  findMatches,
  joinAlternatives,
  MONTH,
  WEEKDAY,
} from './timeVocabulary';

const HINT_FRAGMENT = String.raw`\d+|day|morr?o|nite|noon|month|week|hour|minute|clock|${DAY_PART}`;
const HINT_WORD = joinAlternatives(String.raw`
  ${WEEKDAY}, ${MONTH}, ${Object.keys(HOLIDAYS).join('|')}, tm\w+, tomo, tdy, eo[dwm], cob, mins?,
  lunch ?time, first thing, [ap]\W*m, (?:at|by|to|past|half|around|before) (?:${HOUR_WORD})`);
const TIME_HINT = buildPattern`${HINT_FRAGMENT}|\b${HINT_WORD}\b`;
const EXCERPT_CONTEXT_LENGTH = 100;

/** Text without a hint cannot hold a phrase, and skips the parser. */
export function hasTimeHint(text: string): boolean {
  return TIME_HINT.test(text);
}

/** Returns the whole words around each cluster of hints, so that no excerpt ends inside a phrase. */
export function findHintExcerpts(text: string): string[] {
  const spans: TextSpan[] = [];
  for (const { 0: hint, index } of findMatches(text, TIME_HINT)) {
    const startIndex = Math.max(0, index - EXCERPT_CONTEXT_LENGTH);
    const endIndex = index + hint.length + EXCERPT_CONTEXT_LENGTH;
    const previous = spans.at(-1);
    if (previous && startIndex <= previous.endIndex) previous.endIndex = endIndex;
    else spans.push({ startIndex, endIndex });
  }
  return spans.map(({ startIndex, endIndex }) => {
    const words = text.slice(startIndex, endIndex).split(' ');
    return words.slice(startIndex > 0 ? 1 : 0, endIndex < text.length ? -1 : undefined).join(' ');
  });
}
