import { ISTANBUL, OSLO, RIYADH, TROMSO } from './locations';
import type { Scenarios } from './scenario';

export const HOME_SCENARIOS: Scenarios = {
  'home-fajr': { now: '2027-01-18T05:50:10+03:00' },
  'home-sunrise-friday': { now: '2027-01-22T08:30:10+03:00' },
  'home-dhuhr': { settings: { location: { ...RIYADH, mode: 'automatic' } } },
  'home-asr': { now: '2027-01-18T16:20:10+03:00' },
  'home-maghrib': { now: '2027-01-18T18:14:24+03:00' },
  'home-isha': { now: '2027-01-18T21:05:10+03:00' },
  'home-other-day': {
    actions: [
      { kind: 'press', testId: 'next-day' },
      { kind: 'press', testId: 'next-day' },
    ],
  },
  'home-high-latitude': {
    now: '2027-06-22T00:05:00+02:00',
    settings: { location: OSLO, timeFormat: '24h' },
  },
  'home-midnight-sun': { now: '2027-06-21T15:00:00+02:00', settings: { location: TROMSO } },
  'home-other-zone': { phoneTimeZone: 'Asia/Dubai' },
  'home-method-suggestion': {
    settings: { location: ISTANBUL, methodCountryCode: 'SA' },
    prayerSettings: { methodId: 'ummAlQura' },
  },
  'home-tabular-hijri': { now: '2078-05-01T10:00:00+03:00' },
  'home-night-times': { actions: [{ kind: 'scrollTo', testId: 'night-times' }] },
  'home-ramadan-first-night': { now: '2027-02-07T20:30:10+03:00' },
  'home-ramadan-day': { now: '2027-02-18T13:42:24+03:00' },
  'home-ramadan-before-iftar': { now: '2027-02-18T17:20:24+03:00' },
  'timetable-hijri': { path: '/timetable' },
  'timetable-gregorian': {
    path: '/timetable',
    now: '2026-12-02T10:00:00+03:00',
    settings: { primaryCalendar: 'gregorian' },
  },
  'timetable-high-latitude': {
    path: '/timetable',
    now: '2027-06-28T10:00:00+02:00',
    settings: { location: OSLO, timeFormat: '24h' },
  },
  'timetable-month-picker': {
    path: '/timetable',
    actions: [{ kind: 'press', testId: 'picker-title' }],
  },
};
