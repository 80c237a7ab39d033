import { throwIfAborted } from './abortSignal';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Connects a long task to its progress bar and Cancel button. */
export interface TaskContext {
  signal: AbortSignal;
  setLabel(label: string): void;
  /**
   * Takes a fraction from 0 to 1. Yields to the event loop once the current time slice is spent,
   * and rejects if the task was cancelled, so a task calls it after each short step.
   */
  reportProgress(fraction: number): Promise<void>;
}

export interface TaskStatus {
  label: string;
  progress: number;
}

/** Each yield can cost a frame on a phone, so a shorter slice would slow key derivation down. */
const TIME_SLICE_MS = 30;

export function createTaskContext(
  signal: AbortSignal,
  onStatusChange: (status: Partial<TaskStatus>) => void,
): TaskContext {
  let sliceStartTime = performance.now();
  return {
    signal,
    setLabel: (label) => onStatusChange({ label }),
    async reportProgress(progress) {
      if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
        onStatusChange({ progress });
        await yieldToEventLoop();
        sliceStartTime = performance.now();
      }
      throwIfAborted(signal);
    },
  };
}

/** Returns a context whose progress from 0 to 1 moves `task` from `start` to `end`. */
export function createSubtask(task: TaskContext, start: number, end: number): TaskContext {
  return {
    ...task,
    reportProgress: (fraction) => task.reportProgress(start + (end - start) * fraction),
  };
}

/** Pairs each file with a subtask whose share of `task` follows the file's size. */
export function splitTaskBySize<File extends { sizeBytes: number }>(
  task: TaskContext,
  files: File[],
): [File, TaskContext][] {
  const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0) || 1;
  let endOffset = 0;
  return files.map((file) => {
    const startOffset = endOffset;
    endOffset += file.sizeBytes;
    return [file, createSubtask(task, startOffset / totalBytes, endOffset / totalBytes)];
  });
}
