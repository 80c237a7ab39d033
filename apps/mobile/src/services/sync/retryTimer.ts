import { getRetryDelay } from '../../domain/sync/retryDelay';

export interface RetryTimer {
  /** Counts a failure, and replaces any scheduled retry with a later one. */
  scheduleRetry(): void;
  /** Cancels the scheduled retry and forgets the failures. */
  resetBackoff(): void;
  isBackingOff(): boolean;
}

export function createRetryTimer(runRetry: () => void): RetryTimer {
  let failureCount = 0;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  return {
    scheduleRetry() {
      clearTimeout(timeout);
      failureCount += 1;
      timeout = setTimeout(runRetry, getRetryDelay(failureCount, Math.random()));
    },
    resetBackoff() {
      clearTimeout(timeout);
      failureCount = 0;
    },
    isBackingOff: () => failureCount > 0,
  };
}
