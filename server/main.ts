import { buildServer } from './build-server';
import { parseServerConfig } from './config';
import { exitWithError, startServer } from './start-server';

async function runServer(): Promise<void> {
  const config = parseServerConfig(process.env);
  const server = buildServer({ log: { level: config.logLevel } });
  await startServer(server, config);
}

runServer().catch(exitWithError);
