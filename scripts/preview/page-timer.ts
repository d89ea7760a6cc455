export interface Timing {
  /** From the input to the end of the main thread's work on the next frame. */
  responseMs: number;
  /** From the input to the frame after the last change of the page's elements or text. */
  contentMs: number;
  /** Since the input. The browser reports only tasks of 50 ms or more. */
  longestTaskMs: number;
}

declare global {
  interface Window {
    /** Of the last input, or of the launch. */
    timing: Timing;
  }
}

/** Runs in the page before the app, and keeps `window.timing` current. */
export const TIMER_SCRIPT = `
  let startMs = Infinity;

  // A task posted from an animation frame runs once that frame is painted.
  function recordNextFrame(key) {
    requestAnimationFrame(() => scheduler.postTask(
      () => { window.timing[key] = performance.now() - startMs; },
      { priority: 'user-blocking' },
    ));
  }

  function startTiming(inputMs) {
    startMs = inputMs;
    window.timing = { longestTaskMs: 0 };
    recordNextFrame('responseMs');
    recordNextFrame('contentMs');
  }

  for (const type of ['pointerup', 'beforeinput']) {
    addEventListener(type, (event) => startTiming(event.timeStamp), true);
  }

  const isInCountdown = ({ target }) => target.parentElement?.closest('[role=timer]');
  new MutationObserver((mutations) => {
    if (startMs === Infinity && document.querySelector('[role=timer]')) {
      startTiming(performance.getEntriesByName('launch')[0].startTime);
    } else if (startMs < Infinity && !mutations.every(isInCountdown)) {
      recordNextFrame('contentMs');
    }
  }).observe(document, { characterData: true, childList: true, subtree: true });

  new PerformanceObserver((list) => {
    for (const { startTime, duration } of list.getEntries()) {
      if (startTime + duration > startMs) {
        window.timing.longestTaskMs = Math.max(window.timing.longestTaskMs, duration);
      }
    }
  }).observe({ type: 'longtask' });`;
