import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, Text } from '../../ui';

/** A title beside round buttons, at the height of a plain `Row`. */
export function ControlRow({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
