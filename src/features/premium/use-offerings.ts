import { useEffect, useState } from 'react';

import type { Offering } from '../../domain/premium';
import { useServices } from '../../services';

type OfferingsState =
  | { status: 'loading' }
  | { status: 'unavailable'; retryLoading: () => void }
  | { status: 'loaded'; offerings: Offering[] };

export function useOfferings(): OfferingsState {
  const { billing, logger } = useServices();
  const [state, setState] = useState<OfferingsState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    billing.getOfferings().then(
      (offerings) => setState({ status: 'loaded', offerings }),
      (error: unknown) => {
        logger.logError('Loading the offerings failed', error);
        setState({ status: 'unavailable', retryLoading: () => setState({ status: 'loading' }) });
      },
    );
  }, [billing, isLoading, logger]);

  return state;
}
