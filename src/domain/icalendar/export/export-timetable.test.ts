import { RIYADH } from '../../../../dev/scenarios/locations';
import { NOW } from '../../../../test/support/icalendar';
import { calculatePrayerDay, getDefaultPrayerSettings } from '../../prayer';
import { exportTimetable } from './export-timetable';

const DAY = calculatePrayerDay('2027-05-17', RIYADH, getDefaultPrayerSettings('SA'));
const TEXT = exportTimetable([DAY], {
  location: RIYADH,
  language: 'ar',
  getTitle: (name) => name,
  now: NOW,
});

it('writes the five prayers', () => {
  expect(TEXT.match(/(?<=SUMMARY:)\w+/g)).toEqual(['fajr', 'dhuhr', 'asr', 'maghrib', 'isha']);
});

it('writes the published Dhuhr of 11:50 in Riyadh as a UTC time', () => {
  expect(TEXT).toContain('SUMMARY:dhuhr\r\nLOCATION:الرياض\r\nDTSTART:20270517T085000Z\r\n');
});

it('gives each prayer its own UID', () => {
  expect(new Set(TEXT.match(/UID:.*/g)).size).toBe(5);
});
