import { createStore, type StoreApi } from 'zustand/vanilla';

import { getUserMessage, UserFacingError } from '../domain/userFacingError';
import type { ErrorReporter } from '../platform/coreAdapters';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; run(): Promise<unknown> | void };
}

export interface ToastMessage extends ToastContent {
  id: number;
}

export interface ToastPresenter {
  /** The visible toast. A new one replaces it. */
  store: StoreApi<{ toast: ToastMessage | null }>;
  showToast(content: ToastContent): void;
  showUndo(message: string, undo: () => Promise<unknown>): void;
  /** Shows the message of a `UserFacingError`; reports any other error and shows `fallbackMessage`. */
  showErrorToast(error: unknown, fallbackMessage: string): void;
  dismissToast(id: number): void;
}

export function createToastPresenter(reportError: ErrorReporter): ToastPresenter {
  const store = createStore<{ toast: ToastMessage | null }>(() => ({ toast: null }));
  let lastId = 0;

  function showToast(content: ToastContent): void {
    lastId += 1;
    store.setState({ toast: { ...content, id: lastId } });
  }

  return {
    store,
    showToast,
    showUndo: (message, undo) => showToast({ message, action: { label: 'Undo', run: undo } }),
    showErrorToast(error, fallbackMessage) {
      if (!(error instanceof UserFacingError)) reportError(error);
      showToast({ message: getUserMessage(error, fallbackMessage), tone: 'error' });
    },
    dismissToast(id) {
      if (store.getState().toast?.id === id) store.setState({ toast: null });
    },
  };
}
