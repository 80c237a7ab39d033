import { setTimeout as waitForDelay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Runs `assertion` until it stops throwing, and rethrows its error after `timeoutMs`. */
export async function waitUntil(assertion, timeoutMs = 15_000) {
  for (let elapsedMs = 0; ; elapsedMs += POLL_INTERVAL_MS) {
    try {
      return await assertion();
    } catch (error) {
      if (elapsedMs >= timeoutMs) throw error;
      await waitForDelay(POLL_INTERVAL_MS);
    }
  }
}
