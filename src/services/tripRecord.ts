import { replaceEqualDeep } from '@tanstack/react-query';

import type { Stores } from '@/stores';
import type { Unsubscribe } from '@/types/subscription';
import type { TripRecord } from '@/types/trip';
import { deriveCurrentTrip, getNextBoundaryMs, isTripRunning } from '@/utils/deriveTrip';
import { createTimer } from '@/utils/timer';
import { isStartCommand } from '@/utils/tripCommands';

import { saveUserValue, type ServiceContext } from './context';

export const TRIP_RECORD_KEY = 'trip';

function getOpenTripId({ commands, openTrip, snapshot }: TripRecord): string | undefined {
  const start = commands.findLast(isStartCommand);
  if (start) return start.tripId;
  const isOpen = snapshot && (isTripRunning(snapshot) || snapshot.id === openTrip?.id);
  return isOpen ? snapshot.id : undefined;
}

/**
 * Applies `changes` synchronously and saves the record in one write, so that the snapshot and the
 * queue always agree after a crash.
 */
export async function updateTripRecord(
  context: ServiceContext,
  changes: Partial<TripRecord>,
): Promise<void> {
  const previousRecord = context.stores.tripRecord.getState();
  const changedRecord = { ...previousRecord, ...changes };
  const id = getOpenTripId(changedRecord);
  if (id !== changedRecord.openTrip?.id) {
    changedRecord.openTrip = id ? { id, linkSecret: context.adapters.system.createUuid() } : null;
  }
  const record = replaceEqualDeep(previousRecord, changedRecord);
  if (record === previousRecord) return;
  const write = saveUserValue(context, TRIP_RECORD_KEY, record);
  context.stores.tripRecord.setState(record);
  await write;
}

/** Keeps `stores.currentTrip` derived. Its `trip` keeps its identity until a value changes. */
export function startTripDerivation(stores: Stores): Unsubscribe {
  const boundaryTimer = createTimer();

  function updateCurrentTrip(): void {
    const nowMs = Date.now();
    const input = { ...stores.tripRecord.getState(), ...stores.sync.getState() };
    const previousTrip = stores.currentTrip.getState().trip;
    const trip = replaceEqualDeep(previousTrip, deriveCurrentTrip(input, nowMs));
    const boundaryMs = trip && getNextBoundaryMs(trip, nowMs);
    if (boundaryMs) boundaryTimer.start(updateCurrentTrip, boundaryMs - nowMs);
    else boundaryTimer.stop();
    if (trip !== previousTrip) stores.currentTrip.setState({ trip });
  }

  // Timers are suspended in the background, so a change of `device` also recomputes the phase.
  const subscriptions = [stores.tripRecord, stores.sync, stores.device].map((store) =>
    store.subscribe(updateCurrentTrip),
  );
  return () => [...subscriptions, boundaryTimer.stop].forEach((stop) => stop());
}
