import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';
import { useTripCommand } from '@/hooks/useTripCommand';
import type { CurrentTrip } from '@/types/trip';

import { AreYouBackPrompt } from './AreYouBackPrompt';
import { QuickExtendButton } from './QuickExtendButton';
import { RetryButton } from './RetryButton';
import { openTripDialog } from './TripDialogs';

interface TripActionsProps {
  trip: CurrentTrip;
  hasCheckIn?: boolean;
}

export function TripActions({ trip, hasCheckIn = true }: TripActionsProps): ReactElement {
  const { currentTrip } = useServices();
  const checkIn = useTripCommand('checkin');

  if (!trip.isInProgress) return <RetryButton trip={trip} />;
  if (trip.startDeferredUntilMs !== null) {
    return <AreYouBackPrompt sendAtMs={trip.startDeferredUntilMs} />;
  }
  return (
    <>
      <View className="flex-row gap-2">
        {hasCheckIn && (
          <Button
            label="Check in"
            variant="tinted"
            size="narrow"
            className="flex-1"
            isLoading={checkIn.isPending}
            onPress={() => void checkIn.runCommand(currentTrip.checkIn)}
          />
        )}
        <QuickExtendButton size="narrow" />
        <Button
          label="Extend"
          variant="tinted"
          size="narrow"
          className="flex-1"
          onPress={() => openTripDialog('extend')}
        />
      </View>
      <Button label="I’m back" icon={House} onPress={() => openTripDialog('confirm-back')} />
    </>
  );
}
