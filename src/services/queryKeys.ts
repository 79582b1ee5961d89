import type { TrackPoint } from '@/types/api.generated';

export const queryKeys = {
  contacts: ['contacts'],
  startPoints: ['startPoints'],
  watching: ['watching'],
  history: ['history'],
  trip: (tripId: string): string[] => ['trip', tripId],
  /** Invalidating `trip(tripId)` also invalidates this key. */
  track: (tripId: string): string[] => ['trip', tripId, 'track'],
  /** The server also rounds to two decimals, so nearby points share a forecast. */
  weather: ({ lat, lon }: TrackPoint): string[] => ['weather', lat.toFixed(2), lon.toFixed(2)],
  invite: (token: string): string[] => ['invite', token],
  status: (token: string): string[] => ['status', token],
};
