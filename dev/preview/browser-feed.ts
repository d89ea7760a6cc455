import { createHttpFeed } from '../../src/services/http-feed';
import { getDevServerUrl } from '../server/address';
import type { FakeServices } from '../stand-ins';

/** Sends the feed's requests to the server that `npm run dev` starts beside the preview. */
export function connectBrowserFeed(services: FakeServices): void {
  const serverUrl = getDevServerUrl(Number(location.port));
  Object.assign(services.feed, createHttpFeed(serverUrl, services.logger));
}
