import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SlideToConfirm } from '@/components/ui/SlideToConfirm';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useTripCommand } from '@/hooks/useTripCommand';
import type { CurrentTrip } from '@/types/trip';
import { END_CONDITION_TEXT } from '@/utils/tripMessages';

interface ConfirmBackSheetProps {
  trip: CurrentTrip;
  onClose: () => void;
}

export function ConfirmBackSheet({ trip, onClose }: ConfirmBackSheetProps): ReactElement {
  const { currentTrip } = useServices();
  const { runCommand } = useTripCommand('back');
  const mayHaveAlerted = trip.details.was_overdue || trip.phase === 'overdue';

  const confirmBack = (): void => {
    onClose();
    void runCommand(currentTrip.endTrip);
  };

  return (
    <Sheet
      title="Back safe?"
      isTitleCentered
      onClose={onClose}
      footer={
        <>
          <SlideToConfirm accessibilityLabel="Confirm I’m back" onConfirm={confirmBack} />
          <Button label="Not yet" variant="ghost" onPress={onClose} />
        </>
      }
    >
      <Text color="secondary" className="text-center">
        This ends your trip and stops your location. {END_CONDITION_TEXT}
        {mayHaveAlerted && ' Then anyone who was alerted hears that you’re back.'}
      </Text>
    </Sheet>
  );
}
