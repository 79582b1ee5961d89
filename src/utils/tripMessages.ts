import { MINUTE_MS } from '@/constants/time';
import type { TripResponse } from '@/types/api.generated';
import type { CommandKind, CommandRejection, CurrentTrip, UnsentChange } from '@/types/trip';

import {
  formatCoordinates,
  formatNames,
  formatTimeWithDay,
  formatZonedTime,
  truncateName,
} from './format';

// The time after a start within which the traveller is assumed to be at the start point.
const DEPARTURE_WINDOW_MS = 15 * MINUTE_MS;

export interface Message {
  title: string;
  message: string;
}

/** Shown also while online, because a reported connection does not guarantee delivery. */
export const END_CONDITION_TEXT =
  'Your contacts may still be alerted until this reaches us, which needs signal.';

export const UNSENT_TITLES: Record<CommandKind, string> = {
  start: 'Your alert isn’t confirmed yet',
  extend: 'Your extra time isn’t confirmed yet',
  checkin: 'Your check-in isn’t confirmed yet',
  back: '“I’m back” isn’t confirmed yet',
  cancel: 'Your cancellation isn’t confirmed yet',
};

export const REJECTION_TITLES: Record<CommandRejection['kind'], string> = {
  start: 'Your trip didn’t start, so it has no alert',
  extend: 'Your extra time wasn’t added',
  checkin: 'Your check-in wasn’t accepted',
  back: '“I’m back” wasn’t accepted',
  cancel: 'Your trip wasn’t cancelled',
  photo: 'Your photo wasn’t saved',
};

export function joinContactNames(contacts: { contact_name: string }[]): string {
  return formatNames(contacts.map(({ contact_name }) => truncateName(contact_name)));
}

export function formatContactNames({ contacts }: TripResponse): string {
  return joinContactNames(contacts) || 'Your contacts';
}

function describeStartRisk({ startedAtMs }: CurrentTrip, nowMs: number): string {
  const advice =
    nowMs < startedAtMs + DEPARTURE_WINDOW_MS
      ? 'Find signal before you leave.'
      : 'Find signal to set it.';
  return `${advice} Until then, your contacts may not hear if you’re late.`;
}

function describeAlertRisk(trip: CurrentTrip, unsent: UnsentChange, nowMs: number): string {
  const names = formatContactNames(trip.details);
  const earliestTime = formatTimeWithDay(unsent.earliestAlertAtMs, nowMs);
  if (nowMs >= unsent.earliestAlertAtMs) {
    return `${names} may have been alerted at ${earliestTime}. Find signal to update them.`;
  }
  if (!trip.isInProgress) {
    return `${names} may still be alerted at ${earliestTime} unless you find signal.`;
  }
  if (unsent.latestAlertAtMs <= unsent.earliestAlertAtMs) {
    return `${names} will still be alerted at ${earliestTime} if you’re not back.`;
  }
  const latestTime = formatTimeWithDay(unsent.latestAlertAtMs, nowMs);
  return `${names} may be alerted at ${earliestTime}, at the latest ${latestTime}.`;
}

export function describeUnsentChange(trip: CurrentTrip, nowMs: number): Message | null {
  const { unsent, previousTripAlertAtMs } = trip;
  if (!unsent) return null;
  const title = UNSENT_TITLES[unsent.kind];
  if (trip.details.ended_at) return { title, message: 'No alert is set any more.' };

  const sentences = [
    unsent.kind === 'start'
      ? describeStartRisk(trip, nowMs)
      : describeAlertRisk(trip, unsent, nowMs),
  ];
  if (previousTripAlertAtMs !== null) {
    const time = formatTimeWithDay(previousTripAlertAtMs, nowMs);
    sentences.push(`The end of your last trip isn’t confirmed either. Its alert time is ${time}.`);
  }
  return { title, message: sentences.join(' ') };
}

/** Describes the state that the server has just acknowledged. */
export function describeConfirmedTrip(trip: TripResponse, nowMs: number): Message {
  if (trip.ended_at) return { title: 'Your trip has ended', message: 'No alert is set any more.' };
  if (trip.contacts.length === 0) {
    return { title: 'No one will be alerted', message: 'Add a contact to your trip.' };
  }
  if (trip.state === 'overdue') {
    return { title: 'Your trip is overdue', message: 'If you’re safe, end it or add more time.' };
  }
  const alertTime = formatTimeWithDay(trip.deadline_at, nowMs);
  return {
    title: `Confirmed: back by ${formatTimeWithDay(trip.return_at, nowMs)}`,
    message: `${formatContactNames(trip)} will be alerted at ${alertTime} if you’re not back.`,
  };
}

export function describeTripPlan({ details, requestedReturnAtMs }: CurrentTrip): string {
  const { start_point: startPoint, time_zone: timeZone } = details;
  return [
    details.route_name ? `I’m going out alone: ${details.route_name}.` : 'I’m going out alone.',
    `Start: ${startPoint.label} (${formatCoordinates(startPoint)})`,
    `Left: ${formatZonedTime(details.started_at, timeZone)}`,
    `Back by: ${formatZonedTime(requestedReturnAtMs, timeZone)}`,
    details.route_description && `Route: ${details.route_description}`,
    details.gear_description && `Clothing and gear: ${details.gear_description}`,
    details.vehicle_description && `Vehicle: ${details.vehicle_description}`,
    'You may not get an automatic alert. If you haven’t heard from me by then, try to reach me. ' +
      'If you can’t, call the emergency services and read them this message.',
  ]
    .filter(Boolean)
    .join('\n');
}

/** An unsent command as a text message, which can get through where mobile data does not. */
export function buildTextMessage(trip: CurrentTrip, { kind, createdAtMs }: UnsentChange): string {
  const formatTripTime = (timeMs: number): string =>
    formatZonedTime(timeMs, trip.details.time_zone);
  // The message names the alert's time, so that it cannot be taken to cover a later alert.
  const alertWarning = `Bydusk can’t connect, so any alert sent on ${formatTripTime(trip.deadlineAtMs)} is out of date.`;
  const returnTime = formatTripTime(trip.requestedReturnAtMs);

  switch (kind) {
    case 'start':
      return describeTripPlan(trip);
    case 'back':
      return `I got back safe from ${trip.title} on ${formatTripTime(createdAtMs)}. ${alertWarning}`;
    case 'cancel':
      return `I didn’t go on my trip (${trip.title}). ${alertWarning}`;
    case 'extend':
    case 'checkin':
      return trip.requestedReturnAtMs > trip.returnAtMs
        ? `I’m OK, and now due back by ${returnTime}. If you haven’t heard from me by then, treat me as overdue. ${alertWarning}`
        : `I’m OK, and still due back by ${returnTime}.`;
  }
}

export function getSignOutWarning(trip: CurrentTrip | null, nowMs: number): string | null {
  if (trip?.unsent && !trip.details.ended_at) {
    const consequence =
      trip.unsent.kind === 'start'
        ? 'your contacts may not hear if you’re late'
        : 'your contacts may still be alerted';
    return (
      `${UNSENT_TITLES[trip.unsent.kind]}. It won’t be sent until you sign in again on this ` +
      `phone, so ${consequence}.`
    );
  }
  if (!trip?.isInProgress) return null;
  return (
    'Signing out doesn’t end your trip. Its alert time is still ' +
    `${formatTimeWithDay(trip.deadlineAtMs, nowMs)}, but reminders and positions will stop.`
  );
}
