import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/hooks/useServices';
import { useTripCommand } from '@/hooks/useTripCommand';
import { END_CONDITION_TEXT } from '@/utils/tripMessages';

export function CancelTripSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { currentTrip } = useServices();
  const { runCommand } = useTripCommand('cancel');
  return (
    <ConfirmSheet
      isDestructive
      title="Cancel this trip?"
      message={`${END_CONDITION_TEXT} If it arrives in time, no one is told.`}
      confirmLabel="Cancel trip"
      cancelLabel="Keep it running"
      onClose={onClose}
      onConfirm={() => {
        onClose();
        void runCommand(currentTrip.cancelTrip);
      }}
    />
  );
}
