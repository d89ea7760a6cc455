import { buildServer } from './build-server';
import { parseServerConfig } from './config';
import { parseEntitlementConfig, registerEntitlementRoutes } from './entitlements';
import { FeedDirectory } from './feed/feed-directory';
import { exitWithError, startServer } from './start-server';

async function runServer(): Promise<void> {
  const config = parseServerConfig(process.env);
  const entitlementOptions = parseEntitlementConfig(process.env);
  const feedDirectory = new FeedDirectory(config.dataDirectory);
  const server = buildServer({
    log: { level: config.logLevel },
    trustProxy: config.trustProxy,
    getFeed: feedDirectory.getFeed,
  });
  server.register(registerEntitlementRoutes, entitlementOptions);
  feedDirectory.watchEdits(server);
  await startServer(server, config);
}

runServer().catch(exitWithError);
