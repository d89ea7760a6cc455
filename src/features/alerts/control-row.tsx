import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, Text } from '../../ui';

interface ControlRowProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A title beside round buttons, at the height of a plain `Row`. */
export function ControlRow({ title, subtitle, children }: ControlRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Text>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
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
  label: { flexGrow: 1, flexShrink: 1 },
});
