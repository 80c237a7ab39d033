import { detectPhrases, hasTimeHint, type TimePhrase } from './detectPhrases';
import { containsSentence, findChangedSentences } from './sentences';
import type { DetectionOptions } from './timeExpression';

export interface PhraseChange {
  /** Null if the edit added the phrase. */
  previous: TimePhrase | null;
  /** Null if the edit removed the phrase. */
  next: TimePhrase | null;
  /** False if the saved text already had these date and time words, so they keep their first meaning. */
  needsResolution: boolean;
}

interface LocatedPhrase extends TimePhrase {
  sentenceText: string;
}

/** Bounds the time for which pasting a long document blocks the editor. */
const MAX_PARSED_TEXT_LENGTH = 10_000;

type PhraseMatcher = (previous: LocatedPhrase, next: LocatedPhrase) => boolean;

/** Ways to recognise a phrase after an edit, the most certain first. */
const PHRASE_MATCHERS: PhraseMatcher[] = [
  (previous, next) => previous.timeKey === next.timeKey && previous.subjectKey === next.subjectKey,
  (previous, next) => previous.timeKey === next.timeKey,
  (previous, next) => previous.subjectKey === next.subjectKey,
  (previous, next) =>
    next.subjectKey.startsWith(previous.subjectKey) ||
    previous.subjectKey.startsWith(next.subjectKey),
];

/** Parses only the sentences that differ between the two texts, and pairs their phrases. */
export function findPhraseChanges(
  previousText: string,
  nextText: string,
  options: DetectionOptions,
): PhraseChange[] {
  if (previousText === nextText) return [];
  const unmatchedPhrases = new Set(detectChangedPhrases(previousText, nextText, options));
  const nextPhrases = detectChangedPhrases(nextText, previousText, options);
  const previousByNext = new Map<LocatedPhrase, LocatedPhrase>();
  for (const isSamePhrase of PHRASE_MATCHERS) {
    for (const next of nextPhrases.filter((phrase) => !previousByNext.has(phrase))) {
      const previous = [...unmatchedPhrases].find((phrase) => isSamePhrase(phrase, next));
      if (!previous) continue;
      previousByNext.set(next, previous);
      unmatchedPhrases.delete(previous);
    }
  }
  const removedPhrases = [...unmatchedPhrases].filter(
    ({ sentenceText }) => !containsSentence(nextText, sentenceText),
  );
  return [
    ...removedPhrases.map((previous) => ({ previous, next: null, needsResolution: false })),
    ...nextPhrases.map((next) => {
      const previous = previousByNext.get(next) ?? null;
      return { previous, next, needsResolution: !previous || hasNewMeaning(previous, next) };
    }),
  ];
}

/** Typing on can complete a phrase ("Tomorrow" + " call Sam") or undo one ("Meet at 3" + " shops"). */
function hasNewMeaning(previous: LocatedPhrase, next: LocatedPhrase): boolean {
  if (previous.timeKey !== next.timeKey) return true;
  return (
    next.sentenceText.startsWith(previous.sentenceText) &&
    previous.schedules.length !== next.schedules.length
  );
}

function detectChangedPhrases(
  text: string,
  otherText: string,
  options: DetectionOptions,
): LocatedPhrase[] {
  const phrases: LocatedPhrase[] = [];
  let parsedLength = 0;
  for (const sentence of findChangedSentences(text, otherText)) {
    if (parsedLength >= MAX_PARSED_TEXT_LENGTH) break;
    if (!hasTimeHint(sentence)) continue;
    parsedLength += sentence.text.length;
    for (const phrase of detectPhrases(sentence, options)) {
      phrases.push({ ...phrase, sentenceText: sentence.text });
    }
  }
  return phrases;
}
