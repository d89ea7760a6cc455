import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'output/build/_expo/static/js';
const MAX_BUNDLE_BYTES = 13e6;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|scripts|server)\/|^\/?src\/.*\.test\./;
const PRODUCTION_MODULE_PATTERN = /^\/?src\/services\/phone\//;

function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (fileName === undefined) {
    throw new Error(`${directory} has no Hermes bundle`);
  }
  const bundlePath = path.join(directory, fileName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  // Also proves that the source paths have the form that the patterns expect.
  if (!sources.some((source) => PRODUCTION_MODULE_PATTERN.test(source))) {
    throw new Error(`The ${platform} bundle has no module from src/services/phone`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules: ${developmentModules.join(', ')}`,
    );
  }
  const byteCount = statSync(bundlePath).size;
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle must have at most ${MAX_BUNDLE_BYTES} bytes, has ${byteCount}`,
    );
  }
  const megabytes = (byteCount / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, ${sources.length} modules`);
}

['ios', 'android'].forEach(checkBundle);
