import { ACTIVE_TRIP_PATH, HOME_PATH } from '@/constants/paths';
import type { LocalNotification } from '@/types/notification';
import type { Message } from '@/utils/tripMessages';

/** Shared by "not confirmed" and "confirmed", so that the second replaces the first. */
export const STATUS_NOTIFICATION_ID = 'command-status';

export function buildStatusNotification(tripId: string, text: Message): LocalNotification {
  return {
    id: STATUS_NOTIFICATION_ID,
    title: text.title,
    body: text.message,
    data: { path: ACTIVE_TRIP_PATH, tripId },
    hasTripActions: false,
  };
}

/** Opens Home, because a rejected start leaves no trip to show. */
export function buildRejectionNotification(tripId: string, text: Message): LocalNotification {
  return {
    ...buildStatusNotification(tripId, text),
    id: 'command-rejection',
    data: { path: HOME_PATH, tripId },
  };
}
