import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_FILES = ['app.config.ts', 'package.json', 'assets', 'modules'];

/** Runs `expo prebuild` on a copy of the project before the file's tests. It needs no compiler. */
export function setUpPrebuild() {
  const directory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));

  function runCommand(command) {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
    return execSync(command, { cwd: directory, env, encoding: 'utf8', stdio: 'pipe' });
  }

  beforeAll(() => {
    PROJECT_FILES.forEach((name) => cpSync(name, path.join(directory, name), { recursive: true }));
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'), 'junction');
    runCommand('npx expo prebuild --no-install');
  });

  afterAll(() => rmSync(directory, { recursive: true }));

  return {
    directory,
    runCommand,
    readText: (filePath) => readFileSync(path.join(directory, filePath), 'utf8'),
  };
}
