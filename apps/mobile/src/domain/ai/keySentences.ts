import { stemmer } from 'stemmer';

import { splitIntoChunks } from './chunking';
import { extractContentWords } from './words';

const SENTENCE_BOUNDARY =
  /\n+|(?<=[。！？])|(?<=[.!?]["”’)]?)(?<!\b(?:Mr|Mrs|Ms|Dr|Prof|St|No|vs|approx|[A-Za-z])\.) +(?![a-z])/;
/** Splits a transcript that has no punctuation. */
const MAX_SENTENCE_BYTES = 400;
const MIN_SENTENCE_COUNT = 3;
const MAX_SENTENCE_COUNT = 7;
const OPENING_SENTENCE_BOOST = 1.3;
/** Applied to the words of a chosen sentence, so that the next one adds something new. */
const COVERED_WORD_FACTOR = 0.2;

interface Sentence {
  index: number;
  text: string;
  stems: string[];
}

/** Returns the sentences that best cover the recurring words of `text`, unchanged and in order. */
export function extractKeySentences(text: string, title: string): string[] {
  const candidates = splitIntoSentences(text);
  const weights = new Map<string, number>();
  for (const stem of [...getStems(title), ...candidates.flatMap(({ stems }) => stems)]) {
    weights.set(stem, (weights.get(stem) ?? 0) + 1);
  }
  const targetCount = Math.min(
    MAX_SENTENCE_COUNT,
    Math.max(MIN_SENTENCE_COUNT, Math.round(Math.sqrt(candidates.length))),
  );

  const selected: Sentence[] = [];
  while (selected.length < targetCount && candidates.length > 0) {
    const best = candidates
      .map((sentence) => ({ sentence, score: scoreSentence(sentence, weights) }))
      .reduce((first, second) => (second.score > first.score ? second : first)).sentence;
    selected.push(best);
    candidates.splice(candidates.indexOf(best), 1);
    for (const stem of best.stems)
      weights.set(stem, (weights.get(stem) ?? 0) * COVERED_WORD_FACTOR);
  }
  return selected.sort((first, second) => first.index - second.index).map((item) => item.text);
}

function splitIntoSentences(text: string): Sentence[] {
  const texts = text
    .split(SENTENCE_BOUNDARY)
    .flatMap((sentence) => splitIntoChunks(sentence, MAX_SENTENCE_BYTES))
    .map((sentence) => sentence.trim());
  return [...new Set(texts)]
    .map((sentence, index) => ({ index, text: sentence, stems: getStems(sentence) }))
    .filter(({ stems }) => stems.length > 0);
}

function getStems(text: string): string[] {
  return [...new Set(extractContentWords(text).map((word) => stemmer(word)))];
}

function scoreSentence({ index, stems }: Sentence, weights: Map<string, number>): number {
  const totalWeight = stems.reduce((sum, stem) => sum + (weights.get(stem) ?? 0), 0);
  return (totalWeight / Math.sqrt(stems.length)) * (index === 0 ? OPENING_SENTENCE_BOOST : 1);
}
