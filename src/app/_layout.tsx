import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { NotificationHost } from '../features/alerts';
import { WriteFailureNotice } from '../features/errors';
import { useIsSetupComplete, useSetting } from '../storage';
import { NavigationTheme, renderStackScreen, ToastProvider, useStackOptions } from '../ui';

export { ErrorScreen as ErrorBoundary } from '../features/errors';

export default function RootLayout(): ReactNode {
  const screenOptions = useStackOptions();
  const isSetupComplete = useIsSetupComplete();
  const hasLocation = useSetting('location') !== null;
  return (
    <NavigationTheme>
      <ToastProvider>
        <Stack screenLayout={renderStackScreen} screenOptions={screenOptions}>
          <Stack.Protected guard={isSetupComplete}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSetupComplete}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={hasLocation}>
            <Stack.Screen name="method" />
          </Stack.Protected>
        </Stack>
        {isSetupComplete && <NotificationHost />}
        <WriteFailureNotice />
      </ToastProvider>
    </NavigationTheme>
  );
}
