import { setImmediate } from 'node:timers/promises';

import type { Adapters } from '@/adapters';
import type { Services } from '@/services';

import { createFakeAdapters, createGatedTransport, type FakeAdapters } from '../dev/fakes';
import { type ApiData, createInMemoryApi, type InMemoryApi } from './api';
import { launchAppProcess } from './appProcess';

export { errorResponse, jsonResponse, NETWORK_FAILURE } from './api';

export interface TestServicesOptions {
  isSignedIn?: boolean;
  data?: Partial<ApiData>;
  adapters?: Partial<Adapters>;
}

export interface TestServices {
  /** The running process's services. `restart` replaces them. */
  services: Services;
  fakes: FakeAdapters;
  api: InMemoryApi;
  /** Kills the app and launches it again on the same phone and server. */
  restart(): Promise<Services>;
  terminate(): void;
}

const testApps: TestServices[] = [];

afterEach(() => {
  const apps = testApps.splice(0);
  apps.forEach((app) => app.terminate());
  // A test that expects a reported error removes it from `fakes.system.state.errors`.
  expect(apps.flatMap((app) => app.fakes.system.state.errors)).toEqual([]);
});

/** Resolves when all work that waits for no timer is done, with real or fake timers. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** The real services over fake adapters and an in-memory API. */
export async function createTestServices(options: TestServicesOptions = {}): Promise<TestServices> {
  const fakes = createFakeAdapters();
  const api = createInMemoryApi(options.data);

  function launchApp() {
    const appProcess = launchAppProcess({
      apiUrl: 'https://api.bydusk.test',
      adapters: { ...fakes, MapView: null, DateTimePicker: () => null, ...options.adapters },
      transport: createGatedTransport(fakes.network, api.transport),
    });
    const { queryClient } = appProcess.services;
    const { queries, mutations } = queryClient.getDefaultOptions();
    // Retry and garbage collection timers would delay error states and outlive the test.
    queryClient.setDefaultOptions({
      queries: { ...queries, retry: false },
      mutations: { ...mutations, gcTime: Infinity },
    });
    return appProcess;
  }

  const app: TestServices = {
    ...launchApp(),
    fakes,
    api,
    async restart() {
      app.terminate();
      Object.assign(app, launchApp());
      await flushPromises();
      return app.services;
    },
  };
  testApps.push(app);

  await app.services.ready;
  if (options.isSignedIn ?? true) await app.services.session.signIn();
  await flushPromises();
  return app;
}
