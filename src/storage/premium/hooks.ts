import { getPremiumStatus, type PremiumStatus } from '../../domain/premium';
import { useServices } from '../../services';
import { useStores } from '../store-hooks';
import { useStoreValue } from '../use-store-value';

/** Needs no timer: the check at each return to the foreground updates the store. */
export function usePremiumStatus(): PremiumStatus {
  const { clock } = useServices();
  return useStoreValue(useStores().entitlement, (cache) => getPremiumStatus(cache, clock.getNow()));
}

export function useIsPremium(): boolean {
  return usePremiumStatus() === 'active';
}
