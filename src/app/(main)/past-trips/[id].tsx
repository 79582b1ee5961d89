import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PastTripView } from '@/components/history/PastTripView';
import { QueryScreen } from '@/components/query/QueryScreen';
import { useServices } from '@/hooks/useServices';

export default function PastTripScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(useServices().queries.trip(id));

  return (
    <QueryScreen
      key={id}
      query={query}
      title="Trip details"
      errorTitle="Couldn’t load this trip"
      notFoundMessage="This trip isn’t in your history any more."
    >
      {(trip) => <PastTripView trip={trip} query={query} />}
    </QueryScreen>
  );
}
