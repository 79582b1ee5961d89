import type {
  CheckInRequest,
  ContactResponse,
  CreateTripRequest,
  EndTripRequest,
  ExtendTripRequest,
  TripContactResponse,
  TripResponse,
} from './api.generated';

/** What the traveller chooses on New Trip. */
export interface TripPlan extends Omit<
  CreateTripRequest,
  'id' | 'started_at' | 'ended_at' | 'time_zone' | 'contact_link_ids'
> {
  contacts: Pick<ContactResponse, 'id' | 'contact_name' | 'channels'>[];
  /** From `Camera.takePhoto`. Deleted after the upload. */
  photoUri?: string | null;
}

export type CommandPayload =
  | { kind: 'start'; body: CreateTripRequest; contacts: TripContactResponse[] }
  | { kind: 'extend'; body: ExtendTripRequest }
  | { kind: 'checkin'; body: CheckInRequest }
  | { kind: 'back' | 'cancel'; body: EndTripRequest };

export type TripCommand = CommandPayload & {
  idempotencyKey: string;
  tripId: string;
  createdAtMs: number;
};
export type StartCommand = Extract<TripCommand, { kind: 'start' }>;
export type EndCommand = Extract<TripCommand, { kind: 'back' | 'cancel' }>;
export type CommandKind = TripCommand['kind'];

export type CommandOutcome =
  { status: 'confirmed' } | { status: 'queued' } | { status: 'rejected'; message: string };

export interface CommandRejection {
  kind: CommandKind | 'photo';
  title: string;
  message: string;
}

/** One user's persisted trip state. */
export interface TripRecord {
  /** The running trip, else the most recent one, as the server last reported it. */
  snapshot: TripResponse | null;
  /** Unacknowledged commands, oldest first. */
  commands: TripCommand[];
  /** The trip on screen, from its start until its summary is dismissed. */
  openTrip: { id: string; linkSecret: string } | null;
  pendingPhotos: { tripId: string; uri: string }[];
  rejection: CommandRejection | null;
}

export type TripPhase =
  'running' | 'nearlyDue' | 'grace' | 'overdue' | 'helpCalled' | 'reached' | 'ended' | 'cancelled';

export interface UnsentChange {
  /** Of several queued commands: back or cancel, else start, else the newest. */
  kind: CommandKind;
  createdAtMs: number;
  /** False during the first seconds of the first attempt, when a warning would be premature. */
  isDelayed: boolean;
  /** The earliest and the latest deadline that the server can hold, as a response may be lost. */
  earliestAlertAtMs: number;
  latestAlertAtMs: number;
}

export interface CurrentTrip {
  id: string;
  /** The route name, else the start point's label. */
  title: string;
  /** The server's snapshot, or the plan while the start is unsent. Excludes other commands. */
  details: TripResponse;
  /** From acknowledged state and the clock. A queued back or cancel does not change it. */
  phase: TripPhase;
  /** Running, and no back or cancel is queued. Location and the trip actions are on. */
  isInProgress: boolean;
  isStartConfirmed: boolean;
  /** The server reported the trip overdue. Otherwise phase `overdue` is from the clock alone. */
  isOverdueConfirmed: boolean;
  hasNoContacts: boolean;
  startedAtMs: number;
  /** Acknowledged times. While the start is unsent, the times that it will be sent with. */
  returnAtMs: number;
  deadlineAtMs: number;
  /** `returnAtMs` after every queued extend and check-in. */
  requestedReturnAtMs: number;
  unsent: UnsentChange | null;
  /** Deadline of an earlier trip whose back or cancel is still queued. */
  previousTripAlertAtMs: number | null;
  /** Set while the app asks "Are you back?": the time at which the start is sent regardless. */
  startDeferredUntilMs: number | null;
}
