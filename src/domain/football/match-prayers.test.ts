import { RIYADH } from '../../../dev/scenarios/locations';
import { getDefaultPrayerSettings } from '../prayer';
import { listPrayersDuringMatch } from './match-prayers';

// Riyadh on 2027-01-18: Fajr 5:18, sunrise 6:40, Maghrib 17:28, Isha 18:58.
it.each([
  ['15:20', []],
  ['16:00', ['maghrib']],
  ['17:15', ['maghrib', 'isha']],
  ['17:40', ['isha']],
  ['20:30', []],
  ['06:00', []],
])('finds for a %s kickoff the prayers %j', (time, expected) => {
  const kickoff = new Date(`2027-01-18T${time}:00+03:00`);

  const prayers = listPrayersDuringMatch(kickoff, RIYADH, getDefaultPrayerSettings('SA'));

  expect(prayers.map(({ name }) => name)).toEqual(expected);
});

it('finds the prayer of the viewer, not of the stadium', () => {
  const sydney = {
    latitude: -33.87,
    longitude: 151.21,
    elevationMeters: 0,
    timeZone: 'Australia/Sydney',
  };
  // 03:30 on 19 January in Sydney, about an hour before Fajr.
  const kickoff = new Date('2027-01-18T19:30:00+03:00');

  expect(listPrayersDuringMatch(kickoff, sydney, getDefaultPrayerSettings('AU'))).toMatchObject([
    { name: 'fajr', day: { date: '2027-01-19' } },
  ]);
});
