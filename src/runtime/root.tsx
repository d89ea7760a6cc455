import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { FONT_ASSETS } from '../ui';
import { AppProviders } from './app-providers';
import type { RuntimeContext } from './runtime-context';

const routes = require.context('../app');

export function Root({ runtime }: { runtime: RuntimeContext }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // If the fonts fail to load, the system font takes their place.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (fontError) {
      runtime.services.logger.logError('Loading the fonts failed', fontError);
    }
    if (isReady) {
      hideSplashScreen();
    }
  }, [fontError, isReady, runtime]);

  return (
    isReady && (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routes} />
      </AppProviders>
    )
  );
}
