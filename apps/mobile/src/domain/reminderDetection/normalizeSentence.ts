import { NOTATION_RULES, type RewriteRule, SPELLING_RULES } from './rewriteRules';
import { SPOKEN_NUMBER_RULES } from './spokenNumberRules';
import { findMatches } from './timeVocabulary';

export interface NormalizedSentence {
  typedText: string;
  text: string;
  /** For each character of `text`, its index in `typedText`. */
  sourceIndexes: number[];
}

const REWRITE_RULES = [SPELLING_RULES, SPOKEN_NUMBER_RULES, NOTATION_RULES].flatMap((rules) =>
  Object.values(rules),
);

/** Rewrites a sentence in the notation that chrono-node reads. */
export function normalizeSentence(text: string): NormalizedSentence {
  const sourceIndexes = Array.from({ length: text.length }, (_, index) => index);
  return REWRITE_RULES.reduce(applyRewriteRule, { typedText: text, text, sourceIndexes });
}

/** Returns what the user typed between two indexes of the normalized text. */
export function sliceTypedText(
  { typedText, sourceIndexes }: NormalizedSentence,
  startIndex: number,
  endIndex: number,
): string {
  return typedText.slice(sourceIndexes[startIndex] ?? typedText.length, sourceIndexes[endIndex]);
}

function applyRewriteRule(sentence: NormalizedSentence, rule: RewriteRule): NormalizedSentence {
  // From right to left, a replacement leaves the indexes of the remaining matches valid.
  return findMatches(sentence.text, rule.pattern).reduceRight(({ text, sourceIndexes }, match) => {
    const replacement = rule.getReplacement(...match.slice(1).map((group) => group ?? ''));
    const endIndex = match.index + match[0].length;
    const matchIndexes = sourceIndexes.slice(match.index, endIndex);
    return {
      typedText: sentence.typedText,
      text: text.slice(0, match.index) + replacement + text.slice(endIndex),
      sourceIndexes: [
        ...sourceIndexes.slice(0, match.index),
        ...replacement.split('').map((_, index) => matchIndexes[index] ?? matchIndexes.at(-1) ?? 0),
        ...sourceIndexes.slice(endIndex),
      ],
    };
  }, sentence);
}
