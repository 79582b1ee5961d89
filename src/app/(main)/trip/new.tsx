import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NewTripForm } from '@/components/newTrip/NewTripForm';
import { QueryContent } from '@/components/query/QueryContent';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLastTrip } from '@/hooks/useLastTrip';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import type { UserResponse } from '@/types/api.generated';

function RepeatedTripForm({ tripId, user }: { tripId: string; user: UserResponse }): ReactElement {
  // The last trip is available offline. It is kept in state because a start replaces it.
  const [lastTrip] = useState(useLastTrip());
  const isLastTrip = lastTrip?.id === tripId;
  const tripQuery = useQuery({ ...useServices().queries.trip(tripId), enabled: !isLastTrip });
  const sourceTrip = isLastTrip ? lastTrip : tripQuery.data;

  if (sourceTrip) return <NewTripForm sourceTrip={sourceTrip} user={user} />;
  return (
    <ScreenContent hasBottomInset>
      <QueryContent query={tripQuery} errorTitle="That trip didn’t load">
        {() => null}
      </QueryContent>
    </ScreenContent>
  );
}

export default function NewTripScreen(): ReactElement | null {
  const { repeat: repeatedTripId } = useLocalSearchParams<{ repeat?: string }>();
  const { user } = useSession();
  const lastTrip = useLastTrip();
  if (!user) return null;

  return (
    <Screen>
      <ScreenHeader title="New trip" navigationButton="close" />
      {repeatedTripId ? (
        <RepeatedTripForm tripId={repeatedTripId} user={user} />
      ) : (
        <NewTripForm sourceTrip={lastTrip} user={user} />
      )}
    </Screen>
  );
}
