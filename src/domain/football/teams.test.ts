import { buildFixture, HILAL, NASSR, NEOM } from '../../../test/support/football';
import { getTeamInitial, getTeamName, listTeamFixtures, listTeams } from './teams';

it('uses the English name in Arabic if the feed has no Arabic one', () => {
  expect(getTeamName(NEOM, 'ar')).toBe('Neom');
});

it('skips the article in the initial', () => {
  expect(getTeamInitial(HILAL)).toBe('H');
});

it('lists each team once', () => {
  expect(listTeams([buildFixture(), buildFixture({ awayTeam: NEOM })])).toEqual([
    HILAL,
    NASSR,
    NEOM,
  ]);
});

it('selects the home and the away fixtures of a team', () => {
  const homeFixture = buildFixture({ homeTeam: NEOM });
  const awayFixture = buildFixture({ awayTeam: NEOM });

  expect(listTeamFixtures([homeFixture, buildFixture(), awayFixture], NEOM)).toEqual([
    homeFixture,
    awayFixture,
  ]);
});
