import { Keyboard } from 'react-native';

import type { Stores } from '../../storage';

// Also longer than the app's start-up, and than the momentum of a scroll.
const IDLE_DELAY_MS = 4000;

/** Finds the moments for work that blocks the JavaScript thread. It serves one waiter at a time. */
export interface IdleDetector {
  /** Resolves after `IDLE_DELAY_MS` without a touch and with the keyboard closed. */
  waitUntilIdle: () => Promise<void>;
  /** Resolves the pending wait now. */
  endWait: () => void;
  /** Leaves the pending wait unresolved. */
  stop: () => void;
}

/** `requestIdleCallback` is no substitute: it also fires between the frames of a gesture. */
export function createIdleDetector(touchEventCount: Stores['touchEventCount']): IdleDetector {
  let resolveWait: (() => void) | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function endWait(): void {
    clearTimeout(timeoutId);
    resolveWait?.();
    resolveWait = null;
  }

  function restartTimeout(): void {
    clearTimeout(timeoutId);
    if (resolveWait) {
      // Typing produces no touch event in the app.
      timeoutId = setTimeout(
        () => (Keyboard.isVisible() ? restartTimeout() : endWait()),
        IDLE_DELAY_MS,
      );
    }
  }

  const unsubscribe = touchEventCount.subscribe(restartTimeout);
  return {
    waitUntilIdle: () =>
      new Promise((resolve) => {
        resolveWait = resolve;
        restartTimeout();
      }),
    endWait,
    stop: () => {
      unsubscribe();
      clearTimeout(timeoutId);
    },
  };
}
