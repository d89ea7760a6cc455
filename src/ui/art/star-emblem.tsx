import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Icon, type IconGlyph } from '../icon';
import { useTheme } from '../theme/theme';
import { createStarPath } from './star-path';

const OUTLINE_PATH = createStarPath(50, 50, 49);
const FILL_PATH = createStarPath(50, 50, 39);
const ICON_SIZE_RATIO = 0.36;

export function StarEmblem({ icon, size = 148 }: { icon: IconGlyph; size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path
          d={OUTLINE_PATH}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={0.22}
          strokeWidth={0.8}
        />
        <Path d={FILL_PATH} fill={colors.primaryContainer} />
      </Svg>
      <Icon glyph={icon} color="primary" size={size * ICON_SIZE_RATIO} weight="duotone" />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
});
