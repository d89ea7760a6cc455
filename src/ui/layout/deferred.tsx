import { type ReactNode, startTransition, useEffect, useState } from 'react';

/**
 * Returns false in the first render, and true from a later, interruptible one. Nested uses mount
 * one after the other; with `useDeferredValue(true, false)`, React would merge them into one render.
 */
export function useHasMounted(): boolean {
  const [hasMounted, setHasMounted] = useState(false);
  useEffect(() => startTransition(() => setHasMounted(true)), []);
  return hasMounted;
}

interface DeferredProps {
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts costly `children` after their parent, so that the parent shows without waiting for them. */
export function Deferred({ fallback, children }: DeferredProps): ReactNode {
  return useHasMounted() ? children : fallback;
}
