import { FakeLogger } from '../../dev/stand-ins/fake-logger';
import { serializeTask } from './refresher';

it('shares one run among the requests made before it starts', async () => {
  const runTask = jest.fn().mockResolvedValue();
  const requestRun = serializeTask('Task', new FakeLogger(), runTask);

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  expect(runTask).toHaveBeenCalledTimes(1);
});

it('starts a run that is requested during another after that one ends', async () => {
  const steps = [];
  const requestRun = serializeTask('Task', new FakeLogger(), async () => {
    steps.push('start');
    await new Promise(setImmediate);
    steps.push('end');
  });
  requestRun();
  await Promise.resolve();

  await requestRun();

  expect(steps).toEqual(['start', 'end', 'start', 'end']);
});

it('logs a failed run and resolves', async () => {
  const logger = new FakeLogger();
  const error = new Error('Disk full');

  await serializeTask('Task', logger, () => Promise.reject(error))();

  expect(logger.entries).toEqual([{ message: 'Task failed', error }]);
});
