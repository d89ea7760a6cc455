import fastify, { type FastifyInstance } from 'fastify';

import { handleError, sendError } from './errors';
import { createLogSettings, type LogOptions, logResponse } from './logging';

export interface ServerOptions {
  log: LogOptions;
}

const REQUEST_TIMEOUT_MS = 30_000;

/** Returns a server that is not yet listening, so the caller can register further plugins. */
export function buildServer({ log }: ServerOptions): FastifyInstance {
  const server = fastify({ ...createLogSettings(log), requestTimeout: REQUEST_TIMEOUT_MS });
  server.addHook('onResponse', logResponse);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((_request, reply) => sendError(reply, 404, 'No such route or file'));
  server.get('/health', (_request, reply) =>
    reply.header('cache-control', 'no-store').send({ status: 'ok' }),
  );
  return server;
}
