import type { TextSpan, TimeComponents, TimeExpression } from './timeExpression';
import { buildPattern, RANGE_CONNECTOR, RESCHEDULING_VERB } from './timeVocabulary';

/** The expressions that describe one task or event. */
export interface ExpressionGroup extends TextSpan {
  spans: TextSpan[];
  /** One entry per reminder: "Monday and Thursday at 6pm" has two. */
  times: TimeComponents[];
}

const RANGE_OR_ALTERNATIVE = buildPattern`^ ?(?:${RANGE_CONNECTOR}|or) ?(?:at |on |the )?$`;
const LIST_CONNECTOR = /^(?:[\s,&/+]|\b(?:and|at|on)\b)+$/i;
const RESCHEDULING = buildPattern`\b${RESCHEDULING_VERB}\b`;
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

interface AdjacentGroups {
  first: TimeComponents[];
  second: TimeComponents[];
  textBefore: string;
  textBetween: string;
}

/** Returns the times of the joined group, or null if the groups stay separate. */
type GroupJoiner = (groups: AdjacentGroups) => TimeComponents[] | null;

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
      joinTimes({
        first: previous.times,
        second: group.times,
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
function joinRangeOrList({
  first,
  second,
  textBefore,
  textBetween,
}: AdjacentGroups): TimeComponents[] | null {
  const firstTimes = first.map((components) => completeComponents(components, second[0]));
  const secondTimes = second.map((components) => completeComponents(components, first.at(-1)));
  const isRange =
    RANGE_OR_ALTERNATIVE.test(textBetween) ||
    (/between $/i.test(textBefore) && textBetween === ' and ');
  if (isRange)
    return RESCHEDULING.test(textBefore) && /to/i.test(textBetween) ? secondTimes : firstTimes;
  return LIST_CONNECTOR.test(textBetween) ? [...firstTimes, ...secondTimes] : null;
}

/** "Friday dinner with Sam at 7", but not "Essay due Friday, call Sam at 7". */
function joinDayAndTime({
  first,
  second,
  textBefore,
  textBetween,
}: AdjacentGroups): TimeComponents[] | null {
  const isOpeningDay = /^\W*(?:on )?$/i.test(textBefore);
  const isSameClause =
    !NEW_CLAUSE.test(isOpeningDay ? textBetween.slice(1) : textBetween) ||
    DETAIL_CLAUSE.test(textBetween) ||
    /, (?:at )?$/.test(textBetween);
  const hasConflict =
    [...first, ...second].some(({ instant }) => instant) ||
    (['day', 'time', 'dayPart', 'repeat'] as const).some((name) =>
      [first, second].every((times) => times.some((components) => components[name])),
    );
  if (!isSameClause || hasConflict) return null;
  return first.flatMap((firstTime) =>
    second.map((secondTime) => completeComponents(secondTime, firstTime)),
  );
}

/** Takes what `components` lacks from `neighbour`. A time on its own day takes no day part. */
function completeComponents(
  components: TimeComponents,
  neighbour: TimeComponents = {},
): TimeComponents {
  const { day, time, dayPart, repeat, instant } = components;
  return {
    instant,
    day: day ?? neighbour.day,
    repeat: repeat ?? neighbour.repeat,
    time: time ?? (dayPart && neighbour.day ? undefined : neighbour.time),
    dayPart: dayPart ?? (day && time ? undefined : neighbour.dayPart),
  };
}
