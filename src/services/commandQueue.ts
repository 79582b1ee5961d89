import type { TripResponse } from '@/types/api.generated';
import type { CommandOutcome, CommandPayload, TripCommand, TripRecord } from '@/types/trip';
import { buildStartRequest, isExtensionCommand } from '@/utils/tripCommands';
import { describeConfirmedTrip, REJECTION_TITLES } from '@/utils/tripMessages';

import { type ApiError, getErrorMessage, isRejection, isServerError } from './apiError';
import {
  buildRejectionNotification,
  buildStatusNotification,
  STATUS_NOTIFICATION_ID,
} from './commandNotifications';
import type { ServiceContext } from './context';
import { updateTripRecord } from './tripRecord';

type OutcomeListener = (outcome: CommandOutcome) => void;

export interface CommandQueue {
  /** Calls `onOutcome` if the server confirms or rejects the command in this process. */
  enqueueCommand(tripId: string, payload: CommandPayload, onOutcome: OutcomeListener): void;
  /**
   * Sends commands in order. Skips an extend or a check-in that gets a 5xx, leaving it queued, and
   * resolves to the errors of those. Rejects at any other retryable failure.
   */
  sendCommands(signal: AbortSignal): Promise<ApiError[]>;
}

export function createCommandQueue(context: ServiceContext): CommandQueue {
  const { adapters, endpoints, persistence, stores, reportError } = context;
  const outcomeListeners = new Map<string, OutcomeListener>();
  const getCommands = (): TripCommand[] => stores.tripRecord.getState().commands;

  async function removeCommand(
    command: TripCommand,
    outcome: CommandOutcome,
    changes: Partial<TripRecord>,
  ): Promise<void> {
    const { idempotencyKey } = command;
    const commandIndex = getCommands().findIndex((item) => item.idempotencyKey === idempotencyKey);
    // Earlier commands are skipped extensions. A confirmed start or end means that their trip is over.
    const keepsEarlier = outcome.status !== 'confirmed' || isExtensionCommand(command);
    const commands = getCommands().filter((_item, index) =>
      keepsEarlier ? index !== commandIndex : index > commandIndex,
    );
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
          try {
            await sendCommand(command, signal);
            stores.sync.setState({ hasFailed: false });
          } catch (error) {
            if (!isServerError(error) || !isExtensionCommand(command)) throw error;
            errorsByKey.set(command.idempotencyKey, error);
          }
        }
      } finally {
        stores.sync.setState({ isSending: false });
      }
      return getCommands().flatMap(({ idempotencyKey }) => errorsByKey.get(idempotencyKey) ?? []);
    },
  };
}
