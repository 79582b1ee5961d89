import { MINUTE_MS, SECOND_MS } from '@/constants/time';

export interface Timer {
  /** Replaces the pending callback, if any. */
  start(callback: () => void, delayMs: number): void;
  stop(): void;
}

export function createTimer(): Timer {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  return {
    start(callback, delayMs) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(callback, delayMs);
    },
    stop: () => clearTimeout(timeoutId),
  };
}

/** 2 s, 4 s, 8 s and so on. The cap is low because a period of coverage can be short. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(2 ** failureCount * SECOND_MS, MINUTE_MS);
}
