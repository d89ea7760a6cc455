import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { ProductId } from '../../../contract/entitlements';
import { formatPrice, type Offering } from '../../domain/premium';
import { MONTHS_PER_YEAR } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useServices } from '../../services';

export const PLAN_NAMES: Record<ProductId, MessageDescriptor> = {
  premium_monthly: msg({ message: 'Monthly', context: 'plan' }),
  premium_yearly: msg({ message: 'Yearly', context: 'plan' }),
  premium_lifetime: msg({ message: 'Lifetime', context: 'plan' }),
};

const STORE_NAMES = { ios: 'App\u00A0Store', android: 'Google\u00A0Play' };

/** The name is a trademark, and is the same in both languages. */
export function useStoreName(): string {
  return STORE_NAMES[useServices().device.platform];
}

interface PlanText {
  name: string;
  price: string;
  detail: string;
  renewalTerms: string;
}

export function usePlanText(offering: Offering): PlanText {
  const { t } = useLingui();
  const { digitSet } = useFormatter();
  const name = t(PLAN_NAMES[offering.productId]);
  const price = formatPrice(offering, offering.price, digitSet) ?? offering.displayPrice;
  switch (offering.productId) {
    case 'premium_monthly':
      return {
        name,
        price,
        detail: t`Renews every month`,
        renewalTerms: t`Renews at ${price} a month until you cancel.`,
      };
    case 'premium_yearly': {
      const monthlyPrice = formatPrice(offering, offering.price / MONTHS_PER_YEAR, digitSet);
      return {
        name,
        price,
        detail: monthlyPrice === null ? t`Renews every year` : t`${monthlyPrice} a month`,
        renewalTerms: t`Renews at ${price} a year until you cancel.`,
      };
    }
    case 'premium_lifetime':
      return {
        name,
        price,
        detail: t`Pay once`,
        renewalTerms: t`One payment of ${price}. Nothing renews.`,
      };
  }
}
