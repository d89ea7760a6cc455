import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { useTheme } from './theme';

/** Gives the navigators the app's direction, and the background that shows during a transition. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const { colors, direction, scheme } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = scheme === 'light' ? DefaultTheme : DarkTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, scheme]);
  return (
    <LocaleProvider direction={direction}>
      <ThemeProvider value={theme}>{children}</ThemeProvider>
    </LocaleProvider>
  );
}
