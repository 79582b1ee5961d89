import type { ReactElement } from 'react';

import { FactList } from '@/components/ui/FactList';
import { TitledCard } from '@/components/ui/TitledCard';
import type { TripResponse } from '@/types/api.generated';
import { formatCoordinates, formatMinutes, formatZonedTime } from '@/utils/format';

export function TripPlanCard({ trip }: { trip: TripResponse }): ReactElement {
  const valuesByLabel = {
    'Start point': `${trip.start_point.label}\n${formatCoordinates(trip.start_point)}`,
    'Due back': formatZonedTime(trip.return_at, trip.time_zone),
    'Grace period': trip.grace_min === 0 ? 'None' : formatMinutes(trip.grace_min),
    Route: trip.route_description,
    'Clothing and gear': trip.gear_description,
    Vehicle: trip.vehicle_description,
  };
  const facts = Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value === null ? [] : [{ label, value }],
  );

  return (
    <TitledCard title="The plan">
      <FactList facts={facts} />
    </TitledCard>
  );
}
