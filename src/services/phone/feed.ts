import type { FeedService } from '../feed';
import { createHttpFeed } from '../http-feed';

export function createPhoneFeed(serverUrl: string): FeedService {
  return createHttpFeed(serverUrl, { logError: console.error });
}
