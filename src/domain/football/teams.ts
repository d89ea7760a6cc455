import type { Fixture, Team } from '../../../contract/feed';
import type { Language } from '../text';

export function getTeamName({ name, arabicName = name }: Team, language: Language): string {
  return language === 'ar' ? arabicName : name;
}

/** Skips the article. Always Latin, because a lone ا or ه beside a score reads as a digit. */
export function getTeamInitial({ name }: Team): string {
  return name.replace(/^Al[- ]/, '').charAt(0);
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
