import { getContentText } from '../note/note';
import type { NoteSnapshot } from '../note/noteSnapshot';
import { sanitizeText } from '../note/noteValidation';
import { getVisibleTags } from '../tag/noteTags';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** Latin, Greek and Cyrillic letters, typographic quotes and full-width ASCII. */
const FOLDABLE_CHARACTERS =
  /[\u00a0-\u02ff\u0370-\u0482\u048a-\u052f\u1e00-\u1fff\u2018-\u201d\uff01-\uff5e]/g;
/** Characters that Unicode does not decompose. */
const EXPLICIT_FOLDS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Joins letters with their accents. The result has the same offsets as its normalized form. */
export function composeText(text: string): string {
  return text.normalize('NFC').replace(COMBINING_ACCENTS, '');
}

/** Returns `text` in lower case and without accents. */
export function normalizeSearchText(text: string): string {
  return composeText(text).replace(FOLDABLE_CHARACTERS, foldCharacter).toLowerCase();
}

/** Splits a query into normalized terms. No character or word is an operator. */
export function parseSearchTerms(query: string): string[] {
  const terms = normalizeSearchText(sanitizeText(query)).split(/\s+/);
  return [...new Set(terms)].filter((term) => term !== '');
}

/** The title on the first line, then all other text that search covers. Empty for a private note. */
export function getSearchableText(note: NoteSnapshot): string {
  if (note.isPrivate) return '';
  const sections = [
    getContentText(note),
    ...note.attachments.flatMap((attachment) => [
      attachment.transcript,
      attachment.recognizedText,
      attachment.kind === 'file' ? attachment.fileName : null,
    ]),
    getVisibleTags(note)
      .map((tag) => `#${tag.name}`)
      .join(' '),
  ];
  return composeText([note.title.replace(/\n/g, ' '), ...sections.filter(Boolean)].join('\n'));
}

/** Splits `text` into runs that do and do not match one of the normalized `terms`. */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  const composedText = composeText(text);
  const normalizedText = normalizeSearchText(text);
  const matchFlags = new Array<boolean>(composedText.length).fill(false);
  for (const term of terms) {
    for (
      let index = normalizedText.indexOf(term);
      index >= 0;
      index = normalizedText.indexOf(term, index + 1)
    ) {
      matchFlags.fill(true, index, index + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let startIndex = 0;
  matchFlags.forEach((isMatch, index) => {
    if (matchFlags[index + 1] === isMatch) return;
    segments.push({ text: composedText.slice(startIndex, index + 1), isMatch });
    startIndex = index + 1;
  });
  return segments;
}

function foldCharacter(character: string): string {
  const folded = character.normalize('NFKD').replace(COMBINING_ACCENTS, '').toLowerCase();
  return EXPLICIT_FOLDS[folded] ?? (folded.length === 1 ? folded : character);
}
