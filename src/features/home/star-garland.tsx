import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Circle, Defs, G, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { BRAND_COLORS, createStarPath } from '../../ui';

const HEIGHT = 120;
const ANCHOR_Y = 8;
const SAG = 14;
// Each half of the garland ends this far from the center, behind the heading's badge.
const CENTER_GAP = 56;
const GLOW_RATIO = 2.4;

/** `position` is the fraction of the half garland, from the screen's edge. */
const PENDANTS = [
  { position: 0.2, cordLength: 58, radius: 12 },
  { position: 0.43, cordLength: 24, radius: 8 },
];

/** Two mirrored strings of hanging stars, clear of the countdown between them. */
export const StarGarland = memo(function StarGarland(): ReactNode {
  const { width } = useSafeAreaFrame();
  const glowId = useId();
  const span = width / 2 - CENTER_GAP;

  const halfGarland = (
    <G stroke={BRAND_COLORS.gold} strokeOpacity={0.7} fill="none">
      <Path d={`M0 ${ANCHOR_Y}q${span / 2} ${2 * SAG} ${span} 0`} />
      {PENDANTS.map(({ position, cordLength, radius }) => {
        const x = position * span;
        const cordY = ANCHOR_Y + 4 * SAG * position * (1 - position);
        const y = cordY + cordLength;
        return (
          <G key={position}>
            <Path d={`M${x} ${cordY}V${y - radius}`} />
            <Circle cx={x} cy={y} r={GLOW_RATIO * radius} fill={`url(#${glowId})`} stroke="none" />
            <Path d={createStarPath(x, y, radius)} fill={BRAND_COLORS.gold} />
            <Path d={createStarPath(x, y, radius / 2)} fill="white" fillOpacity={0.75} />
          </G>
        );
      })}
    </G>
  );

  return (
    <View aria-hidden style={styles.garland}>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0.3} stopColor={BRAND_COLORS.gold} stopOpacity={0.4} />
            <Stop offset={1} stopColor={BRAND_COLORS.gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {halfGarland}
        <G transform={`translate(${width} 0) scale(-1 1)`}>{halfGarland}</G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  garland: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
