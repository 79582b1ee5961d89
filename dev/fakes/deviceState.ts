import type { BackgroundTask } from '@/adapters/backgroundTask';
import type { AppStateMonitor, NetworkMonitor } from '@/adapters/deviceState';
import { createAsyncEmitter } from '@/utils/asyncEmitter';

import { createFakeState, type FakeEnvironment, type FakeState } from './fakeState';

export interface FakeNetwork extends NetworkMonitor, FakeState<{ isOnline: boolean }> {
  /** Unlike `setState`, also tells the app, as the system does for most losses of signal. */
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(environment: FakeEnvironment): FakeNetwork {
  const fake = createFakeState(environment, 'network', { isOnline: true }, ['isOnline']);
  const changes = createAsyncEmitter<boolean>();
  return {
    ...fake,
    subscribe(listener) {
      listener(fake.state.isOnline);
      return changes.subscribe(listener);
    },
    setOnline(isOnline) {
      fake.setState({ isOnline });
      void changes.emit(isOnline);
    },
  };
}

export interface FakeAppState extends AppStateMonitor, FakeState<{ isForeground: boolean }> {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState(environment: FakeEnvironment): FakeAppState {
  const fake = createFakeState(environment, 'appState', { isForeground: true });
  const changes = createAsyncEmitter<boolean>();
  return {
    ...fake,
    isForeground: () => fake.state.isForeground,
    subscribe: changes.subscribe,
    setForeground(isForeground) {
      fake.setState({ isForeground });
      void changes.emit(isForeground);
    },
  };
}

export interface FakeBackgroundTask extends BackgroundTask, FakeState<{ isEnabled: boolean }> {
  /** Does nothing unless the task is enabled. */
  run(): Promise<void>;
}

export function createFakeBackgroundTask(environment: FakeEnvironment): FakeBackgroundTask {
  const fake = createFakeState(environment, 'backgroundTask', { isEnabled: false }, ['isEnabled']);
  const runs = createAsyncEmitter();
  return {
    ...fake,
    setEnabled: async (isEnabled) => fake.setState({ isEnabled }),
    subscribe: runs.subscribe,
    async run() {
      if (fake.state.isEnabled) await runs.emit();
    },
  };
}
