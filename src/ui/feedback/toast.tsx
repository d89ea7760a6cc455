import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '../../services';
import { ContentColumn } from '../layout/screen';
import { RADIUS, SIZE, SPACING, TRANSITION_MS } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Banner, type BannerProps } from './banner';

const TOAST_DURATION_MS = 6000;
// Clears the tab bar or a footer button.
const BOTTOM_OFFSET = SIZE.row + SPACING.lg;

const [ToastContext, useShowToast] =
  createRequiredContext<(toast: BannerProps) => void>('ToastContext');

export { useShowToast };

/** Shows one toast at a time, above every screen. Pressing it, or its action, dismisses it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [requestedToast, setToast] = useState<BannerProps | null>(null);
  // The change that a toast confirms is rendered first.
  const toast = useDeferredValue(requestedToast);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const actions = toast?.actions?.map(({ label, onPress }) => ({
    label,
    onPress: (): void => {
      setToast(null);
      onPress();
    },
  }));

  const bottom = insets.bottom + BOTTOM_OFFSET;
  return (
    <ToastContext value={setToast}>
      {children}
      <KeyboardStickyView offset={{ opened: bottom }} style={[styles.container, { bottom }]}>
        {toast && (
          <Animated.View
            entering={FadeIn.duration(TRANSITION_MS)}
            exiting={FadeOut.duration(TRANSITION_MS)}
          >
            <ContentColumn>
              <Pressable
                role="alert"
                accessible={false}
                tabIndex={-1}
                onPress={() => setToast(null)}
                style={styles.toast}
              >
                <Banner {...toast} actions={actions} />
              </Pressable>
            </ContentColumn>
          </Animated.View>
        )}
      </KeyboardStickyView>
    </ToastContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', width: '100%', pointerEvents: 'box-none' },
  toast: { borderRadius: RADIUS.control, boxShadow: `0 6px 24px -8px ${colors.scrim}` },
}));
