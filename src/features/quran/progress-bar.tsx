import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, createStylesHook, RADIUS, useTheme } from '../../ui';

/** Decorative: the text beside it gives the value. */
export function ProgressBar({ fraction, color }: { fraction: number; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      <View
        style={[
          styles.bar,
          { width: `${100 * Math.min(fraction, 1)}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.surfaceMuted },
}));
