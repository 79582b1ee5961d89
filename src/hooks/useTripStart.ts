import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playSuccessHaptic, playWarningHaptic } from '@/utils/haptics';
import { createTripPlan, type TripDraft } from '@/utils/tripDraft';
import { UNSENT_TITLES } from '@/utils/tripMessages';

import { usePermissions } from './usePermissions';
import { usePreferences } from './usePreferences';
import { useServices } from './useServices';

export type TripStartState =
  { step: 'editing'; errorMessage?: string } | { step: 'primer' | 'starting' | 'started' };

interface TripStart {
  state: TripStartState;
  /** Enters the `primer` step before the first system prompts; otherwise starts the trip. */
  requestStart: () => void;
  confirmPrimer: () => void;
  closePrimer: () => void;
}

export function useTripStart(draft: TripDraft): TripStart {
  const { currentTrip, permissions, preferences } = useServices();
  const { location, notifications } = usePermissions();
  const { hasSeenPermissionPrimer } = usePreferences();
  const [state, setState] = useState<TripStartState>({ step: 'editing' });
  const needsLocationPrompt = location.status === 'undetermined';
  const needsNotificationPrompt = notifications.status === 'undetermined';

  const startTrip = async (): Promise<void> => {
    setState({ step: 'starting' });
    if (needsLocationPrompt) await permissions.requestLocation();
    if (needsNotificationPrompt) await permissions.requestNotifications();

    // The prompts can stay open for minutes, so the return time is computed after them.
    const { plan, errorMessage } = createTripPlan(draft, Date.now());
    if (!plan) return setState({ step: 'editing', errorMessage });

    const outcome = await currentTrip.startTrip(plan);
    if (outcome.status === 'confirmed') playSuccessHaptic();
    else playWarningHaptic();
    if (outcome.status === 'queued')
      AccessibilityInfo.announceForAccessibility(UNSENT_TITLES.start);
    if (outcome.status !== 'rejected') return setState({ step: 'started' });

    void currentTrip.dismissRejection();
    setState({ step: 'editing', errorMessage: outcome.message });
  };

  return {
    state,
    requestStart: () => {
      const needsPrompt = needsLocationPrompt || needsNotificationPrompt;
      if (needsPrompt && !hasSeenPermissionPrimer) setState({ step: 'primer' });
      else void startTrip();
    },
    confirmPrimer: () => {
      void preferences.updatePreferences({ hasSeenPermissionPrimer: true });
      void startTrip();
    },
    closePrimer: () => setState({ step: 'editing' }),
  };
}
