import { mapWithProgress } from '../../../domain/progress';
import { runJob } from './run-job';

/** Returns a job of four steps, each of which takes 40 ms on a simulated clock. */
function createJob(onStep = jest.fn()) {
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  return mapWithProgress([1, 2, 3, 4], (value) => {
    elapsedMs += 40;
    onStep();
    return 2 * value;
  });
}

afterEach(() => performance.now.mockRestore());

it('resolves to the result of the job', async () => {
  expect(await runJob(createJob(), new AbortController().signal, jest.fn())).toEqual([2, 4, 6, 8]);
});

it('reports the progress before each time slice', async () => {
  const onProgress = jest.fn();

  await runJob(createJob(), new AbortController().signal, onProgress);

  expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
});

it('runs no further time slice once aborted', async () => {
  const controller = new AbortController();
  const onStep = jest.fn(() => controller.abort());

  await runJob(createJob(onStep), controller.signal, jest.fn());

  expect(onStep).toHaveBeenCalledTimes(2);
});
