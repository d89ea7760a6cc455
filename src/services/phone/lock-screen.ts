import type { LockScreenService } from '../lock-screen';

export function createPhoneLockScreen(): LockScreenService {
  return {};
}
