import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useServices } from '../../services';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** For a control that changes a selection. */
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role by default, a pressed state and a disabled state. */
export function Touchable({
  onPress,
  hasHaptic = false,
  disabled,
  style,
  ...props
}: TouchableProps): ReactNode {
  const { haptics } = useServices();

  function handlePress(): void {
    if (hasHaptic) {
      haptics.playSelection();
    }
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
