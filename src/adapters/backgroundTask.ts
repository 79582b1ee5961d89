import type { Unsubscribe } from '@/types/subscription';

/** A periodic task that the system runs at its own discretion. */
export interface BackgroundTask {
  /** Registers or unregisters the task. Idempotent. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** The task must await `listener`. */
  subscribe(listener: () => Promise<void>): Unsubscribe;
}
