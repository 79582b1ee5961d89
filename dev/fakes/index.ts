import { createAsyncEmitter } from '@/utils/asyncEmitter';

import { createFakeIdentityProvider, createFakePushTokenSource } from './account';
import { createFakeCamera } from './camera';
import { createFakeAppState, createFakeBackgroundTask, createFakeNetwork } from './deviceState';
import type { FakeEnvironment, WebStorage } from './fakeState';
import { createFakeLocationTracker } from './location';
import { createFakeNotifier } from './notifier';
import { createFakeStorage, createMemoryWebStorage } from './storage';
import { createFakeSystem } from './system';
import { createFakeWidgetBridge } from './widgetBridge';

export { createGatedTransport } from './gatedTransport';

// expo-secure-store rejects any other key.
const SECURE_KEY_PATTERN = /^[\w.-]+$/;

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** Every adapter except the two components, each with controls for tests and the preview. */
export function createFakeAdapters({ webStorage }: { webStorage?: WebStorage } = {}) {
  const changes = createAsyncEmitter();
  let revision = 0;
  const environment: FakeEnvironment = {
    webStorage: webStorage ?? createMemoryWebStorage(),
    onChange() {
      revision += 1;
      void changes.emit();
    },
  };
  const appState = createFakeAppState(environment);

  return {
    storage: createFakeStorage(environment, 'storage'),
    secureStorage: createFakeStorage(environment, 'secureStorage', SECURE_KEY_PATTERN),
    identityProvider: createFakeIdentityProvider(environment),
    network: createFakeNetwork(environment),
    appState,
    location: createFakeLocationTracker(environment, appState),
    notifier: createFakeNotifier(environment),
    pushToken: createFakePushTokenSource(environment),
    widgetBridge: createFakeWidgetBridge(environment, appState),
    camera: createFakeCamera(environment),
    backgroundTask: createFakeBackgroundTask(environment),
    system: createFakeSystem(environment),
    subscribeToChanges: changes.subscribe,
    /** Increases with each change to any fake's state. */
    getRevision: () => revision,
  };
}
