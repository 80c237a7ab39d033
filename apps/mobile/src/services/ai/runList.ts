import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AiStreamListener } from '../../api/aiRequests';
import type { CoreAdapters } from '../../platform/coreAdapters';
import { type AiFailure, describeFailure, reportUnexpectedError } from './aiFailure';

export interface RunState {
  id: string;
  status: 'running' | 'done' | 'stopped' | 'failed';
  /** What the run is doing, in the user's words. */
  stepLabel: string;
  /** From 0 to 1. It stays 0 for a step that reports none. */
  progress: number;
  /** The output so far. */
  text: string;
  failure: AiFailure | null;
}

export interface RunListener extends AiStreamListener {
  onStep(stepLabel: string): void;
}

type RunTask<Details> = (
  listener: RunListener,
  updateDetails: (changes: Partial<Details>) => void,
) => Promise<void>;

/** The observable state of AI requests. `Details` is what a feature keeps beside each `RunState`. */
export interface RunList<Details> {
  store: StoreApi<{ runs: (RunState & Details)[] }>;
  /** Resolves when `task` has ended, and never rejects. */
  addRun(details: Details, task: RunTask<Details>): Promise<void>;
  stopRun(runId: string): void;
  /** Also aborts the runs that it removes. */
  removeRuns(shouldRemove: (run: RunState & Details) => boolean): void;
}

export function createRunList<Details>({
  generateId,
  reportError,
}: CoreAdapters): RunList<Details> {
  const store: RunList<Details>['store'] = createStore(() => ({
    runs: [] as (RunState & Details)[],
  }));
  /** Has an entry only while its run is in progress, so that late output is dropped. */
  const controllers = new Map<string, AbortController>();

  function updateRun(runId: string, changes: Partial<RunState> | Partial<Details>): void {
    if (!controllers.has(runId)) return;
    store.setState(({ runs }) => ({
      runs: runs.map((run) => (run.id === runId ? { ...run, ...changes } : run)),
    }));
  }

  function stopRun(runId: string): void {
    updateRun(runId, { status: 'stopped' });
    controllers.get(runId)?.abort();
    controllers.delete(runId);
  }

  return {
    store,
    stopRun,

    async addRun(details, task) {
      const id = generateId();
      const controller = new AbortController();
      controllers.set(id, controller);
      const state: RunState = {
        id,
        status: 'running',
        stepLabel: 'Starting…',
        progress: 0,
        text: '',
        failure: null,
      };
      store.setState(({ runs }) => ({ runs: [...runs, { ...details, ...state }] }));
      const listener: RunListener = {
        signal: controller.signal,
        onStep: (stepLabel) => updateRun(id, { stepLabel, progress: 0 }),
        onText: (text) => updateRun(id, { text }),
        onProgress: (progress) => updateRun(id, { progress }),
      };
      try {
        await task(listener, (changes) => updateRun(id, changes));
        updateRun(id, { status: 'done' });
      } catch (error) {
        if (!controller.signal.aborted) reportUnexpectedError(error, reportError);
        updateRun(id, { status: 'failed', failure: describeFailure(error) });
      }
      controllers.delete(id);
    },

    removeRuns(shouldRemove) {
      const removedIds = store
        .getState()
        .runs.filter(shouldRemove)
        .map((run) => run.id);
      if (removedIds.length === 0) return;
      store.setState(({ runs }) => ({ runs: runs.filter((run) => !removedIds.includes(run.id)) }));
      removedIds.forEach(stopRun);
    },
  };
}
