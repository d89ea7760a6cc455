import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { StarEmblem } from '../art/star-emblem';
import type { IconGlyph } from '../icon';
import { Text } from '../text';
import { SPACING } from '../theme/metrics';

// On a shorter screen the emblem shrinks, to keep the buttons in view.
const MIN_FULL_SIZE_HEIGHT = 700;
const COMPACT_EMBLEM_SIZE = 96;

interface StatusViewProps {
  icon: IconGlyph;
  title: string;
  message: string;
  /** The buttons that resolve the state. */
  children?: ReactNode;
}

/** An empty, error, offline or permission-denied state, centered in the remaining space. */
export function StatusView({ icon, title, message, children }: StatusViewProps): ReactNode {
  const { height } = useSafeAreaFrame();
  return (
    <View style={styles.container}>
      <StarEmblem
        icon={icon}
        size={height < MIN_FULL_SIZE_HEIGHT ? COMPACT_EMBLEM_SIZE : undefined}
      />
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
  actions: { minWidth: 160, maxWidth: '100%', gap: SPACING.md },
});
