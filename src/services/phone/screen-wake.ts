import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Logger } from '../logger';
import type { ScreenWakeService } from '../screen-wake';

export function createPhoneScreenWake(logger: Logger): ScreenWakeService {
  let lockCount = 0;

  function logFailure(error: unknown): void {
    logger.logError('Changing the screen wake lock failed', error);
  }

  return {
    acquireLock: () => {
      lockCount += 1;
      // With one tag per lock, releasing a lock leaves the others active.
      const tag = `screen-wake-${lockCount}`;
      activateKeepAwakeAsync(tag).catch(logFailure);
      return () => {
        deactivateKeepAwake(tag).catch(logFailure);
      };
    },
  };
}
