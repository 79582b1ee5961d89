import type { LocationFix, TrackingMode } from '@/types/location';
import type { LocationPermission } from '@/types/permissions';
import type { Unsubscribe } from '@/types/subscription';

export interface LocationTracker {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's while-in-use prompt and resolves when it closes. */
  requestPermission(): Promise<void>;
  /** Called only in the foreground and after `stopUpdates`. Rejects without permission. */
  startUpdates(mode: TrackingMode): Promise<void>;
  /** Stops both modes, including background updates that an earlier process started. */
  stopUpdates(): Promise<void>;
  /** May reject, or stay pending indefinitely, when there is no fix. */
  getCurrentFix(): Promise<LocationFix>;
  /** From 0 to 1, or null if unknown. */
  getBatteryLevel(): Promise<number | null>;
  /** Receives the fixes of both modes. A background task must await `listener`. */
  subscribe(listener: (fixes: LocationFix[]) => Promise<void>): Unsubscribe;
}
