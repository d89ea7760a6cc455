import { useLingui } from '@lingui/react/macro';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { KaabaEmblem } from '../../components/premium/kaaba-emblem';
import { clampNumber } from '../../domain/math';
import {
  BRAND_COLORS,
  closeScreen,
  ContentColumn,
  GradientFill,
  IconButton,
  ScreenHeader,
  SIZE,
  SPACING,
  StarPattern,
  Text,
} from '../../ui';

const GRADIENT_COLORS = [BRAND_COLORS.deepGreen, BRAND_COLORS.green];
// The emblem shrinks on a short screen, so that the plans show without scrolling.
const EMBLEM = { minSize: 64, maxSize: 128, reservedHeight: 690 };
// On a shorter screen, only a plain header leaves room for the plans and their button.
const MIN_HEIGHT_FOR_EMBLEM = 640;

export function PaywallBackdrop(): ReactNode {
  return (
    <>
      <GradientFill colors={GRADIENT_COLORS} />
      <StarPattern color={BRAND_COLORS.gold} opacity={0.24} />
    </>
  );
}

export function PaywallHero(): ReactNode {
  const { t } = useLingui();
  const { height } = useWindowDimensions();
  if (height < MIN_HEIGHT_FOR_EMBLEM) {
    return (
      <View style={styles.header}>
        <ScreenHeader title={t`Premium`} isModal />
      </View>
    );
  }
  const spareHeight = height - EMBLEM.reservedHeight;
  return (
    <ContentColumn style={styles.hero}>
      <View style={styles.closeButton}>
        <IconButton icon={XIcon} label={t`Close`} onPress={closeScreen} testID="close-screen" />
      </View>
      <View style={styles.emblem}>
        <KaabaEmblem size={clampNumber(spareHeight, EMBLEM.minSize, EMBLEM.maxSize)} />
      </View>
      <Text role="heading" variant="title" isCentered>{t`Premium`}</Text>
      <Text color="textSecondary" isCentered>{t`No ads, no tracking and no account. Ever.`}</Text>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 0,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.xxl,
  },
  closeButton: { position: 'absolute', top: SPACING.sm, start: SIZE.screenMargin },
  emblem: { alignSelf: 'center', marginBottom: SPACING.xs },
});
