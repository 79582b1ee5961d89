import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';

import { OfflineBanner } from '@/components/query/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { PhotoCard } from '@/components/ui/PhotoCard';
import { Screen, ScreenContent, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Timeline } from '@/components/ui/Timeline';
import { TitledCard } from '@/components/ui/TitledCard';
import { NEW_TRIP_PATH } from '@/constants/paths';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';
import { useServices } from '@/hooks/useServices';
import type { TripResponse } from '@/types/api.generated';
import { formatZonedTime } from '@/utils/format';
import { navigateBack } from '@/utils/navigation';

import { DeleteTripSheet } from './DeleteTripSheet';
import { TripOverviewCard } from './TripOverviewCard';
import { TripPlanCard } from './TripPlanCard';

interface PastTripViewProps {
  trip: TripResponse;
  query: UseQueryResult<TripResponse>;
}

export function PastTripView({ trip, query }: PastTripViewProps): ReactElement {
  const { trips } = useServices();
  const isTripInProgress = useCurrentTrip()?.isInProgress;
  const [isDeleting, setIsDeleting] = useState(false);
  const photoSource = useMemo(() => trips.getPhotoSource(trip.id), [trips, trip.id]);

  return (
    <Screen>
      <ScreenHeader
        title="Trip details"
        navigationButton="back"
        trailing={
          <IconButton
            icon={Trash}
            accessibilityLabel="Delete"
            onPress={() => setIsDeleting(true)}
          />
        }
      />
      <ScreenContent onRefresh={query.refetch}>
        <OfflineBanner query={query} />
        <TripOverviewCard trip={trip} />
        <TitledCard title="What happened">
          <Timeline
            events={trip.events}
            formatEventTime={({ at }) => formatZonedTime(at, trip.time_zone)}
          />
        </TitledCard>
        <TripPlanCard trip={trip} />
        {trip.has_photo && <PhotoCard source={photoSource} />}
      </ScreenContent>
      <ScreenFooter>
        <Button
          label="Repeat this trip"
          icon={Repeat}
          disabledHint={isTripInProgress ? 'End your current trip first.' : undefined}
          onPress={() => router.navigate(`${NEW_TRIP_PATH}?repeat=${trip.id}`)}
        />
      </ScreenFooter>
      {isDeleting && (
        <DeleteTripSheet
          trip={trip}
          onClose={() => setIsDeleting(false)}
          onDeleted={navigateBack}
        />
      )}
    </Screen>
  );
}
