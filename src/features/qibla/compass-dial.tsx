import { useLingui } from '@lingui/react/macro';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Kaaba } from '../../components/qibla/kaaba';
import { RADIANS_PER_DEGREE } from '../../domain/math';
import { COLOR_SCHEMES, Icon, RADIUS, Text, useTheme } from '../../ui';
import { DIAL_RADIUS, DIAL_SIZE, DialCanvas } from './dial-canvas';
import type { Compass } from './use-compass';

const MAX_SIZE = 520;
const MAX_HEIGHT_FRACTION = 0.465;
// In the dial's units.
const LABEL_RADIUS = 112;
const KAABA_BADGE_SIZE = 50;
const KAABA_SIZE = 30;
const SUN_SIZE = 16;
const SUN_BADGE_PADDING = 6;

const STATUSES_WITH_HEADING: Compass['status'][] = ['lowAccuracy', 'misaligned', 'aligned'];

interface CompassDialProps {
  compass: Compass;
  bearingDegrees: number;
  sunDegrees: number | null;
}

/** Decorative: `CompassInstruction` gives the same information as text. It is never mirrored. */
export function CompassDial({ compass, bearingDegrees, sunDegrees }: CompassDialProps): ReactNode {
  const frame = useSafeAreaFrame();
  const size = Math.floor(Math.min(frame.width, frame.height * MAX_HEIGHT_FRACTION, MAX_SIZE));
  const scale = size / DIAL_SIZE;
  const { status, headingDegrees, offsetDegrees } = compass;
  const hasHeading = STATUSES_WITH_HEADING.includes(status);
  const rim = { headingDegrees, radius: DIAL_RADIUS * scale };
  return (
    <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
      <DialCanvas
        size={size}
        bearingDegrees={hasHeading ? bearingDegrees : null}
        isAligned={status === 'aligned'}
        isAccurate={status !== 'lowAccuracy'}
        headingDegrees={headingDegrees}
        offsetDegrees={offsetDegrees}
      />
      {hasHeading && (
        <View style={StyleSheet.absoluteFill} testID="dial-markers">
          <View style={[StyleSheet.absoluteFill, { transform: [{ scale }] }]}>
            <CardinalLabels headingDegrees={headingDegrees} radius={LABEL_RADIUS} />
          </View>
          {sunDegrees !== null && (
            <DialMarker azimuthDegrees={sunDegrees} {...rim}>
              <SunBadge scale={scale} />
            </DialMarker>
          )}
          <DialMarker azimuthDegrees={bearingDegrees} {...rim}>
            <KaabaBadge scale={scale} />
          </DialMarker>
        </View>
      )}
    </View>
  );
}

interface MarkerCircle {
  headingDegrees: SharedValue<number>;
  radius: number;
}

/** Keeps its upright content at `azimuthDegrees` while the dial rotates. */
function DialMarker({
  azimuthDegrees,
  headingDegrees,
  radius,
  children,
}: MarkerCircle & { azimuthDegrees: number; children: ReactNode }): ReactNode {
  const style = useAnimatedStyle(() => {
    const angle = (azimuthDegrees - headingDegrees.get()) * RADIANS_PER_DEGREE;
    return {
      transform: [
        { translateX: radius * Math.sin(angle) },
        { translateY: -radius * Math.cos(angle) },
      ],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.centered, style]}>
      {children}
    </Animated.View>
  );
}

function CardinalLabels(circle: MarkerCircle): ReactNode {
  const { t } = useLingui();
  const labels = [
    { azimuthDegrees: 0, text: t({ message: 'N', context: 'compass point' }) },
    { azimuthDegrees: 90, text: t({ message: 'E', context: 'compass point' }) },
    { azimuthDegrees: 180, text: t({ message: 'S', context: 'compass point' }) },
    { azimuthDegrees: 270, text: t({ message: 'W', context: 'compass point' }) },
  ];
  return labels.map(({ azimuthDegrees, text }) => (
    <DialMarker key={azimuthDegrees} azimuthDegrees={azimuthDegrees} {...circle}>
      <Text
        // Arabic spells the points out, since north and east share their initial.
        variant={text.length > 1 ? 'caption' : 'bodyLarge'}
        font="semibold"
        color={azimuthDegrees === 0 ? 'danger' : 'textSecondary'}
        allowFontScaling={false}
      >
        {text}
      </Text>
    </DialMarker>
  ));
}

function SunBadge({ scale }: { scale: number }): ReactNode {
  const backgroundColor = useTheme().colors.accentContainer;
  return (
    <View
      style={[styles.sunBadge, { backgroundColor, padding: SUN_BADGE_PADDING * scale }]}
      testID="sun-marker"
    >
      <Icon glyph={SunIcon} color="accent" size={SUN_SIZE * scale} weight="fill" />
    </View>
  );
}

function KaabaBadge({ scale }: { scale: number }): ReactNode {
  const borderColor = useTheme().colors.primary;
  const size = KAABA_BADGE_SIZE * scale;
  return (
    <View style={[styles.kaabaBadge, styles.centered, { width: size, height: size, borderColor }]}>
      <Kaaba size={KAABA_SIZE * scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', overflow: 'hidden', pointerEvents: 'none' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  sunBadge: { borderRadius: RADIUS.full },
  kaabaBadge: {
    borderWidth: 2,
    borderRadius: RADIUS.full,
    // Light in both schemes, because the Kaaba is black.
    backgroundColor: COLOR_SCHEMES.light.background,
  },
});
