import fastifyCors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { buildServer } from '../../server/build-server';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Returns the real server with stand-ins, and with CORS, which only a browser needs. */
export function buildDevServer(): FastifyInstance {
  const server = buildServer({ log: { level: 'warn' } });
  server.register(fastifyCors, { origin: PREVIEW_ORIGIN_PATTERN });
  return server;
}
