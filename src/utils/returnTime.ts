import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { MAX_TRIP_LEAD_MS, MIN_TRIP_LEAD_MS } from '@/constants/trip';
import type { TripResponse, WeatherBrief } from '@/types/api.generated';

const DURATION_PRESETS_MIN = [60, 120, 240, 360];
const RETURN_TIME_STEP_MIN = 5;
const REPEAT_DURATION_STEP_MIN = 15;

export const MAX_PRESET_DURATION_MIN = Math.max(...DURATION_PRESETS_MIN);

/** The time durationMin after nowMs, rounded up to RETURN_TIME_STEP_MIN. */
export function getRoundedReturnTime(nowMs: number, durationMin: number): number {
  const stepMs = RETURN_TIME_STEP_MIN * MINUTE_MS;
  return Math.ceil((nowMs + durationMin * MINUTE_MS) / stepMs) * stepMs;
}

/** Removes the rounding of getRoundedReturnTime, so that repeats do not grow longer. */
export function getRepeatDuration({ planned_duration_min }: TripResponse): number {
  const stepCount = Math.ceil(
    (planned_duration_min - RETURN_TIME_STEP_MIN) / REPEAT_DURATION_STEP_MIN,
  );
  return Math.max(1, stepCount) * REPEAT_DURATION_STEP_MIN;
}

/** The presets, with the nearest one replaced by defaultDurationMin. */
export function getDurationOptions(defaultDurationMin: number): number[] {
  const differences = DURATION_PRESETS_MIN.map((preset) => Math.abs(preset - defaultDurationMin));
  const nearestIndex = differences.indexOf(Math.min(...differences));
  return DURATION_PRESETS_MIN.map((preset, index) =>
    index === nearestIndex ? defaultDurationMin : preset,
  );
}

function getUpperLimitError(returnAtMs: number, nowMs: number): string | undefined {
  return returnAtMs > nowMs + MAX_TRIP_LEAD_MS ? 'Pick a return time within 7 days.' : undefined;
}

export function getReturnTimeError(returnAtMs: number, nowMs: number): string | undefined {
  return returnAtMs < nowMs + MIN_TRIP_LEAD_MS
    ? 'Pick a return time at least 15 minutes from now.'
    : getUpperLimitError(returnAtMs, nowMs);
}

export function getExtendedTimeError(
  returnAtMs: number,
  currentReturnAtMs: number,
  nowMs: number,
): string | undefined {
  if (returnAtMs <= nowMs) return 'Pick a time that is still ahead.';
  if (returnAtMs <= currentReturnAtMs) return 'Pick a time after your current return time.';
  return getUpperLimitError(returnAtMs, nowMs);
}

/** The sunset within 12 hours of returnAtMs, or null if the brief has none. */
export function findNearestSunset(brief: WeatherBrief, returnAtMs: number): number | null {
  const sunsets = [brief.today_sunset, brief.sunset].flatMap((sunset) =>
    sunset === null ? [] : [Date.parse(sunset)],
  );
  return sunsets.find((sunsetMs) => Math.abs(sunsetMs - returnAtMs) <= 12 * HOUR_MS) ?? null;
}
