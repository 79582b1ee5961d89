import dayjs from 'dayjs';
import { getCalendars, getLocales } from 'expo-localization';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import type { TrackPoint } from '@/types/api.generated';

/** An ISO 8601 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;
const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const MAX_INLINE_NAME_LENGTH = 24;
const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

/** Uses the phone's default time zone if it does not know options.timeZone. */
function createDateTimeFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(languageTag, options);
  } catch {
    // Hermes accepts only the system's zone names, which can lack Europe/Kyiv or GMT+02:00.
    // Android's error is not a RangeError. Any other invalid option throws again here.
    return new Intl.DateTimeFormat(languageTag, { ...options, timeZone: undefined });
  }
}

/** Formats `instant` in the phone's time zone, unless options.timeZone is set. */
export function formatInstant(
  instant: Instant,
  options: Intl.DateTimeFormatOptions,
  languageTag = getLocales()[0].languageTag,
): string {
  const zonedOptions = {
    ...options,
    timeZone: options.timeZone ?? getCalendars()[0].timeZone ?? undefined,
  };
  const cacheKey = JSON.stringify([languageTag, zonedOptions]);
  const format = dateTimeFormats.get(cacheKey) ?? createDateTimeFormat(languageTag, zonedOptions);
  dateTimeFormats.set(cacheKey, format);
  return format.format(new Date(instant));
}

function getTimeOptions(): Intl.DateTimeFormatOptions {
  const hourCycle = getCalendars()[0].uses24hourClock ? 'h23' : 'h12';
  return { hour: 'numeric', minute: '2-digit', hourCycle };
}

/** "2:30 PM" or "14:30", by the phone's clock setting. */
export function formatTime(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, { ...getTimeOptions(), timeZone });
}

/** "Sat, Oct 9". */
export function formatDate(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, { weekday: 'short', day: 'numeric', month: 'short', timeZone });
}

/** "Sat, Oct 9, 2:00 PM PDT". */
export function formatZonedTime(instant: Instant, timeZone: string): string {
  const time = formatInstant(instant, { ...getTimeOptions(), timeZoneName: 'short', timeZone });
  return `${formatDate(instant, timeZone)}, ${time}`;
}

/**
 * The calendar date of `instant`, in days since 1970-01-01. Date's local-time methods are not used,
 * because on Hermes they keep the previous UTC offset after the phone changes time zone.
 */
export function getEpochDay(instant: Instant, timeZone?: string): number {
  const options = { year: 'numeric', month: 'numeric', day: 'numeric', timeZone } as const;
  const [month, day, year] = formatInstant(instant, options, 'en-US').split('/');
  return Date.UTC(Number(year), Number(month) - 1, Number(day)) / DAY_MS;
}

export function getDayOffset(instant: Instant, now: Instant): number {
  return getEpochDay(instant) - getEpochDay(now);
}

/** "Today", "Tomorrow", "Yesterday" or "Sat, Oct 9". */
export function formatDay(instant: Instant, now: Instant = Date.now()): string {
  return RELATIVE_DAY_LABELS[getDayOffset(instant, now)] ?? formatDate(instant);
}

/** For use after "at" or "by": "2:30 PM", "2:30 PM tomorrow" or "2:30 PM on Sat, Oct 9". */
export function formatTimeWithDay(instant: Instant, now: Instant = Date.now()): string {
  const dayOffset = getDayOffset(instant, now);
  if (dayOffset === 0) return formatTime(instant);
  const dayLabel = RELATIVE_DAY_LABELS[dayOffset]?.toLowerCase() ?? `on ${formatDate(instant)}`;
  return `${formatTime(instant)} ${dayLabel}`;
}

export interface DurationPart {
  value: number;
  unit: 'd' | 'h' | 'min';
}

/** Splits a duration, rounded to minutes, into its largest unit and the next one if nonzero. */
export function getDurationParts(durationMs: number): DurationPart[] {
  const minuteCount = Math.max(0, Math.round(durationMs / MINUTE_MS));
  const parts: DurationPart[] = [
    { value: Math.floor(minuteCount / MINUTES_PER_DAY), unit: 'd' },
    { value: Math.floor((minuteCount % MINUTES_PER_DAY) / MINUTES_PER_HOUR), unit: 'h' },
    { value: minuteCount % MINUTES_PER_HOUR, unit: 'min' },
  ];
  const firstIndex = parts.findIndex((part) => part.value > 0);
  if (firstIndex === -1) return [{ value: 0, unit: 'min' }];
  return parts.slice(firstIndex, firstIndex + 2).filter((part) => part.value > 0);
}

/** "45 min", "2 h 14 min" or "3 d 4 h". */
export function formatDuration(durationMs: number): string {
  return getDurationParts(durationMs)
    .map(({ value, unit }) => `${value} ${unit}`)
    .join(' ');
}

export function formatMinutes(minuteCount: number): string {
  return formatDuration(minuteCount * MINUTE_MS);
}

/** "just now" or "3 min ago". */
export function formatAge(instant: Instant, now: Instant = Date.now()): string {
  const minuteCount = dayjs(now).diff(instant, 'minute');
  return minuteCount < 1 ? 'just now' : `${formatMinutes(minuteCount)} ago`;
}

/** Shortens `text` to at most maxLength code points, the last of which is an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  return `${codePoints
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}

export function truncateName(name: string): string {
  return truncateText(name, MAX_INLINE_NAME_LENGTH);
}

/** "Sam", "Sam and Dad" or "Sam, Dad and Priya"; above maxNameCount, "Sam, Dad and 3 others". */
export function formatNames(names: string[], maxNameCount = 3): string {
  const items =
    names.length > maxNameCount
      ? [...names.slice(0, maxNameCount - 1), `${names.length - maxNameCount + 1} others`]
      : names;
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

export function formatCoordinates({ lat, lon }: TrackPoint): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** The phone's setting or, if it reports none, the default of its region. */
export function getMeasurementSystem(): 'metric' | 'us' | 'uk' {
  const { measurementSystem, regionCode } = getLocales()[0];
  return measurementSystem ?? (regionCode === 'US' ? 'us' : 'metric');
}

/** "8 m" or "3.1 km"; feet and miles in a US locale. */
export function formatDistance(distanceM: number): string {
  if (getMeasurementSystem() === 'us') {
    const feet = distanceM / METERS_PER_FOOT;
    return feet < 1000
      ? `${Math.round(feet)} ft`
      : `${Number((distanceM / METERS_PER_MILE).toFixed(1))} mi`;
  }
  return distanceM < 1000
    ? `${Math.round(distanceM)} m`
    : `${Number((distanceM / 1000).toFixed(1))} km`;
}
