import type { ComponentProps, ReactNode } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { SIZE } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/theme';
import { FONT_FAMILIES, TYPE_SCALE } from '../theme/typography';

/** The native input in the app's font, colors and direction, with no frame. */
export function TextInput({ style, ...props }: ComponentProps<typeof NativeTextInput>): ReactNode {
  const { colors, direction } = useTheme();
  const styles = useStyles();
  // Unlike in `Text`, an input's `textAlign` is a physical side.
  const textAlign = direction === 'rtl' ? 'right' : 'left';
  return (
    <NativeTextInput
      cursorColor={colors.primary}
      maxFontSizeMultiplier={TYPE_SCALE.body.maxFontScale}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, { textAlign }, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: SIZE.touchTarget,
    padding: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPE_SCALE.body.fontSize,
  },
}));
