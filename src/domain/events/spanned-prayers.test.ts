import { buildEvent } from '../../../dev/scenarios/sample-events';
import { buildContext, buildFixedTime } from '../../../test/support/events';
import { findOccurrence } from './find-occurrences';
import { listSpannedPrayers } from './spanned-prayers';

it.each([
  ['a morning with only the sunrise', buildFixedTime('06:00', 240), []],
  ['an afternoon', buildFixedTime('14:00', 240), ['asr', 'maghrib']],
  ['a night', buildFixedTime('22:00', 480), ['fajr']],
  ['an event of a day or more', buildFixedTime('10:00', 1440), []],
  [
    'a prayer-relative event',
    { kind: 'prayer', prayer: 'asr', offsetMinutes: -10, durationMinutes: 60 },
    [],
  ],
])('lists the prayers to note for %s', (_name, time, expectedNames) => {
  const context = buildContext();
  const occurrence = findOccurrence(buildEvent({ time }), '2027-01-18', context);

  expect(listSpannedPrayers(occurrence, context).map(({ name }) => name)).toEqual(expectedNames);
});
