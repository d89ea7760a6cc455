import type { Entitlement, Receipt } from '../../../contract/entitlements';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time';

const OFFLINE_GRACE_DAYS = 7;
// A network time correction can move the clock back a little right after a verification.
const CLOCK_TOLERANCE_MS = 5 * MS_PER_MINUTE;

export interface VerifiedPurchase {
  entitlement: Entitlement;
  receipt: Receipt;
}

/**
 * The result of asking the store and the server.
 * - `none`: there is no purchase, or each one is expired, refunded or invalid.
 * - `pending`: a payment awaits approval.
 * - `unverified`: the store lists a paid purchase, and the server gave no answer.
 * - `unavailable`: a failure of the store or the server left nothing to conclude.
 */
export type EntitlementCheck =
  | { status: 'active'; purchase: VerifiedPurchase }
  | { status: 'none' | 'pending' | 'unverified' | 'unavailable' };

/** Both instants are read from the phone's clock, so a clock that is always wrong does no harm. */
interface CachedPurchase extends VerifiedPurchase {
  verifiedAtMs: number;
  /** The latest instant of any check since, so that setting the clock back regains no time. */
  latestCheckAtMs: number;
}

export interface EntitlementCache {
  purchase: CachedPurchase | null;
  /** The state of a purchase that grants nothing yet. */
  incompleteStatus: 'pending' | 'unverified' | null;
}

/** `unverified`: the user has paid, and must reconnect rather than buy again. */
export type PremiumStatus = 'active' | 'free' | 'pending' | 'unverified';

export function applyEntitlementCheck(
  cache: EntitlementCache,
  check: EntitlementCheck,
  now: Date,
): EntitlementCache {
  const nowMs = now.getTime();
  const retainedPurchase = cache.purchase && {
    ...cache.purchase,
    latestCheckAtMs: Math.max(cache.purchase.latestCheckAtMs, nowMs),
  };
  switch (check.status) {
    case 'active':
      return {
        purchase: { ...check.purchase, verifiedAtMs: nowMs, latestCheckAtMs: nowMs },
        incompleteStatus: null,
      };
    case 'none':
      return { purchase: null, incompleteStatus: null };
    case 'pending':
      return { purchase: null, incompleteStatus: 'pending' };
    case 'unverified':
      return { purchase: retainedPurchase, incompleteStatus: 'unverified' };
    case 'unavailable':
      return { ...cache, purchase: retainedPurchase };
  }
}

/** A subscription that was set to renew is presumed renewed until the server says otherwise. */
function hasEnded({ expiresAt, willRenew }: Entitlement, nowMs: number): boolean {
  return expiresAt !== null && !willRenew && nowMs >= Date.parse(expiresAt);
}

export function getPremiumStatus(
  { purchase, incompleteStatus }: EntitlementCache,
  now: Date,
): PremiumStatus {
  if (purchase === null) {
    return incompleteStatus ?? 'free';
  }
  const latestMs = Math.max(now.getTime(), purchase.latestCheckAtMs);
  if (hasEnded(purchase.entitlement, latestMs)) {
    return incompleteStatus ?? 'free';
  }
  const isClockSetBack = now.getTime() < purchase.verifiedAtMs - CLOCK_TOLERANCE_MS;
  const isGraceOver = latestMs > purchase.verifiedAtMs + OFFLINE_GRACE_DAYS * MS_PER_DAY;
  return isClockSetBack || isGraceOver ? 'unverified' : 'active';
}
