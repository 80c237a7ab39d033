import { splitIntoChunks } from '../ai/chunking';
import { getPreviewHeading, type NotePreview } from '../note/notePreview';
import type { NoteColour } from '../note/noteStyle';
import { countUtf8Bytes } from '../utils/text';
import { matchTerm, type QuestionTerm } from './questionTerms';

/** A note's row in the search index. Both texts start with the title line and have the same offsets. */
export interface IndexedNote {
  preview: NotePreview;
  displayText: string;
  normalizedText: string;
  /** The index does not record which items of a checklist are ticked. */
  doneItemTexts: string[];
}

export interface Passage {
  noteId: string;
  noteTitle: string;
  noteColour: NoteColour;
  text: string;
}

interface ScoredPassage {
  passage: Passage;
  score: number;
}

const PASSAGE_BYTES = 800;
/** Leaves room in `MAX_PROMPT_BYTES` for the longest question. */
const MAX_TOTAL_BYTES = 4200;
const MAX_PASSAGE_COUNT = 5;
/** The part of the question's weight that a passage and its title must match. */
const MIN_COVERAGE = 0.28;
const MIN_SHARE_OF_BEST_SCORE = 0.55;
export const TITLE_MATCH_BONUS = 0.4;

/** The inverse document frequency, scaled so that a term in at most one note weighs 1. */
export function getRarityWeight(matchCount: number, noteCount: number): number {
  // The offset keeps a few notes from making every shared word look common.
  const smoothedCount = noteCount + 20;
  return Math.log(1 + smoothedCount / Math.max(1, matchCount)) / Math.log(1 + smoothedCount);
}

/** Returns the passages of `notes` that are relevant to `terms`, best first. */
export function rankPassages(notes: IndexedNote[], terms: QuestionTerm[]): Passage[] {
  const scoredPassages = notes
    .flatMap((note) => scorePassages(note, terms))
    .sort((first, second) => second.score - first.score);
  const minScore = (scoredPassages[0]?.score ?? 0) * MIN_SHARE_OF_BEST_SCORE;
  return limitPassages(
    scoredPassages.filter(({ score }) => score >= minScore).map(({ passage }) => passage),
  );
}

export function getOpeningPassages(notes: IndexedNote[]): Passage[] {
  return limitPassages(notes.map((note) => createPassage(note, splitBody(note)[0] ?? '')));
}

/** The text of a passage as a model receives it. */
export function formatPassage({ noteTitle, text }: Passage): string {
  return `${noteTitle}\n${text}`;
}

function scorePassages(note: IndexedNote, terms: QuestionTerm[]): ScoredPassage[] {
  let startIndex = getTitleLength(note);
  const title = note.normalizedText.slice(0, startIndex);
  const titleMatches = terms.map((term) => ({ term, titleMatch: matchTerm(term, title) }));
  const totalWeight = terms.reduce((sum, { weight }) => sum + weight, 0);

  return splitBody(note).flatMap((text) => {
    const normalizedText = note.normalizedText.slice(startIndex, startIndex + text.length);
    startIndex += text.length;
    let matchedWeight = 0;
    let titleWeight = 0;
    let hasSubject = terms.every((term) => term.isGeneric);
    for (const { term, titleMatch } of titleMatches) {
      const match = Math.max(titleMatch, matchTerm(term, normalizedText));
      matchedWeight += term.weight * match;
      titleWeight += term.weight * titleMatch;
      hasSubject ||= match > 0 && !term.isGeneric;
    }
    const score = matchedWeight + titleWeight * TITLE_MATCH_BONUS;
    return hasSubject && score >= totalWeight * MIN_COVERAGE
      ? [{ passage: createPassage(note, text), score }]
      : [];
  });
}

function getTitleLength({ displayText }: IndexedNote): number {
  const lineEndIndex = displayText.indexOf('\n');
  return lineEndIndex < 0 ? displayText.length : lineEndIndex;
}

/** A note that has only a title gives one empty passage. */
function splitBody(note: IndexedNote): string[] {
  const chunks = splitIntoChunks(note.displayText.slice(getTitleLength(note)), PASSAGE_BYTES);
  return chunks.length > 0 ? chunks : [''];
}

function createPassage({ preview, doneItemTexts }: IndexedNote, text: string): Passage {
  const lines = text
    .split('\n')
    .map((line) => (line !== '' && doneItemTexts.includes(line) ? `${line} (done)` : line));
  return {
    noteId: preview.id,
    noteTitle: getPreviewHeading(preview),
    noteColour: preview.colour,
    text: lines.join('\n').trim(),
  };
}

function limitPassages(passages: Passage[]): Passage[] {
  let totalBytes = 0;
  return passages.slice(0, MAX_PASSAGE_COUNT).filter((passage) => {
    totalBytes += countUtf8Bytes(formatPassage(passage));
    return totalBytes <= MAX_TOTAL_BYTES;
  });
}
