import type { Preferences } from '@/stores/preferenceStore';

import { saveUserValue, type ServiceContext } from './context';

export const PREFERENCES_KEY = 'preferences';

export interface PreferencesService {
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferencesService(context: ServiceContext): PreferencesService {
  const { preferences } = context.stores;
  return {
    updatePreferences(changes) {
      preferences.setState(changes);
      return saveUserValue(context, PREFERENCES_KEY, preferences.getState());
    },
  };
}
