import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardPair, ClockTime, SKIES, StarsBehindText } from '../../components';
import { calculateNightTimes, getEveningDate, type PrayerPeriod } from '../../domain/prayer';
import { useSavedLocation, useSetting } from '../../storage';
import { GradientFill, RADIUS, SPACING, Text, ThemeProvider } from '../../ui';

const GRADIENT_COLORS = SKIES.isha.colors.slice(1);

/** The middle and the last third of the current night or, by day, of the coming night. */
export function NightTimesCard({ period }: { period: PrayerPeriod }): ReactNode {
  const { t } = useLingui();
  const { middle, lastThird } = calculateNightTimes(
    getEveningDate(period),
    useSavedLocation(),
    useSetting('prayer'),
  );
  return (
    <View style={styles.card} testID="night-times">
      <GradientFill colors={GRADIENT_COLORS} />
      <StarsBehindText />
      <ThemeProvider scheme="overlay">
        <CardPair>
          <NightTime title={t`Middle of the night`} instant={middle} />
          <NightTime title={t`Last third of the night`} instant={lastThird} />
        </CardPair>
      </ThemeProvider>
    </View>
  );
}

function NightTime({ title, instant }: { title: string; instant: Date }): ReactNode {
  const { timeZone } = useSavedLocation();
  return (
    <View accessible style={styles.time}>
      <Text variant="caption" color="textSecondary">
        {title}
      </Text>
      <ClockTime instant={instant} timeZone={timeZone} variant="headline" font="medium" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: SKIES.isha.colors[1],
  },
  time: { flexGrow: 1, justifyContent: 'space-between' },
});
