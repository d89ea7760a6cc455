import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { KaabaEmblem } from '../../components/premium/kaaba-emblem';
import { projectHorizonPoint } from '../../domain/ar-qibla';
import { BackdropSvg, createStarPath, useTheme } from '../../ui';
import type { Compass } from '../qibla';

const EMBLEM_SIZE = 104;
const RETICLE_SIZE = 240;
const RETICLE_PATH = `${createStarPath(0, 0, 68)}M-108 0h28M108 0h-28`;

interface KaabaMarkerProps extends Pick<Compass, 'offsetDegrees' | 'pitchDegrees'> {
  isAligned: boolean;
}

/** The Kaaba on the horizon, and a reticle on the horizon straight ahead that it fits into. */
export const KaabaMarker = memo(function KaabaMarker({
  offsetDegrees,
  pitchDegrees,
  isAligned,
}: KaabaMarkerProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const longSide = Math.max(width, height);

  const reticleStyle = useAnimatedStyle(() => {
    const point = projectHorizonPoint(0, pitchDegrees.get(), longSide);
    return { opacity: point ? 1 : 0, transform: [{ translateY: point?.y ?? 0 }] };
  });
  const emblemStyle = useAnimatedStyle(() => {
    const point = projectHorizonPoint(offsetDegrees.get(), pitchDegrees.get(), longSide);
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    };
  });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={[styles.reticle, reticleStyle]}>
        <Reticle isAligned={isAligned} />
      </Animated.View>
      <Animated.View style={emblemStyle} testID="kaaba-marker">
        <KaabaEmblem size={EMBLEM_SIZE} />
      </Animated.View>
    </View>
  );
});

function Reticle({ isAligned }: { isAligned: boolean }): ReactNode {
  const { colors } = useTheme();
  const glowId = useId();
  const radius = RETICLE_SIZE / 2;
  return (
    <BackdropSvg viewBox={`${-radius} ${-radius} ${RETICLE_SIZE} ${RETICLE_SIZE}`}>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.35} stopColor={colors.primary} stopOpacity={0.85} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {isAligned ? (
        <Circle r={radius} fill={`url(#${glowId})`} />
      ) : (
        <Path d={RETICLE_PATH} fill="none" stroke={colors.scrim} strokeWidth={5} opacity={0.3} />
      )}
      <Path d={RETICLE_PATH} fill="none" stroke={colors.text} strokeWidth={2.5} />
    </BackdropSvg>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  reticle: { position: 'absolute', width: RETICLE_SIZE, height: RETICLE_SIZE },
});
