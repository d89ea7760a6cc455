import type { FakeLocation } from '../stand-ins/fake-location';
import type { Scenario, Scenarios } from './scenario';

export const FIRST_LAUNCH: Scenario = { settings: { location: null, isOnboardingComplete: false } };

function buildLocatingScenario(result: FakeLocation['result']): Scenario {
  return {
    ...FIRST_LAUNCH,
    configureServices: ({ location }) => {
      location.result = result;
    },
    actions: [{ kind: 'press', testId: 'use-location' }],
  };
}

function buildSearchScenario(text: string): Scenario {
  return { path: '/city-search', actions: [{ kind: 'type', testId: 'search-field', text }] };
}

export const ONBOARDING_SCENARIOS: Scenarios = {
  'onboarding-location': FIRST_LAUNCH,
  'onboarding-locating': buildLocatingScenario(new Promise(() => undefined)),
  'onboarding-location-denied': buildLocatingScenario({ status: 'denied' }),
  'onboarding-location-disabled': buildLocatingScenario({ status: 'disabled' }),
  'onboarding-location-timeout': buildLocatingScenario({ status: 'unavailable' }),
  'onboarding-method': { settings: { isOnboardingComplete: false } },
  'onboarding-alerts': {
    settings: { isOnboardingComplete: false },
    actions: [{ kind: 'press', testId: 'confirm-method' }],
  },
  'city-search-suggestions': { path: '/city-search' },
  'city-search-empty': { path: '/city-search', phoneTimeZone: 'UTC' },
  'city-search-results': buildSearchScenario('alex'),
  'city-search-no-result': buildSearchScenario('zzyzxq'),
};
