import { useLingui } from '@lingui/react/macro';
import { CubeFocusIcon } from 'phosphor-react-native/src/icons/CubeFocus';
import { PaintBrushIcon } from 'phosphor-react-native/src/icons/PaintBrush';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph, SPACING, Text } from '../../ui';

export function BenefitList(): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.list}>
      <Benefit icon={CubeFocusIcon} text={t`See the Qibla through your camera`} />
      <Benefit icon={PaintBrushIcon} text={t`Every lock screen background`} />
    </View>
  );
}

function Benefit({ icon, text }: { icon: IconGlyph; text: string }): ReactNode {
  return (
    <View style={styles.benefit}>
      <Icon glyph={icon} color="primary" weight="duotone" />
      <Text font="medium" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
