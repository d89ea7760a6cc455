import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  type HookHandlerDoneFunction,
  LogController,
} from 'fastify';

import type { LogLevel } from './config';

export interface LogOptions {
  level: LogLevel;
  /** Absent: standard output. */
  stream?: { write: (line: string) => void };
}

const STACK_FRAME_PATTERN = /^ {4}at .*$/gm;

/** Omits the message and the properties, since a library can quote a URL or a token in them. */
function serializeError(error: Error): { type: string; message: string; stack: string } {
  return {
    type: error.name,
    message: 'code' in error ? String(error.code) : '',
    stack: error.stack?.match(STACK_FRAME_PATTERN)?.join('\n') ?? '',
  };
}

/** Turns off Fastify's own request lines, which hold the client's address and the URL. */
export function createLogSettings(
  options: LogOptions,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { ...options, base: null, serializers: { err: serializeError } },
    logController: new LogController({ disableRequestLogging: true }),
  };
}

/** Logs the pattern of the route, never the URL that the client sent. */
export function logResponse(
  request: FastifyRequest,
  reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  request.log[reply.statusCode < 400 ? 'debug' : 'info'](
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'Request completed',
  );
  done();
}
