import { useState } from 'react';

import { showToast } from '@/stores/toastStore';

import { useServices } from './useServices';

/** Sends the queued commands now, and reports a failed attempt in a toast. */
export function useSyncRetry(): { isRetrying: boolean; retrySync: () => void } {
  const { currentTrip } = useServices();
  const [isRetrying, setIsRetrying] = useState(false);

  const retrySync = async (): Promise<void> => {
    // A second call would abort the request in flight.
    if (isRetrying) return;
    setIsRetrying(true);
    await currentTrip.retryNow();
    setIsRetrying(false);
    if (currentTrip.getCurrentTrip()?.unsent) {
      showToast('Still not confirmed. We’ll keep trying.', 'primary');
    }
  };

  return { isRetrying, retrySync: () => void retrySync() };
}
