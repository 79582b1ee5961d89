import { MINUTE_MS } from '@/constants/time';
import { QUICK_EXTENSION_MINUTES } from '@/constants/trip';
import type { CommandOutcome, CurrentTrip, TripPlan } from '@/types/trip';
import { getExtendedTimeError, getReturnTimeError } from '@/utils/returnTime';

import type { ServiceContext } from './context';
import type { SessionService } from './session.service';
import type { SyncService } from './sync.service';
import type { TrackingService } from './tracking.service';
import { updateTripRecord } from './tripRecord';

/** The traveller's actions. Those that return a `CommandOutcome` work offline and never reject. */
export interface CurrentTripService {
  getCurrentTrip(): CurrentTrip | null;
  startTrip(plan: TripPlan): Promise<CommandOutcome>;
  /** Adds to the later of now and the return time, queued extensions included. */
  extendBy(minuteCount: number): Promise<CommandOutcome>;
  extendUntil(returnAtMs: number): Promise<CommandOutcome>;
  /** Any app can open a deep link, so this extends only if `secret` is the current trip's. */
  extendFromLink(secret: string): Promise<CommandOutcome>;
  checkIn(): Promise<CommandOutcome>;
  endTrip(): Promise<CommandOutcome>;
  cancelTrip(): Promise<CommandOutcome>;
  /** Sends what is queued, a deferred start included, and refreshes the trip. */
  retryNow(): Promise<void>;
  /** Like `retryNow`, but never sends a deferred start, which would alert the contacts. */
  refreshTrip(): Promise<void>;
  /** Requires a connection; rejects with an `ApiError`. */
  addContact(contactLinkId: string): Promise<void>;
  dismissSummary(): Promise<void>;
  dismissRejection(): Promise<void>;
}

const buildRejection = (message: string): CommandOutcome => ({ status: 'rejected', message });
const NO_TRIP_REJECTION = buildRejection('This trip is no longer running.');

export function createCurrentTripService(
  context: ServiceContext,
  {
    session,
    sync,
    tracking,
  }: { session: SessionService; sync: SyncService; tracking: TrackingService },
): CurrentTripService {
  const { adapters, endpoints, stores } = context;
  const getCurrentTrip = (): CurrentTrip | null => stores.currentTrip.getState().trip;

  function setPendingPhoto(tripId: string, uri: string | null | undefined): Promise<void> {
    const { pendingPhotos } = stores.tripRecord.getState();
    const otherPhotos = pendingPhotos.filter((photo) => photo.tripId !== tripId);
    return updateTripRecord(context, {
      pendingPhotos: uri ? [...otherPhotos, { tripId, uri }] : otherPhotos,
    });
  }

  async function startTrip({ contacts, photoUri, ...fields }: TripPlan): Promise<CommandOutcome> {
    if (getCurrentTrip()?.isInProgress) return buildRejection('You already have a trip running.');
    // Offline, the server's rejection would arrive only after the traveller has left.
    const startedAt = new Date();
    const errorMessage = getReturnTimeError(Date.parse(fields.return_at), startedAt.getTime());
    if (errorMessage) return buildRejection(errorMessage);
    const timeZone = adapters.system.getTimeZone();
    const tripId = adapters.system.createUuid();
    const submission = sync.submitCommand(tripId, {
      kind: 'start',
      body: {
        ...fields,
        id: tripId,
        started_at: startedAt.toISOString(),
        // A phone can report a fixed offset such as GMT+02:00, which the server rejects.
        time_zone: timeZone.includes('/') ? timeZone : 'UTC',
        contact_link_ids: contacts.map((contact) => contact.id),
      },
      contacts: contacts.map(({ id, contact_name, channels }) => ({
        contact_link_id: id,
        contact_name,
        channels,
        alert_status: null,
      })),
    });
    void setPendingPhoto(tripId, photoUri);
    const outcome = await submission;
    // After an immediate rejection the form is still open, and still needs the photo's file.
    if (outcome.status === 'rejected') await setPendingPhoto(tripId, null);
    else await session.updateCachedUser({ default_grace_min: fields.grace_min });
    return outcome;
  }

  async function extendUntil(returnAtMs: number): Promise<CommandOutcome> {
    const trip = getCurrentTrip();
    if (!trip?.isInProgress) return NO_TRIP_REJECTION;
    // An unsent start is sent with this time, so an invalid one would get the whole trip rejected.
    const errorMessage = getExtendedTimeError(returnAtMs, trip.requestedReturnAtMs, Date.now());
    if (errorMessage) return buildRejection(errorMessage);
    const body = { return_at: new Date(returnAtMs).toISOString() };
    return sync.submitCommand(trip.id, { kind: 'extend', body });
  }

  function extendBy(minuteCount: number): Promise<CommandOutcome> {
    const baseMs = Math.max(Date.now(), getCurrentTrip()?.requestedReturnAtMs ?? 0);
    return extendUntil(baseMs + minuteCount * MINUTE_MS);
  }

  async function submitEnd(kind: 'back' | 'cancel'): Promise<CommandOutcome> {
    const trip = getCurrentTrip();
    if (!trip) return NO_TRIP_REJECTION;
    if (trip.phase === 'ended' || trip.phase === 'cancelled') return { status: 'confirmed' };
    if (trip.unsent?.kind === 'back' || trip.unsent?.kind === 'cancel') return { status: 'queued' };
    return sync.submitCommand(trip.id, { kind, body: { ended_at: new Date().toISOString() } });
  }

  return {
    getCurrentTrip,
    startTrip,
    extendBy,
    extendUntil,
    async extendFromLink(secret) {
      const { openTrip } = stores.tripRecord.getState();
      if (openTrip && secret === openTrip.linkSecret) return extendBy(QUICK_EXTENSION_MINUTES);
      return buildRejection('That link isn’t for your current trip, so no time was added.');
    },
    async checkIn() {
      const trip = getCurrentTrip();
      if (!trip?.isInProgress) return NO_TRIP_REJECTION;
      const position = tracking.getRecentPosition();
      // A fix can take 30 s or never arrive, so it follows through the position queue.
      if (!position) void tracking.recordCurrentPosition();
      const body = { checked_in_at: new Date().toISOString(), position };
      return sync.submitCommand(trip.id, { kind: 'checkin', body });
    },
    endTrip: () => submitEnd('back'),
    cancelTrip: () => submitEnd('cancel'),
    refreshTrip: sync.restartFlush,
    retryNow() {
      sync.cancelStartDeferral();
      return sync.restartFlush();
    },
    async addContact(contactLinkId) {
      const trip = getCurrentTrip();
      if (!trip) throw new Error('addContact requires a current trip');
      const { contacts } = await endpoints.trips.addContact(trip.id, contactLinkId);
      // This request is outside the sync order, so the rest of its response may be out of date.
      const { snapshot } = stores.tripRecord.getState();
      void sync.restartFlush();
      if (snapshot?.id === trip.id) {
        await updateTripRecord(context, { snapshot: { ...snapshot, contacts } });
      }
    },
    async dismissSummary() {
      if (getCurrentTrip()?.details.ended_at) await updateTripRecord(context, { openTrip: null });
    },
    dismissRejection: () => updateTripRecord(context, { rejection: null }),
  };
}
