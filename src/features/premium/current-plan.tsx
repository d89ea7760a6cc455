import { useLingui } from '@lingui/react/macro';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactNode } from 'react';

import { type Entitlement, LIFETIME_PRODUCT_ID } from '../../../contract/entitlements';
import { useNow, useOpenLink } from '../../components';
import { getLocalDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useServices } from '../../services';
import { usePhoneTimeZone, useStores, useStoreValue } from '../../storage';
import { LinkRow, Row, RowGroup } from '../../ui';
import { PLAN_NAMES, useStoreName } from './plan-text';

const SUBSCRIPTION_PAGE_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

export function CurrentPlan(): ReactNode {
  const { t } = useLingui();
  const { platform } = useServices().device;
  const { openUrl } = useOpenLink();
  const storeName = useStoreName();
  const entitlement = useStoreValue(
    useStores().entitlement,
    (cache) => cache.purchase?.entitlement,
  );
  if (entitlement === undefined) {
    return null;
  }
  return (
    <RowGroup>
      <PlanRow entitlement={entitlement} />
      {entitlement.productId !== LIFETIME_PRODUCT_ID && (
        <LinkRow
          icon={CreditCardIcon}
          title={t`Manage subscription`}
          value={storeName}
          onPress={() => openUrl(SUBSCRIPTION_PAGE_URLS[platform])}
        />
      )}
    </RowGroup>
  );
}

function PlanRow({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useLingui();
  const now = useNow();
  const { formatDate } = useFormatter();
  const timeZone = usePhoneTimeZone();

  function describePeriod({ expiresAt, willRenew }: Entitlement): string {
    if (expiresAt === null) {
      return t`Paid once, yours to keep`;
    }
    const expiry = new Date(expiresAt);
    if (expiry < now) {
      return t`The renewal will be confirmed when you’re online`;
    }
    // The stores bill by the Gregorian calendar.
    const date = formatDate(getLocalDate(expiry, timeZone), 'gregorian', { includesYear: true });
    return willRenew ? t`Renews on ${date}` : t`Active until ${date}`;
  }

  return (
    <Row
      icon={SealCheckIcon}
      title={t(PLAN_NAMES[entitlement.productId])}
      subtitle={describePeriod(entitlement)}
    />
  );
}
