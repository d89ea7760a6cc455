import type { BillingService, Clock } from '../../src/services';

export class FakeBilling implements BillingService {
  constructor(private readonly clock: Clock) {}
}
