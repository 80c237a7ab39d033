import type { EngineKind } from '../../domain/ai/engineChoice';
import { sanitizeText } from '../../domain/note/noteValidation';
import { removeCitationMarkers } from '../../domain/retrieval/citations';
import { formatPassage, type Passage } from '../../domain/retrieval/passageRanking';
import type { Unsubscribe } from '../../domain/utils/eventEmitter';
import type { AiDependencies } from './aiDependencies';
import type { EngineSelector } from './engineSelector';
import { wasDeletedOrMadePrivate } from './magicService';
import { retrievePassages } from './retrievePassages';
import { createRunList, type RunList, type RunState } from './runList';

interface TurnDetails {
  question: string;
  /** Empty until retrieval ends, and if nothing is relevant. */
  passages: Passage[];
  /** Null until an engine starts to answer. */
  engine: EngineKind | null;
}

export type ChatTurn = RunState & TurnDetails;

/** A conversation that is kept in memory only. Each run is one turn. */
export interface AskNotesService extends Pick<RunList<TurnDetails>, 'store' | 'stopRun'> {
  /** Resolves when the turn has ended, and never rejects. */
  askQuestion(question: string, requestedEngine: EngineKind): Promise<void>;
  retryTurn(turn: ChatTurn, requestedEngine: EngineKind): Promise<void>;
  clearTurns(): void;
  /** Removes the turns that used a note when it becomes private or is deleted forever. */
  start(): Unsubscribe;
}

const HISTORY_TURN_COUNT = 3;

export function createAskNotesService(
  { notes, database, adapters }: AiDependencies,
  selectEngine: EngineSelector,
): AskNotesService {
  const { store, addRun, stopRun, removeRuns } = createRunList<TurnDetails>(adapters);

  function askQuestion(input: string, requestedEngine: EngineKind): Promise<void> {
    const question = sanitizeText(input);
    const earlierTurns = store.getState().runs;
    return addRun({ question, passages: [], engine: null }, async (listener, updateDetails) => {
      listener.onStep('Searching your notes…');
      const passages = await retrievePassages(
        database,
        question,
        earlierTurns.map((turn) => turn.question),
      );
      if (passages.length === 0) return;
      updateDetails({ passages });

      const hasDeviceModel = await adapters.ai.textModel.isAvailable();
      // The search index has no text of a private note.
      const engine = await selectEngine({ requestedEngine, hasDeviceModel, isPrivate: false });
      updateDetails({ engine: engine.kind });
      listener.onStep('Answering…');
      // What was asked and answered on the device is never sent to the cloud.
      const history = earlierTurns
        .filter((turn) => turn.status === 'done' && turn.engine === engine.kind)
        .slice(-HISTORY_TURN_COUNT)
        .map((turn) => ({ question: turn.question, answer: removeCitationMarkers(turn.text) }));
      listener.onText(
        await engine.answerFromPassages(
          passages.map(formatPassage),
          { question, history },
          listener,
        ),
      );
    });
  }

  return {
    store,
    stopRun,
    askQuestion,
    retryTurn({ id, question }, requestedEngine) {
      removeRuns((turn) => turn.id === id);
      return askQuestion(question, requestedEngine);
    },
    clearTurns: () => removeRuns(() => true),
    start: () =>
      notes.subscribe((changes) => {
        // A later answer can repeat the note's text from the history.
        let isAfterAffectedTurn = false;
        removeRuns(
          ({ passages }) =>
            (isAfterAffectedTurn ||= passages.some(({ noteId }) =>
              wasDeletedOrMadePrivate(noteId, changes),
            )),
        );
      }),
  };
}
