import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { FakeLogger } from '../../../dev/stand-ins/fake-logger';
import { createPhoneScreenWake } from './screen-wake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const activeTags = new Set();

beforeEach(() => {
  activeTags.clear();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
});

it('releases one of two locks and keeps the other', () => {
  const screenWake = createPhoneScreenWake(new FakeLogger());
  const releaseLock = screenWake.acquireLock();
  screenWake.acquireLock();

  releaseLock();

  expect(activeTags.size).toBe(1);
});

it('logs a failed activation', async () => {
  const logger = new FakeLogger();
  const error = new Error('The current activity is no longer available');
  activateKeepAwakeAsync.mockRejectedValue(error);

  createPhoneScreenWake(logger).acquireLock();
  await Promise.resolve();

  expect(logger.entries).toMatchObject([{ error }]);
});
