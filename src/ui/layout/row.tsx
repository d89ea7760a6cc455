import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Icon, type IconGlyph } from '../icon';
import { Text } from '../text';
import type { ColorName } from '../theme/colors';
import { ICON_SIZE, SIZE, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';

export interface RowLabelProps {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  iconColor?: ColorName;
}

interface RowProps extends RowLabelProps {
  /** A value or control. It moves below the title when both do not fit on one line. */
  children?: ReactNode;
  /** A small indicator that stays at the row's end. */
  accessory?: ReactNode;
}

/** The text of a row. It takes the spare width. */
export function RowLabel({
  title,
  subtitle,
}: Pick<RowLabelProps, 'title' | 'subtitle'>): ReactNode {
  return (
    <View style={styles.label}>
      <Text>{title}</Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

export function Row({
  title,
  subtitle,
  icon,
  iconColor = 'primary',
  children,
  accessory,
}: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon glyph={icon} color={iconColor} />}
      <View style={styles.content}>
        <RowLabel title={title} subtitle={subtitle} />
        {children}
      </View>
      {accessory}
    </View>
  );
}

interface PressableRowProps extends RowLabelProps {
  onPress: () => void;
  testID?: string;
}

/** Opens a screen or a sheet. */
export function LinkRow({
  value,
  onPress,
  testID,
  ...label
}: PressableRowProps & { value?: string }): ReactNode {
  const caret = (
    <Icon glyph={CaretRightIcon} color="textSecondary" size={ICON_SIZE.small} isDirectional />
  );
  return (
    <Touchable onPress={onPress} testID={testID}>
      <Row {...label} accessory={caret}>
        {value !== undefined && (
          <Text color="textSecondary" style={styles.value}>
            {value}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon glyph={CheckCircleIcon} color="primary" weight="fill" />
  ) : (
    <Icon glyph={CircleIcon} color="textSecondary" />
  );
}

/** One of several exclusive options. */
export function RadioRow({
  isSelected,
  onPress,
  testID,
  ...label
}: PressableRowProps & { isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hasHaptic
      onPress={onPress}
      style={isSelected && { backgroundColor: colors.primaryContainer }}
      testID={testID}
    >
      <Row {...label} accessory={<SelectionMark isSelected={isSelected} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
