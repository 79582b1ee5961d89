import { MINUTE_MS } from '@/constants/time';

import { formatMinutes } from './format';
import type { Message } from './tripMessages';

const TOLERATED_SKEW_MS = 2 * MINUTE_MS;

export interface ClockSample {
  /** A response's Date header. */
  serverTimeMs: number;
  /** The phone's time before the request and after the response. */
  sentAtMs: number;
  receivedAtMs: number;
}

/**
 * Minutes by which the phone's clock is ahead (positive) or behind; 0 within TOLERATED_SKEW_MS.
 * The request's duration never counts, because it can include a suspension of the app.
 */
export function getClockSkewMin({ serverTimeMs, sentAtMs, receivedAtMs }: ClockSample): number {
  const skewMs = Math.max(0, sentAtMs - serverTimeMs) + Math.min(0, receivedAtMs - serverTimeMs);
  return Math.abs(skewMs) > TOLERATED_SKEW_MS ? Math.round(skewMs / MINUTE_MS) : 0;
}

export function describeClockSkew(skewMin: number): Message | null {
  if (skewMin === 0) return null;
  const [direction, effect] = skewMin > 0 ? ['fast', 'later'] : ['slow', 'sooner'];
  return {
    title: `Your phone’s clock is ${formatMinutes(Math.abs(skewMin))} ${direction}`,
    message:
      `An alert can go out ${effect} than the countdown and reminders say. ` +
      'Set the date and time to automatic in your phone’s settings, then check your return time.',
  };
}
