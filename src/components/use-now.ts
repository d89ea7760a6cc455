import { useIsFocused, useNavigation } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useSyncExternalStore } from 'react';

import { getLocalDate, type IsoDate, MS_PER_MINUTE } from '../domain/time';
import { useServices } from '../services';
import { useIsForeground, useStores } from '../storage';

/** Returns whether the screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  // Deferred, so that starting and stopping a screen's work does not delay the navigation.
  const isFocused = useDeferredValue(useIsFocused());
  return useIsForeground() && isFocused;
}

/** Reads the clock at each multiple of `intervalMs`, and renders again only if the result changed. */
function useClockValue<Value extends string | number>(
  intervalMs: number,
  selectValue: (now: Date) => Value,
): Value {
  const { clock } = useServices();
  const { device } = useStores();
  const navigation = useNavigation();
  // Listens for visibility instead of rendering with it, so that navigating renders no screen again.
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      function restartTicks(): void {
        clearTimeout(timeoutId);
        if (navigation.isFocused() && device.getState().isForeground) {
          timeoutId = setTimeout(
            restartTicks,
            intervalMs - (clock.getNow().getTime() % intervalMs),
          );
          onTick();
        }
      }
      restartTicks();
      const stopFunctions = [
        () => clearTimeout(timeoutId),
        navigation.addListener('focus', restartTicks),
        navigation.addListener('blur', restartTicks),
        device.subscribe(restartTicks),
      ];
      return () => stopFunctions.forEach((stopSubscription) => stopSubscription());
    },
    [clock, device, intervalMs, navigation],
  );
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getNow()));
}

/** Returns the current instant, rounded down to `intervalMs`. It ticks only while the screen is visible. */
export function useNow(intervalMs: number = MS_PER_MINUTE): Date {
  const tickIndex = useClockValue(intervalMs, (now) => Math.floor(now.getTime() / intervalMs));
  return useMemo(() => new Date(tickIndex * intervalMs), [tickIndex, intervalMs]);
}

/** Returns the current date in `timeZone`. */
export function useToday(timeZone: string): IsoDate {
  return useClockValue(MS_PER_MINUTE, (now) => getLocalDate(now, timeZone));
}
