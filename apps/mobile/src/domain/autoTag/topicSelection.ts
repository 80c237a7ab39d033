import type { Topic } from './tagSuggestions';
import { scoreTopics } from './topicScores';

/** One specific term or heading reaches this. One typical term alone does not. */
const MIN_TOPIC_SCORE = 2.5;
/** A longer note mentions more words in passing: past 46 characters, one specific term is too little. */
const LENGTH_SCORE_OFFSET = 1.5;
const SCORE_PER_ROOT_CHARACTER = 0.22;
/** Narration also mentions things in passing: "She said it was in the kitchen". */
const NARRATIVE_WORD = /\b(?:was|were|had|said|felt|he|she|his|her|we)\b/i;
const NARRATIVE_FACTOR = 1.25;
/** Titles of notes that have none of the topics, whichever places or dishes they name. */
const UNRELATED_TITLE =
  /^(?:my |baby |daily )?(?:journal|diary|dreams?|gratitude|grateful|morning pages|feelings|memories|affirmations?|prayers?|films|movies|shows|songs|playlist|to watch|watch ?list|quotes?|jokes|names|scores|crossword|speech|misc|random|stuff|errands|odds and ends)\W*$/i;
const UNRELATED_TITLE_FACTOR = 2.5;
/** A topic with this multiple of the minimum score holds beside any other topics. */
const CONFIDENT_SCORE_FACTOR = 2.2;
/** Another topic competes with the best one if it has this score and this share of the best score. */
const MIN_COMPETING_SCORE = 1.5;
const MIN_COMPETING_SHARE = 0.4;
const MIN_SECONDARY_SHARE = 0.6;

/** Returns the note's topics, best first, and none if the evidence is thin or mixed. */
export function selectTopics(title: string, text: string): Topic[] {
  const [best, ...others] = scoreTopics(title, text);
  const minScore = getMinScore(title, text);
  if (!best || best.score < minScore) return [];

  const confidentScore = minScore * CONFIDENT_SCORE_FACTOR;
  const minCompetingScore = Math.max(MIN_COMPETING_SCORE, best.score * MIN_COMPETING_SHARE);
  // A list of unrelated errands has a little evidence for each of three or more topics.
  const isMixed = others.filter(({ score }) => score >= minCompetingScore).length >= 2;
  if (isMixed && best.score < confidentScore) return [];

  const minSecondaryScore = Math.max(confidentScore, best.score * MIN_SECONDARY_SHARE);
  return [best, ...others.filter(({ score }) => score >= minSecondaryScore)].map(
    ({ topic }) => topic,
  );
}

function getMinScore(title: string, text: string): number {
  const lengthScore = LENGTH_SCORE_OFFSET + Math.sqrt(text.length) * SCORE_PER_ROOT_CHARACTER;
  const score = Math.max(MIN_TOPIC_SCORE, lengthScore);
  if (UNRELATED_TITLE.test(title.trim())) return score * UNRELATED_TITLE_FACTOR;
  return NARRATIVE_WORD.test(text) ? score * NARRATIVE_FACTOR : score;
}
