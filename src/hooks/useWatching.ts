import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { PendingInvite, WatchingResponse } from '@/types/api.generated';
import { summarizeTravellers, type TravellerSummary } from '@/utils/watchedTravellers';

import { useCurrentTime } from './useCurrentTime';
import { useServices } from './useServices';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

export interface Watching {
  query: UseQueryResult<WatchingResponse>;
  travellers: TravellerSummary[];
  invites: PendingInvite[];
}

export function useWatching(): Watching {
  const query = useQuery({
    ...useServices().queries.watching(),
    // Without a poll, a broken WebSocket would leave old data on screen with no warning.
    refetchInterval: ({ state }) => (state.data?.travellers.length ? MINUTE_MS : false),
  });
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  return {
    query,
    travellers: summarizeTravellers(query.data?.travellers ?? [], nowMs),
    invites: query.data?.invites ?? [],
  };
}
