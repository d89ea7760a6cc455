import fc from 'fast-check';
import * as v from 'valibot';

import { buildEvent, FAMILY_VISIT, QURAN_CIRCLE } from '../../../dev/scenarios/sample-events';
import { createDateArbitrary, createEventArbitrary } from '../../../test/support/event-arbitraries';
import { buildFixedTime } from '../../../test/support/events';
import { eventSchema } from './event-schema';

it('accepts every event that the editor creates, unchanged', () => {
  fc.assert(
    fc.property(createEventArbitrary(createDateArbitrary('1900-01-01', 100_000)), (event) => {
      expect(v.parse(eventSchema, event)).toEqual(event);
    }),
  );
});

it.each([
  ['id', { id: '' }],
  ['title', { title: '  ' }],
  ['calendar', { calendar: 'julian' }],
  ['start.month', { start: { year: 2027, month: 13, day: 1 } }],
  ['start.day', { calendar: 'hijri', start: { year: 1448, month: 1, day: 31 } }],
  ['time.startMinuteOfDay', { time: buildFixedTime('24:00', 60) }],
  ['time.durationMinutes', { time: buildFixedTime('10:00', -1) }],
  ['recurrence.interval', { recurrence: { ...QURAN_CIRCLE.recurrence, interval: 0 } }],
  ['recurrence.weekdays', { recurrence: { ...QURAN_CIRCLE.recurrence, weekdays: [] } }],
  ['reminderMinutes', { reminderMinutes: [0, 5, 10, 15] }],
])('names an invalid %s', (expectedPath, overrides) => {
  const { issues } = v.safeParse(eventSchema, buildEvent(overrides));

  expect(issues.map(v.getDotPath)).toEqual([expectedPath]);
});

it('rejects a weekly series with Hijri dates', () => {
  expect(() =>
    v.parse(eventSchema, { ...FAMILY_VISIT, recurrence: QURAN_CIRCLE.recurrence }),
  ).toThrow('calendar must be "gregorian" in a weekly series');
});
