import type { Tone } from '@/constants/theme';
import type { TripSummary } from '@/types/api.generated';

import { formatDuration, formatInstant } from './format';

export interface TripSection {
  key: string;
  data: TripSummary[];
}

export interface TripOutcome {
  label: string;
  tone: Extract<Tone, 'success' | 'warning' | 'danger' | 'neutral'>;
}

export function getTripTitle(trip: Pick<TripSummary, 'route_name' | 'start_point'>): string {
  return trip.route_name || trip.start_point.label;
}

export function describeTripOutcome(trip: TripSummary): TripOutcome {
  // A contact can reopen a trip that is already in the history.
  if (trip.ended_at === null) return { label: 'Still running', tone: 'warning' };
  if (trip.state === 'cancelled') return { label: 'Didn’t go', tone: 'neutral' };
  const isReached = trip.state === 'resolved_reached';
  if (trip.was_help_called) {
    return { label: `${isReached ? 'Reached' : 'Back'}, help was called`, tone: 'danger' };
  }
  if (isReached) return { label: 'Reached by a contact', tone: 'warning' };
  if (trip.was_overdue) return { label: 'Back after an alert', tone: 'warning' };
  const isLate = Date.parse(trip.ended_at) > Date.parse(trip.return_at);
  return { label: isLate ? 'Back late, no alert' : 'Back on time', tone: 'success' };
}

/** Null if the trip was cancelled or has not ended. */
export function formatTripDuration({ state, started_at, ended_at }: TripSummary): string | null {
  if (ended_at === null || state === 'cancelled') return null;
  return formatDuration(Date.parse(ended_at) - Date.parse(started_at));
}

/** Groups by the month of started_at in each trip's time zone. A key is the month's label. */
export function groupTripsByMonth(trips: TripSummary[]): TripSection[] {
  const sections = new Map<string, TripSection>();
  for (const trip of trips) {
    const options = { month: 'long', year: 'numeric', timeZone: trip.time_zone } as const;
    const key = formatInstant(trip.started_at, options);
    const section = sections.get(key) ?? { key, data: [] };
    section.data.push(trip);
    sections.set(key, section);
  }
  return [...sections.values()];
}
