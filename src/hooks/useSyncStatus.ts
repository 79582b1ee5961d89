import { useStore } from 'zustand';

import type { CommandRejection } from '@/types/trip';
import { describeClockSkew } from '@/utils/clockSkew';
import type { Message } from '@/utils/tripMessages';

import { useServices } from './useServices';

const STORAGE_WARNING =
  'Your phone’s storage is full. Free some space, or anything unsent is lost if Bydusk closes.';

export interface SyncStatus {
  /** The last attempt to reach the server failed. */
  hasFailed: boolean;
  commandCount: number;
  rejection: CommandRejection | null;
  storageWarning: string | null;
  clockWarning: Message | null;
  /** The current trip's photo, until it has been uploaded. */
  pendingPhotoUri: string | null;
}

export function useSyncStatus(): SyncStatus {
  const { sync, tripRecord } = useServices().stores;
  return {
    hasFailed: useStore(sync, (state) => state.hasFailed),
    commandCount: useStore(tripRecord, (record) => record.commands.length),
    rejection: useStore(tripRecord, (record) => record.rejection),
    storageWarning: useStore(sync, (state) => (state.hasStorageError ? STORAGE_WARNING : null)),
    clockWarning: describeClockSkew(useStore(sync, (state) => state.clockSkewMin)),
    pendingPhotoUri: useStore(
      tripRecord,
      ({ pendingPhotos, openTrip }) =>
        pendingPhotos.find((photo) => photo.tripId === openTrip?.id)?.uri ?? null,
    ),
  };
}
