import { spawn } from 'node:child_process';
import { once } from 'node:events';

// Stays alive long enough after the first signal to receive a repeated one.
const SIGNAL_LOGGER_SOURCE = `
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      console.log("received", signal);
      setTimeout(process.exit, 1000);
    });
  }
  setTimeout(process.exit, 30000);
  console.log("ready");
`;
const RUNNER_SOURCE = `
  import { runCommands } from './dev/runCommands.mjs';
  runCommands([{ name: 'logger', command: ${JSON.stringify(`exec node -e '${SIGNAL_LOGGER_SOURCE}'`)} }]);
`;

it('delivers one SIGINT to a command when the process group is interrupted', async () => {
  const runner = spawn('node', ['--input-type=module', '-e', RUNNER_SOURCE], { detached: true });
  let output = '';
  runner.stdout.on('data', (chunk) => (output += chunk));
  await once(runner.stdout, 'data');

  process.kill(-runner.pid, 'SIGINT');
  await once(runner, 'close');

  expect(output.match(/received SIGINT/g)).toHaveLength(1);
});
