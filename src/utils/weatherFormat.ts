import { getLocales } from 'expo-localization';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import type { WeatherBrief, WeatherCondition } from '@/types/api.generated';

import { formatDate, formatTime, getEpochDay, getMeasurementSystem } from './format';

const MILLIMETERS_PER_INCH = 25.4;
const KILOMETERS_PER_MILE = 1.609344;
const MISSING_VALUE_LABEL = '–';
const DAY_LABELS_BY_OFFSET = ['Today', 'Tomorrow'];

export const CONDITION_LABELS: Record<WeatherCondition, string> = {
  clear: 'Clear',
  partly_cloudy: 'Partly cloudy',
  cloudy: 'Cloudy',
  fog: 'Fog',
  showers: 'Showers',
  rain: 'Rain',
  snow: 'Snow',
  thunderstorm: 'Thunderstorms',
};

/** "14°", in the phone's temperature unit. */
export function formatTemperature(celsius: number | null): string {
  if (celsius === null) return MISSING_VALUE_LABEL;
  const isFahrenheit = getLocales()[0].temperatureUnit === 'fahrenheit';
  return `${Math.round(isFahrenheit ? celsius * 1.8 + 32 : celsius)}°`;
}

/** "4.2 mm", or "0.17 in" in a US locale. */
export function formatPrecipitation(millimeters: number | null): string {
  if (millimeters === null) return MISSING_VALUE_LABEL;
  return getMeasurementSystem() === 'us'
    ? `${Number((millimeters / MILLIMETERS_PER_INCH).toFixed(2))} in`
    : `${Number(millimeters.toFixed(1))} mm`;
}

/** "32 km/h", or "20 mph" in a US or UK locale. */
export function formatWindSpeed(kilometersPerHour: number | null): string {
  if (kilometersPerHour === null) return MISSING_VALUE_LABEL;
  return getMeasurementSystem() === 'metric'
    ? `${Math.round(kilometersPerHour)} km/h`
    : `${Math.round(kilometersPerHour / KILOMETERS_PER_MILE)} mph`;
}

/** The local time at the forecast's point. */
export function formatSunset({ sunset, time_zone }: WeatherBrief): string {
  return sunset === null ? MISSING_VALUE_LABEL : formatTime(sunset, time_zone);
}

/** "Sun, Oct 10". */
export function formatForecastDate(brief: WeatherBrief): string {
  // A date-only ISO 8601 string parses as midnight UTC.
  return formatDate(brief.date, 'UTC');
}

/** Days from the current date in brief.time_zone to brief.date: 1 for a current brief. */
export function getForecastDayOffset(brief: WeatherBrief, nowMs: number): number {
  return Date.parse(brief.date) / DAY_MS - getEpochDay(nowMs, brief.time_zone);
}

/** The first whole UTC hour at which brief.date has passed in brief.time_zone. */
export function getForecastExpiryMs(brief: WeatherBrief): number {
  let expiryMs = Date.parse(brief.date);
  while (getForecastDayOffset(brief, expiryMs) >= 0) expiryMs += HOUR_MS;
  return expiryMs;
}

/** "Tomorrow", "Today" or, for an older brief, its date. */
export function formatForecastDay(brief: WeatherBrief, nowMs: number): string {
  return DAY_LABELS_BY_OFFSET[getForecastDayOffset(brief, nowMs)] ?? formatForecastDate(brief);
}
