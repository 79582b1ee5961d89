import { MINUTE_MS } from '@/constants/time';
import type { PositionReport } from '@/types/api.generated';
import type { LocationFix } from '@/types/location';

import { getDistanceMeters } from './geo';

export const SAMPLE_INTERVAL_MS = 5 * MINUTE_MS;
const SAMPLE_DISTANCE_METERS = 200;
const PRECISE_ACCURACY_METERS = 50;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
// A fix of unknown accuracy is reported as approximate, never as exact.
const UNKNOWN_ACCURACY_METERS = 5000;

/** The server drops a position with such a timestamp. */
export function isFutureDated(timestampMs: number, nowMs: number): boolean {
  return timestampMs > nowMs + MAX_CLOCK_SKEW_MS;
}

/** Returns null for a fix that the server would drop. iOS marks those by a negative accuracy. */
export function convertFixToPosition(fix: LocationFix, nowMs: number): PositionReport | null {
  const accuracyMeters = fix.accuracyMeters ?? UNKNOWN_ACCURACY_METERS;
  const isValid =
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lon) <= 180 &&
    accuracyMeters >= 0 &&
    accuracyMeters <= 1_000_000 &&
    !isFutureDated(fix.timestampMs, nowMs);
  if (!isValid) return null;
  return {
    lat: fix.lat,
    lon: fix.lon,
    accuracy_m: Math.ceil(accuracyMeters),
    recorded_at: new Date(fix.timestampMs).toISOString(),
  };
}

export function getElapsedMs(previous: PositionReport, position: PositionReport): number {
  return Date.parse(position.recorded_at) - Date.parse(previous.recorded_at);
}

/** True after 5 minutes or 200 m, or when a precise position follows an approximate one. */
export function isSampleDue(previous: PositionReport, position: PositionReport): boolean {
  return (
    getElapsedMs(previous, position) >= SAMPLE_INTERVAL_MS ||
    getDistanceMeters(previous, position) >= SAMPLE_DISTANCE_METERS ||
    (previous.accuracy_m > SAMPLE_DISTANCE_METERS && position.accuracy_m <= PRECISE_ACCURACY_METERS)
  );
}
