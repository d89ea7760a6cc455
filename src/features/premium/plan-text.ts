import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { ProductId } from '../../../contract/entitlements';
import { formatPrice, type Offering } from '../../domain/premium';
import type { Language } from '../../domain/text';
import { MONTHS_PER_YEAR } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useServices } from '../../services';

export const PLAN_NAMES: Record<ProductId, MessageDescriptor> = {
  premium_monthly: msg({ message: 'Monthly', context: 'plan' }),
  premium_yearly: msg({ message: 'Yearly', context: 'plan' }),
  premium_lifetime: msg({ message: 'Lifetime', context: 'plan' }),
};

const STORE_NAMES = { ios: 'App\u00A0Store', android: 'Google\u00A0Play' };
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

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

/** Without a bidirectional isolate, an Arabic sentence swaps a Latin currency code and its amount. */
function isolatePrice(price: string, language: Language): string {
  return language === 'ar' ? FIRST_STRONG_ISOLATE + price + POP_DIRECTIONAL_ISOLATE : price;
}

export function usePlanText(offering: Offering): PlanText {
  const { t } = useLingui();
  const { digitSet, language } = useFormatter();
  const name = t(PLAN_NAMES[offering.productId]);
  const price = isolatePrice(
    formatPrice(offering, offering.price, digitSet) ?? offering.displayPrice,
    language,
  );
  switch (offering.productId) {
    case 'premium_monthly':
      return {
        name,
        price,
        detail: t`Renews every month`,
        renewalTerms: t`Renews at ${price} a month until you cancel.`,
      };
    case 'premium_yearly': {
      const monthlyText = formatPrice(offering, offering.price / MONTHS_PER_YEAR, digitSet);
      const monthlyPrice = monthlyText === null ? null : isolatePrice(monthlyText, language);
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
