import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { Linking, Share } from 'react-native';

import type { System } from '../system';
import { startCrashReporter } from './crashReporter';
import { getBuildSettings } from './settings';

export function createSystem(): System {
  return {
    openSettings: () => Linking.openSettings(),
    async shareText(message) {
      await Share.share({ message });
    },
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    createUuid: randomUUID,
    reportError: getBuildSettings().hasFirebaseConfig ? startCrashReporter() : console.error,
  };
}
