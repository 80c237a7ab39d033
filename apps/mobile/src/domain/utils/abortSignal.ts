export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The task was aborted');
}

/** Resolves when `operation` settles or `signal` aborts, for work that cannot itself be aborted. */
export function waitUnlessAborted(
  operation: Promise<unknown>,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    const stopWaiting = (): void => {
      signal?.removeEventListener('abort', stopWaiting);
      resolve();
    };
    signal?.addEventListener('abort', stopWaiting);
    if (signal?.aborted) stopWaiting();
    operation.then(stopWaiting, stopWaiting);
  });
}
