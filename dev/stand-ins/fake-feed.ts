import type { Clock, FeedService } from '../../src/services';

export class FakeFeed implements FeedService {
  constructor(private readonly clock: Clock) {}
}
