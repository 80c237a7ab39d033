import {
  selectIndexedNotes,
  selectLatestNotes,
  selectPrefixMatches,
} from '../../database/ai/retrievalQueries';
import type { Connection, Database } from '../../database/database';
import { selectNoteCount } from '../../database/notes/noteQueries';
import {
  getOpeningPassages,
  getRarityWeight,
  type IndexedNote,
  type Passage,
  rankPassages,
  TITLE_MATCH_BONUS,
} from '../../domain/retrieval/passageRanking';
import {
  isAboutRecentNotes,
  parseConversationTerms,
  type QuestionTerm,
} from '../../domain/retrieval/questionTerms';

/** The index ranks whole notes; only this many are then read and split into passages. */
const CANDIDATE_COUNT = 40;
const RECENT_NOTE_COUNT = 5;

/** Returns the passages that are relevant to `question`, best first. `earlierQuestions` is ordered oldest first. */
export async function retrievePassages(
  database: Database,
  question: string,
  earlierQuestions: string[] = [],
): Promise<Passage[]> {
  if (isAboutRecentNotes(question)) {
    return getOpeningPassages(
      await database.read((connection) => selectLatestNotes(connection, RECENT_NOTE_COUNT)),
    );
  }
  const terms = parseConversationTerms(question, earlierQuestions);
  const candidates = await database.read((connection) => findCandidates(connection, terms));
  return rankPassages(candidates.notes, candidates.weightedTerms);
}

async function findCandidates(
  connection: Connection,
  terms: QuestionTerm[],
): Promise<{ notes: IndexedNote[]; weightedTerms: QuestionTerm[] }> {
  // Generic terms match too many notes to be worth a search, unless the question has no others.
  const searchTerms = terms.every((term) => term.isGeneric)
    ? terms
    : terms.filter((term) => !term.isGeneric);
  const weightedTerms = terms.filter((term) => !searchTerms.includes(term));
  const noteCount = await selectNoteCount(connection, {});
  const scoresByRowId = new Map<number, number>();
  for (const term of searchTerms) {
    const matches = await findTermMatches(connection, term);
    const weight = term.weight * getRarityWeight(matches.size, noteCount);
    weightedTerms.push({ ...term, weight });
    for (const [rowId, matchWeight] of matches) {
      scoresByRowId.set(rowId, (scoresByRowId.get(rowId) ?? 0) + weight * matchWeight);
    }
  }
  const rowIds = [...scoresByRowId]
    .map(([rowId, score]) => ({ rowId, score }))
    .sort((first, second) => second.score - first.score || second.rowId - first.rowId)
    .slice(0, CANDIDATE_COUNT)
    .map(({ rowId }) => rowId);
  return { notes: await selectIndexedNotes(connection, rowIds), weightedTerms };
}

/** Maps the row id of each note that has a form of `term` to the weight of its best match. */
async function findTermMatches(
  connection: Connection,
  term: QuestionTerm,
): Promise<Map<number, number>> {
  const matches = new Map<number, number>();
  for (const form of term.forms) {
    for (const [rowId, titleMatchCount] of await selectPrefixMatches(connection, form.prefix)) {
      const weight = form.weight * (1 + titleMatchCount * TITLE_MATCH_BONUS);
      matches.set(rowId, Math.max(weight, matches.get(rowId) ?? 0));
    }
  }
  return matches;
}
