import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExpandableMap } from '@/components/map/ExpandableMap';
import { QueryFallback } from '@/components/query/QueryContent';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import type { TripResponse } from '@/types/api.generated';
import { formatInstant } from '@/utils/format';
import { describeTripOutcome, formatTripDuration, getTripTitle } from '@/utils/tripHistory';

const FULL_DATE_OPTIONS = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
} as const;

export function TripOverviewCard({ trip }: { trip: TripResponse }): ReactElement {
  const trackQuery = useQuery(useServices().queries.track(trip.id));
  const durationLabel = formatTripDuration(trip);

  return (
    <Card>
      <ExpandableMap
        startPoint={trip.start_point}
        track={trackQuery.data?.points}
        lastPosition={trip.last_position}
      />
      <View className="gap-3 p-4">
        <View>
          <Text variant="title" role="heading">
            {getTripTitle(trip)}
          </Text>
          <Text color="secondary">
            {formatInstant(trip.started_at, { ...FULL_DATE_OPTIONS, timeZone: trip.time_zone })}
          </Text>
          {trip.last_position === null && <Text color="secondary">No position reported</Text>}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          {durationLabel !== null && <Text variant="heading">{durationLabel}</Text>}
          <Badge {...describeTripOutcome(trip)} />
        </View>
        {trackQuery.isLoadingError && (
          <QueryFallback query={trackQuery} errorTitle="Couldn’t load the track" />
        )}
      </View>
    </Card>
  );
}
