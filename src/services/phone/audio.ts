import type { AudioService } from '../audio';
import type { Logger } from '../logger';

export function createPhoneAudio(logger: Logger): AudioService {
  return { logger };
}
