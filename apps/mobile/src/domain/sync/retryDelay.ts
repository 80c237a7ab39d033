const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/**
 * Doubles with each consecutive failure. `jitter`, from 0 to 1, shortens the delay by up to half,
 * so that devices do not all return at once after an outage.
 */
export function getRetryDelay(failureCount: number, jitter: number): number {
  const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round(maxDelayMs * (1 - jitter / 2));
}
