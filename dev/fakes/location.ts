import type { AppStateMonitor } from '@/adapters/deviceState';
import type { LocationTracker } from '@/adapters/location';
import type { LocationFix, TrackingMode } from '@/types/location';
import type { LocationPermission } from '@/types/permissions';
import { createAsyncEmitter } from '@/utils/asyncEmitter';

import { createFakeState, type FakeEnvironment, type FakeState } from './fakeState';

interface LocationState {
  permission: LocationPermission;
  promptAnswer: 'granted' | 'approximate' | 'denied';
  mode: TrackingMode | null;
  batteryLevel: number | null;
  /** Where the phone is. Null means that it has no fix. */
  currentFix: Omit<LocationFix, 'timestampMs'> | null;
}

export interface FakeLocationTracker extends LocationTracker, FakeState<LocationState> {
  /** Moves the phone, and delivers the fix if the system would. */
  emitFix(fix: Pick<LocationFix, 'lat' | 'lon'> & Partial<LocationFix>): Promise<void>;
}

export function createFakeLocationTracker(
  environment: FakeEnvironment,
  appState: AppStateMonitor,
): FakeLocationTracker {
  const initialState: LocationState = {
    permission: { status: 'undetermined', isPrecise: true, isServiceEnabled: true },
    promptAnswer: 'granted',
    mode: null,
    batteryLevel: 0.82,
    currentFix: null,
  };
  const fake = createFakeState(environment, 'location', initialState, [
    'permission',
    'promptAnswer',
  ]);
  const { state, setState } = fake;
  const fixes = createAsyncEmitter<LocationFix[]>();

  function assertAvailable(): void {
    if (state.permission.status !== 'granted') throw new Error('Location permission is required');
    if (!state.permission.isServiceEnabled) throw new Error('Location services are disabled');
  }

  return {
    ...fake,
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission.status !== 'undetermined') return;
      const status = state.promptAnswer === 'denied' ? 'denied' : 'granted';
      const isPrecise = state.promptAnswer !== 'approximate';
      setState({ permission: { ...state.permission, status, isPrecise } });
    },
    async startUpdates(mode) {
      assertAvailable();
      if (!appState.isForeground()) throw new Error('Updates cannot start in the background');
      setState({ mode });
    },
    stopUpdates: async () => setState({ mode: null }),
    async getCurrentFix() {
      assertAvailable();
      if (!state.currentFix) throw new Error('Current location is unavailable');
      return { ...state.currentFix, timestampMs: Date.now() };
    },
    getBatteryLevel: async () => state.batteryLevel,
    subscribe: fixes.subscribe,
    async emitFix(partialFix) {
      const accuracyMeters = state.permission.isPrecise ? 8 : 2200;
      const fix = { accuracyMeters, timestampMs: Date.now(), ...partialFix };
      setState({ currentFix: fix });
      const isDelivered = state.mode === 'background' || (state.mode && appState.isForeground());
      if (isDelivered) await fixes.emit([fix]);
    },
  };
}
