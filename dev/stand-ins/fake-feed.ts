import type { Broadcast, Broadcaster, Fixture } from '../../contract/feed';
import type { Clock, FeedFailure, FeedResult, FeedService } from '../../src/services';
import { createSampleFixtures } from '../football/sample-fixtures';
import { SAMPLE_BROADCASTERS, SAMPLE_TEAMS } from '../football/sample-league';

export class FakeFeed implements FeedService {
  /** `pending` stands for a server that has not answered yet. */
  status: 'loaded' | 'pending' | FeedFailure = 'loaded';
  /** Null: a sample season around the clock's instant. */
  fixtures: Fixture[] | null = null;
  broadcasters = SAMPLE_BROADCASTERS;
  broadcastersByFixtureId: Partial<Record<string, Broadcaster[]>> = {};
  /** Each call as the resource and its argument, such as `fixtures 2026-2027`. */
  requests: string[] = [];

  constructor(private readonly clock: Clock) {}

  fetchFixtures = (season: string): Promise<FeedResult<Fixture[]>> =>
    this.answerRequest(
      `fixtures ${season}`,
      this.fixtures ?? createSampleFixtures(SAMPLE_TEAMS, this.clock.getNow()),
    );

  fetchBroadcasters = (season: string): Promise<FeedResult<Broadcaster[]>> =>
    this.answerRequest(`broadcasters ${season}`, this.broadcasters);

  fetchBroadcasts = (fixtureId: string): Promise<FeedResult<Broadcast[]>> => {
    const broadcasters = this.broadcastersByFixtureId[fixtureId] ?? this.broadcasters;
    return this.answerRequest(
      `broadcasts ${fixtureId}`,
      broadcasters.map((broadcaster) => ({ fixtureId, ...broadcaster })),
    );
  };

  /** The path is itself a URI in the preview, whose `public/` has a copy of the server's logos. */
  fetchLogo = (logoUrl: string): Promise<FeedResult<string>> =>
    this.answerRequest(`logo ${logoUrl}`, logoUrl);

  private answerRequest<Value>(request: string, value: Value): Promise<FeedResult<Value>> {
    this.requests.push(request);
    const { status } = this;
    if (status === 'pending') {
      return new Promise(() => undefined);
    }
    return Promise.resolve(status === 'loaded' ? { status, value } : { status });
  }
}
