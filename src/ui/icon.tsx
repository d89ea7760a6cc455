import type { Icon as PhosphorIcon, IconWeight } from 'phosphor-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from './theme/colors';
import { ICON_SIZE } from './theme/metrics';
import { useTheme } from './theme/theme';

export type IconGlyph = PhosphorIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
  weight?: IconWeight;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

/** Decorative: the enclosing control carries the label. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  color = 'text',
  size = ICON_SIZE.medium,
  weight = 'regular',
  isDirectional = false,
}: IconProps): ReactNode {
  const { colors, direction } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        size={size}
        weight={weight}
        mirrored={isDirectional && direction === 'rtl'}
      />
    </View>
  );
});
