// Starts the mail inbox, the dev server and the app preview, and stops all three together.
import { spawnSync } from 'node:child_process';

import { runCommands } from './runCommands.mjs';

const PYTHON_PATH = 'server/.venv/bin/python';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';

const {
  PORT = '8000',
  PREVIEW_PORT = '8081',
  INBOX_PORT = '1080',
  SMTP_PORT = '1025',
} = process.env;
const serverUrl = process.env.PUBLIC_URL ?? `http://127.0.0.1:${PORT}`;

if (spawnSync(PYTHON_PATH, ['-c', 'import fastapi, psycopg, uvicorn']).status !== 0) {
  console.error(`The server's packages are not installed. Run: ${INSTALL_COMMAND}`);
  process.exit(1);
}

// Runs first, so that a database error is the only output.
const preparation = spawnSync('.venv/bin/python', ['-m', 'dev', '--prepare-only'], {
  cwd: 'server',
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

console.log(`
  App preview  http://localhost:${PREVIEW_PORT}
  Mail inbox   http://127.0.0.1:${INBOX_PORT}
  Server       ${serverUrl}

  The preview's first load bundles the app. Ctrl-C stops all three.
`);

const result = runCommands([
  {
    name: 'inbox',
    command: `maildev --ip 127.0.0.1 --smtp ${SMTP_PORT} --web ${INBOX_PORT} --silent`,
  },
  {
    name: 'server',
    command: '.venv/bin/python -m dev',
    cwd: 'server',
    env: { PORT, SMTP_URL: process.env.SMTP_URL ?? `smtp://127.0.0.1:${SMTP_PORT}` },
  },
  {
    name: 'preview',
    command: `expo start dev/preview --port ${PREVIEW_PORT}`,
    env: { EXPO_PUBLIC_API_URL: serverUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
]);
result.catch(() => {
  process.exitCode = 1;
});
