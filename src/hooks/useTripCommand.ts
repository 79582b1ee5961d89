import { useCallback, useState } from 'react';

import { showToast } from '@/stores/toastStore';
import type { CommandKind, CommandOutcome } from '@/types/trip';
import { playSuccessHaptic, playWarningHaptic } from '@/utils/haptics';
import { describeConfirmedChange } from '@/utils/tripDisplay';

import { useServices } from './useServices';

interface TripCommandRunner {
  isPending: boolean;
  runCommand: (sendCommand: () => Promise<CommandOutcome>) => Promise<void>;
}

/** Runs a command and reports its outcome in a toast. A confirmed end has the summary instead. */
export function useTripCommand(kind: CommandKind): TripCommandRunner {
  const { currentTrip } = useServices();
  const [isPending, setIsPending] = useState(false);

  const runCommand = useCallback(
    async (sendCommand: () => Promise<CommandOutcome>) => {
      const previousDeadlineAtMs = currentTrip.getCurrentTrip()?.deadlineAtMs;
      setIsPending(true);
      const outcome = await sendCommand();
      setIsPending(false);

      const trip = currentTrip.getCurrentTrip();
      if (outcome.status === 'rejected') {
        playWarningHaptic();
        showToast(outcome.message, 'danger');
      } else if (outcome.status === 'queued') {
        playWarningHaptic();
        // After a back or a cancel, the toast could remain over the summary of the confirmed end.
        if (trip?.isInProgress) showToast('Not confirmed yet. We’ll keep trying.', 'primary');
      } else if (trip?.isInProgress) {
        playSuccessHaptic();
        showToast(describeConfirmedChange(kind, trip, previousDeadlineAtMs));
      }
    },
    [currentTrip, kind],
  );

  return { isPending, runCommand };
}
