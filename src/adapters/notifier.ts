import type { LocalNotification } from '@/types/notification';
import type { NotificationPermission } from '@/types/permissions';
import type { Unsubscribe } from '@/types/subscription';

export interface NotificationTrigger {
  timestampMs: number;
  /** Android silently skips an exact trigger without the exact-alarm permission. */
  isExact: boolean;
}

export interface NotificationEvent {
  /**
   * `open` is a tap on a local notification or a remote push. `extend` runs without opening the
   * app. `back` requires an unlocked phone and opens the app.
   */
  action: 'open' | 'extend' | 'back';
  data: Record<string, unknown>;
}

/** Every notification is time-sensitive. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt and resolves when it closes. */
  requestPermission(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Rejects if `trigger.timestampMs` is not in the future. */
  schedule(notification: LocalNotification, trigger: NotificationTrigger): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  getDisplayedIds(): Promise<string[]>;
  /** Removes the notification, whether scheduled or displayed. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Includes the event that launched the app. A background handler must await `listener`. */
  subscribe(listener: (event: NotificationEvent) => Promise<void>): Unsubscribe;
}
