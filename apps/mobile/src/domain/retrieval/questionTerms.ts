import { stemmer } from 'stemmer';

import { extractContentWords, extractWords, isUnspacedScript } from '../ai/words';
import { normalizeSearchText } from '../search/searchText';
import {
  CALENDAR_WORDS,
  GENERIC_WORDS,
  RELATED_WORD_GROUPS,
  REQUEST_WORDS,
  SYNONYM_GROUPS,
} from './questionVocabulary';

export interface WordForm {
  stem: string;
  /** The start that the word's inflected forms share, which is what the index is searched for. */
  prefix: string;
  /** 1 for the question's own word, and less for a synonym or a related word. */
  weight: number;
}

export interface QuestionTerm {
  forms: WordForm[];
  weight: number;
  isGeneric: boolean;
}

const MAX_TERM_COUNT = 12;
const GENERIC_TERM_WEIGHT = 0.3;
/** High enough that one other word does not make a note relevant to a question about a name. */
const PROPER_NOUN_WEIGHT = 3;
const SYNONYM_WEIGHT = 0.7;
const RELATED_WORD_WEIGHT = 0.6;
/** A word this long also matches longer words, which covers compounds and other languages' endings. */
const MIN_OPEN_PREFIX_LENGTH = 6;
const CAPITALIZED_WORD_IN_SENTENCE = /[\p{Ll},] \p{Lu}\p{Ll}+/gu;
const BACK_REFERENCE = /^(?:and|also)\b|\b(?:it|its|that|they|them|their|he|him|his|she|her)\b/i;
/** Such as "Why?" or "What time?". */
const ELLIPTICAL_QUESTION = /^(?:what|when|where|which|who|why|how)(?: \w+)?\W*$/i;
const RECENCY_PHRASE =
  /\b(?:recent|recently|lately|latest|last notes?|(?:write|wrote) (?:today|yesterday|this week))\b/i;
const SPLIT_WORD = /\b(wi(?=.fi)|e(?=.mail)|to(?=.do))[- ](fi|mail|do)\b/gi;
const QUOTED_PHRASE = /"([^"]+)"/;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const WORD_REMAINDER = /^[\p{L}\p{N}\p{M}]*/u;
const MAX_SUFFIX_LENGTH = 12;

/** Returns the words of `question` that are worth searching for, the most telling first. */
export function parseQuestionTerms(question: string): QuestionTerm[] {
  const normalizedQuestion = normalizeSearchText(question);
  const properNouns = extractWords(question.match(CAPITALIZED_WORD_IN_SENTENCE)?.join(' ') ?? '');
  const genericStems = new Set(GENERIC_WORDS.map((word) => stemmer(word)));
  const words = extractContentWords(question.replace(SPLIT_WORD, '$1$2')).filter(
    (word) => !REQUEST_WORDS.has(word),
  );
  // A quoted title, such as "Notes", can consist of words that are otherwise ignored.
  const quotedPhrase = QUOTED_PHRASE.exec(normalizedQuestion)?.[1];
  if (words.length === 0 && quotedPhrase) words.push(quotedPhrase);
  return [...new Map(words.map((word) => [stemmer(word), word]))]
    .map(([stem, word]) => {
      const isGeneric = genericStems.has(stem);
      const specificWeight =
        properNouns.includes(word) && !CALENDAR_WORDS.has(word) ? PROPER_NOUN_WEIGHT : 1;
      const forms = listWordForms(word, normalizedQuestion);
      return { forms, isGeneric, weight: isGeneric ? GENERIC_TERM_WEIGHT : specificWeight };
    })
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_TERM_COUNT);
}

/** Adds the subject of the earlier questions to a follow-up such as "How much was it?". */
export function parseConversationTerms(
  question: string,
  earlierQuestions: string[],
): QuestionTerm[] {
  const terms = parseQuestionTerms(question);
  const previousQuestion = earlierQuestions.at(-1);
  const specificCount = countSpecificTerms(question);
  const isFollowUp = BACK_REFERENCE.test(question)
    ? specificCount <= 1
    : specificCount === 0 && ELLIPTICAL_QUESTION.test(question);
  if (previousQuestion === undefined || !isFollowUp) return terms;
  const subjectTerms = parseConversationTerms(
    previousQuestion,
    earlierQuestions.slice(0, -1),
  ).filter((term) => !term.isGeneric);
  // Together they weigh as much as one word, so that a new subject can still win.
  return [
    ...terms,
    ...subjectTerms.map((term) => ({ ...term, weight: 1 / subjectTerms.length })),
  ].slice(0, MAX_TERM_COUNT);
}

/** True for a question such as "What did I write recently?", which names no subject. */
export function isAboutRecentNotes(question: string): boolean {
  return RECENCY_PHRASE.test(question) && countSpecificTerms(question) === 0;
}

/** Returns the weight of the best form of `term` in `normalizedText`, or 0 if it has none. */
export function matchTerm(term: QuestionTerm, normalizedText: string): number {
  return term.forms.find((form) => containsWordForm(normalizedText, form))?.weight ?? 0;
}

function containsWordForm(text: string, { prefix, stem }: WordForm): boolean {
  for (let index = text.indexOf(prefix); index >= 0; index = text.indexOf(prefix, index + 1)) {
    if (prefix.length >= MIN_OPEN_PREFIX_LENGTH || isUnspacedScript(prefix)) return true;
    const previousCharacter = text.charAt(index - 1);
    if (WORD_CHARACTER.test(previousCharacter) && !isUnspacedScript(previousCharacter)) continue;
    const endIndex = index + prefix.length;
    const suffix =
      WORD_REMAINDER.exec(text.slice(endIndex, endIndex + MAX_SUFFIX_LENGTH))?.[0] ?? '';
    if (isUnspacedScript(suffix) || stemmer(prefix + suffix) === stem) return true;
  }
  return false;
}

function countSpecificTerms(question: string): number {
  return parseQuestionTerms(question).filter((term) => !term.isGeneric).length;
}

/** Returns `word`, its synonyms and its related words, each once and in order of weight. */
function listWordForms(word: string, normalizedQuestion: string): WordForm[] {
  const stem = stemmer(word);
  function matchesWord(entry: string): boolean {
    return entry.includes(' ')
      ? normalizedQuestion.includes(entry) && entry.split(' ').includes(word)
      : entry[0] === stem[0] && stemmer(entry) === stem;
  }
  const synonyms = SYNONYM_GROUPS.filter((group) => group.some(matchesWord)).flat();
  const relatedWords = RELATED_WORD_GROUPS.filter(([generalWord = '']) =>
    matchesWord(generalWord),
  ).flat();
  return [
    createWordForm(word, 1),
    ...synonyms.map((synonym) => createWordForm(synonym, SYNONYM_WEIGHT)),
    ...relatedWords.map((relatedWord) => createWordForm(relatedWord, RELATED_WORD_WEIGHT)),
  ].filter((form, index, forms) => forms.findIndex((other) => other.stem === form.stem) === index);
}

function createWordForm(word: string, weight: number): WordForm {
  const stem = stemmer(word);
  // A stem can end in a letter that the word lacks: "ferry" gives "ferri".
  let prefix = stem;
  while (!word.startsWith(prefix)) prefix = prefix.slice(0, -1);
  return { stem, prefix: prefix.length > 3 ? prefix.replace(/[ie]$/, '') : prefix, weight };
}
