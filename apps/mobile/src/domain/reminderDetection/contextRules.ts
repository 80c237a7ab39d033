import {
  DEADLINE,
  EVENT_NOUN,
  EVENT_VERB,
  INTENTION,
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
  /** The part of the clause before the first date or time word. */
  textBefore: string;
  /** The clause without its date and time words. */
  clause: string;
}

const IMPERATIVE = buildPattern`(?:^[^a-z]*(?:(?:on|at|by|in the) \W*)?|[:,-] +|\b(?:and|then|also|just|please|pls|to) +)${TASK_VERB}\b(?! +(?:is|are|was|were|of|you (?:know|think))\b)`;
const OBLIGATION_OR_DEADLINE = buildPattern`\b(?:${OBLIGATION}|${DEADLINE})(?!\w)`;
const COMMITMENT = buildPattern`\b(?:(?:i|we)(?:'ll| will| should)|let'?s|(?:can|could) you) ${TASK_VERB}\b`;
const PLAN = buildPattern`\b(?:${INTENTION}|${EVENT_NOUN}|${EVENT_VERB})\b`;
const TENSE_MARKER = buildPattern`\b(?:${PLANNING_VERB}|(${PAST_VERB}|(?<=\b(?:i|we|he|she|they|it) )\w+[^e\W]ed)|${INTENTION}|${OBLIGATION}|${DEADLINE}|${EVENT_VERB}|is|are|next|(?:^|to )${TASK_VERB}(?= ))(?!\w)`;
const REGULAR_PAST_BEFORE =
  /\b([a-z]{2,}[a-df-z]ed)(?: (?:up|down|off|out|in))? (?:at|on|around|from|until|by) $/;
const PLANNING = buildPattern`^${PLANNING_VERB}$`;
const STATEMENT_WORD = /\b(?:is|are|am|has|have|it|it's|i|i'm|he|she|they|there|you|can|of)\b/i;
const MEASURED_SUBJECT =
  /\b(?:look\w*|pric\w+|valu\w+|cost\w*|sells?|shares|stocks?|trad\w+|rates?|scores?|level|volume|ph|temp\w*|thermostat|capped|limit|aged?|stands?|stuck|peaks?|index|count\w*|number\w*|export|crop|mix|dilute|video|clip|podcast|episode|song|track|chorus|recording|marathon|\d+k|mile|record|best|ranges?|scale|increase|reduce|multiply|divide)\b/i;
const MAX_LABEL_WORD_COUNT = 4;

function hasTaskOrDeadline({ clause, textBefore }: PhraseContext): boolean {
  return (
    /\b(?:by|before|no later than) (?:the )?$/i.test(textBefore) ||
    [IMPERATIVE, OBLIGATION_OR_DEADLINE, COMMITMENT].some((pattern) => pattern.test(clause))
  );
}

function hasTaskOrPlan(context: PhraseContext): boolean {
  return hasTaskOrDeadline(context) || PLAN.test(context.clause);
}

