import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, ICON_SIZE, IconButton, SIZE, SPACING, Text, Touchable } from '../../ui';

interface PickerHeaderProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: 1 | -1) => void;
  onPressTitle: () => void;
}

export function PickerHeader({
  title,
  previousLabel,
  nextLabel,
  onStep,
  onPressTitle,
}: PickerHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton
        icon={CaretLeftIcon}
        label={previousLabel}
        isDirectional
        isTransparent
        onPress={() => onStep(-1)}
      />
      <Touchable onPress={onPressTitle} style={styles.title} testID="picker-title">
        <Text aria-live="polite" variant="bodyLarge" font="semibold" isCentered style={styles.text}>
          {title}
        </Text>
        <Icon glyph={CaretDownIcon} color="textSecondary" size={ICON_SIZE.small} />
      </Touchable>
      <IconButton
        icon={CaretRightIcon}
        label={nextLabel}
        isDirectional
        isTransparent
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
