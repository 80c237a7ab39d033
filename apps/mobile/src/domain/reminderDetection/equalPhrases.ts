import isEqual from 'fast-deep-equal';

import { detectPhrases, type TimePhrase } from './detectPhrases';
import { findSentencesContaining } from './sentences';
import type { DetectionOptions } from './timeExpression';

/** Bounds the parsing that common time words, such as "Friday", cause in a long note. */
const MAX_CANDIDATE_COUNT = 10;

/** Returns a function that finds the phrases of `text` with the time words and meaning of a phrase. */
export function createEqualPhraseFinder(
  text: string,
  options: DetectionOptions,
): (phrase: TimePhrase) => TimePhrase[] {
  const candidatesByTimeText = new Map<string, TimePhrase[]>();
  return ({ typedTimeText, timeKey, schedules }) => {
    const candidates =
      candidatesByTimeText.get(typedTimeText) ??
      findSentencesContaining(text, typedTimeText)
        .slice(0, MAX_CANDIDATE_COUNT)
        .flatMap((sentence) => detectPhrases(sentence, options));
    candidatesByTimeText.set(typedTimeText, candidates);
    return candidates.filter(
      (candidate) => candidate.timeKey === timeKey && isEqual(candidate.schedules, schedules),
    );
  };
}
