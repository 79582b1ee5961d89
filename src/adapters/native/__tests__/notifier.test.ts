import { nativeNotifee } from '../../../../test/native/androidNotifee';

import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildNotification, IOS_TRIP_CATEGORY } from '../notificationOptions';
import { createNotifier } from '../notifier';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const REMINDER = {
  id: 'reminder-1',
  title: 'Are you back?',
  body: 'Sam will be alerted at 2:30 PM.',
  data: { path: '/trip/active', tripId: 'trip-1' },
  hasTripActions: true,
};
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

async function launchNotifier() {
  const notifier = createNotifier((error) => {
    throw error;
  });
  const events = [];
  notifier.subscribe(async (event) => void events.push(event));
  await new Promise(setImmediate);
  return { notifier, events, sendBackgroundEvent: onBackgroundEvent.mock.lastCall[0] };
}

function setSettings(authorizationStatus, alarm = AndroidNotificationSetting.ENABLED) {
  const settings = { authorizationStatus, android: { alarm } };
  nativeNotifee.getNotificationSettings.mockResolvedValue(settings);
  nativeNotifee.requestPermission.mockResolvedValue(settings);
}

const buildPress = (id) => ({ notification: REMINDER, pressAction: { id } });

beforeEach(() => AsyncStorage.clear());

describe('scheduling', () => {
  it.each([
    [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('uses an alarm that fires in Doze (isExact %s)', async (isExact, type) => {
    const { notifier } = await launchNotifier();
    const timestampMs = Date.now() + 3_600_000;
    await notifier.schedule(REMINDER, { timestampMs, isExact });
    expect(nativeNotifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: timestampMs,
      alarmManager: { type },
    });
  });

  it('opens the app for "I’m back" but not for "+30 min"', async () => {
    const { notifier } = await launchNotifier();
    await notifier.display(REMINDER);
    const { actions } = nativeNotifee.displayNotification.mock.lastCall[0].android;
    expect(actions.map(({ pressAction }) => pressAction)).toEqual([
      { id: 'extend' },
      { id: 'back', launchActivity: 'default' },
    ]);
  });

  it('escapes markup in a contact’s name', async () => {
    const { notifier } = await launchNotifier();
    await notifier.display({ ...REMINDER, body: '<b>Sam & Dad' });
    expect(nativeNotifee.displayNotification.mock.lastCall[0].body).toBe('&lt;b>Sam &amp; Dad');
  });

  it('is time-sensitive and has the trip actions on iOS', () => {
    expect(buildNotification(REMINDER, {}).ios).toMatchObject({
      interruptionLevel: 'timeSensitive',
      categoryId: IOS_TRIP_CATEGORY.id,
    });
  });
});

describe('permission', () => {
  it('is undetermined on Android before the first prompt', async () => {
    setSettings(AuthorizationStatus.DENIED);
    const { notifier } = await launchNotifier();
    expect((await notifier.getPermission()).status).toBe('undetermined');
  });

  it('is denied after a refused prompt', async () => {
    setSettings(AuthorizationStatus.DENIED);
    const { notifier } = await launchNotifier();
    await notifier.requestPermission();
    expect((await notifier.getPermission()).status).toBe('denied');
  });

  it('is denied while the reminder channel is blocked', async () => {
    setSettings(AuthorizationStatus.AUTHORIZED);
    nativeNotifee.isChannelBlocked.mockResolvedValue(true);
    const { notifier } = await launchNotifier();
    expect((await notifier.getPermission()).status).toBe('denied');
  });

  it('reports a missing exact-alarm permission separately', async () => {
    setSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting.DISABLED);
    const { notifier } = await launchNotifier();
    expect(await notifier.getPermission()).toEqual({
      status: 'granted',
      canScheduleExactAlarms: false,
    });
  });
});

describe('events', () => {
  it.each([
    [EventType.PRESS, 'default', 'open'],
    [EventType.ACTION_PRESS, 'extend', 'extend'],
    [EventType.ACTION_PRESS, 'back', 'back'],
  ])('converts event type %d with action %s to %s', async (type, actionId, action) => {
    const { events, sendBackgroundEvent } = await launchNotifier();
    await sendBackgroundEvent({ type, detail: buildPress(actionId) });
    expect(events).toEqual([{ action, data: REMINDER.data }]);
  });

  it('ignores a delivery', async () => {
    const { events, sendBackgroundEvent } = await launchNotifier();
    await sendBackgroundEvent({ type: EventType.DELIVERED, detail: { notification: REMINDER } });
    expect(events).toEqual([]);
  });

  it('emits the press that launched the app', async () => {
    nativeNotifee.getInitialNotification.mockResolvedValue(buildPress('back'));
    const { events } = await launchNotifier();
    expect(events).toEqual([{ action: 'back', data: REMINDER.data }]);
  });

  it('emits a "+30 min" that launched the process once', async () => {
    nativeNotifee.getInitialNotification.mockResolvedValue(buildPress('extend'));
    const { events, sendBackgroundEvent } = await launchNotifier();
    await sendBackgroundEvent({ type: EventType.ACTION_PRESS, detail: buildPress('extend') });
    expect(events).toHaveLength(1);
  });
});
