import fastify, { type FastifyInstance } from 'fastify';

import { handleError, sendError } from './errors';
import { type FeedRouteOptions, registerFeedRoutes } from './feed/routes';
import { createLogSettings, type LogOptions, logResponse } from './logging';

export interface ServerOptions extends FeedRouteOptions {
  log: LogOptions;
  /** The proxies whose `X-Forwarded-For` names the client, for rate limits. */
  trustProxy?: string;
}

const REQUEST_TIMEOUT_MS = 30_000;

/** Returns a server that is not yet listening, so the caller can register further plugins. */
export function buildServer({ log, trustProxy, getFeed }: ServerOptions): FastifyInstance {
  const server = fastify({
    ...createLogSettings(log),
    trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  server.addHook('onResponse', logResponse);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((_request, reply) => sendError(reply, 404, 'The route is unknown'));
  server.get('/health', (_request, reply) =>
    reply.header('cache-control', 'no-store').send({ status: 'ok' }),
  );
  server.register(registerFeedRoutes, { getFeed });
  return server;
}
