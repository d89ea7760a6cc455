import type { Fixture, Team } from '../../../contract/feed';
import type { Language } from '../text';

export function getTeamName({ name, arabicName = name }: Team, language: Language): string {
  return language === 'ar' ? arabicName : name;
}

/** Returns the first letter after the article, which most of the league's names share. */
export function getTeamInitial(team: Team, language: Language): string {
  return getTeamName(team, language)
    .replace(/^(Al[- ]|ال)(?=.)/, '')
    .charAt(0);
}

/** Returns each team once. */
export function listTeams(fixtures: Fixture[]): Team[] {
  const teams = fixtures.flatMap(({ homeTeam, awayTeam }) => [homeTeam, awayTeam]);
  return [...new Map(teams.map((team) => [team.id, team])).values()];
}

export function sortTeams(teams: Team[], language: Language): Team[] {
  return [...teams].sort((first, second) =>
    getTeamName(first, language) < getTeamName(second, language) ? -1 : 1,
  );
}

/** A null `team` selects every fixture. */
export function listTeamFixtures(fixtures: Fixture[], team: Team | null): Fixture[] {
  return fixtures.filter(
    ({ homeTeam, awayTeam }) => team === null || homeTeam.id === team.id || awayTeam.id === team.id,
  );
}
