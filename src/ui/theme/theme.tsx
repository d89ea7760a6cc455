import { createContext, type ReactNode, use, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { COLOR_SCHEMES, type Colors, type ColorScheme } from './colors';

type Direction = 'ltr' | 'rtl';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  direction: Direction;
}

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: COLOR_SCHEMES.light,
  direction: 'ltr',
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

interface ThemeProviderProps {
  scheme: ColorScheme;
  /** Absent: the enclosing provider's direction. */
  direction?: Direction;
  children: ReactNode;
}

export function ThemeProvider({ scheme, direction, children }: ThemeProviderProps): ReactNode {
  const parentDirection = useTheme().direction;
  const theme = useMemo(
    () => ({ scheme, colors: COLOR_SCHEMES[scheme], direction: direction ?? parentDirection }),
    [scheme, direction, parentDirection],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns a hook that gives the style sheet of the current scheme. Each sheet is created once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<ColorScheme, Styles>();
  function getSheet(scheme: ColorScheme): Styles {
    const sheet =
      sheets.get(scheme) ?? StyleSheet.create<Styles>(createStyles(COLOR_SCHEMES[scheme]));
    sheets.set(scheme, sheet);
    return sheet;
  }
  return function useStyles() {
    return getSheet(useTheme().scheme);
  };
}
