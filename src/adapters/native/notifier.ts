import notifee, {
  AlarmType,
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  type EventDetail,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { LocalNotification } from '@/types/notification';
import type { PermissionStatus } from '@/types/permissions';
import { createAsyncEmitter } from '@/utils/asyncEmitter';

import type { NotificationEvent, Notifier } from '../notifier';
import type { ErrorReporter } from './crashReporter';
import { buildNotification, IOS_TRIP_CATEGORY } from './notificationOptions';

const HAS_PROMPTED_KEY = 'device.hasPromptedForNotifications';
const REMINDER_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Trip reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

async function prepareReminder(notification: LocalNotification): Promise<Notification> {
  // Each call is idempotent, and does nothing on the other platform.
  await notifee.createChannel(REMINDER_CHANNEL);
  await notifee.setNotificationCategories([IOS_TRIP_CATEGORY]);
  // Do Not Disturb allows the alarm category by default.
  return buildNotification(notification, {
    channelId: REMINDER_CHANNEL.id,
    category: AndroidCategory.ALARM,
  });
}

async function getPermissionStatus(status: AuthorizationStatus): Promise<PermissionStatus> {
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (status !== AuthorizationStatus.DENIED) {
    return (await notifee.isChannelBlocked(REMINDER_CHANNEL.id)) ? 'denied' : 'granted';
  }
  // Android also reports DENIED before the first prompt.
  const hasPrompted = Platform.OS === 'ios' || (await AsyncStorage.getItem(HAS_PROMPTED_KEY));
  return hasPrompted ? 'denied' : 'undetermined';
}

function convertPressToEvent({ notification, pressAction }: EventDetail): NotificationEvent {
  const actionId = pressAction?.id;
  return {
    action: actionId === 'extend' || actionId === 'back' ? actionId : 'open',
    data: notification?.data ?? {},
  };
}

export function createNotifier(reportError: ErrorReporter): Notifier {
  const emitter = createAsyncEmitter<NotificationEvent>();

  // On iOS, Notifee also reports a tap on a remote push as PRESS, with its custom keys as data.
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await emitter.emit(convertPressToEvent(detail));
    }
  }

  async function emitLaunchEvent(): Promise<void> {
    const press = await notifee.getInitialNotification();
    // The background handler receives every `extend`; a second event would add time twice.
    if (press && press.pressAction.id !== 'extend') await emitter.emit(convertPressToEvent(press));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS queues the launch event for the handlers above.
  if (Platform.OS === 'android') emitLaunchEvent().catch(reportError);

  return {
    async getPermission() {
      const { authorizationStatus, android } = await notifee.getNotificationSettings();
      return {
        status: await getPermissionStatus(authorizationStatus),
        canScheduleExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
      };
    },
    async requestPermission() {
      await notifee.requestPermission();
      await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
    },
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    async schedule(notification, { timestampMs, isExact }) {
      await notifee.createTriggerNotification(await prepareReminder(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: timestampMs,
        alarmManager: {
          type: isExact
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      });
    },
    async display(notification) {
      await notifee.displayNotification(await prepareReminder(notification));
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    getDisplayedIds: async () =>
      (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []),
    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribe: emitter.subscribe,
  };
}
