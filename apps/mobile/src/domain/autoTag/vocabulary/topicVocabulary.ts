/**
 * Each list holds lower-case English terms, separated by white space. An underscore joins the two
 * words of a phrase. Plurals and regular verb forms match without being listed.
 */
export interface TopicVocabulary {
  /** Names that a user's own tag for this topic may have. */
  aliases: string[];
  /** Terms that settle the topic of a short note alone. */
  decisive: string;
  /** Terms that usually belong to the topic. */
  typical: string;
  /** Terms that have other common meanings. */
  weak: string;
  /** Notation that is typical of the topic, such as quantities. It must have the `g` flag. */
  pattern: RegExp;
}
