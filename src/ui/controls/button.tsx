import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconGlyph } from '../icon';
import { Text } from '../text';
import type { ColorName } from '../theme/colors';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Touchable } from './touchable';

const BUTTON_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primaryContainer', content: 'primary' },
  neutral: { background: 'surfaceMuted', content: 'text' },
  danger: { background: 'dangerContainer', content: 'danger' },
} satisfies Record<string, Record<'background' | 'content', ColorName>>;

const BUTTON_ICON_SIZE = 19;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconGlyph;
  /** A pill of the minimum touch height, for headers and rows. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  testID,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }]}
      testID={testID}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && (
        <Icon glyph={icon} color={content} size={BUTTON_ICON_SIZE} weight="bold" />
      )}
      <Text
        variant={isCompact ? 'label' : 'body'}
        font="semibold"
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'isCompact' | 'isBusy'> {
  icon: IconGlyph;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
  /** Draws the icon with no circle behind it. */
  isTransparent?: boolean;
}

/** A round button. `label` is for screen readers. */
export function IconButton({
  label,
  onPress,
  variant = 'neutral',
  icon,
  isDirectional,
  isTransparent = false,
  isDisabled,
  testID,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.iconButton, !isTransparent && { backgroundColor: colors[background] }]}
      testID={testID}
    >
      <Icon glyph={icon} color={content} size={BUTTON_ICON_SIZE} isDirectional={isDirectional} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: SIZE.touchTarget / 2,
  },
  label: { flexShrink: 1 },
  iconButton: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
