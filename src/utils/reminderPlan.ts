import { ACTIVE_TRIP_PATH } from '@/constants/paths';
import { MINUTE_MS } from '@/constants/time';
import { NEARLY_DUE_MS } from '@/constants/trip';
import type { Reminder } from '@/types/notification';
import type { CurrentTrip } from '@/types/trip';

import { isTripRunning } from './deriveTrip';
import { formatMinutes, formatTimeWithDay } from './format';
import { describeUnsentChange, formatContactNames, type Message } from './tripMessages';

export const REMINDER_ID_PREFIX = 'reminder:';
const UNSENT_WARNING_DELAYS_MIN = [2];
// A traveller who has tapped "I'm back" has no other reason to open the app again.
const UNSENT_END_WARNING_DELAYS_MIN = [2, 30, 120, 360, 1440];

type TimedMessage = Message & { timestampMs: number };

function planDueMessages(trip: CurrentTrip, leadsMin: number[]): TimedMessage[] {
  const { returnAtMs, deadlineAtMs, requestedReturnAtMs } = trip;
  const names = formatContactNames(trip.details);
  const alertTime = formatTimeWithDay(deadlineAtMs, returnAtMs);
  const messages = [
    ...leadsMin.map((leadMin) => ({
      timestampMs: returnAtMs - leadMin * MINUTE_MS,
      title: `Due back in ${formatMinutes(leadMin)}`,
      message: 'Running late? Add time while you have signal.',
    })),
    ...[returnAtMs, requestedReturnAtMs].map((timestampMs) => ({
      timestampMs,
      title: 'Are you back?',
      message: `${names} will be alerted at ${alertTime} unless you end your trip or add time.`,
    })),
    {
      timestampMs: deadlineAtMs,
      title: 'You’re overdue',
      message: 'Your alert is due now. If you’re safe, tap “I’m back” or add time.',
    },
  ];
  return messages.map((message) => {
    const unsent = describeUnsentChange(trip, message.timestampMs);
    if (unsent) return { ...message, message: `${unsent.title}. ${unsent.message}` };
    if (!trip.hasNoContacts) return message;
    return { ...message, message: 'This trip has no contacts left, so no one will be alerted.' };
  });
}

function planUnsentWarnings(trip: CurrentTrip): TimedMessage[] {
  if (!trip.unsent) return [];
  const { createdAtMs, earliestAlertAtMs } = trip.unsent;
  const delaysMin = trip.isInProgress ? UNSENT_WARNING_DELAYS_MIN : UNSENT_END_WARNING_DELAYS_MIN;
  return [
    ...delaysMin.map((delayMin) => createdAtMs + delayMin * MINUTE_MS),
    ...(trip.isInProgress ? [] : [earliestAlertAtMs - NEARLY_DUE_MS, earliestAlertAtMs]),
  ].flatMap((timestampMs) => {
    const warning = describeUnsentChange(trip, timestampMs);
    return warning && timestampMs > createdAtMs ? { ...warning, timestampMs } : [];
  });
}

/** Every reminder that is true for `trip`, past ones included, oldest first. */
export function planReminders(trip: CurrentTrip | null, leadsMin: number[]): Reminder[] {
  if (!trip || !isTripRunning(trip.details)) return [];
  const messages = [
    ...planUnsentWarnings(trip),
    ...(trip.isInProgress ? planDueMessages(trip, leadsMin) : []),
  ];
  // Of messages with equal timestampMs, such as with grace_min 0, the last one is kept.
  const messagesByTime = new Map(messages.map((message) => [message.timestampMs, message]));
  return [...messagesByTime.values()]
    .sort((first, second) => first.timestampMs - second.timestampMs)
    .map(({ timestampMs, title, message }) => ({
      timestampMs,
      notification: {
        id: `${REMINDER_ID_PREFIX}${trip.id}:${timestampMs}`,
        title,
        body: message,
        data: { path: ACTIVE_TRIP_PATH, tripId: trip.id },
        hasTripActions: trip.isInProgress,
      },
    }));
}
