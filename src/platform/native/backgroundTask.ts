import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../backgroundTask';

// The shortest interval that Android's WorkManager accepts. iOS treats it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must run while the bundle loads, because the system starts the task without mounting a component. */
export function defineBackgroundTask(taskName: string, runTask: () => Promise<void>): BackgroundTask {
  // expo-task-manager logs a rejection of the executor and reports the task as finished.
  defineTask(taskName, async () => {
    await runTask();
    return BackgroundTaskResult.Success;
  });

  return {
    schedule: (): Promise<void> => registerTaskAsync(taskName, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
    unschedule: (): Promise<void> => unregisterTaskAsync(taskName),
  };
}
