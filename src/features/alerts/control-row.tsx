import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowLabel, SPACING } from '../../ui';

interface ControlRowProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A title beside round buttons, at the height of a plain `Row`. */
export function ControlRow({ title, subtitle, children }: ControlRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <RowLabel title={title} subtitle={subtitle} />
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
});
