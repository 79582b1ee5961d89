import type { InfiniteData } from '@tanstack/react-query';

import type { TripPage } from '@/types/api.generated';

import { isRejection } from './apiError';
import type { ServiceContext } from './context';
import { queryKeys } from './queryKeys';
import type { SyncService } from './sync.service';
import { updateTripRecord } from './tripRecord';

export interface HistoryService {
  /** Deletes the trip on the server, then every copy on this phone. */
  deleteTrip(tripId: string): Promise<void>;
}

function omitTrip(history: InfiniteData<TripPage>, tripId: string): InfiniteData<TripPage> {
  const pages = history.pages.map((page) => ({
    ...page,
    trips: page.trips.filter((trip) => trip.id !== tripId),
  }));
  return { ...history, pages };
}

export function createHistoryService(context: ServiceContext, sync: SyncService): HistoryService {
  const { endpoints, queryClient, stores } = context;
  return {
    async deleteTrip(tripId) {
      try {
        await endpoints.trips.deleteTrip(tripId);
      } catch (error) {
        // A 404 follows an earlier deletion whose response was lost.
        if (!isRejection(error) || error.status !== 404) throw error;
      }
      queryClient.setQueryData<InfiniteData<TripPage>>(
        queryKeys.history,
        (history) => history && omitTrip(history, tripId),
      );
      queryClient.removeQueries({ queryKey: queryKeys.trip(tripId) });
      void queryClient.invalidateQueries({ queryKey: queryKeys.history });
      void queryClient.invalidateQueries({ queryKey: queryKeys.startPoints });
      if (stores.tripRecord.getState().snapshot?.id === tripId) {
        void sync.restartFlush();
        await updateTripRecord(context, { snapshot: null });
      }
    },
  };
}
