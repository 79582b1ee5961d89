import concurrently from 'concurrently';

/** Runs `commandOptions` together, and stops them all when one exits or on SIGINT. */
export function runCommands(commandOptions) {
  const { commands, result } = concurrently(commandOptions, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  });
  // The terminal sends SIGINT to every command, and concurrently's listener would repeat it.
  // On a second SIGINT, uvicorn aborts its shutdown and logs an error.
  process.removeAllListeners('SIGINT');
  process.on('SIGINT', () => commands.forEach((command) => command.kill('SIGTERM')));
  return result;
}
