import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import type {
  ContactResponse,
  LabelledPoint,
  TrackPoint,
  TripResponse,
} from '@/types/api.generated';
import type { TripPlan } from '@/types/trip';

import { parseCoordinates } from './coordinates';
import { formatCoordinates } from './format';
import { createTextSchema } from './formSchemas';
import { getDistanceMeters } from './geo';
import {
  getRepeatDuration,
  getReturnTimeError,
  getRoundedReturnTime,
  MAX_PRESET_DURATION_MIN,
} from './returnTime';

const FIRST_TRIP_DURATION_MIN = 120;
const SAME_POINT_DISTANCE_METERS = 100;

const tripTextSchema = z.object({
  startLabel: createTextSchema(MAX_NAME_LENGTH),
  routeName: createTextSchema(MAX_NAME_LENGTH),
  routeDescription: createTextSchema(MAX_NOTE_LENGTH),
  gearDescription: createTextSchema(MAX_NOTE_LENGTH),
  vehicleDescription: createTextSchema(MAX_NOTE_LENGTH),
});

type TripText = z.infer<typeof tripTextSchema>;
export type TripTextField = keyof TripText;

export type ReturnTimeChoice = { durationMin: number } | { returnAtMs: number };

export interface TripDraftValues extends TripText {
  coordinatesText: string;
  returnTime: ReturnTimeChoice;
  graceMin: TripPlan['grace_min'];
  contactIds: string[];
  shouldSendPlan: boolean;
  photoUri: string | null;
}

/** The values that the traveller has set. Every other value follows its default. */
export type TripDraftEdits = Partial<TripDraftValues>;

export interface TripDraft extends TripDraftValues {
  startPoint: TrackPoint | null;
  defaultDurationMin: number;
  acceptedContacts: ContactResponse[];
  selectedContacts: ContactResponse[];
  textErrors: Partial<Record<TripTextField, string[]>>;
}

export interface TripDraftSources {
  sourceTrip: TripResponse | null;
  contacts: ContactResponse[];
  recentPoints: LabelledPoint[];
  defaultGraceMin: TripPlan['grace_min'];
}

export function isSamePoint(first: TrackPoint, second: TrackPoint | null): boolean {
  return second !== null && getDistanceMeters(first, second) <= SAME_POINT_DISTANCE_METERS;
}

function getDefaultContactIds(accepted: ContactResponse[], trip: TripResponse | null): string[] {
  const acceptedIds = accepted.map(({ id }) => id);
  const repeatedIds = acceptedIds.filter((id) =>
    trip?.contacts.some(({ contact_link_id }) => contact_link_id === id),
  );
  return repeatedIds.length > 0 ? repeatedIds : acceptedIds;
}

/** Text about a place is inherited only at that place, because it would misdirect a search. */
function resolveText(
  edits: TripDraftEdits,
  startPoint: TrackPoint | null,
  { sourceTrip, recentPoints }: TripDraftSources,
): TripText {
  const sameStartTrip =
    sourceTrip && isSamePoint(sourceTrip.start_point, startPoint) ? sourceTrip : null;
  const knownPoint =
    sameStartTrip?.start_point ?? recentPoints.find((point) => isSamePoint(point, startPoint));
  const inheritedRouteName = sameStartTrip?.route_name ?? '';
  const routeName = edits.routeName ?? inheritedRouteName;
  const sameRouteTrip = routeName === inheritedRouteName ? sameStartTrip : null;

  return {
    startLabel: edits.startLabel ?? knownPoint?.label ?? '',
    routeName,
    routeDescription: edits.routeDescription ?? sameRouteTrip?.route_description ?? '',
    gearDescription: edits.gearDescription ?? '',
    vehicleDescription: edits.vehicleDescription ?? sourceTrip?.vehicle_description ?? '',
  };
}

