import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticsService } from '../haptics';
import type { Logger } from '../logger';

export function createPhoneHaptics(logger: Logger): HapticsService {
  function logFailure(error: unknown): void {
    logger.logError('Haptic feedback failed', error);
  }
  return {
    playSelection: () => {
      selectionAsync().catch(logFailure);
    },
    playSuccess: () => {
      notificationAsync(NotificationFeedbackType.Success).catch(logFailure);
    },
  };
}
