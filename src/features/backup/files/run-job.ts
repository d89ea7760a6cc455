import type { Job } from '../../../domain/progress';

// React Native fires a timer on the next frame, so a shorter slice would leave the job mostly idle.
const TIME_SLICE_MS = 60;

/** Runs `job` in time slices, between which the screen updates. Resolves to null once aborted. */
export async function runJob<Result>(
  job: Job<Result>,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<Result | null> {
  let step: IteratorResult<number, Result> = { done: false, value: 0 };
  while (!step.done) {
    onProgress(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) {
      return null;
    }
    const deadlineMs = performance.now() + TIME_SLICE_MS;
    do {
      step = job.next();
    } while (!step.done && performance.now() < deadlineMs);
  }
  return step.value;
}
