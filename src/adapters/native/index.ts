import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Adapters } from '..';
import type { IdentityProvider } from '../identityProvider';
import { createAndroidWidgetBridge } from './androidWidgetBridge';
import { createBackgroundTask } from './backgroundTask';
import { camera } from './camera';
import { AndroidDateTimePicker, IosDateTimePicker } from './DateTimePickers';
import { appStateMonitor, createNetworkMonitor } from './deviceState';
import { GoogleMapView } from './GoogleMapView';
import { createIosWidgetBridge } from './iosWidgetBridge';
import { createLocationTracker } from './location';
import { createNotifier } from './notifier';
import { pushTokenSource } from './pushToken';
import { secureStorage } from './secureStorage';
import { getBuildSettings } from './settings';
import { createSystem } from './system';

/** Call once, at an entry's module scope: this registers the background task handlers. */
export function createNativeAdapters(identityProvider: IdentityProvider): Adapters {
  const isIos = Platform.OS === 'ios';
  const system = createSystem();
  return {
    storage: AsyncStorage,
    secureStorage,
    identityProvider,
    network: createNetworkMonitor(),
    appState: appStateMonitor,
    location: createLocationTracker(),
    notifier: createNotifier(system.reportError),
    pushToken: pushTokenSource,
    widgetBridge: isIos ? createIosWidgetBridge() : createAndroidWidgetBridge(),
    camera,
    backgroundTask: createBackgroundTask(),
    system,
    MapView: Platform.select(getBuildSettings().hasMapsKey) ? GoogleMapView : null,
    DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
