import { waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { FakeLogger } from '../../../dev/stand-ins/fake-logger';
import { registerBackgroundTask } from './background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(() => Promise.resolve()),
}));

it('registers the task with an interval of 60 minutes', () => {
  registerBackgroundTask(jest.fn(), new FakeLogger());

  expect(registerTaskAsync).toHaveBeenLastCalledWith('refresh', { minimumInterval: 60 });
});

it('calls runTask when the system runs the task', async () => {
  const runTask = jest.fn();
  registerBackgroundTask(runTask, new FakeLogger());
  const [, executeTask] = defineTask.mock.lastCall;

  await executeTask();

  expect(runTask).toHaveBeenCalledTimes(1);
});

it('logs a rejected registration', async () => {
  const logger = new FakeLogger();
  registerTaskAsync.mockRejectedValueOnce(new Error('Background processing is not configured'));

  registerBackgroundTask(jest.fn(), logger);

  await waitFor(() => expect(logger.entries).toHaveLength(1));
});
