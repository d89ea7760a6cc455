import { Canvas, Circle, Group, Path, RadialGradient } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { useDerivedValue, withTiming } from 'react-native-reanimated';

import { createRange, RADIANS_PER_DEGREE } from '../../domain/math';
import { DEGREES_PER_TURN } from '../../domain/qibla';
import { BRAND_COLORS, type Colors, createStarPath, TRANSITION_MS, useTheme } from '../../ui';
import type { Compass } from './use-compass';

// The dial's units: a square of DIAL_SIZE with the origin at its center.
export const DIAL_SIZE = 390;
export const DIAL_RADIUS = 150;

const ORIGIN = { x: 0, y: 0 };
const TICK_OUTER_RADIUS = DIAL_RADIUS - 7;
const LOW_ACCURACY_OPACITY = 0.35;
const GLOW_POSITIONS = [(2 * DIAL_RADIUS) / DIAL_SIZE, 0.85, 0.93, 1];
const GLOW_HEX_ALPHAS = ['4D', '1F', '08', '00'];

function createTickPath(stepDegrees: number, length: number): string {
  const ticks = createRange(DEGREES_PER_TURN / stepDegrees).map((index) => {
    const angle = index * stepDegrees * RADIANS_PER_DEGREE;
    const formatPoint = (radius: number): string =>
      `${(radius * Math.sin(angle)).toFixed(2)} ${(radius * Math.cos(angle)).toFixed(2)}`;
    return `M${formatPoint(TICK_OUTER_RADIUS)}L${formatPoint(TICK_OUTER_RADIUS - length)}`;
  });
  return ticks.join('');
}

const MINOR_TICKS_PATH = createTickPath(3, 6);
const MAJOR_TICKS_PATH = createTickPath(30, 11);
const STARS_PATH = createStarPath(0, 0, 86) + createStarPath(0, 0, 60);
const POINTER_PATH = 'M-8 -193H8L0 -180Z';
// Clockwise from the bottom, so that the top is at half of the length.
const RIM_PATH = `M0 ${DIAL_RADIUS}
  A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 1 0 ${-DIAL_RADIUS}
  A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 1 0 ${DIAL_RADIUS}`;

interface DialCanvasProps extends Pick<Compass, 'headingDegrees' | 'offsetDegrees'> {
  size: number;
  /** Null hides the needle. */
  bearingDegrees: number | null;
  isAligned: boolean;
  isAccurate: boolean;
}

export const DialCanvas = memo(function DialCanvas({
  size,
  bearingDegrees,
  isAligned,
  isAccurate,
  headingDegrees,
  offsetDegrees,
}: DialCanvasProps): ReactNode {
  // Skia has its own renderer, so no context reaches the children of the canvas.
  const { colors } = useTheme();
  const rotation = useDerivedValue(() => [{ rotate: -headingDegrees.get() * RADIANS_PER_DEGREE }]);
  const arcStart = useDerivedValue(() => 0.5 + Math.min(offsetDegrees.get(), 0) / DEGREES_PER_TURN);
  const arcEnd = useDerivedValue(() => 0.5 + Math.max(offsetDegrees.get(), 0) / DEGREES_PER_TURN);
  const glowOpacity = useDerivedValue(() =>
    withTiming(Number(isAligned), { duration: TRANSITION_MS }),
  );
  const needleOpacity = isAccurate ? 1 : LOW_ACCURACY_OPACITY;
  return (
    <Canvas style={{ width: size, height: size }}>
      <Group transform={[{ translate: [size / 2, size / 2] }, { scale: size / DIAL_SIZE }]}>
        <Circle c={ORIGIN} r={DIAL_SIZE / 2} opacity={glowOpacity}>
          <RadialGradient
            c={ORIGIN}
            r={DIAL_SIZE / 2}
            colors={GLOW_HEX_ALPHAS.map((alpha) => colors.primary + alpha)}
            positions={GLOW_POSITIONS}
          />
        </Circle>
        <Group transform={rotation}>
          <DialFace colors={colors} />
          {bearingDegrees !== null && (
            <Group
              transform={[{ rotate: bearingDegrees * RADIANS_PER_DEGREE }]}
              opacity={needleOpacity}
            >
              <Needle colors={colors} />
            </Group>
          )}
        </Group>
        <Group color={colors.primary} style="stroke" strokeWidth={4} strokeCap="round">
          <Path path={RIM_PATH} opacity={glowOpacity} />
          {bearingDegrees !== null && (
            <Path path={RIM_PATH} start={arcStart} end={arcEnd} opacity={needleOpacity} />
          )}
        </Group>
        <Path path={POINTER_PATH} color={isAligned ? colors.primary : colors.textSecondary} />
        <Circle c={ORIGIN} r={10} color={BRAND_COLORS.gold} />
        <Circle c={ORIGIN} r={6} color={colors.surface} />
      </Group>
    </Canvas>
  );
});

function DialFace({ colors }: { colors: Colors }): ReactNode {
  return (
    <>
      <Circle c={ORIGIN} r={DIAL_RADIUS} color={colors.surface} />
      <Path path={STARS_PATH} color={BRAND_COLORS.gold} opacity={0.1} fillType="evenOdd" />
      <Group style="stroke" strokeWidth={1} strokeCap="round">
        <Path path={RIM_PATH} color={colors.inactive} strokeWidth={2} />
        <Path path={STARS_PATH} color={colors.accent} opacity={0.4} />
        <Path path={MINOR_TICKS_PATH} color={colors.textSecondary} opacity={0.55} />
        <Path path={MAJOR_TICKS_PATH} color={colors.text} strokeWidth={2} />
      </Group>
    </>
  );
}

function Needle({ colors }: { colors: Colors }): ReactNode {
  return (
    <>
      <Path path="M-14 0L0 46L14 0Z" color={colors.inactive} />
      <Path path="M-14 0L0 -98L14 0Z" color={colors.primary} />
      <Path path="M0 -98L-14 0L0 46Z" color="white" opacity={0.2} />
    </>
  );
}
