import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PrayerTimeName } from '../domain/prayer';
import { GradientFill, StarField, useTheme } from '../ui';

interface SkyStyle {
  colors: readonly [top: string, middle: string, bottom: string];
  hasStars: boolean;
}

/** The sky from each time until the next. */
export const SKIES: Record<PrayerTimeName, SkyStyle> = {
  fajr: { colors: ['#141B4D', '#4A4287', '#E39A86'], hasStars: true },
  sunrise: { colors: ['#1B4F86', '#2F6F9F', '#F0C58E'], hasStars: false },
  dhuhr: { colors: ['#0F4C8A', '#2374B0', '#6DB6D9'], hasStars: false },
  asr: { colors: ['#5E3418', '#96591F', '#E3A857'], hasStars: false },
  maghrib: { colors: ['#171A45', '#47306B', '#B0566A'], hasStars: true },
  isha: { colors: ['#060A1C', '#111936', '#26346B'], hasStars: true },
};

export const SKY_COLOR_OFFSETS = [0, 0.58, 1];

/** Dims the stars in Arabic, where a bright one reads as a letter's dot or as the digit zero. */
export function StarsBehindText(): ReactNode {
  const { direction } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, direction === 'rtl' && styles.dimmed]}>
      <StarField />
    </View>
  );
}

interface SkyProps {
  period: PrayerTimeName;
  isBehindText?: boolean;
}

/** Fills its parent with the sky that follows the time `period`. */
export function Sky({ period, isBehindText = false }: SkyProps): ReactNode {
  const { colors, hasStars } = SKIES[period];
  return (
    <>
      <GradientFill colors={colors} offsets={SKY_COLOR_OFFSETS} />
      {hasStars && (isBehindText ? <StarsBehindText /> : <StarField />)}
    </>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.45 },
});
