import { extractWords, parseWordList } from '../ai/words';
import { type Topic, TOPICS } from './tagSuggestions';
import { GROCERY_TERMS } from './vocabulary/groceries';
import { TOPIC_VOCABULARIES } from './vocabulary/topicVocabularies';

/** A grocery counts towards food in a recipe, and towards shopping in a list. */
type TermClass = Topic | 'grocery';
type TermWeights = Map<TermClass, number>;
type TermIndex = Map<string, TermWeights>;

export interface TopicScore {
  topic: Topic;
  score: number;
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
const MIN_RECIPE_SCORE = 4;
const MAX_WORDS_PER_LIST_ITEM = 4;
/** Phrases in which a listed word says nothing about the topic. */
const NEUTRAL_PHRASES = `no_idea any_idea good_idea bad_idea of_course it_work doesn_work not_work
  after_work go_home got_home way_home came_home at_home nice_meeting in_theory`;
/** Plural and verb endings only. A full stemmer would take "grateful" for "grate". */
const INFLECTIONS = [
  ['s', ''],
  ['es', ''],
  ['ies', 'y'],
  ['ed', 'e'],
  ['ed', ''],
  ['ing', 'e'],
  ['ing', ''],
] as const;
const MIN_BASE_LENGTH = 3;

let termIndex: TermIndex | undefined;

/** Returns every topic with the weight of its evidence in the note, best first. */
export function scoreTopics(title: string, text: string): TopicScore[] {
  const words = extractWords(text);
  const scores: TermWeights = new Map();
  function getScore(termClass: TermClass): number {
    return scores.get(termClass) ?? 0;
  }
  function addScore(termClass: TermClass, score: number): void {
    scores.set(termClass, getScore(termClass) + score);
  }

  const factors = new Map<TermWeights, number>();
  for (const [weights, count] of countTerms(words)) factors.set(weights, getRepeatFactor(count));
  for (const [weights] of countTerms(extractWords(title))) factors.set(weights, TITLE_FACTOR);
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
  const counts = new Map<TermWeights, number>();
  let phraseEndIndex = -1;
  words.forEach((word, index) => {
    if (index === phraseEndIndex) return;
    const phraseWeights = findTerm(`${word}_${words[index + 1] ?? ''}`);
    if (phraseWeights) phraseEndIndex = index + 1;
    const weights = phraseWeights ?? findTerm(word);
    if (weights) counts.set(weights, (counts.get(weights) ?? 0) + 1);
  });
  return counts;
}

function findTerm(term: string): TermWeights | undefined {
  // Built on first use, which keeps it out of the app's start.
  termIndex ??= buildTermIndex();
  let weights = termIndex.get(term);
  for (const [ending, baseEnding] of INFLECTIONS) {
    if (term.endsWith(ending) && term.length - ending.length >= MIN_BASE_LENGTH) {
      weights ??= termIndex.get(term.slice(0, -ending.length) + baseEnding);
    }
  }
  return weights;
}

function buildTermIndex(): TermIndex {
  const index: TermIndex = new Map();
  function addTerms(list: string, termClass: TermClass, weight: number): void {
    for (const term of parseWordList(list))
      index.set(term, new Map(index.get(term)).set(termClass, weight));
  }
  for (const topic of TOPICS) {
    for (const [tier, weight] of TIER_WEIGHTS)
      addTerms(TOPIC_VOCABULARIES[topic][tier], topic, weight);
  }
  addTerms(GROCERY_TERMS, 'grocery', GROCERY_WEIGHT);
  for (const phrase of parseWordList(NEUTRAL_PHRASES)) index.set(phrase, new Map());
  return index;
}
