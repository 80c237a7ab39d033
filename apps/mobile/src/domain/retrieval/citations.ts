import { normalizeSearchText } from '../search/searchText';
import type { Passage } from './passageRanking';
import { matchTerm, parseQuestionTerms } from './questionTerms';

export interface Citation {
  passage: Passage;
  /** The markers that refer to this note, counted from 1. */
  numbers: number[];
}

const CITATION_MARKER = / ?\[\d{1,2}(?:, ?\d{1,2})*\]/g;
const LINE_OR_SENTENCE_START = /(?<=\n|[.!?] |。)/;

/** Returns one citation per note that `answer` cites, or per note in `passages` if it cites none. */
export function listCitations(answer: string, passages: Passage[]): Citation[] {
  const citedNumbers = answer.match(CITATION_MARKER)?.join('').match(/\d+/g)?.map(Number) ?? [];
  const numberedPassages = passages.map((passage, index) => ({ passage, number: index + 1 }));
  const citedPassages = numberedPassages.filter(({ number }) => citedNumbers.includes(number));

  const citationsByNoteId = new Map<string, Citation>();
  for (const { passage, number } of citedPassages.length > 0 ? citedPassages : numberedPassages) {
    const citation = citationsByNoteId.get(passage.noteId) ?? { passage, numbers: [] };
    citation.numbers.push(number);
    citationsByNoteId.set(passage.noteId, citation);
  }
  return [...citationsByNoteId.values()];
}

/** Keeps each marker on the line of the word before it. */
export function formatCitationMarkers(answer: string): string {
  return answer.replace(CITATION_MARKER, (marker) => marker.replace(/ /g, '\u00a0'));
}

export function removeCitationMarkers(answer: string): string {
  return answer.replace(CITATION_MARKER, '');
}

/** Returns the passage's text from the line or sentence that matches `question` best. */
export function getPassageExcerpt({ text }: Passage, question: string): string {
  const terms = parseQuestionTerms(question);
  const sentences = text.replace(/\n\s*\n/g, '\n').split(LINE_OR_SENTENCE_START);
  const scores = sentences
    .map(normalizeSearchText)
    .map((sentence) =>
      terms.reduce((sum, term) => sum + term.weight * matchTerm(term, sentence), 0),
    );
  const startIndex = scores.indexOf(Math.max(...scores));
  return (startIndex > 0 ? '… ' : '') + sentences.slice(startIndex).join('');
}
