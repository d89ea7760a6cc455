import { useEffect, useState } from 'react';

import { type PositionFailure, useServices } from '../../services';
import { useIsForeground, useSavedLocation } from '../../storage';

/** Returns why an automatic location cannot follow the phone, such as an expired one-time permission. */
export function useRefreshFailure(): PositionFailure | null {
  const { location } = useServices();
  const savedLocation = useSavedLocation();
  const isForeground = useIsForeground();
  const [failure, setFailure] = useState<PositionFailure | null>(null);

  useEffect(() => {
    if (savedLocation.mode === 'automatic' && isForeground) {
      void location
        .getPosition()
        .then(({ status }) => setFailure(status === 'found' ? null : status));
    }
  }, [isForeground, location, savedLocation]);

  return savedLocation.mode === 'automatic' ? failure : null;
}
