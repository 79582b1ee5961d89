import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CurrentTrip, TripRecord } from '@/types/trip';

import { type DeviceState, type Permissions, UNDETERMINED_PERMISSIONS } from './deviceStore';
import { DEFAULT_PREFERENCES, type Preferences } from './preferenceStore';
import { type SessionState, SIGNED_OUT_SESSION } from './sessionStore';
import {
  EMPTY_TRACKING_STATE,
  EMPTY_TRIP_RECORD,
  IDLE_SYNC_STATE,
  type SyncState,
  type TrackingState,
} from './tripStore';

/** Hooks read these stores; only services write them. */
export interface Stores {
  session: StoreApi<SessionState>;
  device: StoreApi<DeviceState>;
  permissions: StoreApi<Permissions>;
  preferences: StoreApi<Preferences>;
  navigation: StoreApi<{ pendingPath: string | null }>;
  tripRecord: StoreApi<TripRecord>;
  sync: StoreApi<SyncState>;
  /** Derived from `tripRecord`, `sync` and the clock. */
  currentTrip: StoreApi<{ trip: CurrentTrip | null }>;
  tracking: StoreApi<TrackingState>;
}

function createStateStore<State>(initialState: NoInfer<State>): StoreApi<State> {
  return createStore(() => initialState);
}

export function createStores(): Stores {
  return {
    session: createStateStore(SIGNED_OUT_SESSION),
    device: createStateStore({ isOnline: true, isForeground: false }),
    permissions: createStateStore(UNDETERMINED_PERMISSIONS),
    preferences: createStateStore(DEFAULT_PREFERENCES),
    navigation: createStateStore({ pendingPath: null }),
    tripRecord: createStateStore(EMPTY_TRIP_RECORD),
    sync: createStateStore(IDLE_SYNC_STATE),
    currentTrip: createStateStore({ trip: null }),
    tracking: createStateStore(EMPTY_TRACKING_STATE),
  };
}
