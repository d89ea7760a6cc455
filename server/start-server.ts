import type { FastifyInstance } from 'fastify';

const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Listens until SIGINT or SIGTERM, then completes the requests in progress and closes. */
export async function startServer(
  server: FastifyInstance,
  { host, port }: { host: string; port: number },
): Promise<void> {
  const shutdown = new AbortController();
  for (const signal of SHUTDOWN_SIGNALS) {
    // Not `once`: npm forwards the signal that the terminal also sends.
    process.on(signal, () => shutdown.abort());
  }
  shutdown.signal.addEventListener('abort', () => server.log.info('Shutting down'));
  await server.listen({
    host,
    port,
    signal: shutdown.signal,
    listenTextResolver: (url) => `Listening on port ${url.slice(url.lastIndexOf(':') + 1)}`,
  });
}

/** For the rejection of an entry point: prints the reason with no stack trace, and exits. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
