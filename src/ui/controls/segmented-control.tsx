import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconGlyph } from '../icon';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { OptionLabel } from './option-label';
import { Touchable } from './touchable';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; title: string; icon?: IconGlyph }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Segments wrap onto another line when they do not fit. Each has the test id `segment-<value>`. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(({ value, title, icon }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            hasHaptic
            onPress={() => onSelect(value)}
            style={[styles.segment, { minWidth: `${Math.floor(99 / options.length)}%` }]}
            testID={`segment-${value}`}
          >
            <View style={[styles.content, isSelected && styles.thumb]}>
              <OptionLabel
                title={title}
                icon={icon}
                isSelected={isSelected}
                unselectedColor="textSecondary"
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: SIZE.touchTarget, padding: THUMB_INSET },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - THUMB_INSET,
  },
  thumb: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 4px -2px ${colors.scrim}` },
}));
