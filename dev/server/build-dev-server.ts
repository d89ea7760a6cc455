import fastifyCors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { buildServer } from '../../server/build-server';
import { parseServerConfig } from '../../server/config';
import { FeedDirectory } from '../../server/feed/feed-directory';
import { addSampleSeason } from './sample-feed';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Returns the real server with stand-ins, and with CORS, which only a browser needs. */
export function buildDevServer(): FastifyInstance {
  const feedDirectory = new FeedDirectory(parseServerConfig(process.env).dataDirectory);
  const server = buildServer({
    log: { level: 'warn' },
    getFeed: () => addSampleSeason(feedDirectory.getFeed(), new Date()),
  });
  feedDirectory.watchEdits(server);
  server.register(fastifyCors, { origin: PREVIEW_ORIGIN_PATTERN });
  return server;
}
