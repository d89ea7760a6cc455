import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useServices } from '../../services';
import { useStores } from '../../storage';

/**
 * Returns a function that runs `action` at once for a premium user. For any other user it opens
 * the Paywall, and runs `action` on the return to this screen if premium is active by then.
 */
export function usePremiumGate(): (action: () => void) => void {
  const { clock } = useServices();
  const { entitlement } = useStores();
  const deferredActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const deferredAction = deferredActionRef.current;
      deferredActionRef.current = null;
      if (entitlement.isPremium(clock.getNow())) {
        deferredAction?.();
      }
    }, [clock, entitlement]),
  );

  return function runWithPremium(action) {
    if (entitlement.isPremium(clock.getNow())) {
      action();
      return;
    }
    deferredActionRef.current = action;
    router.push('/paywall');
  };
}
