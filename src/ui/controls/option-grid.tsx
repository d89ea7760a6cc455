import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../text';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Touchable } from './touchable';

const CELL_INSET = 2;
// Just below 100, so that rounding never wraps a row's last cell.
const ROW_PERCENT = 99.9;

interface OptionGridProps<Value> {
  title: string;
  /** Gives the title to screen readers only. */
  isTitleHidden?: boolean;
  /** `label` is for screen readers. Absent: the option's title. */
  options: { value: Value; title: string; label?: string }[];
  /** The most cells in a row. Large text gives fewer. */
  columnCount: number;
  selectedValues: Value[];
  isMultiple?: boolean;
  onSelect: (value: Value) => void;
  /** Each cell has the test id `<testID>-<value>`. */
  testID: string;
}

/** Short options that are all visible and one press away. */
export function OptionGrid<Value extends string | number>({
  title,
  isTitleHidden = false,
  options,
  columnCount,
  selectedValues,
  isMultiple = false,
  onSelect,
  testID,
}: OptionGridProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {!isTitleHidden && (
        <Text variant="caption" font="semibold" color="textSecondary">
          {title}
        </Text>
      )}
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={title} style={styles.grid}>
        {options.map((option) => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Touchable
              key={option.value}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              aria-label={option.label}
              hasHaptic
              onPress={() => onSelect(option.value)}
              style={[styles.target, { minWidth: `${ROW_PERCENT / columnCount}%` }]}
              testID={`${testID}-${option.value}`}
            >
              <View style={[styles.cell, isSelected && styles.selectedCell]}>
                <Text
                  variant="label"
                  font={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'onPrimary' : 'text'}
                  isCentered
                >
                  {option.title}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_INSET },
  target: { flexGrow: 1, flexShrink: 1, padding: CELL_INSET },
  cell: {
    flexGrow: 1,
    minHeight: SIZE.touchTarget - CELL_INSET,
    justifyContent: 'center',
    paddingHorizontal: CELL_INSET,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  selectedCell: { backgroundColor: colors.primary },
}));
