import type { WidgetState, WidgetTrip, WidgetWeather } from '@/adapters/widgetBridge';
import { QUICK_EXTENSION_MINUTES } from '@/constants/trip';
import { formatInstant, formatTime, getDayOffset } from '@/utils/format';
import {
  CONDITION_LABELS,
  formatForecastDate,
  formatSunset,
  formatTemperature,
  getForecastDayOffset,
  getForecastExpiryMs,
} from '@/utils/weatherFormat';

/** Must equal the widget names in app.config.ts. */
export const WIDGET_NAME = 'TripWidget';
export const EXTEND_LABEL = `+${QUICK_EXTENSION_MINUTES} min`;
export const BACK_LABEL = 'I’m back';
const HOME_URL = 'bydusk://';

/**
 * What a widget, the Live Activity or the countdown notification displays at one time.
 * Optional fields are omitted, never null or undefined: iOS UserDefaults throws on NSNull.
 */
export interface WidgetContent {
  title: string;
  status: string;
  details: string[];
  color: 'content' | 'warning-text' | 'danger-text';
  url: string;
  countdown?: { startMs: number; endMs: number };
  warning?: string;
  /** The forecast's attribution. */
  footnote?: string;
}

type TripStatus = Pick<WidgetContent, 'status' | 'details' | 'color' | 'countdown'>;

/** "2:30 PM" or "Sun 2:30 PM". Never "tomorrow", because the text can outlast midnight. */
function formatTripTime(instantMs: number, atMs: number): string {
  if (getDayOffset(instantMs, atMs) === 0) return formatTime(instantMs);
  return `${formatInstant(instantMs, { weekday: 'short' })} ${formatTime(instantMs)}`;
}

function getTripStatus(trip: WidgetTrip, atMs: number): TripStatus {
  const { startedAtMs, returnAtMs, deadlineAtMs, isAlertSet } = trip;
  const returnTime = formatTripTime(returnAtMs, atMs);
  const alertTime = formatTripTime(deadlineAtMs, atMs);

  if (isAlertSet && (trip.isOverdueConfirmed || atMs >= deadlineAtMs)) {
    return { status: 'Overdue', details: [`Alert was due ${alertTime}`], color: 'danger-text' };
  }
  if (trip.isInProgress && atMs < returnAtMs) {
    return {
      status: `Back by ${returnTime}`,
      details: isAlertSet ? [`Alert ${alertTime}`] : [],
      color: trip.warning ? 'warning-text' : 'content',
      countdown: { startMs: startedAtMs, endMs: returnAtMs },
    };
  }
  const status = trip.isInProgress ? 'Past return time' : 'Not sent yet';
  if (!isAlertSet) return { status, details: [], color: 'warning-text' };
  return {
    status,
    details: [`Alert ${alertTime}`],
    color: 'warning-text',
    countdown: { startMs: startedAtMs, endMs: deadlineAtMs },
  };
}

export function buildTripContent(trip: WidgetTrip, atMs: number): WidgetContent {
  return {
    title: trip.title,
    url: trip.openUrl,
    ...getTripStatus(trip, atMs),
    ...(trip.warning && { warning: trip.warning }),
  };
}

function buildWeatherContent(
  { startPointLabel, brief }: WidgetWeather,
  atMs: number,
): WidgetContent {
  if (getForecastDayOffset(brief, atMs) < 0) {
    return {
      title: startPointLabel,
      status: 'No forecast',
      details: ['Tap to update it'],
      color: 'content',
      url: HOME_URL,
    };
  }
  const condition = brief.condition ? [CONDITION_LABELS[brief.condition]] : [];
  const sunset = brief.sunset ? [`Sunset ${formatSunset(brief)}`] : [];
  return {
    title: startPointLabel,
    status: `${formatTemperature(brief.tmax)} / ${formatTemperature(brief.tmin)}`,
    details: [[formatForecastDate(brief), ...condition].join(' · '), ...sunset],
    color: 'content',
    url: HOME_URL,
    footnote: brief.attribution,
  };
}

export function buildWidgetContent({ trip, weather }: WidgetState, atMs: number): WidgetContent {
  if (trip) return buildTripContent(trip, atMs);
  if (weather) return buildWeatherContent(weather, atMs);
  // Also shown when signed out, while the server may still hold a running trip.
  return {
    title: 'Bydusk',
    status: 'Going out?',
    details: ['Tap to start a trip'],
    color: 'content',
    url: HOME_URL,
  };
}

/** The times after `nowMs` at which the trip's content changes, in ascending order. */
export function getTransitionTimes(trip: WidgetTrip, nowMs: number): number[] {
  return [...new Set([trip.returnAtMs, trip.deadlineAtMs])].filter((atMs) => atMs > nowMs);
}

/** The times after `nowMs` at which the result of `buildWidgetContent` changes. */
export function getWidgetTransitionTimes({ trip, weather }: WidgetState, nowMs: number): number[] {
  if (trip) return getTransitionTimes(trip, nowMs);
  return weather ? [getForecastExpiryMs(weather.brief)].filter((atMs) => atMs > nowMs) : [];
}
