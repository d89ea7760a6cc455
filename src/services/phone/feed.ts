import type { FeedService } from '../feed';

export function createPhoneFeed(serverUrl: string): FeedService {
  return { serverUrl };
}
