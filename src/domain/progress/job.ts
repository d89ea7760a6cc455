/** A long computation that yields its progress, from 0 to 1, wherever it can be suspended. */
export type Job<Result> = Generator<number, Result, undefined>;

/** Maps `items`, and yields a progress from `firstProgress` to `lastProgress` before each one. */
export function* mapWithProgress<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  firstProgress = 0,
  lastProgress = 1,
): Job<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    yield firstProgress + ((lastProgress - firstProgress) * results.length) / items.length;
    results.push(mapItem(item, results.length));
  }
  return results;
}

/** Runs `job` without suspending it. */
export function completeJob<Result>(job: Job<Result>): Result {
  let step = job.next();
  while (!step.done) {
    step = job.next();
  }
  return step.value;
}
