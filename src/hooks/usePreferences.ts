import { useStore } from 'zustand';

import type { Preferences } from '@/stores/preferenceStore';

import { useServices } from './useServices';

export function usePreferences(): Preferences {
  return useStore(useServices().stores.preferences);
}
