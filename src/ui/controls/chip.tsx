import type { ReactNode } from 'react';
import { type Role, StyleSheet, View } from 'react-native';

import type { IconGlyph } from '../icon';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { OptionLabel } from './option-label';
import { Touchable } from './touchable';

interface ChipProps {
  title: string;
  /** For screen readers. Absent: the title. */
  label?: string;
  icon?: IconGlyph;
  role?: Extract<Role, 'button' | 'checkbox' | 'radio'>;
  isSelected?: boolean;
  onPress: () => void;
  testID?: string;
}

/** A small pill inside a full-size touch target. */
export function Chip({
  title,
  label,
  icon,
  role = 'button',
  isSelected = false,
  onPress,
  testID,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const isToggle = role !== 'button';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isToggle ? isSelected : undefined}
      hasHaptic={isToggle}
      onPress={onPress}
      style={styles.target}
      testID={testID}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: isSelected ? colors.primaryContainer : colors.surfaceMuted },
        ]}
      >
        <OptionLabel title={title} icon={icon} isSelected={isSelected} unselectedColor="text" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, maxWidth: '100%', paddingVertical: SPACING.xs },
  pill: {
    minHeight: SIZE.touchTarget - 2 * SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
