import { getSeason } from '../../contract/season';
import { createSeasonFeed, type Feed } from '../../server/feed/feed';
import { createSampleFixtures } from '../football/sample-fixtures';

/** Returns `feed` with sample fixtures as the season of `now`, and the latest real rights holders. */
export function addSampleSeason(feed: Feed, now: Date): Feed {
  const sampleSeason = createSeasonFeed(
    createSampleFixtures(feed.teams, now).map((fixture) => ({ fixture })),
    [...feed.seasons.values()].at(-1)?.rightsHolders ?? [],
  );
  return {
    ...feed,
    seasons: new Map(feed.seasons).set(getSeason(now.toISOString()), sampleSeason),
  };
}
