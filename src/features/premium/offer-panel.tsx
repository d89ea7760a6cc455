import { useLingui } from '@lingui/react/macro';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PRODUCT_IDS, type ProductId } from '../../../contract/entitlements';
import { getElement } from '../../domain/math';
import { calculateYearlySaving, type Offering } from '../../domain/premium';
import { Button, SIZE, SPACING, StatusView, Text, useShowToast, useTheme } from '../../ui';
import { BenefitList } from './benefit-list';
import { FooterLink, PaywallFooter } from './paywall-footer';
import { PlanCard, PlanCardSkeleton } from './plan-card';
import { usePlanText, useStoreName } from './plan-text';
import { type Checkout, useCheckout } from './use-checkout';
import { useOfferings } from './use-offerings';

export function OfferPanel(): ReactNode {
  const { t } = useLingui();
  const { state, retryLoading } = useOfferings();
  const checkout = useCheckout();
  return (
    <>
      <BenefitList />
      {state.status === 'loading' && <LoadingPlans />}
      {state.status === 'unavailable' && <StoreUnavailable onRetry={retryLoading} />}
      {state.status === 'loaded' && <PlanForm offerings={state.offerings} checkout={checkout} />}
      <PaywallFooter>
        <FooterLink
          label={
            checkout.activeOperation === 'restore' ? t`Restoring purchases…` : t`Restore purchases`
          }
          isDisabled={checkout.activeOperation !== null}
          onPress={() => void checkout.restorePurchases()}
          testID="restore"
        />
      </PaywallFooter>
    </>
  );
}

function PlanForm({
  offerings,
  checkout,
}: {
  offerings: Offering[];
  checkout: Checkout;
}): ReactNode {
  const { t } = useLingui();
  const [selectedId, setSelectedId] = useState<ProductId>('premium_yearly');
  const selectedOffering =
    offerings.find(({ productId }) => productId === selectedId) ?? getElement(offerings, 0);
  const { renewalTerms } = usePlanText(selectedOffering);
  const yearlySaving = calculateYearlySaving(offerings);
  const isBusy = checkout.activeOperation !== null;
  const isPurchasing = checkout.activeOperation === 'purchase';
  return (
    <>
      <View role="radiogroup" aria-label={t`Plans`} style={styles.plans}>
        {offerings.map((offering) => (
          <PlanCard
            key={offering.productId}
            offering={offering}
            savingFraction={offering.productId === 'premium_yearly' ? yearlySaving : null}
            isSelected={offering === selectedOffering}
            isDisabled={isBusy && offering !== selectedOffering}
            onPress={() => setSelectedId(offering.productId)}
          />
        ))}
      </View>
      <Button
        label={isPurchasing ? t`Completing your purchase…` : t`Continue`}
        isBusy={isPurchasing}
        isDisabled={isBusy}
        onPress={() => void checkout.purchaseProduct(selectedOffering.productId)}
        testID="purchase"
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {renewalTerms}
      </Text>
    </>
  );
}

function LoadingPlans(): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  return (
    <>
      <View style={styles.plans}>
        {PRODUCT_IDS.map((productId) => (
          <PlanCardSkeleton key={productId} />
        ))}
      </View>
      <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
      <Text variant="caption" color="textSecondary" isCentered>{t`Loading prices…`}</Text>
    </>
  );
}

function StoreUnavailable({ onRetry }: { onRetry: () => Promise<boolean> }): ReactNode {
  const { t } = useLingui();
  const storeName = useStoreName();
  const showToast = useShowToast();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryLoading(): Promise<void> {
    setIsRetrying(true);
    const isLoaded = await onRetry();
    setIsRetrying(false);
    if (!isLoaded) {
      showToast({ icon: StorefrontIcon, message: t`The store still isn’t available.` });
    }
  }

  return (
    <StatusView
      icon={StorefrontIcon}
      title={t`The store isn’t available`}
      message={t`Check your connection, and that you’re signed in to your ${storeName} account.`}
    >
      <Button
        label={t`Try again`}
        icon={ArrowClockwiseIcon}
        isBusy={isRetrying}
        onPress={() => void retryLoading()}
      />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.md, marginBottom: SPACING.xs },
  spinner: { height: SIZE.row },
});
