import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect } from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../text';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/theme';
import { Deferred } from './deferred';
import { useIsSheetMounted, usePanelMotion, useScrimStyle } from './use-sheet-motion';

// With larger text, the header and the footer would leave no room for the content.
const MAX_PINNED_FOOTER_FONT_SCALE = 1.3;

export interface SheetProps {
  isOpen: boolean;
  /** Called for the scrim, a downward drag, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  title: string;
  /** Replaces the default heading; `title` still names the dialog for screen readers. */
  header?: ReactNode;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** iOS cannot present a modal while a sibling is closing: change one sheet's content, never chain two. */
export function Sheet(props: SheetProps): ReactNode {
  return useIsSheetMounted(props.isOpen) && <SheetModal {...props} />;
}

/** The scrim starts to fade in at once, and the panel rises when its content has mounted. */
function SheetModal(props: SheetProps): ReactNode {
  const { isOpen, onClose, title } = props;
  const { t } = useLingui();
  const { direction } = useTheme();
  const styles = useStyles();
  const scrimStyle = useScrimStyle(isOpen);

  useEffect(() => {
    if (isOpen) {
      // Otherwise iOS brings a form's keyboard back when the sheet closes.
      Keyboard.dismiss();
    }
  }, [isOpen]);

  return (
    <Modal
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      transparent
    >
      {/* A modal is a separate native root, so it needs its own gesture root and direction. */}
      <GestureHandlerRootView style={[styles.fill, { direction }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
          <Pressable role="button" aria-label={t`Close`} onPress={onClose} style={styles.fill} />
        </Animated.View>
        <Deferred>
          <SheetPanel {...props} />
        </Deferred>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({ isOpen, onClose, title, header, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragGesture, panelStyle } = usePanelMotion(isOpen, onClose);
  const { fontScale } = useWindowDimensions();
  const isFooterPinned = footer !== undefined && fontScale <= MAX_PINNED_FOOTER_FONT_SCALE;
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
    >
      <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            {header ?? (
              <Text role="heading" variant="headline">
                {title}
              </Text>
            )}
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, !isFooterPinned && bottomPadding]}
          keyboardShouldPersistTaps="handled"
        >
          {children}
          {!isFooterPinned && footer}
        </ScrollView>
        {isFooterPinned && (
          <View style={[styles.content, styles.footer, bottomPadding]}>{footer}</View>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    flexShrink: 1,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  footer: { paddingTop: SPACING.md },
}));
