import { DAY_MS, MINUTE_MS } from '@/constants/time';
import type { PendingInvite, WatchedTraveller, WatchedTrip } from '@/types/api.generated';

import { getIsoTime } from './builders';

/** On an active trip with 30 minutes of grace. The tokens are `status-<name>` and `invite-<name>`. */
export function buildTraveller(
  name: string,
  overrides: Partial<WatchedTrip> = {},
  returnInMinutes = 60,
): WatchedTraveller {
  return {
    invite_token: `invite-${name}`,
    traveller_name: name,
    trip: {
      status_token: `status-${name}`,
      state: 'active',
      route_name: null,
      return_at: getIsoTime(returnInMinutes * MINUTE_MS),
      deadline_at: getIsoTime((returnInMinutes + 30) * MINUTE_MS),
      ended_at: null,
      ...overrides,
    },
  };
}

export function buildPendingInvite(name: string): PendingInvite {
  return { invite_token: `invite-${name}`, traveller_name: name, expires_at: getIsoTime(DAY_MS) };
}
