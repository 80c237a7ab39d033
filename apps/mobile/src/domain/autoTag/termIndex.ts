import { parseWordList } from '../ai/words';
import { type Topic, TOPICS } from './tagSuggestions';
import { GROCERY_TERMS } from './vocabulary/groceries';
import { TOPIC_VOCABULARIES } from './vocabulary/topicVocabularies';

/** A grocery counts towards food in a recipe, and towards shopping in a list. */
export type TermClass = Topic | 'grocery';
/** The inflected forms of a term share one array. */
export type TermWeights = [termClass: TermClass, weight: number][];
type TermIndex = Map<string, TermWeights>;

export const TERM_WEIGHTS = { decisive: 4, specific: 3, typical: 2, weak: 1 };
const GROCERY_WEIGHT = 1.5;
const HEADING_WEIGHT = 3.5;
/** Phrases and forms in which a listed word says nothing about the topic. */
const NEUTRAL_PHRASES = `no_idea any_idea good_idea bad_idea of_course it_work doesn_work not_work
  after_work go_home got_home way_home came_home at_home nice_meeting in_theory revised`;
/** Plural and verb endings only. A full stemmer would take "grateful" for "grate". */
const INFLECTIONS: [ending: RegExp, baseEnding: string][] = [
  [/s$/, ''],
  [/(s|x|ch|sh|o)es$/, '$1'],
  [/ie[sd]$/, 'y'],
  [/(?:ed|ing)$/, 'e'],
  [/(?:ed|ing)$/, ''],
  [/([bdgmnpt])\1(?:ed|ing)$/, '$1'],
];
const INFLECTED_ENDING = /(?:s|ed|ing)$/;
const MIN_BASE_LENGTH = 3;

/** Built on first use, which keeps them out of the app's start. */
let indexes: { terms: TermIndex; headings: TermIndex } | undefined;

/** Counts the vocabulary's terms in `words`. A two-word phrase takes precedence over its words. */
export function countTerms(words: string[]): Map<TermWeights, number> {
  const { terms } = (indexes ??= buildIndexes());
  const counts = new Map<TermWeights, number>();
  let phraseEndIndex = -1;
  words.forEach((word, index) => {
    if (index === phraseEndIndex) return;
    const phraseWeights = findTerm(terms, `${word}_${words[index + 1] ?? ''}`);
    if (phraseWeights) phraseEndIndex = index + 1;
    const weights = phraseWeights ?? findTerm(terms, word);
    if (weights) counts.set(weights, (counts.get(weights) ?? 0) + 1);
  });
  return counts;
}

/** Returns the topics that have all of `titleWords` as one of their headings. */
export function findHeading(titleWords: string[]): TermWeights {
  const { headings } = (indexes ??= buildIndexes());
  return headings.get(titleWords.join('_')) ?? [];
}

function findTerm(index: TermIndex, term: string): TermWeights | undefined {
  const weights = index.get(term);
  if (weights || !INFLECTED_ENDING.test(term)) return weights;
  const baseForm = INFLECTIONS.map(([ending, baseEnding]) => term.replace(ending, baseEnding)).find(
    (form) => form.length >= MIN_BASE_LENGTH && index.has(form),
  );
  return index.get(baseForm ?? term);
}

function buildIndexes(): { terms: TermIndex; headings: TermIndex } {
  const terms: TermIndex = new Map(parseWordList(NEUTRAL_PHRASES).map((phrase) => [phrase, []]));
  const headings: TermIndex = new Map();
  for (const topic of TOPICS) {
    const vocabulary = TOPIC_VOCABULARIES[topic];
    for (const tier of ['decisive', 'specific', 'typical', 'weak'] as const) {
      addTerms(terms, vocabulary[tier], [topic, TERM_WEIGHTS[tier]]);
    }
    addTerms(headings, vocabulary.headings, [topic, HEADING_WEIGHT]);
  }
  addTerms(terms, GROCERY_TERMS, ['grocery', GROCERY_WEIGHT]);
  // A note that is titled "Salmon" is about cooking it.
  addTerms(headings, GROCERY_TERMS, ['food', HEADING_WEIGHT]);
  return { terms, headings };
}

function addTerms(index: TermIndex, list: string, weight: TermWeights[number]): void {
  for (const term of parseWordList(list)) index.set(term, [...(index.get(term) ?? []), weight]);
}
