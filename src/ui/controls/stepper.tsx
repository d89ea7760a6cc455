import { useLingui } from '@lingui/react/macro';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampNumber } from '../../domain/math';
import { useServices } from '../../services';
import { Text } from '../text';
import { SIZE, SPACING } from '../theme/metrics';
import { IconButton } from './button';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  valueText,
  minimum,
  maximum,
  step = 1,
  onChange,
}: StepperProps): ReactNode {
  const { t } = useLingui();
  const { haptics } = useServices();

  function changeValue(difference: number): void {
    haptics.playSelection();
    onChange(clampNumber(value + difference, minimum, maximum));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={MinusIcon}
        label={t`Decrease ${label}`}
        isDisabled={value <= minimum}
        onPress={() => changeValue(-step)}
      />
      <Text aria-live="polite" font="medium" isCentered style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon={PlusIcon}
        label={t`Increase ${label}`}
        isDisabled={value >= maximum}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  value: { minWidth: SIZE.row, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
