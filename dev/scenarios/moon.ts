import { RIYADH } from './locations';
import type { Scenarios } from './scenario';

const CAPE_TOWN = {
  ...RIYADH,
  name: { en: 'Cape Town', ar: 'كيب تاون' },
  countryCode: 'ZA',
  latitude: -33.9249,
  longitude: 18.4241,
  timeZone: 'Africa/Johannesburg',
};

export const MOON_SCENARIOS: Scenarios = {
  'moon-gibbous': { path: '/moon' },
  'moon-crescent': { path: '/moon', now: '2027-02-09T18:10:00+03:00' },
  'moon-full': { path: '/moon', now: '2027-01-22T20:00:00+03:00' },
  'moon-new': { path: '/moon', now: '2027-02-06T20:00:00+03:00' },
  'moon-other-day': { path: '/moon', actions: [{ kind: 'press', testId: 'moon-day-2027-01-16' }] },
  'moon-southern-hemisphere': {
    path: '/moon',
    settings: { location: CAPE_TOWN, primaryCalendar: 'gregorian' },
  },
};
