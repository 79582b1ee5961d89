import { ACTIVE_TRIP_PATH } from '@/constants/paths';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { CONFIRMATION_TIMEOUT_MS } from '@/constants/trip';
import type { CommandOutcome, CommandPayload } from '@/types/trip';
import { createSerialTask } from '@/utils/serialTask';
import { createTimer, getBackoffMs } from '@/utils/timer';

import { ApiError } from './apiError';
import { createCommandQueue } from './commandQueue';
import type { ServiceContext } from './context';
import { uploadPhotos } from './photoQueue';
import type { PositionQueue } from './positionQueue';
import { updateTripRecord } from './tripRecord';

// Covers a live socket that was lost without a close event.
const POLL_INTERVAL_MS = MINUTE_MS;
const START_DEFERRAL_MS = MINUTE_MS;
const FOREGROUND_EVENT_TIMEOUT_MS = 3 * SECOND_MS;

export interface SyncService {
  /** Queues a command. Resolves to `queued` if the server has not answered within 3 s. */
  submitCommand(tripId: string, payload: CommandPayload): Promise<CommandOutcome>;
  /** Sends commands, then positions, refreshes the snapshot and sends photos. Never rejects. */
  flushQueues(): Promise<void>;
  /** Like `flushQueues`, but first aborts the request in flight, whose connection may be dead. */
  restartFlush(): Promise<void>;
  /** Like `restartFlush`, for a launch or a reconnection, which can precede the user's action. */
  flushAfterDeviceEvent(): Promise<void>;
  /** Resolves when every flush requested so far has ended. */
  waitForFlush(): Promise<void>;
  /** Delays an unsent start past its deadline, which would alert at once, to ask the traveller. */
  deferOverdueStart(): void;
  cancelStartDeferral(): void;
  hasUnsentData(): boolean;
  /** Aborts the request in flight and stops every timer. */
  stop(): void;
}

export function createSyncService(context: ServiceContext, positions: PositionQueue): SyncService {
  const { endpoints, persistence, stores, reportError } = context;
  const commands = createCommandQueue(context);
  const flushTimer = createTimer();
  const deferralTimer = createTimer();
  let controller = new AbortController();
  let lastFlush = Promise.resolve();
  let failureCount = 0;

  function hasUnsentData(): boolean {
    const record = stores.tripRecord.getState();
    return (
      record.commands.length + record.pendingPhotos.length > 0 || positions.hasUnsentPositions()
    );
  }

  async function refreshSnapshot(signal: AbortSignal): Promise<void> {
    const { trip } = await endpoints.trips.getLatestTrip(signal);
    if (!signal.aborted) await updateTripRecord(context, { snapshot: trip });
  }

  const uploadPendingPhotos = (signal: AbortSignal): Promise<void> => uploadPhotos(context, signal);

  // One request is in flight at a time, so an older snapshot never replaces a newer one.
  async function runSteps(signal: AbortSignal): Promise<void> {
    const errors: unknown[] = await commands.sendCommands(signal);
    for (const runStep of [positions.uploadPositions, refreshSnapshot, uploadPendingPhotos]) {
      try {
        await runStep(signal);
      } catch (error) {
        // Without a connection the next steps would only time out. Other errors affect one step.
        if (error instanceof ApiError && error.status === null) throw error;
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  }

  const runFlush = createSerialTask(async () => {
    flushTimer.stop();
    await persistence.flushWrites();
    if (!stores.session.getState().user || stores.sync.getState().startDeferredUntilMs) return;
    controller = new AbortController();
    const { signal } = controller;
    let hasFailed = false;
    try {
      await runSteps(signal);
    } catch (error) {
      hasFailed = true;
      reportError(error);
    }
    if (signal.aborted) return;

    failureCount = hasFailed ? failureCount + 1 : 0;
    if (stores.sync.getState().hasFailed !== hasFailed) stores.sync.setState({ hasFailed });
    const { isForeground } = stores.device.getState();
    if (hasFailed && (isForeground || hasUnsentData())) {
      flushTimer.start(() => flushUnlessResuming(flushQueues), getBackoffMs(failureCount));
    } else if (isForeground && stores.currentTrip.getState().trip) {
      flushTimer.start(flushQueues, POLL_INTERVAL_MS);
    }
  }, reportError);

  function flushQueues(): Promise<void> {
    lastFlush = runFlush();
    return lastFlush;
  }

  function restartFlush(): Promise<void> {
    controller.abort();
    failureCount = 0;
    return flushQueues();
  }

  function isStartOverdue(): boolean {
    const { trip } = stores.currentTrip.getState();
    return trip?.unsent?.kind === 'start' && Date.now() >= trip.deadlineAtMs;
  }

  // A launch, a timer or a network event can precede the foreground event or a notification action,
  // and would send an overdue start before the traveller's answer is queued.
  async function flushUnlessResuming(flush: () => Promise<void>): Promise<void> {
    if (stores.device.getState().isForeground || !isStartOverdue()) await flush();
    else flushTimer.start(flush, FOREGROUND_EVENT_TIMEOUT_MS);
  }

  function cancelStartDeferral(): void {
    if (stores.sync.getState().startDeferredUntilMs === null) return;
    deferralTimer.stop();
    stores.sync.setState({ startDeferredUntilMs: null });
    void flushQueues();
  }

  return {
    async submitCommand(tripId, payload) {
      const confirmationTimer = createTimer();
      const outcome = await new Promise<CommandOutcome>((resolve) => {
        const resolveAsQueued = (): void => resolve({ status: 'queued' });
        commands.enqueueCommand(tripId, payload, resolve);
        cancelStartDeferral();
        confirmationTimer.start(resolveAsQueued, CONFIRMATION_TIMEOUT_MS);
        // A command preempts an upload, but not an earlier command.
        const flush = stores.sync.getState().isSending ? flushQueues : restartFlush;
        void flush().then(resolveAsQueued);
      });
      confirmationTimer.stop();
      return outcome;
    },
    flushQueues,
    restartFlush,
    flushAfterDeviceEvent: () => flushUnlessResuming(restartFlush),
    waitForFlush: () => lastFlush,
    deferOverdueStart() {
      if (!isStartOverdue()) return;
      controller.abort();
      stores.sync.setState({ startDeferredUntilMs: Date.now() + START_DEFERRAL_MS });
      stores.navigation.setState({ pendingPath: ACTIVE_TRIP_PATH });
      deferralTimer.start(cancelStartDeferral, START_DEFERRAL_MS);
    },
    cancelStartDeferral,
    hasUnsentData,
    stop() {
      controller.abort();
      flushTimer.stop();
      deferralTimer.stop();
    },
  };
}
