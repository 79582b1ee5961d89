import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toastStore';
import type { TripSummary } from '@/types/api.generated';
import { formatDate } from '@/utils/format';
import { getTripTitle } from '@/utils/tripHistory';

interface DeleteTripSheetProps {
  trip: TripSummary;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteTripSheet({ trip, onClose, onDeleted }: DeleteTripSheetProps): ReactElement {
  const { history } = useServices();
  const deletion = useApiMutation(() => history.deleteTrip(trip.id), {
    onSuccess: () => {
      onClose();
      onDeleted?.();
      showToast('Trip deleted');
    },
  });

  return (
    <ConfirmSheet
      title="Delete this trip?"
      message={`${getTripTitle(trip)} on ${formatDate(trip.started_at, trip.time_zone)} is deleted for good, with its positions, timeline and photo. Your contacts’ links to it stop working.`}
      confirmLabel="Delete trip"
      isDestructive
      isLoading={deletion.isPending}
      errorMessage={deletion.errorMessage}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
