import Constants from 'expo-constants';

import { createServices } from '@/services';

import { createNativeAdapters } from '..';
import { createAppleIdentityProvider } from '../identityProvider';

jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: async () => ({ authorizationStatus: 1 }),
  };
  return jest.requireActual('@notifee/react-native');
});
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  hasStartedLocationUpdatesAsync: async () => false,
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ unregisterTaskAsync: jest.fn() }));
jest.mock('expo-widgets', () => ({
  createWidget: () => ({ updateTimeline: jest.fn() }),
  createLiveActivity: () => ({ getInstances: () => [] }),
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

const API_URL = 'https://api.example.com';

function createAdapters(hasMapsKey = { ios: true, android: true }) {
  Constants.expoConfig.extra = { hasFirebaseConfig: false, hasMapsKey };
  return createNativeAdapters(createAppleIdentityProvider('client-1', API_URL));
}

it('starts the services without an error', async () => {
  const logError = jest.spyOn(console, 'error');
  const transport = { httpAdapter: jest.fn(), openSocket: jest.fn() };
  const services = createServices({ apiUrl: API_URL, adapters: createAdapters(), transport });
  await services.ready;
  await new Promise(setImmediate);
  services.dispose();
  expect(logError).not.toHaveBeenCalled();
});

it('has no map without a key for this platform', () => {
  expect(createAdapters({ ios: false, android: true }).MapView).toBeNull();
});
