import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { renderStackScreen, useStackOptions } from '../../ui';

// A link to a pushed screen opens it above the tabs, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };

/** The screens that need a completed setup. */
export default function MainLayout(): ReactNode {
  return <Stack screenLayout={renderStackScreen} screenOptions={useStackOptions()} />;
}
