import { useEffect, useEffectEvent, useState, useTransition } from 'react';

/** Runs a blocking `runAction` after the render that shows it as pending. */
export function useDeferredAction(
  runAction: () => void,
): [isPending: boolean, requestRun: () => void] {
  const [isPending, startTransition] = useTransition();
  const [requestCount, setRequestCount] = useState(0);
  const runCurrentAction = useEffectEvent(runAction);
  useEffect(() => {
    if (requestCount > 0) {
      runCurrentAction();
    }
  }, [requestCount]);
  return [isPending, () => startTransition(() => setRequestCount(requestCount + 1))];
}