/** A day trip from another point must not inherit a duration of days, which would delay its alert. */
function getDefaultDuration(
  sourceTrip: TripResponse | null,
  startPoint: TrackPoint | null,
): number {
  if (!sourceTrip) return FIRST_TRIP_DURATION_MIN;
  const durationMin = getRepeatDuration(sourceTrip);
  return isSamePoint(sourceTrip.start_point, startPoint)
    ? durationMin
    : Math.min(durationMin, MAX_PRESET_DURATION_MIN);
}

export function resolveTripDraft(edits: TripDraftEdits, sources: TripDraftSources): TripDraft {
  const { sourceTrip, contacts, recentPoints, defaultGraceMin } = sources;
  const defaultPoint = sourceTrip?.start_point ?? recentPoints[0];
  const coordinatesText =
    edits.coordinatesText ?? (defaultPoint ? formatCoordinates(defaultPoint) : '');
  const startPoint = parseCoordinates(coordinatesText);
  const text = resolveText(edits, startPoint, sources);
  const { error } = tripTextSchema.safeParse(text);
  const defaultDurationMin = getDefaultDuration(sourceTrip, startPoint);
  const acceptedContacts = contacts.filter(({ state }) => state === 'accepted');
  const contactIds = edits.contactIds ?? getDefaultContactIds(acceptedContacts, sourceTrip);

  return {
    ...text,
    textErrors: error ? z.flattenError(error).fieldErrors : {},
    coordinatesText,
    startPoint,
    defaultDurationMin,
    returnTime: edits.returnTime ?? { durationMin: defaultDurationMin },
    graceMin: edits.graceMin ?? defaultGraceMin,
    contactIds,
    acceptedContacts,
    selectedContacts: acceptedContacts.filter(({ id }) => contactIds.includes(id)),
    shouldSendPlan: edits.shouldSendPlan ?? false,
    photoUri: edits.photoUri ?? null,
  };
}

export function getDraftReturnTime({ returnTime }: TripDraft, nowMs: number): number {
  return 'returnAtMs' in returnTime
    ? returnTime.returnAtMs
    : getRoundedReturnTime(nowMs, returnTime.durationMin);
}

/** Whether edits holds text, a point or a photo, which take effort to enter again. */
export function hasUnsavedInput(edits: TripDraftEdits): boolean {
  const fields = [...tripTextSchema.keyof().options, 'coordinatesText', 'photoUri'] as const;
  return fields.some((field) => Boolean(edits[field]));
}

export type TripPlanResult =
  { plan: TripPlan; errorMessage?: undefined } | { plan?: undefined; errorMessage: string };

/** The plan that starts the trip at nowMs, or the first reason that it cannot start. */
export function createTripPlan(draft: TripDraft, nowMs: number): TripPlanResult {
  const { startPoint, acceptedContacts, selectedContacts } = draft;
  const returnAtMs = getDraftReturnTime(draft, nowMs);
  const returnTimeError = getReturnTimeError(returnAtMs, nowMs);
  const { data: text } = tripTextSchema.safeParse(draft);

  if (acceptedContacts.length === 0) return { errorMessage: 'Add an accepted contact' };
  if (selectedContacts.length === 0) return { errorMessage: 'Choose at least one contact' };
  if (!startPoint) return { errorMessage: 'Choose a start point' };
  if (returnTimeError) return { errorMessage: returnTimeError };
  if (!text) return { errorMessage: 'Shorten the text that is too long' };

  return {
    plan: {
      start_point: { ...startPoint, label: text.startLabel || formatCoordinates(startPoint) },
      route_name: text.routeName || null,
      return_at: new Date(returnAtMs).toISOString(),
      grace_min: draft.graceMin,
      contacts: selectedContacts,
      route_description: text.routeDescription || null,
      gear_description: text.gearDescription || null,
      vehicle_description: text.vehicleDescription || null,
      send_plan: draft.shouldSendPlan,
      photoUri: draft.photoUri,
    },
  };
}
