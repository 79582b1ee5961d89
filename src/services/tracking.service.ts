import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { PositionReport } from '@/types/api.generated';
import type { LocationFix, TrackingMode } from '@/types/location';
import {
  convertFixToPosition,
  getElapsedMs,
  isFutureDated,
  isSampleDue,
  SAMPLE_INTERVAL_MS,
} from '@/utils/positionSampling';
import { createSerialTask } from '@/utils/serialTask';
import { createTimer } from '@/utils/timer';

import type { ServiceContext } from './context';
import type { PositionQueue } from './positionQueue';
import type { SyncService } from './sync.service';

const FIX_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_RECENT_POSITION_AGE_MS = MINUTE_MS;

export interface TrackingService {
  /** Starts, switches or stops location updates to match the stores. */
  updateTracking(): Promise<void>;
  /** Samples and queues `fixes`. Resolves to whether any was queued. */
  recordFixes(fixes: LocationFix[]): Promise<boolean>;
  /** Requests a fix, then queues and sends it regardless of sampling. */
  recordCurrentPosition(): Promise<void>;
  /** The last fix, sampled or not, if it is under a minute old. */
  getRecentPosition(): PositionReport | null;
  stopTimers(): void;
}

export function createTrackingService(
  { adapters: { location }, stores, reportError }: ServiceContext,
  positions: PositionQueue,
  sync: SyncService,
): TrackingService {
  const sampleTimer = createTimer();
  const fixTimeoutTimer = createTimer();
  // Unknown at launch, because an earlier process may have left background updates running.
  let activeMode: TrackingMode | 'off' | 'unknown' = 'unknown';
  let latestPosition: PositionReport | null = null;

  function getRequiredMode(): TrackingMode | 'off' {
    const { status, isServiceEnabled } = stores.permissions.getState().location;
    if (status !== 'granted' || !isServiceEnabled) return 'off';
    if (!stores.currentTrip.getState().trip?.isInProgress) return 'off';
    if (stores.preferences.getState().isBackgroundTrackingEnabled) return 'background';
    return stores.device.getState().isForeground ? 'foreground' : 'off';
  }

  function setNoFix(hasNoFix: boolean): void {
    fixTimeoutTimer.stop();
    if (stores.tracking.getState().hasNoFix !== hasNoFix) stores.tracking.setState({ hasNoFix });
  }

  /** Ignores a position recorded before the clock was set back, which would block every fix. */
  function getPreviousPosition(): PositionReport | null {
    const position = stores.tracking.getState().lastRecordedPosition;
    return position && isFutureDated(Date.parse(position.recorded_at), Date.now())
      ? null
      : position;
  }

  // iOS sends no update while the phone is stationary, so the 5-minute sample is requested.
  function scheduleSample(): void {
    const previous = getPreviousPosition();
    const ageMs = previous ? Date.now() - Date.parse(previous.recorded_at) : 0;
    sampleTimer.start(() => requestFix(true), SAMPLE_INTERVAL_MS - (ageMs % SAMPLE_INTERVAL_MS));
  }

  async function recordFixes(fixes: LocationFix[], isForced = false): Promise<boolean> {
    const batteryLevel = await location.getBatteryLevel().catch(reportError);
    const { trip } = stores.currentTrip.getState();
    if (!trip || getRequiredMode() === 'off') return false;

    const writes: Promise<void>[] = [];
    for (const fix of fixes) {
      const position = convertFixToPosition(fix, Date.now());
      // The system may deliver a cached fix from before the trip, such as the traveller's home.
      if (!position || fix.timestampMs < trip.startedAtMs) continue;
      setNoFix(false);
      const previous = getPreviousPosition();
      if (previous && getElapsedMs(previous, position) <= 0) continue;
      latestPosition = { ...position, battery_level: batteryLevel ?? null };
      if (!previous || isForced || isSampleDue(previous, position)) {
        writes.push(positions.enqueuePosition(trip.id, latestPosition));
        scheduleSample();
      }
    }
    await Promise.all(writes);
    return writes.length > 0;
  }

  async function requestFix(isForced: boolean): Promise<void> {
    if (getRequiredMode() === 'off') return;
    scheduleSample();
    fixTimeoutTimer.start(() => setNoFix(true), FIX_TIMEOUT_MS);
    const fix = await location.getCurrentFix().catch(() => setNoFix(true));
    if (fix && (await recordFixes([fix], isForced))) await sync.flushQueues();
  }

  function stopTimers(): void {
    sampleTimer.stop();
    fixTimeoutTimer.stop();
  }

  const updateTracking = createSerialTask(async () => {
    const mode = getRequiredMode();
    if (mode === activeMode) return;
    // The while-in-use permission allows starting updates only in the foreground.
    if (mode !== 'off' && !stores.device.getState().isForeground) return;
    stopTimers();
    setNoFix(false);
    latestPosition = null;
    await location.stopUpdates();
    activeMode = 'off';
    if (mode === 'off') return;
    void requestFix(false);
    await location.startUpdates(mode);
    activeMode = mode;
  }, reportError);

  return {
    updateTracking,
    recordFixes,
    recordCurrentPosition: () => requestFix(true),
    getRecentPosition() {
      if (!latestPosition) return null;
      const ageMs = Date.now() - Date.parse(latestPosition.recorded_at);
      return ageMs <= MAX_RECENT_POSITION_AGE_MS ? latestPosition : null;
    },
    stopTimers,
  };
}
