import {
  hasObligation,
  hasPlan,
  hasTaskOrDeadline,
  hasTaskOrPlan,
  isPastTense,
  isShortLabel,
  type PhraseContext,
} from './clauseIntent';
import { GENERAL_TRUTH_VERB } from './intentVocabulary';
import { buildPattern, joinAlternatives, MONTH } from './timeVocabulary';

const MEASURED_QUANTITY = joinAlternatives(String.raw`
  pric\w+, valu\w+, cost\w*, sells?, shares, trad\w+, rate[sd]?, scores?, level, volume, ph, temp,
  temperature, thermostat, (?:set|preheat|keep) (?:the )?(?:oven|heating|dial), capped, limit, aged?,
  stands?, stuck, peaks?, index, counts?, numbers?, export, crop, mix, dilute, marathon, \d+k, mile,
  best, ranges?, scale, increased?, reduced?, multipl\w+, divided?, followed`);
const OTHER_DAY_REFERENCE = joinAlternatives(String.raw`
  (?:next|last) (?:week|month|year|term), in (?:${MONTH}), (?:${MONTH}) \d+, \d+[/.-]\d\d?[/.-]\d+,
  on (?:my|his|her|\w+'s) birthday, (?:\w+'s|labou?r|memorial|election|pay) ?day, on day \d+`);
const OPINION = joinAlternatives(`
  good, great, nice, lovely, beautiful, amazing, fun, best, bad, awful, terrible, worst, long, busy,
  quiet, tired, happy, sad, cold, hot, warm, wet, rain\\w*, snow\\w*, frost\\w*, windy, sunny, cloudy`);

const PAST_MODIFIER = /\b(?:last|past) (?!\w+ (?:of|in) )/i;
const FUTURE_MODIFIER = /\b(?:tomorrow|next|from now|\d{4})\b/i;
const FREQUENCY_ADVERB =
  /\b(?:usually|normally|typically|always|never|often|sometimes|tends? to)\b/i;
const OPENING_HOURS =
  /\b(?:hours:|is served|(?:opening|office|business|store|shop|working|visiting|quiet) (?:hours|times)\b|(?<!doors )open(?: from| until| till?)?\W*$)/i;
