import { useEffect, useState } from 'react';

import type { Offering } from '../../domain/premium';
import { type Services, useServices } from '../../services';

type OfferingsState =
  { status: 'loading' | 'unavailable' } | { status: 'loaded'; offerings: Offering[] };

interface OfferingsLoader {
  state: OfferingsState;
  /** Keeps `state` until the store answers, and resolves with whether the offerings loaded. */
  retryLoading: () => Promise<boolean>;
}

async function loadOfferings({ billing, logger }: Services): Promise<OfferingsState> {
  try {
    return { status: 'loaded', offerings: await billing.getOfferings() };
  } catch (error) {
    logger.logError('Loading the offerings failed', error);
    return { status: 'unavailable' };
  }
}

export function useOfferings(): OfferingsLoader {
  const services = useServices();
  const [state, setState] = useState<OfferingsState>({ status: 'loading' });

  useEffect(() => {
    void loadOfferings(services).then(setState);
  }, [services]);

  async function retryLoading(): Promise<boolean> {
    const newState = await loadOfferings(services);
    setState(newState);
    return newState.status === 'loaded';
  }

  return { state, retryLoading };
}
