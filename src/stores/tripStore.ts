import type { PositionReport, TrackPoint } from '@/types/api.generated';
import type { TripRecord } from '@/types/trip';

export const EMPTY_TRIP_RECORD: TripRecord = {
  snapshot: null,
  commands: [],
  openTrip: null,
  pendingPhotos: [],
  rejection: null,
};

export interface SyncState {
  /** A command request is in flight. */
  isSending: boolean;
  /** The last attempt to reach the server failed. */
  hasFailed: boolean;
  /** Some state exists only in memory, because a write failed. */
  hasStorageError: boolean;
  /** Minutes by which this phone's clock was ahead of the server's at the last response. */
  clockSkewMin: number;
  startDeferredUntilMs: number | null;
}

export const IDLE_SYNC_STATE: SyncState = {
  isSending: false,
  hasFailed: false,
  hasStorageError: false,
  clockSkewMin: 0,
  startDeferredUntilMs: null,
};

/** The positions that this phone recorded for the open trip. */
export interface TrackingState {
  /** Downsampled for display, oldest first. */
  track: TrackPoint[];
  lastRecordedPosition: PositionReport | null;
  unsentCount: number;
  hasNoFix: boolean;
}

export const EMPTY_TRACKING_STATE: TrackingState = {
  track: [],
  lastRecordedPosition: null,
  unsentCount: 0,
  hasNoFix: false,
};
