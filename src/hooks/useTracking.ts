import { useStore } from 'zustand';

import type { TrackingState } from '@/stores/tripStore';
import type { PositionReport } from '@/types/api.generated';
import type { LocationIssue } from '@/types/location';
import { getLocationIssue } from '@/utils/locationIssue';

import { useCurrentTrip } from './useCurrentTrip';
import { usePermissions } from './usePermissions';
import { useServices } from './useServices';

export interface Tracking extends Omit<TrackingState, 'hasNoFix'> {
  /** The newest position that the server has acknowledged. */
  lastSentPosition: PositionReport | null;
  issue: LocationIssue | null;
}

export function useTracking(): Tracking {
  const { hasNoFix, ...tracking } = useStore(useServices().stores.tracking);
  const trip = useCurrentTrip();
  const { location } = usePermissions();
  return {
    ...tracking,
    lastSentPosition: trip?.details.last_position ?? null,
    issue: trip?.isInProgress ? getLocationIssue(location, hasNoFix) : null,
  };
}
