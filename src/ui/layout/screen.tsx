import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, use } from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';

/** Gives the status bar the contrast of the current scheme while the screen is focused. */
export function FocusedStatusBar(): ReactNode {
  const { scheme } = useTheme();
  return useIsFocused() && <StatusBar style={scheme === 'light' ? 'dark' : 'light'} />;
}

/** The root of a screen: its background, status bar and top inset. */
export function Screen({ style, children, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }, style]}
      {...props}
    >
      <FocusedStatusBar />
      {children}
    </View>
  );
}

/** Applies the screen margins and the maximum width to content that does not scroll. */
export function ContentColumn({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.column, style]} {...props} />;
}

/** Fills the rest of a `Screen`, as its direct child, and shrinks to stay above the keyboard. */
export function KeyboardArea({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Returns the padding that keeps content clear of the home indicator, unless a tab bar covers it. */
export function useBottomPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return { paddingBottom: SPACING.lg + (hasTabBar ? 0 : insets.bottom) };
}

export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const bottomPadding = useBottomPadding();
  return (
    <ScrollView
      contentContainerStyle={[
        styles.column,
        styles.scrollContent,
        bottomPadding,
        contentContainerStyle,
      ]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SIZE.screenMargin,
    paddingBottom: SPACING.md,
  },
  scrollContent: { flexGrow: 1 },
});
