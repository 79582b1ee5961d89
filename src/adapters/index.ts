import type { ComponentType } from 'react';

import type { BackgroundTask } from './backgroundTask';
import type { Camera } from './camera';
import type { DateTimePickerProps } from './dateTimePicker';
import type { AppStateMonitor, NetworkMonitor } from './deviceState';
import type { IdentityProvider } from './identityProvider';
import type { LocationTracker } from './location';
import type { MapViewProps } from './map';
import type { Notifier } from './notifier';
import type { PushTokenSource } from './pushToken';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { System } from './system';
import type { WidgetBridge } from './widgetBridge';

/** Every device capability. An entry creates these and passes them to `createServices`. */
export interface Adapters {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  identityProvider: IdentityProvider;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  location: LocationTracker;
  notifier: Notifier;
  pushToken: PushTokenSource;
  widgetBridge: WidgetBridge;
  camera: Camera;
  backgroundTask: BackgroundTask;
  system: System;
  /** Null without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
