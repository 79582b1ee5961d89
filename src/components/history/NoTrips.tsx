import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ACTIVE_TRIP_PATH, NEW_TRIP_PATH } from '@/constants/paths';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';

export function NoTrips(): ReactElement {
  const action = useCurrentTrip()?.isInProgress
    ? { label: 'Open your trip', onPress: () => router.navigate(ACTIVE_TRIP_PATH) }
    : { label: 'Start a trip', onPress: () => router.navigate(NEW_TRIP_PATH) };
  return (
    <EmptyState
      icon={Footprints}
      title="No trips yet."
      message="Each trip shows here once you’re back."
      action={action}
    />
  );
}
