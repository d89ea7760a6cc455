import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsSetupComplete } from '../../storage';

/** An unknown link opens the app at its first screen. */
export function NotFoundScreen(): ReactNode {
  return <Redirect href={useIsSetupComplete() ? '/' : '/onboarding'} />;
}
