import { useLingui } from '@lingui/react/macro';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateTurn } from '../../domain/qibla';
import { useFormatter } from '../../i18n';
import { Icon, ICON_SIZE, SPACING, Text } from '../../ui';

interface SunHintProps {
  bearingDegrees: number;
  sunDegrees: number;
}

/** Gives the Qibla relative to the sun, which needs no sensor. */
export function SunHint({ bearingDegrees, sunDegrees }: SunHintProps): ReactNode {
  const { t } = useLingui();
  const { formatDegrees } = useFormatter();

  function describeTurn(turnDegrees: number): string {
    if (turnDegrees === 0) {
      return t`The Qibla is toward the sun`;
    }
    const angle = formatDegrees(Math.abs(turnDegrees));
    return turnDegrees > 0
      ? t`The Qibla is ${angle} to the right of the sun`
      : t`The Qibla is ${angle} to the left of the sun`;
  }

  return (
    <View style={styles.hint}>
      <Icon glyph={SunIcon} color="accent" size={ICON_SIZE.small} weight="fill" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {describeTurn(Math.round(calculateTurn(sunDegrees, bearingDegrees)))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
