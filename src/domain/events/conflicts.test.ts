import fc from 'fast-check';

import { OSLO } from '../../../dev/scenarios/locations';
import { buildEvent, QURAN_CIRCLE } from '../../../dev/scenarios/sample-events';
import { createDateArbitrary, createEventArbitrary } from '../../../test/support/event-arbitraries';
import { buildContext, buildFixedTime, buildSeries } from '../../../test/support/events';
import { resolveDateFields } from '../calendar';
import { addDays, parseIsoDate } from '../time';
import { findConflicts } from './conflicts';
import { expandOccurrences } from './expand-occurrences';

const TODAY = '2027-01-18';
const ALL_DAY = { kind: 'allDay', dayCount: 1 };

function countOverlaps(event, otherEvent) {
  const conflicts = findConflicts(event, [{ ...otherEvent, id: 'other' }], TODAY, buildContext());
  return conflicts[0]?.overlapCount ?? 0;
}

/** Compares every pair of occurrences. Returns the conflicts in the order of `otherEvents`. */
function findConflictsByBruteForce(event, otherEvents, context) {
  const [, firstDate] = [TODAY, resolveDateFields(event.start, event.calendar, 0)].sort();
  const expandEvent = (series) =>
    expandOccurrences([series], firstDate, addDays(firstDate, 399), context);
  const isOverlapping = (first, second) =>
    (first.event.time.kind === 'allDay') === (second.event.time.kind === 'allDay') &&
    first.startWallMinute < second.endWallMinute &&
    second.startWallMinute < first.endWallMinute;
  return otherEvents.map(expandEvent).flatMap((otherOccurrences) => {
    const pairs = expandEvent(event)
      .map((occurrence) => ({
        occurrence,
        otherOccurrence: otherOccurrences.find((other) => isOverlapping(occurrence, other)),
      }))
      .filter(({ otherOccurrence }) => otherOccurrence);
    return pairs.length === 0 ? [] : [{ ...pairs[0], overlapCount: pairs.length }];
  });
}

it.each([
  ['overlapping times', buildFixedTime('10:30', 60), buildFixedTime('10:00', 60), 1],
  ['adjacent times', buildFixedTime('11:00', 60), buildFixedTime('10:00', 60), 0],
  ['two all-day events', ALL_DAY, ALL_DAY, 1],
  ['an all-day and a timed event', ALL_DAY, buildFixedTime('10:00', 60), 0],
  ['an afternoon and a time after Asr', buildFixedTime('14:00', 240), QURAN_CIRCLE.time, 1],
  ['a morning and a time after Asr', buildFixedTime('08:00', 240), QURAN_CIRCLE.time, 0],
])('counts the overlaps of %s', (_name, time, otherTime, expectedCount) => {
  expect(countOverlaps(buildEvent({ time }), buildEvent({ time: otherTime }))).toBe(expectedCount);
});

it('finds an overnight event from the previous day', () => {
  const nightShift = buildEvent({
    start: parseIsoDate('2027-01-17'),
    time: buildFixedTime('22:00', 480),
  });

  expect(countOverlaps(buildEvent({ time: buildFixedTime('05:00', 30) }), nightShift)).toBe(1);
});

it('ignores the stored version of an edited event', () => {
  expect(findConflicts(buildEvent(), [buildEvent()], TODAY, buildContext())).toEqual([]);
});

it.each(['2020-01-01', '2030-01-01'])(
  'checks 400 days of a series that starts on %s',
  (startDate) => {
    const event = buildSeries(startDate, { frequency: 'daily' });

    expect(countOverlaps(event, event)).toBe(400);
  },
);

it('ignores an overlap in the past', () => {
  const event = buildEvent({ start: parseIsoDate('2027-01-17') });

  expect(countOverlaps(event, event)).toBe(0);
});

it.each([
  ['Riyadh', buildContext()],
  ['Oslo', buildContext({ location: OSLO })],
  ['Oslo on a phone in Auckland', buildContext({ location: OSLO, timeZone: 'Pacific/Auckland' })],
])('agrees with a brute-force comparison in %s', (_name, context) => {
  const eventArbitrary = createEventArbitrary(createDateArbitrary('2027-01-05', 30));
  const eventsArbitrary = fc.uniqueArray(eventArbitrary, {
    minLength: 2,
    selector: ({ id }) => id,
  });
  const indexByEvent = (conflicts) =>
    Object.fromEntries(conflicts.map((conflict) => [conflict.otherOccurrence.event.id, conflict]));

  fc.assert(
    fc.property(eventsArbitrary, ([event, ...otherEvents]) => {
      expect(indexByEvent(findConflicts(event, otherEvents, TODAY, context))).toEqual(
        indexByEvent(findConflictsByBruteForce(event, otherEvents, context)),
      );
    }),
    { numRuns: 300 },
  );
});
