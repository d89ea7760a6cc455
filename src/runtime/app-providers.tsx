import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LanguageProvider } from '../i18n';
import { ServicesContext } from '../services';
import { StoresContext, useSetting, useTouchCounter } from '../storage';
import { COLOR_SCHEMES, ThemeProvider } from '../ui';
import type { RuntimeContext } from './runtime-context';

interface AppProvidersProps {
  runtime: RuntimeContext;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={runtime.services}>
      <StoresContext value={runtime.stores}>
        <AppearanceProvider>
          <KeyboardProvider>{children}</KeyboardProvider>
        </AppearanceProvider>
      </StoresContext>
    </ServicesContext>
  );
}

/** Sets the direction by style, since `I18nManager.forceRTL` needs a restart. */
function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // Deferred, since a change renders every mounted screen again.
  const appearance = useDeferredValue(useSetting('appearance'));
  const language = useDeferredValue(useSetting('language'));
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const touchCounter = useTouchCounter();
  const direction = language === 'ar' ? 'rtl' : 'ltr';
  return (
    <ThemeProvider scheme={scheme} direction={direction}>
      <GestureHandlerRootView
        {...touchCounter}
        style={[styles.root, { direction, backgroundColor: COLOR_SCHEMES[scheme].background }]}
      >
        <LanguageProvider language={language}>{children}</LanguageProvider>
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
