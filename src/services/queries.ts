import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { TrackPoint } from '@/types/api.generated';

import type { Endpoints } from './context';
import { queryKeys } from './queryKeys';

// Access by token can be revoked at any time, so these responses are kept only briefly.
const TOKEN_QUERY_OPTIONS = { staleTime: 0, gcTime: MINUTE_MS };

export type Queries = ReturnType<typeof createQueries>;

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- queryOptions() infers them */
export function createQueries({ contacts, invites, status, trips, weather }: Endpoints) {
  return {
    contacts: () => queryOptions({ queryKey: queryKeys.contacts, queryFn: contacts.listContacts }),
    startPoints: () =>
      queryOptions({ queryKey: queryKeys.startPoints, queryFn: trips.listStartPoints }),
    watching: () => queryOptions({ queryKey: queryKeys.watching, queryFn: status.getWatching }),
    weather: (point: TrackPoint) =>
      queryOptions({
        queryKey: queryKeys.weather(point),
        queryFn: () => weather.getWeather(point),
        staleTime: HOUR_MS,
      }),
    history: () =>
      infiniteQueryOptions({
        queryKey: queryKeys.history,
        queryFn: ({ pageParam }) => trips.listTrips(pageParam),
        initialPageParam: null as string | null,
        getNextPageParam: (page) => page.next_cursor,
      }),
    trip: (tripId: string) =>
      queryOptions({ queryKey: queryKeys.trip(tripId), queryFn: () => trips.getTrip(tripId) }),
    track: (tripId: string) =>
      queryOptions({ queryKey: queryKeys.track(tripId), queryFn: () => trips.getTrack(tripId) }),
    invite: (token: string) =>
      queryOptions({
        ...TOKEN_QUERY_OPTIONS,
        queryKey: queryKeys.invite(token),
        queryFn: () => invites.getInvite(token),
      }),
    status: (token: string) =>
      queryOptions({
        ...TOKEN_QUERY_OPTIONS,
        queryKey: queryKeys.status(token),
        queryFn: () => status.getStatus(token),
      }),
  };
}
