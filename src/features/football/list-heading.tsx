import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, Text } from '../../ui';

/** The title of a group of sections. */
export function ListHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="headline" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs },
});
