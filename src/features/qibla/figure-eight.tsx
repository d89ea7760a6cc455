import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Polygon, Svg } from 'react-native-svg';

import { createRange } from '../../domain/math';
import { createStylesHook, useTheme } from '../../ui';

const WIDTH = 92;
const HEIGHT = 60;
const AMPLITUDE = { x: 37, y: 15 };
const POINT_COUNT = 64;
const PERIOD_MS = 2800;
const MAX_TILT_DEGREES = 24;

/** Returns the offset from the center at `progress`, from 0 to 1, along a lemniscate of Gerono. */
function getCurvePoint(progress: number): [x: number, y: number] {
  'worklet';
  const angle = 2 * Math.PI * progress;
  return [AMPLITUDE.x * Math.sin(angle), AMPLITUDE.y * Math.sin(2 * angle)];
}

/** A phone that moves along a figure eight. With Reduce Motion it rests at the center. */
export function FigureEight(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PERIOD_MS, easing: Easing.linear }), -1));
  }, [progress]);

  const phoneStyle = useAnimatedStyle(() => {
    const [x, y] = getCurvePoint(progress.get());
    const rotate = `${(MAX_TILT_DEGREES * x) / AMPLITUDE.x}deg`;
    return { transform: [{ translateX: x }, { translateY: y }, { rotate }] };
  });

  return (
    <View aria-hidden style={styles.figure}>
      <Svg
        viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
        width={WIDTH}
        height={HEIGHT}
        style={StyleSheet.absoluteFill}
      >
        <Polygon
          points={createRange(POINT_COUNT)
            .flatMap((index) => getCurvePoint(index / POINT_COUNT))
            .map((coordinate) => coordinate.toFixed(2))
            .join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.5}
          strokeWidth={3}
        />
      </Svg>
      <Animated.View style={[styles.phone, phoneStyle]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  figure: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
  phone: {
    width: 16,
    height: 27,
    borderWidth: 2,
    borderBottomWidth: 4,
    borderColor: colors.accent,
    borderRadius: 4,
    backgroundColor: colors.accentContainer,
  },
}));
