import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KaabaEmblem } from '../../components/premium/kaaba-emblem';
import { usePremiumStatus } from '../../storage';
import { BrandCard, Icon, ICON_SIZE, Section, SPACING, Text, Touchable } from '../../ui';
import { CurrentPlan } from './current-plan';

const EMBLEM_SIZE = 56;

const STATUS_MESSAGES = {
  free: msg`AR Qibla and every lock screen background`,
  pending: msg`Your payment is pending`,
  unverified: msg`Reconnect to confirm your purchase`,
};

/** The part of Settings that shows the user's plan, or leads to the Paywall. */
export function PremiumSection(): ReactNode {
  const { t } = useLingui();
  const status = usePremiumStatus();
  if (status === 'active') {
    return (
      <Section title={t`Premium`}>
        <CurrentPlan />
      </Section>
    );
  }
  return (
    <Section>
      <Touchable onPress={() => router.navigate('/paywall')}>
        <BrandCard style={styles.card}>
          <KaabaEmblem size={EMBLEM_SIZE} />
          <View style={styles.text}>
            <Text variant="bodyLarge" font="semibold">{t`Premium`}</Text>
            <Text variant="caption" color="textSecondary">
              {t(STATUS_MESSAGES[status])}
            </Text>
          </View>
          <Icon glyph={CaretRightIcon} size={ICON_SIZE.small} isDirectional />
        </BrandCard>
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1 },
});
