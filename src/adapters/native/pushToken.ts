import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { PushTokenSource } from '../pushToken';

/** Implemented in modules/apns. */
interface ApnsModule {
  getDeviceToken(): Promise<string>;
}

export const pushTokenSource: PushTokenSource = {
  getToken: async () =>
    Platform.OS === 'ios' ? requireNativeModule<ApnsModule>('Apns').getDeviceToken() : null,
};
