import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, TRANSITION_MS } from '../../../ui';
import { usePaperColor } from './paper';

interface ControlBarProps {
  edge: 'top' | 'bottom';
  /** Covers the content and takes no space from it. */
  isOverlay: boolean;
  isVisible: boolean;
  children: ReactNode;
}

export function ControlBar({ edge, isOverlay, isVisible, children }: ControlBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const backgroundColor = usePaperColor();
  const edgeStyle =
    edge === 'top'
      ? { top: isOverlay ? insets.top : 0, borderBottomWidth: 1 }
      : { bottom: 0, paddingBottom: insets.bottom, borderTopWidth: 1 };
  return (
    isVisible && (
      <Animated.View
        entering={FadeIn.duration(TRANSITION_MS)}
        style={[styles.bar, isOverlay && styles.overlay, edgeStyle, { backgroundColor }]}
      >
        {children}
      </Animated.View>
    )
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { zIndex: 1, width: '100%', borderColor: colors.border },
  overlay: { position: 'absolute' },
}));
