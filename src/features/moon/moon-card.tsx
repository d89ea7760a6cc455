import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Moon } from '../../components/moon/moon-canvas';
import { calculateMoonPhase } from '../../domain/moon';
import { useFormatter } from '../../i18n';
import { RADIUS, SPACING, Text, ThemeProvider, Touchable } from '../../ui';
import { NIGHT_COLOR } from './night-sky';
import { PHASE_NAMES } from './phase-names';
import { useCurrentMoon } from './use-current-moon';

const MOON_DIAMETER = 36;

export function MoonCard(): ReactNode {
  const { t } = useLingui();
  const { appearance, today, timeZone } = useCurrentMoon();
  const phase = useMemo(() => calculateMoonPhase(today, timeZone), [today, timeZone]);
  const percent = useFormatter().formatPercent(appearance.illuminatedFraction);
  return (
    <ThemeProvider scheme="overlay">
      <Touchable onPress={() => router.navigate('/moon')} style={styles.card} testID="moon-card">
        <Moon appearance={appearance} diameter={MOON_DIAMETER} />
        <View style={styles.text}>
          <Text variant="label" font="semibold">
            {t(PHASE_NAMES[phase])}
          </Text>
          <Text variant="caption" color="textSecondary">{t`${percent} lit`}</Text>
        </View>
      </Touchable>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: NIGHT_COLOR,
  },
  text: { flex: 1 },
});
