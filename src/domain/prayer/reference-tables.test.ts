import referenceTables from '../../../test/reference/prayer-times.json';
import { getErrorMinutes } from '../../../test/support/local-time';
import { calculatePrayerDay, getDefaultPrayerSettings, METHOD_IDS, PRAYER_TIME_NAMES } from '.';

const UNPUBLISHED_TIME = '--:--';

const referenceDays = referenceTables.flatMap((table) =>
  Object.entries(table.days).map(([date, times]) => ({ ...table, date, times: times.split(' ') })),
);

function getLargestErrorMinutes(day, timeZone, expectedTimes) {
  const errors = PRAYER_TIME_NAMES.map((name, index) =>
    expectedTimes[index] === UNPUBLISHED_TIME
      ? 0
      : getErrorMinutes(day[name], timeZone, expectedTimes[index]),
  );
  return Math.max(...errors);
}

it('has a reference table for each method', () => {
  expect(new Set(referenceTables.map((table) => table.methodId))).toEqual(new Set(METHOD_IDS));
});

it.each(referenceDays)(
  'matches $methodId in $city on $date within 1 minute',
  ({ methodId, location, settings, date, times }) => {
    const day = calculatePrayerDay(date, location, {
      ...getDefaultPrayerSettings(''),
      methodId,
      ...settings,
    });

    expect(getLargestErrorMinutes(day, location.timeZone, times)).toBeLessThanOrEqual(1);
  },
);
