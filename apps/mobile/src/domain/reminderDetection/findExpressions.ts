import { findChronoTokens } from './chronoTokens';
import { findSupplementaryTokens } from './supplementaryTokens';
import type { DetectionOptions, TimeComponents, TimeExpression } from './timeExpression';
import { isTokenRejected } from './tokenRules';

const TOKEN_CONTEXT_LENGTH = 60;
const TOKEN_CONNECTOR =
  /^(?:[\s,:()-]|\b(?:at|on|in|the|of|from|by|for|around|about|circa|before|after|early|late|mid|starting|sharp)\b)*$/i;

/** Returns the expressions of a normalized sentence, in order. */
export function findExpressions(text: string, options: DetectionOptions): TimeExpression[] {
  const expressions: TimeExpression[] = [];
  for (const token of findTokens(text, options)) {
    const previous = expressions.at(-1);
    const components =
      previous && TOKEN_CONNECTOR.test(text.slice(previous.endIndex, token.startIndex))
        ? combineComponents(previous.components, token.components)
        : null;
    if (previous && components) Object.assign(previous, { components, endIndex: token.endIndex });
    else expressions.push({ ...token });
  }
  return expressions;
}

/** Of overlapping tokens, the leftmost wins, then the longest. */
function findTokens(text: string, options: DetectionOptions): TimeExpression[] {
  const candidates = [
    ...findChronoTokens(text, options),
    ...findSupplementaryTokens(text, options.now),
  ]
    .filter(
      ({ components, startIndex, endIndex }) =>
        !isTokenRejected({
          components,
          text: text.slice(startIndex, endIndex),
          textBefore: text.slice(Math.max(0, startIndex - TOKEN_CONTEXT_LENGTH), startIndex),
          textAfter: text.slice(endIndex, endIndex + TOKEN_CONTEXT_LENGTH),
        }),
    )
    .sort(
      (first, second) => first.startIndex - second.startIndex || second.endIndex - first.endIndex,
    );
  const tokens: TimeExpression[] = [];
  for (const candidate of candidates) {
    if (candidate.startIndex >= (tokens.at(-1)?.endIndex ?? 0)) tokens.push(candidate);
  }
  return tokens;
}

/** Returns null if both name the same component, except for one day named twice: "Friday 15 March". */
function combineComponents(first: TimeComponents, second: TimeComponents): TimeComponents | null {
  if (first.instant || second.instant || (first.time && second.time)) return null;
  if (first.dayPart && second.dayPart && first.dayPart !== second.dayPart) return null;
  if (!first.day || !second.day) return { ...first, ...second };
  const isDateOfDayName =
    [first.day, second.day].filter(({ kind }) => kind === 'calendar').length === 1;
  if (first.day.kind === second.day.kind || (first.time && !isDateOfDayName)) return null;
  const day =
    second.day.kind === 'calendar' || first.day.kind === 'weekday' ? second.day : first.day;
  return { ...first, ...second, day };
}
