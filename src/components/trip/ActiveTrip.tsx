import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { LocationBanner } from '@/components/permissions/LocationBanner';
import { PermissionBanners } from '@/components/permissions/PermissionBanners';
import { Divider } from '@/components/ui/Card';
import { ScreenFooter } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useServices';
import { useTracking } from '@/hooks/useTracking';
import type { CurrentTrip } from '@/types/trip';

import { AlertPill } from './AlertPill';
import { Countdown } from './Countdown';
import { MapPanel } from './MapPanel';
import { TripActions } from './TripActions';
import { TripBanners } from './TripBanners';
import { TripDialogs } from './TripDialogs';
import { TripDetailRows, TripStatusRows } from './TripRows';

export function ActiveTrip({ trip }: { trip: CurrentTrip }): ReactElement {
  const { currentTrip, queries } = useServices();
  const { track: localTrack, lastRecordedPosition, lastSentPosition } = useTracking();
  const lastPosition = lastRecordedPosition ?? lastSentPosition;
  // Positions that another phone, or an earlier installation, recorded.
  const { data: earlierTrack } = useQuery({
    ...queries.track(trip.id),
    enabled: localTrack.length === 0 && lastSentPosition !== null,
  });
  const track = useMemo(
    () => [...(earlierTrack?.points ?? []), ...localTrack],
    [earlierTrack, localTrack],
  );

  return (
    <View className="flex-1 bg-surface">
      <MapPanel
        map={{ startPoint: trip.details.start_point, track, lastPosition }}
        headerTrailing={<AlertPill trip={trip} />}
        overviewKey={[trip.phase, trip.hasNoContacts, Boolean(trip.unsent?.isDelayed)].join()}
        onRefresh={currentTrip.refreshTrip}
        overview={
          <>
            <TripBanners trip={trip} />
            <Countdown trip={trip} hasTitle />
            <LocationBanner />
            {trip.isInProgress && <PermissionBanners />}
            <View className="gap-1">
              <Divider />
              <TripStatusRows trip={trip} />
            </View>
          </>
        }
      >
        <TripDetailRows trip={trip} />
      </MapPanel>
      <ScreenFooter>
        <TripActions trip={trip} />
      </ScreenFooter>
      <TripDialogs trip={trip} />
    </View>
  );
}
