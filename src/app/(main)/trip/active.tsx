import type { ReactElement } from 'react';

import { DismissTo } from '@/components/navigation/DismissTo';
import { ActiveTrip } from '@/components/trip/ActiveTrip';
import { TripSummary } from '@/components/trip/TripSummary';
import { HOME_PATH } from '@/constants/paths';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';

export default function ActiveTripScreen(): ReactElement {
  const trip = useCurrentTrip();
  if (!trip) return <DismissTo href={HOME_PATH} />;

  const endedAt = trip.details.ended_at;
  return endedAt ? <TripSummary trip={trip} endedAt={endedAt} /> : <ActiveTrip trip={trip} />;
}
