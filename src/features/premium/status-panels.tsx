import { useLingui } from '@lingui/react/macro';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services';
import { Button, closeScreen, SPACING, StatusView, Text, useShowToast } from '../../ui';
import { BenefitList } from './benefit-list';
import { CurrentPlan } from './current-plan';
import { PaywallFooter } from './paywall-footer';

export function ActivePanel(): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <View style={styles.introduction}>
        <Text role="heading" variant="headline">{t`You have Premium`}</Text>
        <Text color="textSecondary">{t`Thank you for supporting the app.`}</Text>
      </View>
      <BenefitList />
      <CurrentPlan />
      <Button label={t`Done`} onPress={closeScreen} />
      <PaywallFooter />
    </>
  );
}

export function PendingPanel(): ReactNode {
  const { t } = useLingui();
  return (
    <StatusView
      icon={HourglassMediumIcon}
      title={t`Your payment is pending`}
      message={t`Premium unlocks as soon as the payment is approved. You don’t need to buy it again.`}
    >
      <Button label={t`Done`} variant="secondary" onPress={closeScreen} />
    </StatusView>
  );
}

export function ReconnectPanel(): ReactNode {
  const { t } = useLingui();
  const { billing } = useServices();
  const showToast = useShowToast();
  const [isChecking, setIsChecking] = useState(false);

  async function checkEntitlement(): Promise<void> {
    setIsChecking(true);
    const { status } = await billing.getEntitlement();
    setIsChecking(false);
    if (status === 'unverified' || status === 'unavailable') {
      showToast({ icon: CloudSlashIcon, message: t`Still no connection. Try again in a while.` });
    }
  }

  return (
    <StatusView
      icon={CloudSlashIcon}
      title={t`Reconnect to confirm your purchase`}
      message={t`Your purchase is safe, and you don’t need to buy it again. Go online for a moment to unlock Premium.`}
    >
      <Button
        label={t`Try again`}
        icon={ArrowClockwiseIcon}
        isBusy={isChecking}
        onPress={() => void checkEntitlement()}
      />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
