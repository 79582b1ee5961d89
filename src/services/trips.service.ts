import { MINUTE_MS } from '@/constants/time';
import type {
  LatestTripResponse,
  PositionBatchResponse,
  PositionReport,
  StartPointResponse,
  TrackResponse,
  TripPage,
  TripResponse,
} from '@/types/api.generated';
import type { TripCommand } from '@/types/trip';

import type { ApiClient } from './apiClient';

// At 20 kbit/s, a full position batch (60 KB) takes 24 s and a photo (300 KB) 2 minutes.
const POSITION_UPLOAD_TIMEOUT_MS = MINUTE_MS;
const PHOTO_UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

export interface TripsService {
  sendCommand(command: TripCommand, signal: AbortSignal): Promise<TripResponse>;
  uploadPositions(
    tripId: string,
    positions: PositionReport[],
    signal: AbortSignal,
  ): Promise<PositionBatchResponse>;
  uploadPhoto(tripId: string, photo: Blob, signal: AbortSignal): Promise<void>;
  addContact(tripId: string, contactLinkId: string): Promise<TripResponse>;
  getLatestTrip(signal: AbortSignal): Promise<LatestTripResponse>;
  listTrips(cursor: string | null): Promise<TripPage>;
  getTrip(tripId: string): Promise<TripResponse>;
  getTrack(tripId: string): Promise<TrackResponse>;
  deleteTrip(tripId: string): Promise<void>;
  listStartPoints(): Promise<StartPointResponse[]>;
  getPhotoSource(tripId: string): { uri: string; headers: Record<string, string> };
}

const getTripPath = (tripId: string): string => `/trips/${encodeURIComponent(tripId)}`;

export function createTripsService(api: ApiClient): TripsService {
  return {
    sendCommand: ({ kind, tripId, body, idempotencyKey }, signal) =>
      api.request('POST', kind === 'start' ? '/trips' : `${getTripPath(tripId)}/${kind}`, {
        data: body,
        headers: { 'Idempotency-Key': idempotencyKey },
        signal,
      }),
    uploadPositions: (tripId, positions, signal) =>
      api.request('POST', `${getTripPath(tripId)}/positions`, {
        data: { positions },
        timeout: POSITION_UPLOAD_TIMEOUT_MS,
        signal,
      }),
    uploadPhoto(tripId, photo, signal) {
      const data = new FormData();
      data.append('photo', photo);
      return api.request('PUT', `${getTripPath(tripId)}/photo`, {
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: PHOTO_UPLOAD_TIMEOUT_MS,
        signal,
      });
    },
    addContact: (tripId, contactLinkId) =>
      api.request('POST', `${getTripPath(tripId)}/contacts`, {
        data: { contact_link_id: contactLinkId },
      }),
    getLatestTrip: (signal) => api.request('GET', '/trips/latest', { signal }),
    listTrips: (cursor) => api.request('GET', '/trips', { params: { cursor } }),
    getTrip: (tripId) => api.request('GET', getTripPath(tripId)),
    getTrack: (tripId) => api.request('GET', `${getTripPath(tripId)}/track`),
    deleteTrip: (tripId) => api.request('DELETE', getTripPath(tripId)),
    listStartPoints: () => api.request('GET', '/start-points'),
    getPhotoSource: (tripId) => ({
      uri: api.getUrl(`${getTripPath(tripId)}/photo`),
      headers: api.getAuthHeaders(),
    }),
  };
}
