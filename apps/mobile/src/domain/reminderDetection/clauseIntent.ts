import {
  ADJECTIVAL_PARTICIPLE,
  DEADLINE,
  EVENT_NOUN,
  EVENT_VERB,
  INTENTION,
  NON_VERB_OPENING,
  OBLIGATION,
  PAST_VERB,
  PLANNING_VERB,
  TASK_VERB,
} from './intentVocabulary';
import type { TimeComponents } from './timeExpression';
import { buildPattern, findMatches } from './timeVocabulary';

export interface PhraseContext {
  components: TimeComponents;
  /** The date and time words. */
  timeText: string;
  /** The clause without its date and time words. */
  clause: string;
  /** The part of the clause before the first date or time word. */
  textBefore: string;
  /** The part of the clause after the last one. */
  textAfter: string;
}

const KNOWN_IMPERATIVE = buildPattern`(?:^[^a-z]*(?:(?:on|at|by|in the) \W*)?|[:,-] +|\b(?:and|then|also|just|please|pls|to) +)${TASK_VERB}\b(?! +(?:is|are|was|were|of|you (?:know|think))\b)`;
/** An opening word that takes an object, as in "Descale the kettle". */
const INFERRED_IMPERATIVE = buildPattern`^[^a-z]*(?!${NON_VERB_OPENING} )[a-z]{3,}(?<!ed|ing|ly|[^s]s) (?:(?:up|out|off|down|from) )?(?:the|my|our|some) `;
const OBLIGATION_OR_DEADLINE = buildPattern`\b(?:${OBLIGATION}|${DEADLINE})(?!\w)`;
const DEADLINE_PREPOSITION = /\b(?:by|before|no later than) (?:the )?$/i;
const COMMITMENT = buildPattern`\b(?:(?:i|we)(?:'ll| will| should)|let'?s|(?:can|could) you) ${TASK_VERB}\b`;
const PLAN = buildPattern`\b(?:${INTENTION}|${EVENT_NOUN}|${EVENT_VERB})\b`;

const PAST_MARKER =
  buildPattern`${PAST_VERB}|(?<!\b(?:the|an?|my|up|off|send|print|bring) )${ADJECTIVAL_PARTICIPLE}|(?<=\b(?:i|we|he|she|they|it) )\w+[^e\W]ed`
    .source;
const FUTURE_MARKER =
  buildPattern`${INTENTION}|${OBLIGATION}|${DEADLINE}|${EVENT_VERB}|is|are|next|(?:^|to )${TASK_VERB}(?= )`
    .source;
const TENSE_MARKER = buildPattern`\b(?:${PLANNING_VERB}|(?:be|being|gets?|getting|is|are) \w+|(${PAST_MARKER})|${FUTURE_MARKER})(?!\w)`;
const ADJACENT_REGULAR_PAST =
  /\b([a-z]{2,}[a-df-z]ed)(?: (?:up|down|off|out|in))? (?:at|on|around|from|until) $/;
const PASSIVE_AUXILIARY = /\b(?:be|being|get|getting|have|is|are)\b/i;
const PLANNING = buildPattern`^${PLANNING_VERB}$`;

const STATEMENT_WORD =
  /\b(?:is|are|am|has|have|it|i|he|she|they|there|you|can|of|\w{3,}ed (?:on|by|up|off))\b|^\W*the \w+ \w+s\b/i;
const MAX_LABEL_WORD_COUNT = 4;

export function hasObligation(clause: string): boolean {
  return OBLIGATION_OR_DEADLINE.test(clause);
}

export function hasTaskOrDeadline({ clause, textBefore }: PhraseContext): boolean {
  return (
    DEADLINE_PREPOSITION.test(textBefore) ||
    hasObligation(clause) ||
    [KNOWN_IMPERATIVE, INFERRED_IMPERATIVE, COMMITMENT].some((pattern) => pattern.test(clause))
  );
}

export function hasPlan(clause: string): boolean {
  return PLAN.test(clause);
}

export function hasTaskOrPlan(context: PhraseContext): boolean {
  return hasTaskOrDeadline(context) || hasPlan(context.clause);
}

/** A few words that are not a statement, as in "Pottery at 7". */
export function isShortLabel(clause: string): boolean {
  const wordCount = clause.match(/\b(?!at\b|with\b)[a-z][a-z']*/gi)?.length ?? 0;
  return wordCount > 0 && wordCount <= MAX_LABEL_WORD_COUNT && !STATEMENT_WORD.test(clause);
}

/** The verb nearest before the time decides, or else the first one after it. */
export function isPastTense({ textBefore, clause }: PhraseContext): boolean {
  const adjacentVerb = ADJACENT_REGULAR_PAST.exec(textBefore)?.[1];
  if (adjacentVerb && !PLANNING.test(adjacentVerb)) return !PASSIVE_AUXILIARY.test(textBefore);
  const markers = findMatches(clause, TENSE_MARKER);
  const marker = markers.filter(({ index }) => index < textBefore.length).at(-1) ?? markers[0];
  return marker?.[1] !== undefined;
}
