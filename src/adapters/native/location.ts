import { getBatteryLevelAsync } from 'expo-battery';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { FIXED_COLORS } from '@/constants/theme';
import { SECOND_MS } from '@/constants/time';
import type { LocationFix } from '@/types/location';
import { createAsyncEmitter } from '@/utils/asyncEmitter';

import type { LocationTracker } from '../location';

const TASK_NAME = 'bydusk.location';

const FIX_OPTIONS: Location.LocationOptions = {
  // Lower accuracies rely on cell towers and Wi-Fi.
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
};

const FOREGROUND_OPTIONS: Location.LocationOptions = {
  ...FIX_OPTIONS,
  // iOS has no timeInterval. Android pauses JavaScript timers in the background, so a stationary
  // phone needs fixes without a distance filter.
  ...Platform.select({
    ios: { distanceInterval: 10 },
    android: { distanceInterval: 0, timeInterval: 30 * SECOND_MS },
  }),
};

const BACKGROUND_OPTIONS: Location.LocationTaskOptions = {
  ...FOREGROUND_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your position',
    notificationBody: 'This stops when you end your trip.',
    notificationColor: FIXED_COLORS.primary,
  },
};

function convertLocationToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyMeters: coords.accuracy,
    timestampMs: timestamp,
  };
}

export function createLocationTracker(): LocationTracker {
  const emitter = createAsyncEmitter<LocationFix[]>();
  let foregroundSubscription: Location.LocationSubscription | null = null;

  // A task error means "no fix", which the tracking service detects by its own timeout.
  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, ({ data, error }) =>
    emitter.emit(error ? [] : data.locations.map(convertLocationToFix)),
  );

  return {
    async getPermission() {
      const [{ status, ios, android }, isServiceEnabled] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      const isPrecise = ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
      return { status, isPrecise, isServiceEnabled };
    },
    async requestPermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    async startUpdates(mode) {
      if (mode === 'background') {
        return Location.startLocationUpdatesAsync(TASK_NAME, BACKGROUND_OPTIONS);
      }
      foregroundSubscription = await Location.watchPositionAsync(FOREGROUND_OPTIONS, (location) =>
        emitter.emit([convertLocationToFix(location)]),
      );
    },
    async stopUpdates() {
      foregroundSubscription?.remove();
      foregroundSubscription = null;
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
    getCurrentFix: () => Location.getCurrentPositionAsync(FIX_OPTIONS).then(convertLocationToFix),
    async getBatteryLevel() {
      const level = await getBatteryLevelAsync();
      return level < 0 ? null : level;
    },
    subscribe: emitter.subscribe,
  };
}
