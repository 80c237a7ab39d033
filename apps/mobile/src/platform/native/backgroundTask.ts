import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'inkfold-maintenance';
const MINIMUM_INTERVAL_MINUTES = 60;

/** Call it while the entry module loads: the system starts the task without mounting any view. */
export async function registerBackgroundTask(runTask: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    await runTask();
    return BackgroundTaskResult.Success;
  });
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
