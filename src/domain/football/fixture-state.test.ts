import { buildFixture, FINISHED, LIVE } from '../../../test/support/football';
import { getDisplayState, getFixtureState, isInProgress } from './fixture-state';

const KICKOFF = '2027-01-18T18:00:00+03:00';

describe.each([
  [{}, '17:59', 'upcoming', false],
  [{}, '18:00', 'awaitingResult', true],
  [{}, '21:00', 'awaitingResult', false],
  [LIVE, '20:59', 'live', true],
  [LIVE, '21:00', 'awaitingResult', false],
  [FINISHED, '20:00', 'finished', false],
  [{ ...FINISHED, homeScore: 0, awayScore: 0 }, '20:00', 'finished', false],
  [{ status: 'finished' }, '22:00', 'awaitingResult', false],
  [{ status: 'postponed' }, '18:30', 'postponed', false],
])('an 18:00 fixture with %j at %s', (fields, time, expectedState, expectedProgress) => {
  const fixture = buildFixture({ kickoff: KICKOFF, ...fields });
  const now = new Date(`2027-01-18T${time}:00+03:00`);

  it(`has the state ${expectedState}`, () => {
    expect(getFixtureState(fixture, now)).toBe(expectedState);
  });

  it(`has isInProgress ${expectedProgress}`, () => {
    expect(isInProgress(fixture, now)).toBe(expectedProgress);
  });
});

it.each([
  [LIVE, '18:25', 'live'],
  [LIVE, '18:26', 'outdated'],
  [LIVE, '21:00', 'awaitingResult'],
  [FINISHED, '21:00', 'finished'],
])('displays a fixture with %j, downloaded at 18:20, at %s as %s', (fields, time, expected) => {
  const fixture = buildFixture({ kickoff: KICKOFF, ...fields });
  const updatedAtMs = Date.parse('2027-01-18T18:20:00+03:00');
  const now = new Date(`2027-01-18T${time}:00+03:00`);

  expect(getDisplayState(fixture, updatedAtMs, now)).toBe(expected);
});
