import type { TripRecord } from '@/types/trip';
import { REJECTION_TITLES } from '@/utils/tripMessages';

import { getErrorMessage, isRejection } from './apiError';
import type { ServiceContext } from './context';
import { updateTripRecord } from './tripRecord';

type PendingPhoto = TripRecord['pendingPhotos'][number];

/** Resolves to the reason why the photo can never be uploaded, or to null on success. */
async function uploadPhoto(
  { adapters, endpoints }: ServiceContext,
  { tripId, uri }: PendingPhoto,
  signal: AbortSignal,
): Promise<string | null> {
  const part = await adapters.camera.createUploadPart(uri);
  if (!part) return 'The photo is no longer on this phone.';
  try {
    await endpoints.trips.uploadPhoto(tripId, part, signal);
    return null;
  } catch (error) {
    if (!isRejection(error)) throw error;
    return getErrorMessage(error);
  }
}

/** Uploads and then deletes each pending photo. Rejects at a retryable failure. */
export async function uploadPhotos(context: ServiceContext, signal: AbortSignal): Promise<void> {
  const { adapters, stores } = context;
  for (const photo of stores.tripRecord.getState().pendingPhotos) {
    const failureMessage = await uploadPhoto(context, photo, signal);
    const { pendingPhotos, snapshot } = stores.tripRecord.getState();
    const changes: Partial<TripRecord> = {
      pendingPhotos: pendingPhotos.filter(({ tripId }) => tripId !== photo.tripId),
    };
    if (snapshot?.id === photo.tripId) {
      if (failureMessage === null) changes.snapshot = { ...snapshot, has_photo: true };
      else
        changes.rejection = {
          kind: 'photo',
          title: REJECTION_TITLES.photo,
          message: failureMessage,
        };
    }
    await updateTripRecord(context, changes);
    await adapters.camera.deletePhoto(photo.uri);
  }
}
