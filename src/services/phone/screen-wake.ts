import type { Logger } from '../logger';
import type { ScreenWakeService } from '../screen-wake';

export function createPhoneScreenWake(logger: Logger): ScreenWakeService {
  return { logger };
}
