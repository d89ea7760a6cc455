import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StarEmblem } from '../art/star-emblem';
import type { IconGlyph } from '../icon';
import { Text } from '../text';
import { SPACING } from '../theme/metrics';

interface StatusViewProps {
  icon: IconGlyph;
  title: string;
  message: string;
  /** The buttons that resolve the state. */
  children?: ReactNode;
}

/** An empty, error, offline or permission-denied state, centered in the remaining space. */
export function StatusView({ icon, title, message, children }: StatusViewProps): ReactNode {
  return (
    <View style={styles.container}>
      <StarEmblem icon={icon} />
      <View style={styles.text}>
        <Text role="heading" variant="headline" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  text: { width: '100%', maxWidth: 360, gap: SPACING.sm },
  actions: { maxWidth: '100%', gap: SPACING.md },
});
