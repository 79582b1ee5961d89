import {
  type AndroidAction,
  AndroidStyle,
  AndroidVisibility,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { FIXED_COLORS } from '@/constants/theme';
import type { LocalNotification } from '@/types/notification';
import { BACK_LABEL, EXTEND_LABEL } from '@/widgets/content';

export const IOS_TRIP_CATEGORY: IOSNotificationCategory = {
  id: 'trip',
  actions: [
    { id: 'extend', title: EXTEND_LABEL },
    { id: 'back', title: BACK_LABEL, foreground: true, authenticationRequired: true },
  ],
};

// Only an action with launchActivity opens the app.
const ANDROID_TRIP_ACTIONS: AndroidAction[] = [
  { title: EXTEND_LABEL, pressAction: { id: 'extend' } },
  { title: BACK_LABEL, pressAction: { id: 'back', launchActivity: 'default' } },
];

/** Notifee parses text as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export function buildNotification(
  { id, title, body, data, hasTripActions }: LocalNotification,
  androidOptions: NotificationAndroid,
): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    ios: {
      interruptionLevel: 'timeSensitive',
      sound: 'default',
      ...(hasTripActions && { categoryId: IOS_TRIP_CATEGORY.id }),
    },
    android: {
      // Added by plugins/withNotificationIcon.js.
      smallIcon: 'notification_icon',
      color: FIXED_COLORS.primary,
      visibility: AndroidVisibility.PUBLIC,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      pressAction: { id: 'default' },
      actions: hasTripActions ? ANDROID_TRIP_ACTIONS : [],
      ...androidOptions,
    },
  };
}
