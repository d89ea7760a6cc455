import type { Scenarios } from './scenario';

export const ERROR_SCENARIOS: Scenarios = {
  // An invalid instant makes Home throw while it renders.
  'error-boundary': { now: 'invalid' },
  'error-disk-full': {
    path: '/settings',
    configureServices: ({ keyValueStore }) => {
      keyValueStore.isDiskFull = true;
    },
    actions: [
      { kind: 'press', testId: 'asr-school' },
      { kind: 'press', testId: 'option-2' },
    ],
  },
};
