import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import { BackdropSvg, BRAND_COLORS, useTheme } from '../../ui';
import type { Compass } from '../qibla';

const SIZE_TO_WINDOW_HEIGHT_RATIO = 0.24;
// Flattens the disc so that it appears to lie on the ground.
const FORESHORTENING_RATIO = 0.62;

interface QiblaArrowProps extends Pick<Compass, 'offsetDegrees'> {
  isAligned: boolean;
}

/** Points to the Qibla from any heading, also while the marker is out of view. */
export const QiblaArrow = memo(function QiblaArrow({
  offsetDegrees,
  isAligned,
}: QiblaArrowProps): ReactNode {
  const { colors } = useTheme();
  const size = useWindowDimensions().height * SIZE_TO_WINDOW_HEIGHT_RATIO;
  const color = isAligned ? colors.primary : BRAND_COLORS.gold;
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: FORESHORTENING_RATIO }, { rotate: `${offsetDegrees.get()}deg` }],
  }));
  return (
    <View aria-hidden style={[styles.frame, { height: size * FORESHORTENING_RATIO }]}>
      <Animated.View style={[{ width: size, height: size }, rotationStyle]} testID="qibla-arrow">
        <BackdropSvg viewBox="-50 -50 100 100">
          <Circle r={49} fill="none" stroke={colors.text} strokeOpacity={0.6} strokeWidth={0.6} />
          <Circle r={44} fill={BRAND_COLORS.deepGreen} fillOpacity={0.72} stroke={color} />
          <Path d="M0 -37L23 27L0 14L-23 27Z" fill={color} />
          <Path d="M0 -37L-23 27L0 14Z" fill={colors.text} fillOpacity={0.4} />
        </BackdropSvg>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
