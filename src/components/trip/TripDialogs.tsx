import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ACTIVE_TRIP_PATH } from '@/constants/paths';
import type { CurrentTrip } from '@/types/trip';

import { CancelTripSheet } from './CancelTripSheet';
import { ConfirmBackSheet } from './ConfirmBackSheet';
import { ExtendSheet } from './ExtendSheet';
import { TripContactsSheet } from './TripContactsSheet';

type TripDialog = 'confirm-back' | 'extend' | 'contacts' | 'cancel';

/** Also opens Active Trip, if another screen is on top. */
export function openTripDialog(dialog: TripDialog): void {
  router.navigate({ pathname: ACTIVE_TRIP_PATH, params: { dialog } });
}

function closeTripDialog(): void {
  router.setParams({ dialog: undefined });
}

/** The sheet that the route's `dialog` parameter names, so that a link can open it too. */
export function TripDialogs({ trip }: { trip: CurrentTrip }): ReactElement | null {
  const { dialog } = useLocalSearchParams<{ dialog?: TripDialog }>();
  const isFocused = useIsFocused();
  if (!isFocused || !trip.isInProgress) return null;

  switch (dialog) {
    case 'confirm-back':
      return <ConfirmBackSheet trip={trip} onClose={closeTripDialog} />;
    case 'extend':
      return <ExtendSheet trip={trip} onClose={closeTripDialog} />;
    case 'contacts':
      return <TripContactsSheet trip={trip} onClose={closeTripDialog} />;
    case 'cancel':
      return <CancelTripSheet onClose={closeTripDialog} />;
    default:
      return null;
  }
}
