import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '@/adapters';
import { createStores, type Stores } from '@/stores';

import { createApiClient } from './apiClient';
import { ApiError } from './apiError';
import { createEndpoints, type Endpoints, type ServiceContext } from './context';
import { createCurrentTripService, type CurrentTripService } from './currentTrip.service';
import { createHistoryService, type HistoryService } from './history.service';
import { type Lifecycle, startLifecycle } from './lifecycle';
import { createLiveService, type LiveService } from './live.service';
import { createPermissionsService, type PermissionsService } from './permissions.service';
import { createPersistence } from './persistence';
import { createPositionQueue } from './positionQueue';
import { createPreferencesService, type PreferencesService } from './preferences.service';
import { createQueries, type Queries } from './queries';
import { createQueryCache, createQueryClient } from './queryCache';
import { createReminderTask } from './reminders.service';
import { createSessionService, type SessionService } from './session.service';
import { createSyncService } from './sync.service';
import { createTrackingService } from './tracking.service';
import { defaultTransport, type Transport } from './transport';
import { createUserData } from './userData';

export interface ServiceOptions {
  apiUrl: string;
  adapters: Adapters;
  transport?: Transport;
}

export interface Services extends Lifecycle, Pick<Endpoints, 'contacts' | 'invites' | 'status'> {
  adapters: Adapters;
  stores: Stores;
  queryClient: QueryClient;
  queries: Queries;
  session: Pick<SessionService, 'signIn' | 'signOut' | 'deleteAccount' | 'updateAccount'>;
  currentTrip: CurrentTripService;
  trips: Pick<Endpoints['trips'], 'getPhotoSource'>;
  history: HistoryService;
  live: Pick<LiveService, 'subscribeToStatus'>;
  permissions: PermissionsService;
  preferences: PreferencesService;
  navigation: {
    /** The route to open as soon as a user is signed in. */
    setPendingPath(path: string | null): void;
  };
}

/** Call once, at an entry's module scope: background events arrive before any screen mounts. */
export function createServices(options: ServiceOptions): Services {
  const { apiUrl, adapters, transport = defaultTransport } = options;
  const stores = createStores();
  const api = createApiClient({
    apiUrl,
    httpAdapter: transport.httpAdapter,
    getToken: () => stores.session.getState().token,
    onUnauthorized: () => void session.expireSession(),
    onClockSkew(clockSkewMin) {
      if (clockSkewMin !== stores.sync.getState().clockSkewMin) {
        stores.sync.setState({ clockSkewMin });
      }
    },
  });
  const endpoints = createEndpoints(api);
  const context: ServiceContext = {
    adapters,
    stores,
    endpoints,
    persistence: createPersistence(adapters, stores),
    queryClient: createQueryClient(),
    reportError(error) {
      if (!(error instanceof ApiError)) adapters.system.reportError(error);
    },
  };

  const queries = createQueries(endpoints);
  const queryCache = createQueryCache(context, queries);
  const positions = createPositionQueue(context);
  const updateReminders = createReminderTask(context);
  const userData = createUserData(context, positions, queryCache);
  const session = createSessionService(context, userData, updateReminders);
  const sync = createSyncService(context, positions);
  const tracking = createTrackingService(context, positions, sync);
  const currentTrip = createCurrentTripService(context, { session, sync, tracking });
  const live = createLiveService(context, { api, queryCache, sync, transport });
  const permissions = createPermissionsService(context);
  const publicServices = { currentTrip, live, permissions, session };
  const internalServices = { positions, queryCache, sync, tracking, updateReminders };

  return {
    ...startLifecycle(context, { ...publicServices, ...internalServices }),
    ...publicServices,
    adapters,
    stores,
    queryClient: context.queryClient,
    queries,
    contacts: endpoints.contacts,
    invites: endpoints.invites,
    status: endpoints.status,
    trips: endpoints.trips,
    history: createHistoryService(context, sync),
    preferences: createPreferencesService(context),
    navigation: { setPendingPath: (pendingPath) => stores.navigation.setState({ pendingPath }) },
  };
}
