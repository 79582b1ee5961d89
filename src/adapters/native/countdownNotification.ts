import notifee, {
  type AndroidChannel,
  AndroidImportance,
  type Notification,
  TriggerType,
} from '@notifee/react-native';

import { ACTIVE_TRIP_PATH } from '@/constants/paths';
import { SECOND_MS } from '@/constants/time';
import { buildTripContent, getTransitionTimes } from '@/widgets/content';

import type { WidgetTrip } from '../widgetBridge';
import { buildNotification } from './notificationOptions';

const NOTIFICATION_ID = 'countdown';
// Lock screens hide channels of lower importance. Without `sound`, the channel is silent.
const COUNTDOWN_CHANNEL: AndroidChannel = {
  id: 'countdown',
  name: 'Trip countdown',
  importance: AndroidImportance.DEFAULT,
  vibration: false,
  badge: false,
};

function buildCountdown(trip: WidgetTrip, atMs: number): Notification {
  const { title, status, details, warning, countdown } = buildTripContent(trip, atMs);
  return buildNotification(
    {
      id: NOTIFICATION_ID,
      title: warning ?? title,
      body: [status, ...details].join(' · '),
      data: { path: ACTIVE_TRIP_PATH, tripId: trip.id },
      hasTripActions: trip.isInProgress,
    },
    {
      channelId: COUNTDOWN_CHANNEL.id,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      ...(countdown && {
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: countdown.endMs,
      }),
    },
  );
}

/** Android's counterpart of the Live Activity. */
export async function updateCountdownNotification(trip: WidgetTrip | null): Promise<void> {
  if (!trip) return notifee.cancelNotification(NOTIFICATION_ID);
  await notifee.cancelTriggerNotification(NOTIFICATION_ID);
  await notifee.createChannel(COUNTDOWN_CHANNEL);

  // The offset keeps transitionMs in the future until Notifee validates it.
  const displayAtMs = Date.now() + SECOND_MS;
  await notifee.displayNotification(buildCountdown(trip, displayAtMs));
  const [transitionMs] = getTransitionTimes(trip, displayAtMs);
  if (transitionMs === undefined) return;
  // No alarmManager: Doze limits alarms per app, and a reminder is due at the same time.
  await notifee.createTriggerNotification(buildCountdown(trip, transitionMs), {
    type: TriggerType.TIMESTAMP,
    timestamp: transitionMs,
  });
}
