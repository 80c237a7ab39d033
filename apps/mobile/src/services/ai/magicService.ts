import type { NoteChange } from '../../domain/note/noteChange';
import type { Unsubscribe } from '../../domain/utils/eventEmitter';
import type { AiDependencies } from './aiDependencies';
import type { MagicRequest, MagicTaskRunner } from './magicTasks';
import { createRunList, type RunList, type RunState } from './runList';

export type MagicRun = RunState & MagicRequest;

/**
 * Keeps at most one run per note and kind of task. A run continues after its sheet closes, and one
 * that succeeds leaves the store, because the note then has its result.
 */
export interface MagicService extends Pick<RunList<MagicRequest>, 'store' | 'stopRun'> {
  /** Resolves when the run has ended, and never rejects. */
  startRun(request: MagicRequest): Promise<void>;
  /** Removes the note's failed and stopped runs. */
  clearEndedRuns(noteId: string): void;
  /** Aborts the runs of a note when it becomes private or is deleted forever. */
  start(): Unsubscribe;
}

export function createMagicService(
  { notes, adapters }: AiDependencies,
  runTask: MagicTaskRunner,
): MagicService {
  const { store, addRun, stopRun, removeRuns } = createRunList<MagicRequest>(adapters);
  return {
    store,
    stopRun,
    async startRun(request) {
      removeRuns((run) => run.noteId === request.noteId && run.task.kind === request.task.kind);
      await addRun(request, (listener) => runTask(request, listener));
      removeRuns((run) => run.status === 'done');
    },
    clearEndedRuns: (noteId) =>
      removeRuns((run) => run.noteId === noteId && run.status !== 'running'),
    start: () =>
      notes.subscribe((changes) =>
        removeRuns((run) => wasDeletedOrMadePrivate(run.noteId, changes)),
      ),
  };
}

export function wasDeletedOrMadePrivate(noteId: string, changes: NoteChange[]): boolean {
  return changes.some(
    ({ noteId: changedId, previous, next }) =>
      changedId === noteId && (next === null || (next.isPrivate && !previous?.isPrivate)),
  );
}
