import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Throws an error that contains the command's stderr if it fails. */
export function runExpo(...args) {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
