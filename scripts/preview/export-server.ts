import { execSync } from 'node:child_process';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

const EXPORT_DIRECTORY = path.resolve('dev/dist');

interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

/** Without `runningUrl`, exports the preview in production mode and serves it on a loopback port. */
export async function startPreviewServer(runningUrl?: string): Promise<PreviewServer> {
  if (runningUrl !== undefined) {
    return { url: runningUrl, close: () => Promise.resolve() };
  }
  execSync('npm run --silent preview:export', { stdio: ['ignore', 'ignore', 'inherit'] });
  const server = fastify();
  await server.register(fastifyStatic, { root: EXPORT_DIRECTORY });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
