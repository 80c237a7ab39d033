export type TermTier = 'decisive' | 'specific' | 'typical' | 'weak';

/**
 * Each list holds lower-case English terms, separated by white space. An underscore joins the two
 * words of a phrase. Plurals and regular verb forms match without being listed.
 */
export interface TopicVocabulary {
  /** Names that a user's own tag for this topic may have. */
  aliases: string[];
  /** Terms that name the topic when they are the whole title, such as "Story" or "Weight". */
  headings: string;
  /** Terms that say what kind of note it is, such as "recipe" or "itinerary". */
  decisive: string;
  /** Names and jargon that have one meaning, such as dishes, drugs and destinations. */
  specific: string;
  /** Terms that usually belong to the topic. */
  typical: string;
  /** Terms that have other common meanings. */
  weak: string;
  /** Notation and phrasing. A pattern counts once, as a term of its tier, and has no `g` flag. */
  patterns: [tier: TermTier, pattern: RegExp][];
}
