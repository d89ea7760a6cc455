import { parseServerConfig } from './config';
import { readFeed } from './feed/read-feed';
import { exitWithError } from './start-server';

function checkFeed(dataDirectory: string): void {
  const { teams, logosByFileName, seasons } = readFeed(dataDirectory);
  console.log(`${dataDirectory} is valid: ${teams.length} clubs, ${logosByFileName.size} logos`);
  for (const [season, { fixtures, rightsHolders }] of seasons) {
    console.log(`${season}: ${fixtures.length} fixtures, ${rightsHolders.length} rights holders`);
  }
}

try {
  checkFeed(process.argv[2] ?? parseServerConfig(process.env).dataDirectory);
} catch (error) {
  exitWithError(error);
}
