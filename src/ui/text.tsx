import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme';
import { FONT_FAMILIES, type FontName, type TextVariant, TYPE_SCALE } from './theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Absent: the variant's font. */
  font?: FontName;
  isCentered?: boolean;
  /** For a span inside another `Text`: keeps the parent's line height, which Android would replace. */
  isNested?: boolean;
}

// Arabic needs the taller line: Android clips marks that overhang it.
const LINE_HEIGHT_RATIOS = { ltr: 1.4, rtl: 1.6 };

export function Text({
  variant = 'body',
  color = 'text',
  font,
  isCentered,
  isNested,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, direction } = useTheme();
  const typeStyle = TYPE_SCALE[variant];
  const textStyle: TextStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[font ?? typeStyle.font],
    fontSize: typeStyle.fontSize,
    lineHeight: isNested
      ? undefined
      : Math.round(typeStyle.fontSize * LINE_HEIGHT_RATIOS[direction]),
    // On both phones 'left' means the start of the layout direction.
    textAlign: isCentered ? 'center' : 'left',
  };
  return (
    <NativeText
      maxFontSizeMultiplier={typeStyle.maxFontScale}
      style={[textStyle, style]}
      {...props}
    />
  );
}
