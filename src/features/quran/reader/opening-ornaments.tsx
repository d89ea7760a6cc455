import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { createStarPath, useTheme } from '../../../ui';
import type { PageLayout } from '../typesetting/page-layout';

const HEIGHT_IN_LINES = 1.7;
const MARGIN_IN_LINES = 1.1;

/** Fills the empty lines above and below the text of pages 1 and 2. */
export function OpeningOrnaments({ layout }: { layout: PageLayout }): ReactNode {
  const ornament = (
    <Ornament width={layout.lineWidth} height={layout.lineHeight * HEIGHT_IN_LINES} />
  );
  return (
    <View
      aria-hidden
      style={[styles.area, { paddingVertical: layout.lineHeight * MARGIN_IN_LINES }]}
    >
      {ornament}
      {ornament}
    </View>
  );
}

/** A rule with a large star between two small ones. */
function Ornament({ width, height }: { width: number; height: number }): ReactNode {
  const { colors } = useTheme();
  const radius = height / 2 - 1;
  const outline = { stroke: colors.accent, strokeOpacity: 0.6 };
  const outerStars = [
    createStarPath(0, 0, radius),
    createStarPath(-1.6 * radius, 0, radius / 3),
    createStarPath(1.6 * radius, 0, radius / 3),
  ];
  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <Path d={`M${-width / 2} 0h${width}`} {...outline} strokeOpacity={0.3} />
      <Path d={outerStars.join('')} fill={colors.accentContainer} {...outline} />
      <Path d={createStarPath(0, 0, 0.7 * radius)} fill="none" {...outline} />
      <Path d={createStarPath(0, 0, 0.35 * radius)} fill={colors.primary} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'space-between' },
});
