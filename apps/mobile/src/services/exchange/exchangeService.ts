import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasPrivateNotes } from '../../database/notes/hasPrivateNotes';
import { UserFacingError } from '../../domain/userFacingError';
import type { Unsubscribe } from '../../domain/utils/eventEmitter';
import { createTaskContext, type TaskContext } from '../../domain/utils/taskContext';
import type { PickedFile } from '../../platform/documentPicker';
import type { ExchangeDependencies, ExchangeResult, ExchangeState } from './exchangeState';
import { EXPORT_DIRECTORY, writeExportFile } from './export/writeExportFile';
import { importFiles } from './import/importFiles';
import { createImportReport } from './import/importReport';
import { startShareReceiver } from './shareReceiver';

/** One import or export runs at a time, and continues when its screen closes. */
export interface ExchangeService {
  store: StoreApi<ExchangeState>;
  /** Opens the file picker, and imports the chosen files. */
  importNotes(): Promise<void>;
  /** Writes the ZIP and opens the share sheet. Private notes are included only after an unlock. */
  exportNotes(options?: { omitsPrivateNotes: boolean }): Promise<void>;
  cancelTask(): void;
  dismissResult(): void;
  start(): Unsubscribe;
}

export function createExchangeService(dependencies: ExchangeDependencies): ExchangeService {
  const { adapters, database, privacy } = dependencies;
  const { fileStore, reportError } = adapters;
  const store = createStore<ExchangeState>(() => ({ status: null, result: null }));
  let abortController: AbortController | null = null;

  /** Resolves to null without running `operation` if another task is running. */
  async function runTask(
    label: string,
    operation: (task: TaskContext) => Promise<ExchangeResult | null>,
  ): Promise<ExchangeResult | null> {
    if (abortController) return null;
    abortController = new AbortController();
    store.setState({ status: { label, progress: 0 }, result: null });
    const task = createTaskContext(abortController.signal, (changes) =>
      store.setState(({ status }) => ({ status: status && { ...status, ...changes } })),
    );
    try {
      const result = await operation(task);
      store.setState({ result });
      return result;
    } finally {
      abortController = null;
      store.setState({ status: null });
    }
  }

  async function runImport(pickedFiles: PickedFile[], task: TaskContext): Promise<ExchangeResult> {
    const report = createImportReport();
    try {
      await importFiles(dependencies, pickedFiles, report, task);
      return { type: 'import', outcome: 'completed', report };
    } catch (error) {
      if (!task.signal.aborted) reportError(error);
      return { type: 'import', outcome: task.signal.aborted ? 'cancelled' : 'failed', report };
    }
  }

  async function runExport(
    omitsPrivateNotes: boolean,
    task: TaskContext,
  ): Promise<ExchangeResult | null> {
    const includesPrivateNotes = !omitsPrivateNotes && (await database.read(hasPrivateNotes));
    const lockMessage = includesPrivateNotes ? await requestExportUnlock() : null;
    if (lockMessage !== null) return { type: 'exportLocked', message: lockMessage };
    try {
      return {
        type: 'export',
        report: await writeExportFile(dependencies, includesPrivateNotes, task),
      };
    } catch (error) {
      await fileStore.deleteDirectory(EXPORT_DIRECTORY).catch(reportError);
      if (task.signal.aborted) return null;
      reportError(error);
      return { type: 'exportFailed' };
    }
  }

  /** Resolves to null after an unlock, and otherwise to the reason to show. */
  async function requestExportUnlock(): Promise<string | null> {
    try {
      const isUnlocked = await privacy.requestUnlock('Unlock to export your private notes');
      return isUnlocked ? null : 'Unlock to export them with your other notes.';
    } catch (error) {
      if (error instanceof UserFacingError) return error.message;
      throw error;
    }
  }

  return {
    store,
    async importNotes() {
      const pickedFiles = await adapters.documentPicker.pickFiles({ allowsMultiple: true });
      if (pickedFiles.length > 0)
        await runTask('Opening files…', (task) => runImport(pickedFiles, task));
    },
    async exportNotes({ omitsPrivateNotes } = { omitsPrivateNotes: false }) {
      const result = await runTask('Exporting notes…', (task) =>
        runExport(omitsPrivateNotes, task),
      );
      if (result?.type !== 'export') return;
      await adapters.shareSheet.shareFile(
        await fileStore.resolveUri(result.report.path),
        'application/zip',
      );
    },
    cancelTask: () => abortController?.abort(),
    dismissResult: () => store.setState({ result: null }),
    start: () => startShareReceiver(dependencies),
  };
}
