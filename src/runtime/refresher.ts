import type { Logger } from '../services';

/** Keeps a part of the phone in step with the stores. */
export interface Refresher {
  /** Resolves once the phone reflects the current state. It never rejects. */
  refresh: () => Promise<void>;
  stop: () => void;
}

/**
 * Returns a function that requests a run of `runTask`. Runs never overlap, and all requests made
 * before a run starts share that run. A failed run is logged under `taskName`.
 */
export function serializeTask(
  taskName: string,
  logger: Logger,
  runTask: () => Promise<void>,
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun
        .then(() => {
          isRunQueued = false;
          return runTask();
        })
        .catch((error: unknown) => logger.logError(`${taskName} failed`, error));
    }
    return lastRun;
  };
}
