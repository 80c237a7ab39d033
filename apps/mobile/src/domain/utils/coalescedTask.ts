import { createTaskQueue } from './taskQueue';

/**
 * Returns a function that runs `task`, never concurrently. Calls made during a run share one
 * further run, so each caller's promise settles after a run that started after its call.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let pendingRun: Promise<void> | null = null;
  return () => {
    pendingRun ??= enqueueTask(() => {
      pendingRun = null;
      return task();
    });
    return pendingRun;
  };
}
