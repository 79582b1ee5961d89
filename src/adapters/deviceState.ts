import type { Unsubscribe } from '@/types/subscription';

export interface NetworkMonitor {
  /** Calls `listener` with the current state soon after subscribing, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** iOS's `inactive` state (a system prompt, the app switcher) counts as foreground. */
export interface AppStateMonitor {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
