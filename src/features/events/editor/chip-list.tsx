import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../ui';

/** Chips at the end of a `Row`. Their touch targets extend into the row's padding. */
export function ChipList({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.chips}>{children}</View>;
}

const styles = StyleSheet.create({
  chips: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    marginVertical: -SPACING.xs,
  },
});
