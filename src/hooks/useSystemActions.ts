import { showToast } from '@/stores/toastStore';

import { useServices } from './useServices';

const SETTINGS_ERROR = 'Couldn’t open your phone’s Settings. Open it yourself and find Bydusk.';

interface SystemActions {
  shareText: (text: string) => void;
  openSettings: () => void;
  openExactAlarmSettings: () => void;
}

/** Opens the system's share sheet or settings, and reports a failure in a toast. */
export function useSystemActions(): SystemActions {
  const { notifier, system } = useServices().adapters;

  const reportFailure = (action: Promise<void>, errorMessage: string): void => {
    action.catch((error: unknown) => {
      system.reportError(error);
      showToast(errorMessage, 'danger');
    });
  };

  return {
    shareText: (text) => reportFailure(system.shareText(text), 'Couldn’t share that. Try again.'),
    openSettings: () => reportFailure(system.openSettings(), SETTINGS_ERROR),
    openExactAlarmSettings: () => reportFailure(notifier.openExactAlarmSettings(), SETTINGS_ERROR),
  };
}
