import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Epoch milliseconds, updated every intervalMs and on foreground. Use it in leaf components. */
export function useCurrentTime(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = (): void => setNowMs(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}
