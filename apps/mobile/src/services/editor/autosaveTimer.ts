const AUTOSAVE_DELAY_MS = 800;
const AUTOSAVE_MAX_DELAY_MS = 5000;

export interface AutosaveTimer {
  /** Restarts the short delay. The maximum delay counts from the first call since the last save. */
  schedule(): void;
  cancel(): void;
}

export function createAutosaveTimer(onElapsed: () => void): AutosaveTimer {
  let idleTimeout: ReturnType<typeof setTimeout> | undefined;
  let maxTimeout: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(idleTimeout);
    clearTimeout(maxTimeout);
    maxTimeout = undefined;
  }

  function handleTimeout(): void {
    cancel();
    onElapsed();
  }

  return {
    schedule() {
      clearTimeout(idleTimeout);
      idleTimeout = setTimeout(handleTimeout, AUTOSAVE_DELAY_MS);
      maxTimeout ??= setTimeout(handleTimeout, AUTOSAVE_MAX_DELAY_MS);
    },
    cancel,
  };
}
