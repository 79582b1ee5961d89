import type { WatchedTraveller, WatchedTrip } from '@/types/api.generated';

import { formatTimeWithDay } from './format';

/** Most urgent first. `pastDeadline` is from the clock: the last known state is still active. */
const PHASES = [
  'overdue',
  'pastDeadline',
  'grace',
  'active',
  'resolved_reached',
  'ended',
  'cancelled',
  'noTrip',
] as const;

export type TravellerPhase = (typeof PHASES)[number];

export interface TravellerSummary extends WatchedTraveller {
  phase: TravellerPhase;
  isUrgent: boolean;
  description: string;
}

function getPhase(trip: WatchedTrip | null, nowMs: number): TravellerPhase {
  if (trip === null) return 'noTrip';
  if (trip.state !== 'active') return trip.state;
  if (nowMs >= Date.parse(trip.deadline_at)) return 'pastDeadline';
  return nowMs >= Date.parse(trip.return_at) ? 'grace' : 'active';
}

const TIME_PREFIXES: Partial<Record<TravellerPhase, string>> = {
  active: 'Back by',
  resolved_reached: 'Reached at',
  ended: 'Got back at',
  cancelled: 'Cancelled at',
};

function summarizeTraveller(traveller: WatchedTraveller, nowMs: number): TravellerSummary {
  const { trip } = traveller;
  const phase = getPhase(trip, nowMs);
  const timeLabel = trip && formatTimeWithDay(trip.ended_at ?? trip.return_at, nowMs);
  return {
    ...traveller,
    phase,
    isUrgent: phase === 'overdue' || phase === 'pastDeadline',
    description: timeLabel
      ? `${TIME_PREFIXES[phase] ?? 'Was due at'} ${timeLabel}`
      : 'No trip shared with you lately',
  };
}

/** Derives each phase at nowMs, so that cached data past its deadline does not look on time. */
export function summarizeTravellers(
  travellers: WatchedTraveller[],
  nowMs: number,
): TravellerSummary[] {
  return travellers
    .map((traveller) => summarizeTraveller(traveller, nowMs))
    .sort((first, second) => PHASES.indexOf(first.phase) - PHASES.indexOf(second.phase));
}
