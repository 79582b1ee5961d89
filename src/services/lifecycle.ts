import { focusManager, onlineManager } from '@tanstack/react-query';

import type { DeviceState } from '@/stores/deviceStore';
import type { Unsubscribe } from '@/types/subscription';
import type { TripRecord } from '@/types/trip';
import { createSerialTask, type SerialTask } from '@/utils/serialTask';

import type { ServiceContext } from './context';
import type { CurrentTripService } from './currentTrip.service';
import type { LiveService } from './live.service';
import { handleNotificationEvent } from './notificationEvents';
import type { PermissionsService } from './permissions.service';
import type { PositionQueue } from './positionQueue';
import type { QueryCache } from './queryCache';
import { queryKeys } from './queryKeys';
import type { SessionService } from './session.service';
import type { SyncService } from './sync.service';
import type { TrackingService } from './tracking.service';
import { startTripDerivation } from './tripRecord';
import { createWidgetTask, getWidgetWeather } from './widget.service';

interface Dependencies {
  currentTrip: CurrentTripService;
  live: LiveService;
  permissions: PermissionsService;
  positions: PositionQueue;
  queryCache: QueryCache;
  session: SessionService;
  sync: SyncService;
  tracking: TrackingService;
  updateReminders: SerialTask;
}

export interface Lifecycle {
  /** Resolves when storage has been restored. Never rejects and never waits for the network. */
  ready: Promise<void>;
  /** Removes every subscription and timer. */
  dispose(): void;
}

/** Restores storage, then connects device events and store changes to the services. */
export function startLifecycle(context: ServiceContext, dependencies: Dependencies): Lifecycle {
  const { adapters, queryClient, stores, reportError } = context;
  const { live, permissions, positions, queryCache, session, sync, tracking } = dependencies;
  let closeAccountSocket: Unsubscribe | null = null;
  let isBackgroundTaskEnabled: boolean | null = null;
  let isRestored = false;

  const isSyncNeeded = (): boolean =>
    stores.currentTrip.getState().trip?.isInProgress === true || sync.hasUnsentData();
  const updateWidget = createWidgetTask(context);
  const updateBackgroundTask = createSerialTask(async () => {
    const isEnabled = isSyncNeeded() || getWidgetWeather(context) !== null;
    if (isEnabled !== isBackgroundTaskEnabled) await adapters.backgroundTask.setEnabled(isEnabled);
    isBackgroundTaskEnabled = isEnabled;
  }, reportError);
  // Storage is unreadable before the phone's first unlock, so each later event retries a failure.
  const restoreSession = createSerialTask(async () => {
    if (!isRestored) await session.restoreSession();
    isRestored = true;
  }, reportError);

  async function updateDevice(): Promise<void> {
    // With empty stores, this would end a running trip's countdown and its background task.
    if (!isRestored) return tracking.updateTracking();
    await Promise.all([
      tracking.updateTracking(),
      dependencies.updateReminders(),
      updateWidget(),
      updateBackgroundTask(),
    ]);
  }

  /** Runs after a flush, because on a weak signal these requests would compete with the queues. */
  async function refreshAccountData(): Promise<void> {
    if (!stores.device.getState().isForeground) return;
    await Promise.all([session.refreshSession(), queryCache.prefetch()]);
  }

  async function runBackgroundTask(): Promise<void> {
    await (isSyncNeeded() ? sync.flushQueues() : queryCache.prefetchWeather());
  }

  function handleAppOpen(): void {
    if (stores.device.getState().isForeground) sync.deferOverdueStart();
    void sync.flushAfterDeviceEvent().then(refreshAccountData);
  }

  function handleTokenChange(token: string | null): void {
    // A session exists, so an unreadable stored one no longer matters.
    if (token) isRestored = true;
    void updateDevice();
    sync.stop();
    closeAccountSocket?.();
    closeAccountSocket = token ? live.subscribeToAccount(token) : null;
    handleAppOpen();
  }

  function handleDeviceChange(device: DeviceState, previous: DeviceState): void {
    if (device.isForeground && !previous.isForeground) {
      void restoreSession();
      void permissions.refreshPermissions();
      handleAppOpen();
    }
    // The deferral's timer does not run in the background, and no one is there to answer.
    if (!device.isForeground) sync.cancelStartDeferral();
    if (device.isOnline && !previous.isOnline) {
      void sync.flushAfterDeviceEvent().then(refreshAccountData);
    }
  }

  function handleRecordChange({ openTrip, snapshot }: TripRecord, previous: TripRecord): void {
    if (!stores.session.getState().user) return;
    if (openTrip?.id !== previous.openTrip?.id) positions.pruneChunks().catch(reportError);
    if (!snapshot) return;
    if (snapshot.id === previous.snapshot?.id && snapshot.state === previous.snapshot.state) return;
    for (const queryKey of [
      queryKeys.history,
      queryKeys.startPoints,
      queryKeys.trip(snapshot.id),
    ]) {
      void queryClient.invalidateQueries({ queryKey });
    }
    void sync.waitForFlush().then(queryCache.prefetch);
  }

  function handleQueryChange(): void {
    if (isRestored) void Promise.all([updateWidget(), updateBackgroundTask()]);
  }

  function setOnline(isOnline: boolean): void {
    if (isOnline !== stores.device.getState().isOnline) stores.device.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  }

  function setForeground(isForeground: boolean): void {
    if (isForeground !== stores.device.getState().isForeground) {
      stores.device.setState({ isForeground });
    }
    focusManager.setFocused(isForeground);
  }

  async function start(): Promise<void> {
    await Promise.all([restoreSession(), permissions.refreshPermissions()]);
    setForeground(adapters.appState.isForeground());
    // updateTracking writes stores.tracking, so subscribing to it would retry a failure in a loop.
    const inputStores = Object.values(stores).filter((store) => store !== stores.tracking);
    subscriptions.push(
      ...inputStores.map((store) => store.subscribe(updateDevice)),
      queryClient.getQueryCache().subscribe(handleQueryChange),
      stores.device.subscribe(handleDeviceChange),
      stores.tripRecord.subscribe(handleRecordChange),
      stores.permissions.subscribe(({ notifications }, previous) => {
        if (notifications.status !== previous.notifications.status) void session.refreshSession();
      }),
      stores.session.subscribe(({ token }, previous) => {
        if (token !== previous.token) handleTokenChange(token);
      }),
    );
    handleTokenChange(stores.session.getState().token);
  }

  /** The system can suspend the process as soon as a background handler resolves. */
  async function runHandler(handler: () => Promise<void>): Promise<void> {
    await ready;
    await restoreSession();
    await handler().catch(reportError);
    await updateDevice();
  }

  // Subscribed before `ready`, because any of these events can be what launched the process.
  const ready = start().catch(reportError);
  const subscriptions: Unsubscribe[] = [
    startTripDerivation(stores),
    adapters.network.subscribe(setOnline),
    adapters.appState.subscribe(setForeground),
    adapters.backgroundTask.subscribe(() => runHandler(runBackgroundTask)),
    adapters.notifier.subscribe((event) =>
      runHandler(() => handleNotificationEvent(context, dependencies, event)),
    ),
    adapters.location.subscribe((fixes) =>
      runHandler(async () => {
        if (await tracking.recordFixes(fixes)) await sync.flushQueues();
      }),
    ),
  ];

  return {
    ready,
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      closeAccountSocket?.();
      sync.stop();
      tracking.stopTimers();
    },
  };
}
