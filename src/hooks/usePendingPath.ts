import { useStore } from 'zustand';

import { useServices } from './useServices';

/** The route that a notification tap requested and that has not been opened yet. */
export function usePendingPath(): string | null {
  return useStore(useServices().stores.navigation, (state) => state.pendingPath);
}
