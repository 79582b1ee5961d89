import { MINUTE_MS } from '@/constants/time';
import { CONFIRMATION_TIMEOUT_MS, NEARLY_DUE_MS } from '@/constants/trip';
import type { TripResponse, TripSummary } from '@/types/api.generated';
import type { CurrentTrip, StartCommand, TripPhase, TripRecord } from '@/types/trip';

import { getRequestedReturnAtMs, isEndCommand, isStartCommand } from './tripCommands';
import { getTripTitle } from './tripHistory';

export interface DerivationInput extends Pick<TripRecord, 'snapshot' | 'commands' | 'openTrip'> {
  /** The last attempt to reach the server failed. */
  hasFailed: boolean;
  startDeferredUntilMs: number | null;
}

export function isTripRunning({ state }: Pick<TripSummary, 'state'>): boolean {
  return state === 'active' || state === 'overdue';
}

function buildPlannedTrip({ body, contacts }: StartCommand): TripResponse {
  const returnAtMs = Date.parse(body.return_at);
  return {
    id: body.id,
    state: 'active',
    start_point: body.start_point,
    route_name: body.route_name ?? null,
    time_zone: body.time_zone,
    started_at: body.started_at,
    return_at: body.return_at,
    grace_min: body.grace_min,
    deadline_at: new Date(returnAtMs + body.grace_min * MINUTE_MS).toISOString(),
    planned_duration_min: Math.round((returnAtMs - Date.parse(body.started_at)) / MINUTE_MS),
    ended_at: null,
    owner_confirmed_at: null,
    was_overdue: false,
    was_help_called: false,
    route_description: body.route_description ?? null,
    gear_description: body.gear_description ?? null,
    vehicle_description: body.vehicle_description ?? null,
    has_photo: false,
    last_position: null,
    contacts,
    events: [],
  };
}

/** False if the call for help belongs to an earlier deadline, which the traveller then extended. */
function isHelpCalled({ events, was_help_called }: TripResponse): boolean {
  const kinds = events.map((event) => event.kind);
  return was_help_called && !kinds.includes('overdue_sent', kinds.lastIndexOf('help_called') + 1);
}

function getPhase(details: TripResponse, returnAtMs: number, nowMs: number): TripPhase {
  switch (details.state) {
    case 'active':
      if (nowMs >= returnAtMs + details.grace_min * MINUTE_MS) return 'overdue';
      if (nowMs >= returnAtMs) return 'grace';
      return nowMs >= returnAtMs - NEARLY_DUE_MS ? 'nearlyDue' : 'running';
    case 'overdue':
      return isHelpCalled(details) ? 'helpCalled' : 'overdue';
    case 'resolved_reached':
      return details.owner_confirmed_at ? 'ended' : 'reached';
    default:
      return details.state;
  }
}

/** Derives what the screens, reminders, Live Activity and widget show at `nowMs`. */
export function deriveCurrentTrip(input: DerivationInput, nowMs: number): CurrentTrip | null {
  const start = input.commands.findLast(isStartCommand);
  const details = start ? buildPlannedTrip(start) : input.snapshot;
  if (!details || (!isTripRunning(details) && input.openTrip?.id !== details.id)) return null;

  const commands = input.commands.filter((command) => command.tripId === details.id);
  const end = commands.find(isEndCommand);
  // No command can change a trip that the owner has ended, so none is worth a warning.
  const isClosed = details.state === 'ended' || details.state === 'cancelled';
  const mainCommand = isClosed ? undefined : (end ?? start ?? commands.at(-1));
  const graceMs = details.grace_min * MINUTE_MS;
  const requestedReturnAtMs = getRequestedReturnAtMs(details.return_at, commands);
  const returnAtMs = start ? requestedReturnAtMs : Date.parse(details.return_at);
  const earlierCommands = start ? input.commands.slice(0, input.commands.indexOf(start)) : [];
  const previousTrip = start && deriveCurrentTrip({ ...input, commands: earlierCommands }, nowMs);

  return {
    id: details.id,
    title: getTripTitle(details),
    details,
    phase: getPhase(details, returnAtMs, nowMs),
    isInProgress: isTripRunning(details) && !end,
    isStartConfirmed: !start,
    isOverdueConfirmed: details.state === 'overdue',
    hasNoContacts: details.contacts.length === 0,
    startedAtMs: Date.parse(details.started_at),
    returnAtMs,
    deadlineAtMs: returnAtMs + graceMs,
    requestedReturnAtMs,
    unsent: mainCommand
      ? {
          kind: mainCommand.kind,
          createdAtMs: mainCommand.createdAtMs,
          isDelayed:
            input.hasFailed ||
            commands.some((command) => nowMs >= command.createdAtMs + CONFIRMATION_TIMEOUT_MS),
          earliestAlertAtMs: Date.parse(details.deadline_at),
          latestAlertAtMs: requestedReturnAtMs + graceMs,
        }
      : null,
    previousTripAlertAtMs:
      previousTrip?.previousTripAlertAtMs ?? previousTrip?.unsent?.earliestAlertAtMs ?? null,
    startDeferredUntilMs: input.startDeferredUntilMs,
  };
}

/** The next time at which the clock alone changes the result of `deriveCurrentTrip`. */
export function getNextBoundaryMs(trip: CurrentTrip, nowMs: number): number | null {
  const boundaries = [
    ...(trip.unsent ? [trip.unsent.createdAtMs + CONFIRMATION_TIMEOUT_MS] : []),
    trip.returnAtMs - NEARLY_DUE_MS,
    trip.returnAtMs,
    trip.deadlineAtMs,
  ].filter((boundaryMs) => boundaryMs > nowMs);
  return boundaries.length > 0 ? Math.min(...boundaries) : null;
}
