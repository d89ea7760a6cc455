import { OSLO } from './locations';
import type { Scenario, Scenarios } from './scenario';

function buildSheetScenario(testId: string): Scenario {
  return { path: '/settings', actions: [{ kind: 'press', testId }] };
}

export const SETTINGS_SCENARIOS: Scenarios = {
  'settings-top': { path: '/settings' },
  'settings-end': { path: '/settings', actions: [{ kind: 'scrollTo', testId: 'about' }] },
  'settings-location': { path: '/settings/location' },
  'settings-location-denied': {
    path: '/settings/location',
    configureServices: ({ location }) => {
      location.result = { status: 'denied' };
    },
    actions: [{ kind: 'press', testId: 'use-location' }],
  },
  'settings-method': { path: '/method' },
  'settings-method-custom': {
    path: '/method',
    prayerSettings: { methodId: 'custom', customFajrDegrees: 16.5 },
    actions: [{ kind: 'scrollTo', testId: 'method-custom' }],
  },
  'settings-asr': buildSheetScenario('asr-school'),
  'settings-high-latitude': {
    ...buildSheetScenario('high-latitude-rule'),
    now: '2027-06-21T12:00:00+02:00',
    settings: { location: OSLO },
  },
  'settings-corrections': {
    path: '/settings/corrections',
    prayerSettings: {
      correctionMinutes: { fajr: -2, sunrise: 0, dhuhr: 0, asr: 0, maghrib: 3, isha: 15 },
    },
  },
  'settings-first-weekday': buildSheetScenario('first-weekday'),
  'settings-language': buildSheetScenario('language'),
  'settings-digits': buildSheetScenario('digits'),
  'settings-time-format': buildSheetScenario('timeFormat'),
  'settings-appearance': buildSheetScenario('appearance'),
  'settings-about': { path: '/settings/about' },
};
