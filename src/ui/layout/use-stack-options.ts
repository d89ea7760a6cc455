import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from '../theme/theme';

/** The options of every stack: each screen draws its own header. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useTheme().colors.background } };
}
