import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './card';

interface GroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive items look like a `RowGroup`. */
export function GroupItem({ isFirst, isLast, children }: GroupItemProps): ReactNode {
  return (
    <Card style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>{children}</Card>
  );
}

const styles = StyleSheet.create({
  joinedAbove: { borderTopWidth: 0, borderTopStartRadius: 0, borderTopEndRadius: 0 },
  joinedBelow: { borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
});
