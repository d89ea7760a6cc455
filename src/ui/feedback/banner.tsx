import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Icon, type IconGlyph } from '../icon';
import { Text } from '../text';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';

export interface BannerProps {
  icon: IconGlyph;
  message: string;
  tone?: 'accent' | 'primary' | 'danger';
  actions?: { label: string; onPress: () => void }[];
}

/** The actions move below the message when both do not fit on one line. */
export function Banner({ icon, message, tone = 'accent', actions = [] }: BannerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <View style={styles.message}>
        <Icon glyph={icon} color={tone} />
        <Text variant="label" font="regular" color={tone} style={styles.text}>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} onPress={onPress} style={styles.action}>
            <Text variant="label" font="semibold" color={tone} isCentered>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, justifyContent: 'flex-end' },
  action: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
