import { CHECK_IN_EXTENSION_MS } from '@/constants/trip';
import type { CreateTripRequest, TripResponse } from '@/types/api.generated';
import type { EndCommand, StartCommand, TripCommand } from '@/types/trip';

export function isStartCommand(command: TripCommand): command is StartCommand {
  return command.kind === 'start';
}

export function isEndCommand(command: TripCommand): command is EndCommand {
  return command.kind === 'back' || command.kind === 'cancel';
}

/** An extend or a check-in. Neither moves the return time earlier, so their order is irrelevant. */
export function isExtensionCommand(command: TripCommand): boolean {
  return command.kind === 'extend' || command.kind === 'checkin';
}

/** The return time after the server has applied `commands`, none of which moves it earlier. */
export function getRequestedReturnAtMs(returnAt: string, commands: TripCommand[]): number {
  const requestedTimes = commands.flatMap((command) => {
    if (command.kind === 'extend') return Date.parse(command.body.return_at);
    if (command.kind !== 'checkin') return [];
    return Date.parse(command.body.checked_in_at) + CHECK_IN_EXTENSION_MS;
  });
  return Math.max(Date.parse(returnAt), ...requestedTimes);
}

/**
 * Removes the command with `idempotencyKey`, whose response is `snapshot`. The commands before it
 * are extensions that got a 5xx, and remain only if they would still move that trip's return time.
 */
export function removeConfirmedCommand(
  queue: TripCommand[],
  idempotencyKey: string,
  snapshot: TripResponse,
): TripCommand[] {
  const confirmedIndex = queue.findIndex((command) => command.idempotencyKey === idempotencyKey);
  const canMoveReturnTime = (command: TripCommand): boolean =>
    command.tripId === snapshot.id &&
    snapshot.ended_at === null &&
    getRequestedReturnAtMs(snapshot.return_at, [command]) > Date.parse(snapshot.return_at);
  return queue.filter((command, index) =>
    index < confirmedIndex ? canMoveReturnTime(command) : index > confirmedIndex,
  );
}

/** Merges later commands into a start, so that a late start alerts no one before they arrive. */
export function buildStartRequest(start: StartCommand, queue: TripCommand[]): CreateTripRequest {
  const commands = queue.filter((command) => command.tripId === start.tripId);
  return {
    ...start.body,
    return_at: new Date(getRequestedReturnAtMs(start.body.return_at, commands)).toISOString(),
    ended_at: commands.find(isEndCommand)?.body.ended_at,
  };
}
