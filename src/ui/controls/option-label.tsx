import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconGlyph } from '../icon';
import { Text } from '../text';
import type { ColorName } from '../theme/colors';
import { ICON_SIZE } from '../theme/metrics';

interface OptionLabelProps {
  title: string;
  icon?: IconGlyph;
  isSelected: boolean;
  unselectedColor: ColorName;
}

/** The icon and title of a chip or a segment. Its parent lays them out in a row. */
export function OptionLabel({
  title,
  icon,
  isSelected,
  unselectedColor,
}: OptionLabelProps): ReactNode {
  const color = isSelected ? 'primary' : unselectedColor;
  return (
    <>
      {icon && <Icon glyph={icon} color={color} size={ICON_SIZE.small} />}
      <Text
        variant="label"
        font={isSelected ? 'semibold' : 'medium'}
        color={color}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
