import { OSLO } from '../../../dev/scenarios/locations';
import { buildEvent, UMRAH_TRIP } from '../../../dev/scenarios/sample-events';
import { buildContext, buildFixedTime, buildSeries } from '../../../test/support/events';
import { parseIsoDate } from '../time';
import { listEventReminders } from './event-reminders';

const NOW = new Date('2027-01-18T09:30+03:00');
const END = new Date('2027-01-20T09:30+03:00');

function listInstants(event, context = buildContext()) {
  return listEventReminders([event], { now: NOW, end: END, capacity: 64 }, context).map(
    ({ instant }) => instant,
  );
}

it('omits a reminder in the past', () => {
  const event = buildEvent({ reminderMinutes: [15, 60] });

  expect(listInstants(event)).toEqual([new Date('2027-01-18T09:45+03:00')]);
});

it('counts back from 09:00 for an all-day event', () => {
  expect(listInstants(UMRAH_TRIP)).toEqual([new Date('2027-01-27T09:00+03:00')]);
});

it('lists the reminders of a series up to the end', () => {
  const event = buildSeries('2020-01-01', { frequency: 'daily' }, { reminderMinutes: [0] });

  expect(listInstants(event)).toEqual([
    new Date('2027-01-18T10:00+03:00'),
    new Date('2027-01-19T10:00+03:00'),
  ]);
});

it('includes the reminders of occurrences after the end', () => {
  const event = buildSeries('2027-01-25', { frequency: 'daily' }, { reminderMinutes: [7 * 1440] });

  expect(listInstants(event)).toEqual([
    new Date('2027-01-18T10:00+03:00'),
    new Date('2027-01-19T10:00+03:00'),
  ]);
});

it('includes only the next reminder of a distant occurrence', () => {
  const event = buildSeries(
    '2026-06-01',
    { frequency: 'yearly', interval: 5 },
    { reminderMinutes: [15, 1440] },
  );

  expect(listInstants(event)).toEqual([new Date('2031-05-31T10:00+03:00')]);
});

it('follows the phone’s zone when the saved city is elsewhere', () => {
  const context = buildContext({ timeZone: 'America/Toronto' });

  expect(listInstants(buildEvent({ reminderMinutes: [15] }), context)).toEqual([
    new Date('2027-01-18T09:45-05:00'),
  ]);
});

it.each([
  ['a day on the wall clock', 1440, '2027-03-27T03:30+01:00'],
  ['an hour as elapsed time', 60, '2027-03-28T01:30+01:00'],
])('counts %s across a clock change', (_name, minutesBefore, expectedInstant) => {
  const event = buildEvent({
    start: parseIsoDate('2027-03-28'),
    time: buildFixedTime('03:30', 60),
    reminderMinutes: [minutesBefore],
  });

  expect(listInstants(event, buildContext({ location: OSLO }))).toEqual([
    new Date(expectedInstant),
  ]);
});

it('lists only the soonest reminders if those of the next 7 days fill the capacity', () => {
  const event = buildSeries('2020-01-01', { frequency: 'daily' }, { reminderMinutes: [0, 15] });

  const reminders = listEventReminders(
    [UMRAH_TRIP, event],
    { now: NOW, end: END, capacity: 3 },
    buildContext(),
  );

  expect(reminders.map(({ instant }) => instant)).toEqual([
    new Date('2027-01-18T09:45+03:00'),
    new Date('2027-01-18T10:00+03:00'),
    new Date('2027-01-19T09:45+03:00'),
  ]);
});
