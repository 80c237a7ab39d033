import { throwIfAborted } from '../utils/abortSignal';
import { AiError } from './aiError';

export const IDLE_TIMEOUT_MS = 30_000;

/**
 * Runs `task`, and aborts it if `signal` aborts or if `timeoutMs` pass without a call to
 * `resetTimeout`. The promise then rejects, even if `task` never settles.
 */
export async function runWithIdleTimeout<Result>(
  signal: AbortSignal,
  task: (taskSignal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
  timeoutMs = IDLE_TIMEOUT_MS,
): Promise<Result> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  const abortRejection = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(new AiError('timeout')));
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  function resetTimeout(): void {
    clearTimeout(timer);
    if (!controller.signal.aborted) timer = setTimeout(abortTask, timeoutMs);
  }

  signal.addEventListener('abort', abortTask);
  resetTimeout();
  try {
    return await Promise.race([abortRejection, task(controller.signal, resetTimeout)]);
  } catch (error) {
    throwIfAborted(signal);
    throw error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortTask);
  }
}