const TIMETABLE_VERB = /\b(?:opens|closes|closed|runs|operates)\b/i;
const CANCELLATION =
  /\b(?:cancell?ed|called off|can(?:'?t|not) (?:make|do|come|attend)|(?:un|not )available)\b|^\W*no (?!later)/i;
const UNRESOLVED_DAY = buildPattern`\b${OTHER_DAY_REFERENCE}\b`;
const REMARK = buildPattern`^\W*(?:(?:what )?an? |so |very |really )?${OPINION}\b`;
const CAPABILITY = /\b(?:how to|can(?! you| we)|ready|done|learn|goal|\d+ ?(?:k|km|miles?))\b/i;
const MEASUREMENT = buildPattern`\b${MEASURED_QUANTITY}\b`;
const GENERAL_TRUTH = buildPattern`\b${GENERAL_TRUTH_VERB} (?!out |off )(?:\w+ )?(?:at |around )?$`;
const RECORD_HEADING = /\b(?:notes|minutes|diary|journal|log)\W*$/i;
const MEDIA_POSITION =
  /\b(?:video(?! call)|clip|podcast|episode|song|track|chorus|intro|outro|recording)\b/i;

/** "We met on Friday at 4pm", but not "Bought tickets for Friday at 4pm" */
function isPastEvent(context: PhraseContext): boolean {
  const { timeText, textBefore, components } = context;
  if (PAST_MODIFIER.test(timeText) || /\b(?:since|as of) $/i.test(textBefore)) return true;
  const isBooking = components.day !== undefined && /\bfor $/i.test(textBefore);
  return !FUTURE_MODIFIER.test(timeText) && !isBooking && isPastTense(context);
}

/** "I usually wake at 6am", "Open Mon-Fri 9am-5pm" */
function isHabitOrOpeningHours({ clause, components: { day, repeat } }: PhraseContext): boolean {
  if (FREQUENCY_ADVERB.test(clause) || (repeat && TIMETABLE_VERB.test(clause))) return true;
  return (!day || day.kind === 'weekday') && OPENING_HOURS.test(clause);
}

/** "Cortisol peaks at 8am", "Glue dries in 2 hours" */
function isGeneralTruth(context: PhraseContext): boolean {
  const { day } = context.components;
  const hasNamedDay = day !== undefined && day.kind !== 'offset';
  return !hasNamedDay && GENERAL_TRUTH.test(context.textBefore) && !hasTaskOrPlan(context);
}

/** "Meeting notes 12 Jan 10:00", "[10:32] Sam: hello" */
function isRecordTimestamp(context: PhraseContext): boolean {
  const { components, textBefore, textAfter } = context;
  if (textBefore === '[') return /^\] [^:]+: /.test(textAfter);
  return (
    components.day?.kind === 'calendar' &&
    RECORD_HEADING.test(textBefore) &&
    !hasTaskOrDeadline(context)
  );
}

/** "No class tomorrow at 9", "Friday 3pm is cancelled", "not at 3pm" */
function isNegated({ clause, textBefore }: PhraseContext): boolean {
  return (
    CANCELLATION.test(clause) || /\b(?:not|instead of|rather than) (?:at |on )?$/i.test(textBefore)
  );
}

/** "Lunch on Mother's Day at 1pm", "Next month at 3pm": the time is not today's. */
function hasUnresolvedDay({ clause, components: { day, instant } }: PhraseContext): boolean {
  return !day && !instant && UNRESOLVED_DAY.test(clause);
}

/** "the Sunday Times", "Saturday Night Fever", "The 5am Club" */
function isPartOfTitle({ components, textBefore, textAfter }: PhraseContext): boolean {
  if (!/^ [A-Z][a-z]/.test(textAfter) || /\bon $/i.test(textBefore)) return false;
  if (components.time) return /\bthe $/i.test(textBefore);
  return textBefore !== '' || components.dayPart !== undefined;
}

/** "The 5am club is overrated", but not "Catch the 5pm train" */
function isTimeAsAdjective(context: PhraseContext): boolean {
  const { components, textBefore, textAfter } = context;
  const precedesNoun = /\b(?:the|an?|my|that) $/i.test(textBefore) && /^ [a-z]/.test(textAfter);
  return precedesNoun && !components.day && !components.repeat && !hasTaskOrPlan(context);
}

/** "Great game tonight", "Cold tomorrow morning" */
function isRemark({ clause, components }: PhraseContext): boolean {
  return !components.time && REMARK.test(clause) && !hasObligation(clause);
}

/** "Today I learned about closures", "Review the notes from Monday" */
function isDayWithoutTask(context: PhraseContext): boolean {
  const { time, dayPart, instant } = context.components;
  if (time ?? dayPart ?? instant) return false;
  const isTopic = /\b(?:about|around|from|of|for|until|till?|after|re) $/i.test(context.textBefore);
  return isTopic ? !hasObligation(context.clause) : !hasTaskOrDeadline(context);
}

/** "The moon is bright tonight" */
function isDayPartWithoutPlan(context: PhraseContext): boolean {
  const { time, dayPart, day } = context.components;
  if (time || !dayPart) return false;
  return day
    ? !hasTaskOrPlan(context) && !isShortLabel(context.clause)
    : !hasTaskOrDeadline(context);
}

/** "Ready in 20 minutes", "How to cook rice in 10 minutes" */
function isDuration(context: PhraseContext): boolean {
  const { clause, components } = context;
  const { instant, day, time } = components;
  const isOffset = day ? day.kind === 'offset' && !time : instant !== undefined;
  return isOffset && (CAPABILITY.test(clause) || !(hasTaskOrPlan(context) || isShortLabel(clause)));
}

/** "5k time: 23:10", "pH is stable at 7": a number without am, pm or a day needs a reason to be a time. */
function isUnexplainedNumber(context: PhraseContext): boolean {
  const { components, clause, textBefore, timeText } = context;
  const { time, day, dayPart, repeat } = components;
  if (!time || time.notation === 'explicit' || (dayPart ?? repeat)) return false;
  const hasColon = time.notation === 'colon';
  if (day) return !hasColon && MEASUREMENT.test(clause) && !hasTaskOrPlan(context);
  if (MEASUREMENT.test(clause) || (hasColon && MEDIA_POSITION.test(clause))) return true;
  const isUnusualHour =
    /^(?:1[3-9]|2\d)$/.test(timeText) || /\b(?:from|after|until|look\w* at) $/i.test(textBefore);
  if (!hasColon && isUnusualHour) return !hasPlan(clause);
  // In "divided by 2", "by" marks no deadline.
  if (!hasColon && /\bby $/i.test(textBefore) && !isShortLabel(clause)) {
    return !hasTaskOrPlan({ ...context, textBefore: '' });
  }
  const isAgendaEntry = /\bat $/i.test(textBefore) || (hasColon && !textBefore.endsWith(': '));
  return (
    !hasTaskOrPlan(context) && !(isAgendaEntry && time.minute % 5 === 0 && isShortLabel(clause))
  );
}

/** "Midnight in Paris", "Watch High Noon" */
function isNoonOrMidnightInName({ timeText, textBefore, clause }: PhraseContext): boolean {
  const followsPreposition = /\b(?:at|by|before|around|until|till?|for|to|due) $/i.test(textBefore);
  return (
    /^(?:noon|midday|midnight)$/i.test(timeText) &&
    !followsPreposition &&
    !(hasPlan(clause) && /^[a-z]/.test(timeText))
  );
}

const REJECTION_RULES = [
  isPastEvent,
  isHabitOrOpeningHours,
  isGeneralTruth,
  isRecordTimestamp,
  isNegated,
  hasUnresolvedDay,
  isPartOfTitle,
  isTimeAsAdjective,
  isRemark,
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
