import { exitWithError, startServer } from '../../server/start-server';
import { DEV_SERVER_HOST, getDevServerPort, getDevServerUrl } from './address';
import { buildDevServer } from './build-dev-server';

const DEFAULT_PREVIEW_PORT = 8081;

async function runDevServer(): Promise<void> {
  const previewPort = Number(process.env.RCT_METRO_PORT ?? DEFAULT_PREVIEW_PORT);
  await startServer(buildDevServer(), {
    host: DEV_SERVER_HOST,
    port: getDevServerPort(previewPort),
  });
  console.log(`Server with sample fixtures: ${getDevServerUrl(previewPort)}`);
  console.log(`App: http://localhost:${previewPort}`);
}

runDevServer().catch(exitWithError);
