import { createLiveActivity, createWidget } from 'expo-widgets';

import { HOUR_MS } from '@/constants/time';

import { buildWeather } from '../../../../test/builders';
import {
  buildWidgetTrip,
  DEADLINE_AT_MS,
  NOON_MS,
  RETURN_AT_MS,
  UNSENT_BACK,
} from '../../../../test/native/widgetTrip';
import { createIosWidgetBridge } from '../iosWidgetBridge';

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn(), createWidget: jest.fn() }));

let activities;
let startActivity;
let updateTimeline;
let bridge;

const updateTrip = (trip, isForeground = true) =>
  bridge.update({ trip, weather: null }, { isForeground });

beforeEach(() => {
  jest.useFakeTimers({ now: NOON_MS });
  activities = [];
  updateTimeline = jest.fn();
  startActivity = jest.fn((props, _url, staleDate) => {
    const activity = {
      props,
      staleDate,
      startedAtMs: Date.now(),
      update: async (props, staleDate) => Object.assign(activity, { props, staleDate }),
      end: async () => activities.splice(activities.indexOf(activity), 1),
    };
    activities.push(activity);
  });
  createWidget.mockReturnValue({ updateTimeline });
  createLiveActivity.mockReturnValue({ start: startActivity, getInstances: () => [...activities] });
  bridge = createIosWidgetBridge();
});

it('starts an activity that becomes stale at the return time', async () => {
  await updateTrip(buildWidgetTrip());
  expect(activities).toMatchObject([{ staleDate: new Date(RETURN_AT_MS) }]);
});

it('does not start an activity in the background', async () => {
  await updateTrip(buildWidgetTrip(), false);
  expect(activities).toEqual([]);
});

it('updates the activity of an earlier process in the background', async () => {
  await updateTrip(buildWidgetTrip());
  bridge = createIosWidgetBridge();
  await updateTrip(buildWidgetTrip(UNSENT_BACK), false);
  expect(activities).toMatchObject([{ props: { content: { warning: UNSENT_BACK.warning } } }]);
});

it('keeps a recent activity', async () => {
  await updateTrip(buildWidgetTrip());
  await updateTrip(buildWidgetTrip());
  expect(startActivity).toHaveBeenCalledTimes(1);
});

it('replaces an hour-old activity in the foreground', async () => {
  await updateTrip(buildWidgetTrip());
  jest.advanceTimersByTime(HOUR_MS);
  await updateTrip(buildWidgetTrip());
  expect(activities).toMatchObject([{ startedAtMs: NOON_MS + HOUR_MS }]);
});

it('ends the activity with the trip', async () => {
  await updateTrip(buildWidgetTrip());
  await updateTrip(null);
  expect(activities).toEqual([]);
});

it('succeeds when Live Activities are switched off', async () => {
  startActivity.mockImplementation(() => {
    throw Object.assign(new Error('unsupported'), { code: 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED' });
  });
  await expect(updateTrip(buildWidgetTrip())).resolves.toBeUndefined();
});

it('rejects on any other start error', async () => {
  startActivity.mockImplementation(() => {
    throw new Error('too many activities');
  });
  await expect(updateTrip(buildWidgetTrip())).rejects.toThrow('too many activities');
});

it('adds widget entries at the return time and the deadline', async () => {
  await updateTrip(buildWidgetTrip());
  const [entries] = updateTimeline.mock.lastCall;
  expect(entries.map(({ date }) => date.getTime())).toEqual([
    NOON_MS,
    RETURN_AT_MS,
    DEADLINE_AT_MS,
  ]);
});

it.each([
  ['Pacific/Kiritimati', '2027-10-11T10:00Z'],
  ['Asia/Kolkata', '2027-10-11T19:00Z'],
  ['America/Los_Angeles', '2027-10-12T07:00Z'],
])('adds a widget entry that removes a forecast for %s after its date', async (timeZone, time) => {
  const brief = buildWeather({ date: '2027-10-11', time_zone: timeZone });
  const state = { trip: null, weather: { startPointLabel: 'Trailhead', brief } };
  await bridge.update(state, { isForeground: true });
  const [entries] = updateTimeline.mock.lastCall;
  expect(entries.at(-1)).toMatchObject({
    date: new Date(time),
    props: { content: { status: 'No forecast' } },
  });
});

it('passes no null or undefined value to UserDefaults', async () => {
  await updateTrip(buildWidgetTrip());
  const json = JSON.stringify(updateTimeline.mock.lastCall, (_key, value) => value ?? null);
  expect(json).not.toContain('null');
});
