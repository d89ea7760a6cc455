import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import { useServices } from '../../services';

/** While the screen is focused, Android's back button calls `onBack` instead of leaving the app. */
export function useHardwareBack(onBack: () => void): void {
  const { platform } = useServices().device;
  useFocusEffect(
    useCallback(() => {
      if (platform !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack, platform]),
  );
}
