// Import this before Notifee. Only its native module is replaced, so its validators still run.
import { NativeModules, Platform } from 'react-native';

const METHOD_NAMES = [
  'addListener',
  'removeListeners',
  'cancelAllNotificationsWithIds',
  'createChannel',
  'createTriggerNotification',
  'displayNotification',
  'getInitialNotification',
  'getNotificationSettings',
  'isChannelBlocked',
  'requestPermission',
];

export const nativeNotifee = Object.fromEntries(METHOD_NAMES.map((name) => [name, jest.fn()]));

Platform.OS = 'android';
NativeModules.NotifeeApiModule = { ANDROID_API_LEVEL: 35, ...nativeNotifee };

beforeEach(() => {
  Object.values(nativeNotifee).forEach((method) => method.mockReset().mockResolvedValue(null));
});
