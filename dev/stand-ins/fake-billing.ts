import type { ProductId } from '../../contract/entitlements';
import type { EntitlementCheck, Offering } from '../../src/domain/premium';
import { MS_PER_DAY } from '../../src/domain/time';
import type {
  BillingOutcome,
  BillingService,
  Clock,
  EntitlementListener,
} from '../../src/services';

const PERIOD_DAYS = { premium_monthly: 30, premium_yearly: 365, premium_lifetime: null };

/** Returns the check of a purchase of `productId` that was made at `purchasedAt`. */
export function buildActiveCheck(
  productId: ProductId,
  purchasedAt: Date,
  { isCancelled = false } = {},
): EntitlementCheck {
  const periodDays = PERIOD_DAYS[productId];
  const expiresAt =
    periodDays === null
      ? null
      : new Date(purchasedAt.getTime() + periodDays * MS_PER_DAY).toISOString();
  const willRenew = expiresAt !== null && !isCancelled;
  return {
    status: 'active',
    purchase: {
      entitlement: { active: true, productId, expiresAt, willRenew },
      receipt: { store: 'app-store', productId, purchaseToken: 'fake-purchase-token' },
    },
  };
}

/** Stands in for the store and the server together. */
export class FakeBilling implements BillingService {
  /** Null: the store is unavailable. A pending promise stands for a store that is still loading. */
  offerings: Offering[] | Promise<Offering[]> | null = [
    { productId: 'premium_monthly', price: 7.99, displayPrice: 'SAR\u00A07.99' },
    { productId: 'premium_yearly', price: 49.99, displayPrice: 'SAR\u00A049.99' },
    { productId: 'premium_lifetime', price: 129.99, displayPrice: 'SAR\u00A0129.99' },
  ];
  /** The result of every check. */
  check: EntitlementCheck = { status: 'none' };
  /** Replaces `check` when the user restores purchases. */
  restorableCheck: EntitlementCheck | null = null;
  /** A pending promise stands for a payment sheet that is still open. */
  purchaseOutcome: BillingOutcome | Promise<BillingOutcome> = 'active';
  readonly requestedProductIds: ProductId[] = [];
  private readonly listeners = new Set<EntitlementListener>();

  constructor(private readonly clock: Clock) {}

  /** Gives the store account an active purchase, which the next check finds. */
  grantPremium(productId: ProductId = 'premium_yearly'): void {
    this.check = buildActiveCheck(productId, this.clock.getNow());
  }

  configure = (): void => undefined;

  getOfferings = (): Promise<Offering[]> =>
    this.offerings === null
      ? Promise.reject(new Error('The store is unavailable'))
      : Promise.resolve(this.offerings);

  purchase = async (productId: ProductId): Promise<BillingOutcome> => {
    this.requestedProductIds.push(productId);
    const outcome = await this.purchaseOutcome;
    if (outcome === 'cancelled' || outcome === 'refused') {
      return outcome;
    }
    this.check =
      outcome === 'active' ? buildActiveCheck(productId, this.clock.getNow()) : { status: outcome };
    return (await this.getEntitlement()).status;
  };

  restore = async (): Promise<BillingOutcome> => {
    this.check = this.restorableCheck ?? this.check;
    return (await this.getEntitlement()).status;
  };

  getEntitlement = (): Promise<EntitlementCheck> => {
    this.listeners.forEach((listener) => listener(this.check));
    return Promise.resolve(this.check);
  };

  subscribe = (listener: EntitlementListener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
