import type { Broadcast, Broadcaster, Fixture, Team } from '../../contract/feed';

export interface SeasonFeed {
  fixtures: Fixture[];
  rightsHolders: Broadcaster[];
  broadcastsByFixtureId: Map<string, Broadcast[]>;
}

/** Everything that the feed routes serve. It is never changed, only replaced. */
export interface Feed {
  teams: Team[];
  /** In ascending order. */
  seasons: Map<string, SeasonFeed>;
  logosByFileName: Map<string, Buffer>;
}

/** Two clubs meet once at each ground in a season, so a moved fixture keeps its identifier. */
export function getFixtureId(season: string, homeTeam: Team, awayTeam: Team): string {
  return `${season}-${homeTeam.id}-v-${awayTeam.id}`;
}

/** A fixture with no `broadcasters` of its own gets `rightsHolders`. */
export function createSeasonFeed(
  entries: { fixture: Fixture; broadcasters?: Broadcaster[] }[],
  rightsHolders: Broadcaster[],
): SeasonFeed {
  return {
    fixtures: entries
      .map(({ fixture }) => fixture)
      .sort((first, second) => Date.parse(first.kickoff) - Date.parse(second.kickoff)),
    rightsHolders,
    broadcastsByFixtureId: new Map(
      entries.map(({ fixture, broadcasters = rightsHolders }) => [
        fixture.id,
        broadcasters.map((broadcaster) => ({ fixtureId: fixture.id, ...broadcaster })),
      ]),
    ),
  };
}
