import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Button,
  type ColorName,
  Icon,
  ICON_SIZE,
  type IconGlyph,
  RADIUS,
  SPACING,
  Text,
  useTheme,
} from '../../ui';

const TONE_COLORS = {
  success: { background: 'primaryContainer', content: 'primary' },
  warning: { background: 'accentContainer', content: 'accent' },
  neutral: { background: 'surfaceMuted', content: 'textSecondary' },
} satisfies Record<string, Record<'background' | 'content', ColorName>>;

// The button moves below the summary if it would leave the summary less than this.
const MIN_SUMMARY_WIDTH = 170;

interface StatusCardProps {
  tone: keyof typeof TONE_COLORS;
  icon: IconGlyph;
  title: string;
  detail: string;
  action?: { label: string; onPress: () => void };
}

export function StatusCard({ tone, icon, title, detail, action }: StatusCardProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { background, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.card, { backgroundColor: colors[background] }]}>
      <View
        accessible
        aria-live="polite"
        style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
      >
        <Icon glyph={icon} color={content} size={ICON_SIZE.large} weight="duotone" />
        <View style={styles.text}>
          <Text font="semibold" color={content}>
            {title}
          </Text>
          <Text variant="caption" color={content}>
            {detail}
          </Text>
        </View>
      </View>
      {action && <Button {...action} isCompact testID="status-action" />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});
