import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  type IconGlyph,
  RADIUS,
  SIZE,
  SPACING,
  Text,
  Touchable,
  useTheme,
} from '../ui';

const BADGE_ICON_SIZE = 26;

interface ToolTileProps {
  href: Href;
  title: string;
  /** The live content, such as "244° from north". */
  detail: string;
  /** An `IconBadge`, or a drawing of the same size. */
  emblem: ReactNode;
  /** Fills the tile behind its content. */
  backdrop?: ReactNode;
}

/** A tile of the Tools grid. */
export function ToolTile({ href, title, detail, emblem, backdrop }: ToolTileProps): ReactNode {
  return (
    <Touchable onPress={() => router.navigate(href)} style={styles.tile}>
      <Card style={styles.card}>
        {backdrop}
        {emblem}
        <View>
          <Text font="semibold">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

export function IconBadge({
  icon,
  tone = 'primary',
}: {
  icon: IconGlyph;
  tone?: 'primary' | 'accent';
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon glyph={icon} color={tone} size={BADGE_ICON_SIZE} weight="duotone" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: { flexGrow: 1, gap: SPACING.md, padding: 14 },
  badge: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
