import type { Logger } from '../logger';
import type { MotionService } from '../motion';

export function createPhoneMotion(logger: Logger): MotionService {
  return { logger };
}
