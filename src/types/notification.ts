export interface LocalNotification {
  /** A notification with the same `id` is replaced. */
  id: string;
  title: string;
  body: string;
  /** Returned in `NotificationEvent.data`. `path` is the route that a tap opens. */
  data: { path: string; tripId: string };
  /** Whether to offer "+30 min" (`extend`) and "I'm back" (`back`). */
  hasTripActions: boolean;
}

export interface Reminder {
  notification: LocalNotification;
  timestampMs: number;
}
