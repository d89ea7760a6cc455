import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../ui';

/** A part of a `RowGroup` for content that takes the full width and has no row title. */
export function GroupPanel({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.panel}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
