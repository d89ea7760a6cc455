import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { MINUTES_PER_HOUR } from '../../domain/time';
import type { Logger } from '../logger';

const TASK_NAME = 'refresh';

/**
 * Asks the system to call `runTask` about hourly; it does so only with a network connection. The
 * entry file must call this, since a background launch mounts no component.
 */
export function registerBackgroundTask(runTask: () => Promise<void>, logger: Logger): void {
  defineTask(TASK_NAME, async () => {
    await runTask();
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINUTES_PER_HOUR }).catch((error: unknown) => {
    logger.logError(`Registering the background task "${TASK_NAME}" failed`, error);
  });
}
