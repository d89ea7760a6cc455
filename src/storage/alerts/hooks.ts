import { useCallback } from 'react';

import type { AlertSettings, DeliveryProblem } from '../../domain/alerts';
import { useStores } from '../store-hooks';
import { useStoreState, useStoreValue } from '../use-store-value';
import type { AdhanPlayback } from '.';

export function useAlertSettings(): AlertSettings {
  return useStoreState(useStores().alertSettings);
}

export function useDeliveryProblem(): DeliveryProblem | null {
  return useStoreValue(useStores().deliveryStatus, (status) => status?.problem ?? null);
}

export function useAdhanPlayback(): AdhanPlayback {
  return useStoreValue(useStores().adhan, ({ playback }) => playback);
}

/** Returns a stable function that asks the runtime to refresh the notifications. */
export function useRequestAlertRefresh(): () => void {
  const { alertCommands } = useStores();
  return useCallback(
    () => alertCommands.setState(({ refreshCount }) => ({ refreshCount: refreshCount + 1 })),
    [alertCommands],
  );
}
