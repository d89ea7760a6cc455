import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from 'react-native-svg';

import { SAFE_ZONES, type Size } from '../../domain/wallpaper';
import { BackdropSvg, COLOR_SCHEMES, RADIUS, SPACING, Text, ThemeProvider } from '../../ui';
import { useClockTime } from './use-clock-time';

const CLOCK_HEIGHT_FRACTION = 0.11;
const CLOCK_LINE_HEIGHT_RATIO = 1.3;

/** Marks the areas of the system's clock and controls. It is no part of the image. */
export function SafeZoneOverlay({ width, height }: Size): ReactNode {
  const { t } = useLingui();
  const clockTime = useClockTime();
  const fontSize = CLOCK_HEIGHT_FRACTION * height;
  return (
    <ThemeProvider scheme="overlay">
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
        <BackdropSvg>
          {[SAFE_ZONES.top * height, (1 - SAFE_ZONES.bottom) * height].map((y) => (
            <Line
              key={y}
              x2={width}
              y1={y}
              y2={y}
              stroke="white"
              strokeOpacity={0.5}
              strokeDasharray="3 3"
            />
          ))}
        </BackdropSvg>
        <View style={[styles.zone, { height: SAFE_ZONES.top * height }]}>
          <Text
            font="semibold"
            allowFontScaling={false}
            style={[styles.clock, { fontSize, lineHeight: CLOCK_LINE_HEIGHT_RATIO * fontSize }]}
          >
            {clockTime}
          </Text>
          <ZoneLabel text={t`Kept clear for the clock`} />
        </View>
        <View style={styles.zone}>
          <ZoneLabel text={t`Kept clear for controls`} />
        </View>
      </View>
    </ThemeProvider>
  );
}

function ZoneLabel({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.label}>
      <Text
        variant="micro"
        font="regular"
        allowFontScaling={false}
        isCentered
        style={styles.labelText}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'space-between', pointerEvents: 'none' },
  zone: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  clock: { opacity: 0.82 },
  label: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: COLOR_SCHEMES.dark.background,
  },
  labelText: { fontSize: 9.5 },
});
