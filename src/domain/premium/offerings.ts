import type { ProductId } from '../../../contract/entitlements';
import { MONTHS_PER_YEAR } from '../time';

export interface Offering {
  productId: ProductId;
  /** In units of the storefront's currency. */
  price: number;
  /** The store's localized text for `price`. */
  displayPrice: string;
}

const MIN_SAVING_FRACTION = 0.01;

/** Returns the fraction that the yearly plan saves over 12 monthly payments, or null if none. */
export function calculateYearlySaving(offerings: Offering[]): number | null {
  const monthly = offerings.find(({ productId }) => productId === 'premium_monthly');
  const yearly = offerings.find(({ productId }) => productId === 'premium_yearly');
  if (monthly === undefined || yearly === undefined) {
    return null;
  }
  const savingFraction = 1 - yearly.price / (MONTHS_PER_YEAR * monthly.price);
  return savingFraction >= MIN_SAVING_FRACTION ? savingFraction : null;
}
