import { JEDDAH, OSLO } from './locations';
import { createMixedSeries } from './sample-series';
import type { Scenarios } from './scenario';

/** Whole phones to explore by hand, as three kinds of user. */
export const USER_SCENARIOS: Scenarios = {
  'user-riyadh-in-ramadan': {
    now: '2027-02-18T16:40:00+03:00',
    settings: { language: 'ar' },
    seedStores: ({ organizer }) => organizer.saveChanges({ events: createMixedSeries(200) }),
  },
  'user-oslo-without-permissions': {
    now: '2027-06-21T15:00:00+02:00',
    settings: { location: OSLO, timeFormat: '24h' },
    configureServices: ({ camera, location, notifications, photoLibrary }) => {
      location.result = { status: 'denied' };
      notifications.permission = 'blocked';
      camera.isGranted = false;
      photoLibrary.isPermitted = false;
    },
  },
  'user-offline-from-jeddah-to-london': {
    phoneTimeZone: 'Europe/London',
    settings: { location: { ...JEDDAH, mode: 'automatic' } },
    configureServices: ({ billing, feed, location }) => {
      location.result = { status: 'found', position: { latitude: 51.47, longitude: -0.4543 } };
      feed.status = 'offline';
      billing.offerings = null;
      billing.check = { status: 'unavailable' };
    },
  },
};
