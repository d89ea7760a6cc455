import type { BillingService } from '../billing';
import type { Logger } from '../logger';

export function createPhoneBilling(serverUrl: string, logger: Logger): BillingService {
  return { serverUrl, logger };
}
