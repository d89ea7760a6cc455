import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { type ReactNode, useCallback } from 'react';

import { getPremiumStatus } from '../../domain/premium';
import { useServices } from '../../services';
import { useIsPremium, usePremiumStatus, useStores } from '../../storage';
import { BRAND_COLORS, closeScreen, HeroScreen, useShowToast } from '../../ui';
import { OfferPanel } from './offer-panel';
import { PaywallBackdrop, PaywallHero } from './paywall-hero';
import { ActivePanel, PendingPanel, ReconnectPanel } from './status-panels';

const PANELS = {
  free: OfferPanel,
  pending: PendingPanel,
  unverified: ReconnectPanel,
  active: ActivePanel,
};

export function PaywallScreen(): ReactNode {
  useCloseOnActivation();
  return <Paywall />;
}

/** Shows the Paywall in place of `children` until premium is active. */
export function PremiumOnly({ children }: { children: ReactNode }): ReactNode {
  return useIsPremium() ? children : <Paywall />;
}

function Paywall(): ReactNode {
  const status = usePremiumStatus();
  const Panel = PANELS[status];
  return (
    <HeroScreen
      backdrop={<PaywallBackdrop />}
      overscrollColor={BRAND_COLORS.green}
      hero={<PaywallHero />}
      flexiblePart={status === 'free' ? 'content' : 'hero'}
    >
      <Panel />
    </HeroScreen>
  );
}

/** Watches the store, not the purchase call, so that an approval or a reconnection also counts. */
function useCloseOnActivation(): void {
  const { t } = useLingui();
  const { clock } = useServices();
  const { entitlement } = useStores();
  const showToast = useShowToast();
  const message = t`Premium is unlocked. Thank you!`;
  useFocusEffect(
    useCallback(
      () =>
        entitlement.subscribe((_cache, previousCache) => {
          const now = clock.getNow();
          if (entitlement.isPremium(now) && getPremiumStatus(previousCache, now) !== 'active') {
            showToast({ icon: SealCheckIcon, tone: 'primary', message });
            closeScreen();
          }
        }),
      [clock, entitlement, message, showToast],
    ),
  );
}
