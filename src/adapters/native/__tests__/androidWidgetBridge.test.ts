import { nativeNotifee } from '../../../../test/native/androidNotifee';

import { AppRegistry, NativeModules } from 'react-native';

import { buildWeather } from '../../../../test/builders';
import {
  buildWidgetTrip,
  DEADLINE_AT_MS,
  NOON_MS,
  RETURN_AT_MS,
  UNSENT_BACK,
} from '../../../../test/native/widgetTrip';
import { createAndroidWidgetBridge } from '../androidWidgetBridge';

jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [{ widgetId: 1 }],
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

const { drawWidgetById } = NativeModules.AndroidWidget;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
let bridge;

const updateState = (state) =>
  bridge.update({ trip: null, weather: null, ...state }, { isForeground: true });
const getDrawnWidget = () => JSON.stringify(drawWidgetById.mock.lastCall[0]);

beforeEach(() => {
  jest.useFakeTimers({ now: NOON_MS });
  drawWidgetById.mockClear();
  bridge = createAndroidWidgetBridge();
});

describe('widget', () => {
  it('shows the return time', async () => {
    await updateState({ trip: buildWidgetTrip() });
    expect(getDrawnWidget()).toContain('Back by');
  });

  it('omits the route name', async () => {
    await updateState({ trip: buildWidgetTrip({ title: 'Eagle Ridge' }) });
    expect(getDrawnWidget()).not.toContain('Eagle Ridge');
  });

  it('shows the forecast between trips', async () => {
    await updateState({ weather: { startPointLabel: 'Trailhead', brief: buildWeather() } });
    expect(getDrawnWidget()).toContain('Sunset');
  });

  it('waits for the restored state when its task starts the process', async () => {
    const runTask = registerHeadlessTask.mock.lastCall[1]();
    const task = runTask({ widgetAction: 'WIDGET_UPDATE', widgetId: 2 });
    await updateState({ trip: buildWidgetTrip() });
    await task;
    const [tree] = drawWidgetById.mock.calls.find(([, , widgetId]) => widgetId === 2);
    expect(JSON.stringify(tree)).toContain('Back by');
  });
});

describe('countdown notification', () => {
  it('counts down to the return time', async () => {
    await updateState({ trip: buildWidgetTrip() });
    expect(nativeNotifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      ongoing: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: RETURN_AT_MS,
    });
  });

  it('is replaced at the return time by a countdown to the deadline', async () => {
    await updateState({ trip: buildWidgetTrip() });
    const [{ id }] = nativeNotifee.displayNotification.mock.lastCall;
    expect(nativeNotifee.createTriggerNotification.mock.lastCall).toMatchObject([
      { id, android: { timestamp: DEADLINE_AT_MS } },
      { timestamp: RETURN_AT_MS },
    ]);
  });

  it('schedules no replacement after the deadline', async () => {
    jest.setSystemTime(DEADLINE_AT_MS);
    await updateState({ trip: buildWidgetTrip() });
    expect(nativeNotifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('has no actions while "I’m back" is unsent', async () => {
    await updateState({ trip: buildWidgetTrip(UNSENT_BACK) });
    expect(nativeNotifee.displayNotification.mock.lastCall[0].android.actions).toBeUndefined();
  });

  it('is cancelled with the trip', async () => {
    await updateState({ trip: null });
    expect(nativeNotifee.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['countdown']);
  });
});
