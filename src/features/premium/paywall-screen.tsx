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

/** Returns to the previous screen once premium becomes active. */
export function PaywallScreen(): ReactNode {
  return <Paywall onActivated={closeScreen} />;
}

/** Shows the Paywall in place of `children` until premium is active. */
export function PremiumOnly({ children }: { children: ReactNode }): ReactNode {
  return useIsPremium() ? children : <Paywall />;
}

function Paywall({ onActivated }: { onActivated?: () => void }): ReactNode {
  const Panel = PANELS[usePremiumStatus()];
  useActivationEffect(onActivated);
  return (
    <HeroScreen
      backdrop={<PaywallBackdrop />}
      overscrollColor={BRAND_COLORS.green}
      hero={<PaywallHero />}
      flexiblePart="content"
    >
      <Panel />
    </HeroScreen>
  );
}

/** Watches the store, not the purchase call, so that an approval or a reconnection also counts. */
function useActivationEffect(onActivated?: () => void): void {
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
            onActivated?.();
          }
        }),
      [clock, entitlement, message, onActivated, showToast],
    ),
  );
}
