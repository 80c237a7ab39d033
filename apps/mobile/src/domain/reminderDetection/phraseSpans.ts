import type { ExpressionGroup } from './groupExpressions';
import { type NormalizedSentence, sliceTypedText } from './normalizeSentence';
import type { TextSpan } from './timeExpression';
import { findMatches } from './timeVocabulary';

const SEGMENT_SEPARATOR = /[,;|](?: (?:and|but|then)\b)*| (?:and then|and|but|then|[&/-])(?= )/i;
const CLAUSE_SEPARATOR =
  /[,;(]| - |\b(?:but|because|so|who|which|what(?! about)|although|while|when|if)\b/i;
const SOURCE_CONTEXT_LENGTH = 70;

/** Divides a sentence between its groups, at the last separator before each group. */
export function findSegments(
  text: string,
  groups: ExpressionGroup[],
): { group: ExpressionGroup; segment: TextSpan }[] {
  const separators = groups.slice(1).map((group, index): TextSpan => {
    const gapIndex = groups[index]?.endIndex ?? 0;
    const matches = findMatches(text.slice(gapIndex, group.startIndex), SEGMENT_SEPARATOR);
    const match =
      matches.filter(([separator]) => !separator.startsWith(' ')).at(-1) ?? matches.at(-1);
    const startIndex = gapIndex + (match?.index ?? 0);
    return { startIndex, endIndex: startIndex + (match?.[0].length ?? 0) };
  });
  return groups.map((group, index) => ({
    group,
    segment: {
      startIndex: separators[index - 1]?.endIndex ?? 0,
      endIndex: separators[index]?.startIndex ?? text.length,
    },
  }));
}

/** Returns the clause around `group`, or all of `segment` if the group stands alone: "Friday, call Sam". */
export function findClause(text: string, group: ExpressionGroup, segment: TextSpan): TextSpan {
  const opening = findMatches(
    text.slice(segment.startIndex, group.startIndex),
    CLAUSE_SEPARATOR,
  ).at(-1);
  const closing = CLAUSE_SEPARATOR.exec(text.slice(group.endIndex, segment.endIndex));
  const clause = {
    startIndex: segment.startIndex + (opening ? opening.index + opening[0].length : 0),
    endIndex: closing ? group.endIndex + closing.index : segment.endIndex,
  };
  const hasOtherWords = /\b(?!(?:at|on|in|the)\b)[a-z]/i.test(
    removeSpans(text, clause, group.spans),
  );
  return hasOtherWords ? clause : segment;
}

/** Returns the text of `outerSpan` without `spans`, which must be in order and inside it. */
export function removeSpans(text: string, outerSpan: TextSpan, spans: TextSpan[]): string {
  return [outerSpan.startIndex, ...spans.map((span) => span.endIndex)]
    .map((startIndex, index) =>
      text.slice(startIndex, spans[index]?.startIndex ?? outerSpan.endIndex),
    )
    .join('');
}

/** Returns `segment` as the user typed it, cut at white space to the words near `group`. */
export function getSourceText(
  sentence: NormalizedSentence,
  segment: TextSpan,
  group: TextSpan,
): string {
  const textBefore = sliceTypedText(sentence, segment.startIndex, group.startIndex);
  const textAfter = sliceTypedText(sentence, group.endIndex, segment.endIndex);
  return [
    textBefore.length > SOURCE_CONTEXT_LENGTH
      ? textBefore.slice(-SOURCE_CONTEXT_LENGTH).replace(/^\S*/, '')
      : textBefore,
    sliceTypedText(sentence, group.startIndex, group.endIndex),
    textAfter.length > SOURCE_CONTEXT_LENGTH
      ? textAfter.slice(0, SOURCE_CONTEXT_LENGTH).replace(/\S*$/, '')
      : textAfter,
  ]
    .join('')
    .replace(/^[\s•*-]+|[\s.,;:]+$/g, '');
}
