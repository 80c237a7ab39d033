import { stemmer } from 'stemmer';

import { extractWords, parseWordList } from '../ai/words';
import { type Topic, TOPICS } from './tagSuggestions';
import { GROCERY_TERMS } from './vocabulary/groceries';
import { TOPIC_VOCABULARIES } from './vocabulary/topicVocabularies';

/** A grocery counts towards food in a recipe, and towards shopping in a list. */
type TermClass = Topic | 'grocery';
type TermWeights = Map<TermClass, number>;

export interface TopicScore {
  topic: Topic;
  score: number;
}

interface TermIndex {
  byWords: Map<string, TermWeights>;
  /** Consulted second, because a stem can join unrelated words, such as "train" and "training". */
  byStems: Map<string, TermWeights>;
}

const TIER_WEIGHTS = [
  ['decisive', 4],
  ['typical', 2],
  ['weak', 1],
] as const;
const GROCERY_WEIGHT = 1.5;
const PATTERN_WEIGHT = 2;
const TITLE_FACTOR = 2;
const MAX_REPEAT_FACTOR = 1.5;
/** An inflected form is less certain to have the listed word's meaning. */
const MAX_STEM_MATCH_WEIGHT = 2;
/** Phrases in which a listed word says nothing about the topic. */
const NEUTRAL_PHRASES = `no_idea any_idea good_idea bad_idea of_course it_work doesn_work not_work after_work go_home got_home way_home came_home at_home nice_meeting in_theory`;
const MIN_RECIPE_SCORE = 4;
const MAX_WORDS_PER_LIST_ITEM = 4;

let termIndex: TermIndex | undefined;

/** Returns every topic with the weight of its evidence in the note, best first. */
export function scoreTopics(title: string, text: string): TopicScore[] {
  const words = extractWords(text);
  const scores: TermWeights = new Map();
  function addScore(termClass: TermClass, score: number): void {
    scores.set(termClass, getScore(termClass) + score);
  }
  function getScore(termClass: TermClass): number {
    return scores.get(termClass) ?? 0;
  }

  const factors = new Map(
    [...countTerms(words)].map(([term, count]) => [term, getRepeatFactor(count)]),
  );
  for (const term of countTerms(extractWords(title)).keys()) factors.set(term, TITLE_FACTOR);
  for (const [weights, factor] of factors) {
    for (const [termClass, weight] of weights) addScore(termClass, weight * factor);
  }
  for (const topic of TOPICS) {
    const matchCount = `${title}\n${text}`.match(TOPIC_VOCABULARIES[topic].pattern)?.length;
    if (matchCount) addScore(topic, PATTERN_WEIGHT * getRepeatFactor(matchCount));
  }

  const isList = words.length <= text.split(/[\n,;]+| and /).length * MAX_WORDS_PER_LIST_ITEM;
  const isAboutCooking =
    getScore('food') >= getScore('shopping') && (!isList || getScore('food') >= MIN_RECIPE_SCORE);
  addScore(isAboutCooking ? 'food' : 'shopping', getScore('grocery'));

  return TOPICS.map((topic) => ({ topic, score: getScore(topic) })).sort(
    (first, second) => second.score - first.score,
  );
}

function getRepeatFactor(count: number): number {
  return Math.min(MAX_REPEAT_FACTOR, 1 + (count - 1) / 4);
}

/** A two-word phrase takes precedence over its words. */
function countTerms(words: string[]): Map<TermWeights, number> {
  // Built on first use, which keeps it out of the app's start.
  const { byWords, byStems } = (termIndex ??= buildTermIndex());
  const counts = new Map<TermWeights, number>();
  let phraseEndIndex = -1;
  words.forEach((word, index) => {
    if (index === phraseEndIndex) return;
    const phraseWeights = findWithPlural(byWords, `${word}_${words[index + 1] ?? ''}`);
    if (phraseWeights) phraseEndIndex = index + 1;
    const weights = phraseWeights ?? findWithPlural(byWords, word) ?? byStems.get(stemmer(word));
    if (weights) counts.set(weights, (counts.get(weights) ?? 0) + 1);
  });
  return counts;
}

function findWithPlural(index: Map<string, TermWeights>, term: string): TermWeights | undefined {
  return index.get(term) ?? (term.endsWith('s') ? index.get(term.slice(0, -1)) : undefined);
}

function buildTermIndex(): TermIndex {
  const index: TermIndex = { byWords: new Map(), byStems: new Map() };
  function addTerms(list: string, termClass: TermClass, weight: number): void {
    for (const term of parseWordList(list)) {
      setWeight(index.byWords, term, termClass, weight);
      setWeight(index.byStems, stemmer(term), termClass, Math.min(weight, MAX_STEM_MATCH_WEIGHT));
    }
  }
  for (const topic of TOPICS) {
    for (const [tier, weight] of TIER_WEIGHTS)
      addTerms(TOPIC_VOCABULARIES[topic][tier], topic, weight);
  }
  addTerms(GROCERY_TERMS, 'grocery', GROCERY_WEIGHT);
  for (const phrase of parseWordList(NEUTRAL_PHRASES)) index.byWords.set(phrase, new Map());
  return index;
}

function setWeight(
  index: Map<string, TermWeights>,
  key: string,
  termClass: TermClass,
  weight: number,
): void {
  index.set(key, new Map(index.get(key)).set(termClass, weight));
}
