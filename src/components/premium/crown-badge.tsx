import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, Icon, RADIUS, SPACING } from '../../ui';

const CROWN_SIZE = 11;

/** Marks its parent as needing Premium. It lies `inset` inside the parent's top end corner. */
export function CrownBadge({ inset }: { inset: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { top: inset, end: inset }]} testID="crown-badge">
      <Icon glyph={CrownSimpleIcon} color="accent" size={CROWN_SIZE} weight="fill" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: 'absolute',
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentContainer,
    pointerEvents: 'none',
  },
}));
