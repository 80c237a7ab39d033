import type { TimePhrase } from './detectPhrases';

export interface PhraseChange {
  /** Null if the edit added the phrase. */
  previous: TimePhrase | null;
  /** Null if the edit removed the phrase. */
  next: TimePhrase | null;
  /** False if the saved text already had these date and time words, so they keep their first meaning. */
  needsResolution: boolean;
}

type PhraseMatcher = (previous: TimePhrase, next: TimePhrase) => boolean;

/** Ways to recognise a phrase after an edit, the most certain first. */
const PHRASE_MATCHERS: PhraseMatcher[] = [
  (previous, next) => previous.timeKey === next.timeKey && previous.subjectKey === next.subjectKey,
  (previous, next) => previous.timeKey === next.timeKey,
  (previous, next) => previous.subjectKey === next.subjectKey,
  (previous, next) =>
    next.subjectKey.startsWith(previous.subjectKey) ||
    previous.subjectKey.startsWith(next.subjectKey),
];

/** Pairs the phrases of the sentences that an edit removed with those of the sentences that it added. */
export function findPhraseChanges(
  previousPhrases: TimePhrase[],
  nextPhrases: TimePhrase[],
): PhraseChange[] {
  const unmatchedPhrases = [...previousPhrases];
  const previousByNext = new Map<TimePhrase, TimePhrase>();
  for (const isSamePhrase of PHRASE_MATCHERS) {
    for (const next of nextPhrases.filter((phrase) => !previousByNext.has(phrase))) {
      const previous = unmatchedPhrases.find((phrase) => isSamePhrase(phrase, next));
      if (!previous) continue;
      previousByNext.set(next, previous);
      unmatchedPhrases.splice(unmatchedPhrases.indexOf(previous), 1);
    }
  }
  return [
    ...unmatchedPhrases.map((previous) => ({ previous, next: null, needsResolution: false })),
    ...nextPhrases.map((next) => {
      const previous = previousByNext.get(next) ?? null;
      return { previous, next, needsResolution: !previous || hasNewMeaning(previous, next) };
    }),
  ];
}

/** Typing on can complete a phrase ("Tomorrow" + " call Sam") or undo one ("Meet at 3" + " shops"). */
function hasNewMeaning(previous: TimePhrase, next: TimePhrase): boolean {
  if (previous.timeKey !== next.timeKey) return true;
  return (
    next.sentenceText.startsWith(previous.sentenceText) &&
    previous.schedules.length !== next.schedules.length
  );
}
