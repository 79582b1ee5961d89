import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

import { findFreePort } from './ports';

const STARTUP_TIMEOUT_MS = 90_000;

/** Starts the dev entry on a free port and a temporary, seeded database. */
export async function startServer(smtpUrl: string) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawn('.venv/bin/python', ['-m', 'dev', '--temporary-database'], {
    cwd: 'server',
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PGAPPNAME: url,
      PORT: String(port),
      PUBLIC_URL: url,
      SMTP_URL: smtpUrl,
    },
  });
  const exit = once(serverProcess, 'exit');
  let output = '';
  serverProcess.stdout.on('data', (chunk) => (output += chunk));
  serverProcess.stderr.on('data', (chunk) => (output += chunk));

  await expect(async () => {
    expect(serverProcess.exitCode !== null || (await fetch(`${url}/health`)).ok).toBe(true);
  }).toPass({ timeout: STARTUP_TIMEOUT_MS });
  expect(serverProcess.exitCode, output).toBeNull();

  return {
    url,
    async stop() {
      serverProcess.kill('SIGINT');
      await exit;
    },
  };
}

/** Names the tables of the server at serverUrl that have a row containing one of `values`. */
export function findTablesContaining(serverUrl: string, values: string[]) {
  const commandArguments = ['-m', 'tests.find_tables', serverUrl, values.join('|')];
  return execFileSync('.venv/bin/python', commandArguments, { cwd: 'server', encoding: 'utf8' })
    .split('\n')
    .filter(Boolean);
}
