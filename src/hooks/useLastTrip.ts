import { useStore } from 'zustand';

import type { TripResponse } from '@/types/api.generated';

import { useServices } from './useServices';

/** The most recent trip that the server has acknowledged, running or not. Available offline. */
export function useLastTrip(): TripResponse | null {
  return useStore(useServices().stores.tripRecord, (record) => record.snapshot);
}