/** A few words without a verb, as in "Pottery at 7". */
function isShortLabel(clause: string): boolean {
  const wordCount = clause.match(/\b(?!at\b|with\b)[a-z][a-z']*/gi)?.length ?? 0;
  return wordCount > 0 && wordCount <= MAX_LABEL_WORD_COUNT && !STATEMENT_WORD.test(clause);
}

/** "We met on Friday at 4pm". The verb nearest before the time decides, or else the first after it. */
function isPastEvent({ timeText, textBefore, clause }: PhraseContext): boolean {
  if (
    /\b(?:last|past) (?!\w+ (?:of|in) )/i.test(timeText) ||
    /\b(?:since|as of) $/i.test(textBefore)
  )
    return true;
  if (/\b(?:tomorrow|next|from now|\d{4})\b/i.test(timeText)) return false;
  const adjacentVerb = REGULAR_PAST_BEFORE.exec(textBefore)?.[1];
  if (
    adjacentVerb &&
    !PLANNING.test(adjacentVerb) &&
    !/\b(?:be|being|get|getting|is|are)\b/i.test(textBefore)
  )
    return true;
  const markers = findMatches(clause, TENSE_MARKER);
  const marker = markers.filter(({ index }) => index < textBefore.length).at(-1) ?? markers[0];
  return marker?.[1] !== undefined;
}

/** "I usually wake at 6am", "Open Mon-Fri 9am-5pm" */
function isHabitOrOpeningHours({ clause, components }: PhraseContext): boolean {
  if (/\b(?:usually|normally|typically|always|never|often|sometimes|tends? to)\b/i.test(clause))
    return true;
  const isOneDay = components.day && components.day.kind !== 'weekday';
  return (
    !isOneDay &&
    /\b(?:hours:?|(?:opening|office|business|quiet) (?:hours|times)\b.*|(?<!doors )open(?: from| until| till?)?)\W*$/i.test(
      clause,
    )
  );
}

/** "No class tomorrow at 9", "Friday 3pm is cancelled", "not at 3pm" */
function isNegated({ clause, textBefore }: PhraseContext): boolean {
  return (
    /\b(?:cancell?ed|called off|can(?:'?t|not) (?:make|do|come|attend)|(?:un|not )available)\b|^\W*no (?!later)/i.test(
      clause,
    ) || /\b(?:not|instead of|rather than) (?:at |on )?$/i.test(textBefore)
  );
}

/** "Today I learned about closures", "Review the notes from Monday" */
function isDayWithoutTask(context: PhraseContext): boolean {
  const { time, dayPart, instant } = context.components;
  if (time ?? dayPart ?? instant) return false;
  const isTopic = /\b(?:about|around|from|of|for|until|till?|after|re) $/i.test(context.textBefore);
  return isTopic ? !OBLIGATION_OR_DEADLINE.test(context.clause) : !hasTaskOrDeadline(context);
}

/** "The moon is bright tonight" */
function isDayPartWithoutPlan(context: PhraseContext): boolean {
  const { time, dayPart, day } = context.components;
  if (time || !dayPart) return false;
  return day ? !hasTaskOrPlan(context) : !hasTaskOrDeadline(context);
}

/** "Ready in 20 minutes", "How to cook rice in 10 minutes" */
function isDuration(context: PhraseContext): boolean {
  const { instant, day, time } = context.components;
  const isOffset = day ? day.kind === 'offset' && !time : instant !== undefined;
  if (!isOffset) return false;
  return (
    /\b(?:how to|can(?! you| we)|ready|learn|goal|\d+ ?(?:k|km|miles?))\b/i.test(context.clause) ||
    !hasTaskOrPlan(context)
  );
}

/** "5k time: 23:10", "pH is stable at 7": a number without am, pm or a day needs a reason to be a time. */
function isUnexplainedNumber(context: PhraseContext): boolean {
  const { components, clause, textBefore, timeText } = context;
  const { time, day, dayPart, repeat } = components;
  if (!time || time.notation === 'explicit' || (dayPart ?? repeat)) return false;
  if (day)
    return MEASURED_SUBJECT.test(clause) && time.notation === 'number' && !hasTaskOrPlan(context);
  if (MEASURED_SUBJECT.test(clause.replace(/video call/i, ''))) return true;
  if (
    time.notation === 'number' &&
    (/^(?:1[3-9]|2\d)$/.test(timeText) || /\b(?:from|after|until) $/i.test(textBefore))
  ) {
    return !PLAN.test(clause);
  }
  const isAgendaEntry =
    /\bat $/i.test(textBefore) || (time.notation === 'colon' && !/: $/.test(textBefore));
  return (
    !hasTaskOrPlan(context) && !(isAgendaEntry && time.minute % 5 === 0 && isShortLabel(clause))
  );
}

/** "Midnight in Paris", "High Noon" */
function isNoonOrMidnightInName(context: PhraseContext): boolean {
  return (
    /^(?:noon|midday|midnight)$/i.test(context.timeText) &&
    !/\b(?:at|by|before|around|until|till?|for|to|due) $/i.test(context.textBefore)
  );
}

const REJECTION_RULES = [
  isPastEvent,
  isHabitOrOpeningHours,
  isNegated,
  isDayWithoutTask,
  isDayPartWithoutPlan,
  isDuration,
  isUnexplainedNumber,
  isNoonOrMidnightInName,
];

/** Whether the clause shows that a real date or time calls for no reminder. */
export function isPhraseRejected(context: PhraseContext): boolean {
  return REJECTION_RULES.some((matchesRule) => matchesRule(context));
}
