import { useStore } from 'zustand';

import type { CurrentTrip } from '@/types/trip';

import { useServices } from './useServices';

/** Changes with the trip's data and at phase boundaries, never on a countdown tick. */
export function useCurrentTrip(): CurrentTrip | null {
  return useStore(useServices().stores.currentTrip, (state) => state.trip);
}
