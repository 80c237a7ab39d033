import { useCallback } from 'react';

import { useServices } from './useServices';

export type ActionRunner = (action: () => Promise<unknown>, failureMessage?: string) => void;

const DEFAULT_FAILURE_MESSAGE = 'That didn’t work. Please try again.';

/** Runs a button's asynchronous action and shows a toast if it fails. */
export function useActionRunner(): ActionRunner {
  const { toasts } = useServices();
  return useCallback(
    (action, failureMessage = DEFAULT_FAILURE_MESSAGE) => {
      action().catch((error: unknown) => toasts.showErrorToast(error, failureMessage));
    },
    [toasts],
  );
}
