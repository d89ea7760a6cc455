import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { GradientFill } from '../art/gradient-fill';
import { StarPattern } from '../art/star-pattern';
import { BRAND_COLORS } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { ThemeProvider } from '../theme/theme';

const GRADIENT_COLORS = [BRAND_COLORS.deepGreen, BRAND_COLORS.green];

/** A green card with the gold lattice. Its content is rendered in the `overlay` scheme. */
export function BrandCard({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <View style={[styles.card, style]} {...props}>
      <GradientFill colors={GRADIENT_COLORS} />
      <StarPattern color={BRAND_COLORS.gold} opacity={0.2} />
      <ThemeProvider scheme="overlay">{children}</ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: BRAND_COLORS.deepGreen,
  },
});
