import { createContext, startTransition, use, useState, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'subscribe'>;

/** Holds the function that returns whether the enclosing screen is focused. */
export const ScreenFocusContext = createContext<() => boolean>(() => true);

/**
 * Returns a value of `store`. A focused screen renders a change at once. A covered screen renders
 * it in a transition, so that it does not delay the screen on which the user made the change.
 */
export function useStoreValue<State, Value>(
  store: ReadonlyStore<State>,
  selectValue: (state: State) => Value,
): Value {
  const isScreenFocused = use(ScreenFocusContext);
  const [, setChangeCount] = useState(0);

  function subscribeToChanges(renderNow: () => void): () => void {
    return store.subscribe(() => {
      if (isScreenFocused()) {
        renderNow();
      } else {
        startTransition(() => setChangeCount((count) => count + 1));
      }
    });
  }

  return useSyncExternalStore(subscribeToChanges, () => selectValue(store.getState()));
}

export function useStoreState<State>(store: ReadonlyStore<State>): State {
  return useStoreValue(store, (state) => state);
}
