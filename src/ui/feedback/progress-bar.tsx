import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** For screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'primary' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const percentage = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.full, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: RADIUS.full },
}));
