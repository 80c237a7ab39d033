import type { TextSpan, TimeComponents, TimeExpression } from './timeExpression';
import { buildPattern, RANGE_CONNECTOR } from './timeVocabulary';

/** The expressions that describe one task or event. */
export interface ExpressionGroup extends TextSpan {
  spans: TextSpan[];
  /** One entry per reminder: "Monday and Thursday at 6pm" has two. */
  times: TimeComponents[];
}

const RANGE_OR_ALTERNATIVE = buildPattern`^ ?(?:${RANGE_CONNECTOR}|or) ?(?:at |on |the )?$`;
const LIST_CONNECTOR = /^(?:[\s,&/+]|\b(?:and|at|on)\b)+$/i;
const RESCHEDULING_VERB = /\b(?:mov|push|reschedul|chang|postpon|shift|switch)(?:e|ed|ing)?\b/i;
const NEW_CLAUSE = /[;,]|\b(?:and|but|then|so)\b/i;
const DETAIL_CLAUSE =
  /^\W*(?:\w+ ){0,2}?(?:starts?|starting|begins?|leaves?|departs?|opens?|kick-?off|time)\W+(?:at |from )?$/i;

export function groupExpressions(text: string, expressions: TimeExpression[]): ExpressionGroup[] {
  const groups = expressions.map(({ components, ...span }) => ({
    ...span,
    spans: [span],
    times: [components],
  }));
  return joinGroups(text, joinGroups(text, groups, joinRangeOrList), joinDayAndTime);
}

type GroupJoiner = (
  first: TimeComponents[],
  second: TimeComponents[],
  context: { textBefore: string; textBetween: string },
) => TimeComponents[] | null;

function joinGroups(
  text: string,
  groups: ExpressionGroup[],
  joinTimes: GroupJoiner,
): ExpressionGroup[] {
  const joinedGroups: ExpressionGroup[] = [];
  for (const group of groups) {
    const previous = joinedGroups.at(-1);
    const times =
      previous &&
      joinTimes(previous.times, group.times, {
        textBefore: text.slice(0, previous.startIndex),
        textBetween: text.slice(previous.endIndex, group.startIndex),
      });
    if (previous && times) {
      Object.assign(previous, {
        times,
        spans: [...previous.spans, ...group.spans],
        endIndex: group.endIndex,
      });
    } else {
      joinedGroups.push({ ...group });
    }
  }
  return joinedGroups;
}

/** A range uses its start, "moved from … to …" its end, and a list all of its items. */
const joinRangeOrList: GroupJoiner = (first, second, { textBefore, textBetween }) => {
  const firstTimes = first.map((components) => completeComponents(components, second[0]));
  const secondTimes = second.map((components) => completeComponents(components, first.at(-1)));
  if (
    RANGE_OR_ALTERNATIVE.test(textBetween) ||
    (/between $/i.test(textBefore) && textBetween === ' and ')
  ) {
    return RESCHEDULING_VERB.test(textBefore) && /to/i.test(textBetween) ? secondTimes : firstTimes;
  }
  return LIST_CONNECTOR.test(textBetween) ? [...firstTimes, ...secondTimes] : null;
};

/** "Friday dinner with Sam at 7", but not "Essay due Friday, call Sam at 7". */
const joinDayAndTime: GroupJoiner = (first, second, { textBefore, textBetween }) => {
  const isOpeningDay = /^\W*(?:on )?$/i.test(textBefore) && !NEW_CLAUSE.test(textBetween.slice(1));
  const isSameClause =
    isOpeningDay ||
    !NEW_CLAUSE.test(textBetween) ||
    DETAIL_CLAUSE.test(textBetween) ||
    /, $/.test(textBetween);
  const allTimes = [...first, ...second];
  const isNamedTwice = (name: keyof TimeComponents): boolean =>
    [first, second].every((times) => times.some((components) => components[name]));
  if (
    !isSameClause ||
    isNamedTwice('day') ||
    isNamedTwice('time') ||
    allTimes.some(({ instant }) => instant)
  ) {
    return null;
  }
  return first.flatMap((firstTime) =>
    second.map((secondTime) => ({ ...firstTime, ...secondTime })),
  );
};

/** Takes the components that `components` lacks from an adjacent list item. */
function completeComponents(
  components: TimeComponents,
  neighbour: TimeComponents = {},
): TimeComponents {
  const { day, repeat, time, dayPart } = neighbour;
  const hasOwnTime = components.dayPart ?? (components.day && components.time);
  return { day, repeat, ...(!hasOwnTime && { time, dayPart }), ...components };
}
