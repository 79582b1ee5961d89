import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '@/adapters';
import type { Stores } from '@/stores';

import { type AccountService, createAccountService } from './account.service';
import type { ApiClient } from './apiClient';
import { type ContactsService, createContactsService } from './contacts.service';
import { createInvitesService, type InvitesService } from './invites.service';
import { getUserKey, type Persistence } from './persistence';
import { createStatusService, type StatusService } from './status.service';
import { createTripsService, type TripsService } from './trips.service';
import { createWeatherService, type WeatherService } from './weather.service';

export interface Endpoints {
  account: AccountService;
  contacts: ContactsService;
  invites: InvitesService;
  status: StatusService;
  trips: TripsService;
  weather: WeatherService;
}

export function createEndpoints(api: ApiClient): Endpoints {
  return {
    account: createAccountService(api),
    contacts: createContactsService(api),
    invites: createInvitesService(api),
    status: createStatusService(api),
    trips: createTripsService(api),
    weather: createWeatherService(api),
  };
}

/** The dependencies that every stateful service shares. */
export interface ServiceContext {
  adapters: Adapters;
  stores: Stores;
  endpoints: Endpoints;
  persistence: Persistence;
  queryClient: QueryClient;
  /** Reports an error of background work, unless it is a failed request, which is retried. */
  reportError(error: unknown): void;
}

/** Saves `data` under the signed-in user's key `name`. Does nothing when signed out. */
export async function saveUserValue(
  { stores, persistence }: ServiceContext,
  name: string,
  data: unknown,
): Promise<void> {
  const { user } = stores.session.getState();
  if (user) await persistence.write(getUserKey(user.id, name), data);
}
