import { MINUTE_MS } from '@/constants/time';
import type { EventKind, PositionReport, TripResponse } from '@/types/api.generated';

import { buildStartPoint, buildTrip, buildTripContact, buildTripEvent } from '../builders';
import {
  type ApiData,
  type ApiRequest,
  type ApiResponse,
  errorResponse,
  jsonResponse,
  NO_CONTENT,
  NOT_FOUND,
  type Routes,
} from './types';

const PAGE_SIZE = 20;
const isRunning = (trip: TripResponse): boolean => trip.ended_at === null;

function postponeReturn(trip: TripResponse, returnAtMs: number): void {
  if (!isRunning(trip) || returnAtMs <= Date.parse(trip.return_at)) return;
  const deadlineAtMs = returnAtMs + trip.grace_min * MINUTE_MS;
  trip.return_at = new Date(returnAtMs).toISOString();
  trip.deadline_at = new Date(deadlineAtMs).toISOString();
  if (deadlineAtMs > Date.now()) trip.state = 'active';
}

/** An event's `id` is the idempotency key of the command that created it. */
function recordEvent(trip: TripResponse, kind: EventKind, { idempotencyKey }: ApiRequest): void {
  trip.events = [...trip.events, buildTripEvent({ id: idempotencyKey, kind, description: kind })];
}

export function createTripRoutes(data: ApiData): Routes {
  const findContacts = (ids: string[]) =>
    data.contacts
      .filter((contact) => ids.includes(contact.id) && contact.state === 'accepted')
      .map(({ id, contact_name, channels }) =>
        buildTripContact({ contact_link_id: id, contact_name, channels }),
      );

  function storePositions(trip: TripResponse, newPositions: PositionReport[]): void {
    const positions = [...(data.positions[trip.id] ?? []), ...newPositions]
      .filter((position) => Math.abs(position.lat) <= 90)
      .sort((first, second) => Date.parse(first.recorded_at) - Date.parse(second.recorded_at));
    data.positions[trip.id] = positions;
    trip.last_position = positions.at(-1) ?? null;
  }

  function createTripHandler(handle: (trip: TripResponse, request: ApiRequest) => ApiResponse) {
    return (request: ApiRequest) => {
      const trip = data.trips.find((candidate) => candidate.id === request.id);
      return trip ? handle(trip, request) : NOT_FOUND;
    };
  }

  function createCommandHandler(kind: EventKind, apply: (trip: TripResponse, body: any) => void) {
    return createTripHandler((trip, request) => {
      if (!trip.events.some((event) => event.id === request.idempotencyKey)) {
        apply(trip, request.body);
        recordEvent(trip, kind, request);
      }
      return jsonResponse(trip);
    });
  }

  return {
    'POST /trips': (request) => {
      const { contact_link_ids, send_plan, ...fields } = request.body;
      const existingTrip = data.trips.find((trip) => trip.id === fields.id);
      if (existingTrip) return jsonResponse(existingTrip);
      const contacts = findContacts(contact_link_ids);
      if (contacts.length === 0) return errorResponse(422, 'Add an accepted contact.');
      if (data.trips.some(isRunning)) return errorResponse(409, 'You already have a trip running.');

      const trip = buildTrip({ ...fields, contacts, state: fields.ended_at ? 'ended' : 'active' });
      recordEvent(trip, 'start', request);
      data.trips = [trip, ...data.trips];
      data.user = { ...data.user, default_grace_min: trip.grace_min };
      const otherPoints = data.startPoints.filter(({ label }) => label !== trip.start_point.label);
      data.startPoints = [buildStartPoint(trip.start_point), ...otherPoints];
      return jsonResponse(trip);
    },
    'POST /trips/:id/extend': createCommandHandler('extend', (trip, body) =>
      postponeReturn(trip, Date.parse(body.return_at)),
    ),
    'POST /trips/:id/checkin': createCommandHandler('checkin', (trip, body) => {
      postponeReturn(trip, Date.parse(body.checked_in_at) + 15 * MINUTE_MS);
      if (body.position) storePositions(trip, [body.position]);
    }),
    'POST /trips/:id/back': createCommandHandler('back', (trip, { ended_at }) => {
      if (isRunning(trip)) Object.assign(trip, { state: 'ended', ended_at });
      else if (trip.state === 'resolved_reached') trip.owner_confirmed_at = ended_at;
    }),
    'POST /trips/:id/cancel': createCommandHandler('cancel', (trip, { ended_at }) => {
      Object.assign(trip, { state: trip.was_overdue ? 'ended' : 'cancelled', ended_at });
    }),
    'POST /trips/:id/contacts': createTripHandler((trip, { body }) => {
      trip.contacts = [...trip.contacts, ...findContacts([body.contact_link_id])];
      return jsonResponse(trip);
    }),
    'POST /trips/:id/positions': createTripHandler((trip, { body }) => {
      if (body.positions.length > 500) return errorResponse(422, 'Too many positions.');
      storePositions(trip, body.positions);
      return jsonResponse({ last_position: trip.last_position });
    }),
    'PUT /trips/:id/photo': createTripHandler((trip) => {
      trip.has_photo = true;
      return NO_CONTENT;
    }),
    'GET /trips': ({ query }) => {
      const trips = data.trips.filter((trip) => !isRunning(trip));
      const endIndex = Number(query.cursor ?? 0) + PAGE_SIZE;
      return jsonResponse({
        trips: trips.slice(endIndex - PAGE_SIZE, endIndex),
        next_cursor: endIndex < trips.length ? String(endIndex) : null,
      });
    },
    'GET /trips/latest': () =>
      jsonResponse({ trip: data.trips.find(isRunning) ?? data.trips[0] ?? null }),
    'GET /trips/:id': createTripHandler((trip) => jsonResponse(trip)),
    'GET /trips/:id/track': createTripHandler((trip) =>
      jsonResponse({ points: data.positions[trip.id] ?? [] }),
    ),
    'DELETE /trips/:id': createTripHandler((trip) => {
      if (isRunning(trip)) return errorResponse(409, 'End this trip before you delete it.');
      data.trips = data.trips.filter((candidate) => candidate !== trip);
      return NO_CONTENT;
    }),
    'GET /start-points': () => jsonResponse(data.startPoints),
  };
}
