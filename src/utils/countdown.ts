import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { ColorToken } from '@/constants/theme';
import type { CurrentTrip } from '@/types/trip';

import { formatTimeWithDay, getDurationParts } from './format';

const SECONDS_THRESHOLD_MS = 5 * MINUTE_MS;
const UNIT_NAMES = { d: 'day', h: 'hour', min: 'minute', s: 'second' };

interface CountdownPart {
  value: number;
  unit: keyof typeof UNIT_NAMES;
}

export interface Countdown {
  caption: string;
  parts: CountdownPart[];
  suffix: 'left' | 'late' | '';
  color: ColorToken;
  /** For screen readers. It changes at most once a minute. */
  accessibilityLabel: string;
}

type CountdownStyle = Pick<Countdown, 'caption' | 'suffix' | 'color'>;

function createCountdown(style: CountdownStyle, minuteCount: number): Countdown {
  const parts = getDurationParts(minuteCount * MINUTE_MS);
  const words = parts.map(
    ({ value, unit }) => `${value} ${UNIT_NAMES[unit]}${value === 1 ? '' : 's'}`,
  );
  const accessibilityLabel = `${style.caption}: ${words.join(' ')} ${style.suffix}`.trim();
  return { ...style, parts, accessibilityLabel };
}

function createRemainingCountdown(style: CountdownStyle, remainingMs: number): Countdown {
  const countdown = createCountdown(style, Math.ceil(remainingMs / MINUTE_MS));
  if (remainingMs >= SECONDS_THRESHOLD_MS) return countdown;

  const secondCount = Math.max(0, Math.floor(remainingMs / SECOND_MS));
  const minutes: CountdownPart = { value: Math.floor(secondCount / 60), unit: 'min' };
  const seconds: CountdownPart = { value: secondCount % 60, unit: 's' };
  return { ...countdown, parts: minutes.value > 0 ? [minutes, seconds] : [seconds] };
}

export function getCountdown(trip: CurrentTrip, nowMs: number): Countdown {
  const { phase, returnAtMs, deadlineAtMs, isStartConfirmed, isInProgress, unsent } = trip;
  const returnTime = formatTimeWithDay(returnAtMs, nowMs);
  const isPastDeadline = phase === 'overdue' || phase === 'helpCalled';

  // After an unsent back or cancel the traveller is not late, and here no alert is known to be ahead.
  if (unsent && !isInProgress && (isPastDeadline || !isStartConfirmed)) {
    return createCountdown(
      { caption: 'Not confirmed for', suffix: '', color: 'warning-text' },
      Math.floor((nowMs - unsent.createdAtMs) / MINUTE_MS),
    );
  }
  if (isPastDeadline || (phase === 'grace' && !isStartConfirmed)) {
    const color = isPastDeadline ? 'danger-text' : 'warning-text';
    return createCountdown(
      { caption: `Due back ${returnTime}`, suffix: 'late', color },
      Math.floor((nowMs - returnAtMs) / MINUTE_MS),
    );
  }
  if (isStartConfirmed && (phase === 'grace' || !isInProgress)) {
    return createRemainingCountdown(
      { caption: 'Until the alert is due', suffix: '', color: 'warning-text' },
      deadlineAtMs - nowMs,
    );
  }
  const color = phase === 'nearlyDue' ? 'warning-text' : 'content';
  return createRemainingCountdown(
    { caption: `Back by ${returnTime}`, suffix: 'left', color },
    returnAtMs - nowMs,
  );
}

/** The elapsed part of an interval, from 0 to 1. */
export function getElapsedFraction(startMs: number, endMs: number, nowMs: number): number {
  return nowMs >= endMs ? 1 : Math.max(0, (nowMs - startMs) / (endMs - startMs));
}
