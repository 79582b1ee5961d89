import type { TripResponse } from '@/types/api.generated';
import type { CommandOutcome, CommandPayload, TripCommand, TripRecord } from '@/types/trip';
import {
  buildStartRequest,
  isExtensionCommand,
  removeConfirmedCommand,
} from '@/utils/tripCommands';
import { describeConfirmedTrip, REJECTION_TITLES } from '@/utils/tripMessages';

import { type ApiError, getErrorMessage, isRejection, isServerError } from './apiError';
import {
  buildRejectionNotification,
  buildStatusNotification,
  STATUS_NOTIFICATION_ID,
} from './commandNotifications';
import type { ServiceContext } from './context';
import { updateTripRecord } from './tripRecord';

// With the flush's backoff, these attempts take about a minute.
const MAX_BLOCKING_ERROR_COUNT = 5;

type OutcomeListener = (outcome: CommandOutcome) => void;

export interface CommandQueue {
  /** Calls `onOutcome` if the server confirms or rejects the command in this process. */
  enqueueCommand(tripId: string, payload: CommandPayload, onOutcome: OutcomeListener): void;
  /**
   * Sends commands in order, and rejects at a retryable failure. After a 5xx on an extend or a
   * check-in, it first sends the later commands. Once such a command has failed more than
   * MAX_BLOCKING_ERROR_COUNT times, it resolves to the errors instead, so that uploads can proceed.
   */
  sendCommands(signal: AbortSignal): Promise<ApiError[]>;
}

export function createCommandQueue(context: ServiceContext): CommandQueue {
  const { adapters, endpoints, persistence, stores, reportError } = context;
  const outcomeListeners = new Map<string, OutcomeListener>();
  const errorCountsByKey = new Map<string, number>();
  const getErrorCount = (key: string): number => errorCountsByKey.get(key) ?? 0;
  const getCommands = (): TripCommand[] => stores.tripRecord.getState().commands;

  async function removeCommand(
    { idempotencyKey }: TripCommand,
    outcome: CommandOutcome,
    changes: Partial<TripRecord>,
  ): Promise<void> {
    const commands = changes.snapshot
      ? removeConfirmedCommand(getCommands(), idempotencyKey, changes.snapshot)
      : getCommands().filter((command) => command.idempotencyKey !== idempotencyKey);
    await updateTripRecord(context, { ...changes, commands });
    if (commands.length === 0) {
      await adapters.notifier.cancel(STATUS_NOTIFICATION_ID).catch(reportError);
    }
    outcomeListeners.get(idempotencyKey)?.(outcome);
    outcomeListeners.delete(idempotencyKey);
  }

  async function confirmCommand(command: TripCommand, snapshot: TripResponse): Promise<void> {
    await removeCommand(command, { status: 'confirmed' }, { snapshot });
    if (getCommands().length > 0 || stores.device.getState().isForeground) return;
    const text = describeConfirmedTrip(snapshot, Date.now());
    await adapters.notifier.display(buildStatusNotification(snapshot.id, text)).catch(reportError);
  }

  async function rejectCommand(command: TripCommand, error: ApiError): Promise<void> {
    const { kind, tripId } = command;
    const rejection = { kind, title: REJECTION_TITLES[kind], message: getErrorMessage(error) };
    const outcome = { status: 'rejected', message: rejection.message } as const;
    // The commands after a rejected start get a 404, which must not replace the start's reason.
    if (kind !== 'start' && tripId !== stores.tripRecord.getState().snapshot?.id) {
      return removeCommand(command, outcome, {});
    }
    await Promise.all([
      removeCommand(command, outcome, { rejection }),
      adapters.notifier.display(buildRejectionNotification(tripId, rejection)).catch(reportError),
    ]);
  }

  async function sendCommand(command: TripCommand, signal: AbortSignal): Promise<void> {
    const request =
      command.kind === 'start'
        ? { ...command, body: buildStartRequest(command, getCommands()) }
        : command;
    // If the write fails, the command is still sent: full storage must not block "I'm back".
    await persistence.flushWrites();
    try {
      await confirmCommand(command, await endpoints.trips.sendCommand(request, signal));
    } catch (error) {
      if (!isRejection(error)) throw error;
      await rejectCommand(command, error);
    }
  }

  /** Resolves to the error if later commands may overtake `command`, and to null if it was removed. */
  async function attemptCommand(
    command: TripCommand,
    signal: AbortSignal,
  ): Promise<ApiError | null> {
    try {
      await sendCommand(command, signal);
      stores.sync.setState({ hasFailed: false });
      return null;
    } catch (error) {
      if (!isServerError(error) || !isExtensionCommand(command)) throw error;
      errorCountsByKey.set(command.idempotencyKey, getErrorCount(command.idempotencyKey) + 1);
      return error;
    }
  }

  return {
    enqueueCommand(tripId, payload, onOutcome) {
      const idempotencyKey = adapters.system.createUuid();
      const command = { ...payload, tripId, idempotencyKey, createdAtMs: Date.now() };
      outcomeListeners.set(idempotencyKey, onOutcome);
      void updateTripRecord(context, { commands: [...getCommands(), command], rejection: null });
    },
    async sendCommands(signal) {
      const errorsByKey = new Map<string, ApiError>();
      const getNextCommand = (): TripCommand | undefined =>
        getCommands().find(({ idempotencyKey }) => !errorsByKey.has(idempotencyKey));
      try {
        for (let command = getNextCommand(); command; command = getNextCommand()) {
          stores.sync.setState({ isSending: true });
          const error = await attemptCommand(command, signal);
          if (error) errorsByKey.set(command.idempotencyKey, error);
        }
      } finally {
        stores.sync.setState({ isSending: false });
      }
      return getCommands().flatMap(({ idempotencyKey }) => {
        const error = errorsByKey.get(idempotencyKey);
        // A slow upload would delay the retry, possibly past the deadline.
        if (error && getErrorCount(idempotencyKey) <= MAX_BLOCKING_ERROR_COUNT) throw error;
        return error ?? [];
      });
    },
  };
}
