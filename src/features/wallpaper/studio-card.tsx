import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { MOSQUE_COLORS, MOSQUE_PATH, MOSQUE_WINDOWS_PATH, SKIES } from '../../components';
import {
  BackdropSvg,
  BRAND_COLORS,
  Card,
  COLOR_SCHEMES,
  createStarPatternPath,
  GradientFill,
  RADIUS,
  SPACING,
  Text,
  ThemeProvider,
  Touchable,
} from '../../ui';
import { useClockTime } from './use-clock-time';

const PHONE_WIDTH = 58;
const PHONE_HEIGHTS = { short: 92, tall: 104 };

export function StudioCard(): ReactNode {
  const { t } = useLingui();
  return (
    <Touchable onPress={() => router.navigate('/studio')} testID="studio-card">
      <Card style={styles.card}>
        <View style={styles.text}>
          <Text font="semibold">{t`Lock screen studio`}</Text>
          <Text variant="caption" color="textSecondary">
            {t`Both dates, prayer times and your day on your wallpaper`}
          </Text>
        </View>
        <PhonePair />
      </Card>
    </Touchable>
  );
}

/** Drawn with SVG, so that opening Tools loads neither the backgrounds nor Skia's fonts. */
function PhonePair(): ReactNode {
  const clockTime = useClockTime();
  const clockAndDate = (
    <>
      <Text variant="label" allowFontScaling={false} isCentered>
        {clockTime}
      </Text>
      <View style={styles.dateLine} />
    </>
  );
  return (
    <ThemeProvider scheme="overlay">
      <View aria-hidden style={styles.phones}>
        <View style={[styles.phone, { height: PHONE_HEIGHTS.short }]}>
          <GradientFill colors={SKIES.fajr.colors} />
          <BackdropSvg viewBox="-125 -150 250 150" preserveAspectRatio="xMidYMax meet">
            <Path d={MOSQUE_PATH} fill={MOSQUE_COLORS.silhouette} />
            <Path d={MOSQUE_WINDOWS_PATH} fill={MOSQUE_COLORS.windows} />
          </BackdropSvg>
          {clockAndDate}
        </View>
        <View style={[styles.phone, { height: PHONE_HEIGHTS.tall }]}>
          <GradientFill colors={[BRAND_COLORS.deepGreen, BRAND_COLORS.green]} />
          <BackdropSvg>
            <Path
              d={createStarPatternPath(PHONE_WIDTH, PHONE_HEIGHTS.tall, PHONE_WIDTH / 2)}
              fill="none"
              stroke={BRAND_COLORS.gold}
              strokeOpacity={0.2}
              strokeWidth={0.6}
            />
          </BackdropSvg>
          {clockAndDate}
          <View style={styles.panel} />
          <View style={styles.panel} />
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120,
    justifyContent: 'center',
    paddingVertical: 14,
  },
  phones: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, paddingTop: 14 },
  phone: {
    width: PHONE_WIDTH,
    gap: SPACING.xs,
    overflow: 'hidden',
    padding: SPACING.sm,
    borderTopStartRadius: RADIUS.control,
    borderTopEndRadius: RADIUS.control,
  },
  dateLine: {
    height: 3,
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: BRAND_COLORS.gold,
  },
  panel: {
    flex: 1,
    borderRadius: SPACING.xs,
    backgroundColor: COLOR_SCHEMES.overlay.surfaceRaised,
  },
});
