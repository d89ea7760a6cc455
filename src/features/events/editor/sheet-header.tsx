import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, Text } from '../../../ui';

// A sheet's header does not scroll, so it must leave room for the content.
const MAX_FONT_SCALE = 1.3;

interface SheetHeaderProps {
  title: string;
  subtitle: string;
  emblem?: ReactNode;
  action?: ReactNode;
}

export function SheetHeader({ title, subtitle, emblem, action }: SheetHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {emblem}
      <View style={styles.text}>
        <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text
          aria-live="polite"
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {subtitle}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
