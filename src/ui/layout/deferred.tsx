import { type ReactNode, useDeferredValue } from 'react';

/** Mounts costly `children` in a later, interruptible render, so that a screen opens without them. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
