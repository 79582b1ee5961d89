import type { NotificationEvent } from '@/adapters/notifier';
import { CONFIRM_BACK_PATH } from '@/constants/paths';
import { SECOND_MS } from '@/constants/time';
import { QUICK_EXTENSION_MINUTES } from '@/constants/trip';
import { formatTimeWithDay } from '@/utils/format';
import { type Message, REJECTION_TITLES, UNSENT_TITLES } from '@/utils/tripMessages';

import { buildStatusNotification, STATUS_NOTIFICATION_ID } from './commandNotifications';
import type { ServiceContext } from './context';
import type { CurrentTripService } from './currentTrip.service';
import type { SyncService } from './sync.service';

const APP_PATH_PATTERN = /^\/(?!\/)/;
const FOLLOW_UP_DELAY_MS = 20 * SECOND_MS;

interface Dependencies {
  currentTrip: CurrentTripService;
  sync: SyncService;
}

async function extendFromNotification(
  { adapters: { notifier }, stores, reportError }: ServiceContext,
  { currentTrip, sync }: Dependencies,
  tripId: string,
): Promise<void> {
  async function displayFollowUp(text: Message): Promise<void> {
    await notifier.cancel(STATUS_NOTIFICATION_ID);
    await notifier.display(buildStatusNotification(tripId, text));
  }

  const { trip } = stores.currentTrip.getState();
  if (trip?.id !== tripId) {
    const message = 'Open Bydusk to check your trip.';
    return displayFollowUp({ title: REJECTION_TITLES.extend, message });
  }

  const alertTime = formatTimeWithDay(trip.deadlineAtMs);
  const warning = {
    title: UNSENT_TITLES.extend,
    message: trip.isStartConfirmed
      ? `Your alert time may still be ${alertTime}. Find signal and open Bydusk.`
      : 'Neither is your alert. Find signal and open Bydusk.',
  };
  // Scheduled first, because the system can suspend this handler before the request times out.
  await notifier
    .schedule(buildStatusNotification(tripId, warning), {
      timestampMs: Date.now() + FOLLOW_UP_DELAY_MS,
      isExact: stores.permissions.getState().notifications.canScheduleExactAlarms,
    })
    .catch(reportError);

  const outcome = await currentTrip.extendBy(QUICK_EXTENSION_MINUTES);
  if (outcome.status === 'queued') await sync.waitForFlush();
  const { commands, rejection } = stores.tripRecord.getState();
  // The command queue itself reports a confirmation, and a rejection by the server.
  if (outcome.status === 'rejected' && outcome.message !== rejection?.message) {
    await displayFollowUp({ title: REJECTION_TITLES.extend, message: outcome.message });
  } else if (commands.length > 0) {
    await displayFollowUp(warning);
  }
}

export async function handleNotificationEvent(
  context: ServiceContext,
  dependencies: Dependencies,
  { action, data }: NotificationEvent,
): Promise<void> {
  if (action === 'extend') {
    return extendFromNotification(context, dependencies, String(data.tripId));
  }
  const path = action === 'back' ? CONFIRM_BACK_PATH : data.path;
  if (typeof path === 'string' && APP_PATH_PATTERN.test(path)) {
    context.stores.navigation.setState({ pendingPath: path });
  }
}
