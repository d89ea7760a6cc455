import * as Haptics from 'expo-haptics';

import { createPhoneHaptics } from './haptics';

jest.mock('expo-haptics');

const logger = { logError: jest.fn() };
const service = createPhoneHaptics(logger);

it('plays the system’s success feedback', () => {
  Haptics.notificationAsync.mockResolvedValue();

  service.playSuccess();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

it('logs a failure', async () => {
  const error = new Error('No vibrator');
  Haptics.selectionAsync.mockRejectedValue(error);

  service.playSelection();
  await Promise.resolve();

  expect(logger.logError).toHaveBeenCalledWith('Haptic feedback failed', error);
});
