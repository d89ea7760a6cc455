import fc from 'fast-check';

import { buildFixture, FINISHED, LIVE } from '../../../test/support/football';
import { createSchedule, findCommonRound, findNextMatchDay, groupByLocalDay } from './match-days';

const TIME_ZONE = 'Asia/Riyadh';

function getKickoff(dayAndTime) {
  return `2027-01-${dayAndTime}:00+03:00`;
}

function getSchedule(fixtures, now) {
  return createSchedule(groupByLocalDay(fixtures, TIME_ZONE), new Date(now), TIME_ZONE);
}

function listSectionNames(fixture, now) {
  const sections = Object.entries(getSchedule([fixture], now));
  return sections.filter(([, days]) => days.length > 0).map(([name]) => name);
}

it.each([
  ['Asia/Riyadh', '2027-01-18'],
  ['Asia/Jakarta', '2027-01-19'],
])('dates 20:30 Saudi time in %s as %s', (timeZone, date) => {
  expect(groupByLocalDay([buildFixture()], timeZone)).toMatchObject([{ date }]);
});

it('orders a day by instant, whatever the offset of the timestamps', () => {
  const fixtures = [
    buildFixture({ id: 'second', kickoff: '2027-01-18T16:00:00Z' }),
    buildFixture({ id: 'first', kickoff: '2027-01-18T18:00:00+03:00' }),
  ];

  expect(groupByLocalDay(fixtures, TIME_ZONE)).toMatchObject([
    { fixtures: [{ id: 'first' }, { id: 'second' }] },
  ]);
});

it.each([
  ['a match later today', '18T20:30', {}, '18T13:00', ['today']],
  ['a match tomorrow', '19T00:00', {}, '18T23:59', ['upcoming']],
  ['a live match', '18T20:30', LIVE, '18T21:00', ['today']],
  ['a match that is live past midnight', '17T23:30', LIVE, '18T00:30', ['today']],
  ['a match that ended today', '18T15:00', FINISHED, '18T18:00', ['today', 'results']],
  ['a past match with no score', '17T20:30', {}, '18T13:00', ['results']],
  ['a past postponed match', '17T20:30', { status: 'postponed' }, '18T13:00', ['results']],
])('lists %s', (_description, kickoff, fields, now, expected) => {
  const fixture = buildFixture({ kickoff: getKickoff(kickoff), ...fields });

  expect(listSectionNames(fixture, getKickoff(now))).toEqual(expected);
});

it('lists a fixture in some section at every instant', () => {
  const fields = fc.constantFrom(
    {},
    LIVE,
    FINISHED,
    { status: 'finished' },
    { status: 'postponed' },
  );
  const epochMs = fc.integer({ min: Date.parse('2027-01-17'), max: Date.parse('2027-01-20') });

  fc.assert(
    fc.property(fields, epochMs, (fixtureFields, now) => {
      expect(listSectionNames(buildFixture(fixtureFields), now)).not.toEqual([]);
    }),
  );
});

it('lists the latest results first', () => {
  const fixtures = [
    buildFixture({ ...FINISHED, kickoff: getKickoff('10T18:00') }),
    buildFixture({ ...FINISHED, kickoff: getKickoff('17T18:00') }),
  ];

  expect(getSchedule(fixtures, getKickoff('18T13:00')).results).toMatchObject([
    { date: '2027-01-17' },
    { date: '2027-01-10' },
  ]);
});

it('skips a day whose only match is postponed when it finds the next match day', () => {
  const fixtures = [
    buildFixture({ status: 'postponed' }),
    buildFixture({ kickoff: getKickoff('21T18:00') }),
  ];

  expect(findNextMatchDay(groupByLocalDay(fixtures, TIME_ZONE), '2027-01-18').date).toBe(
    '2027-01-21',
  );
});

it('finds no common round on a day with a rescheduled match', () => {
  const fixtures = [buildFixture({ round: 17 }), buildFixture({ round: 10 })];

  expect(findCommonRound({ date: '2027-01-18', fixtures })).toBeNull();
});
