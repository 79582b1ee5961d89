import { getBatteryLevelAsync } from 'expo-battery';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createLocationTracker } from '../location';

jest.mock('expo-battery');
jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

let tracker;
let fixes;
const runTask = (body) => defineTask.mock.lastCall[1](body);

beforeEach(() => {
  jest.resetAllMocks();
  fixes = [];
  tracker = createLocationTracker();
  tracker.subscribe(async (newFixes) => {
    await new Promise(setImmediate);
    fixes.push(...newFixes);
  });
});

it('finishes the background task after the listener has handled its fixes', async () => {
  const location = { coords: { latitude: 46.5, longitude: -121.4, accuracy: 8 }, timestamp: 1000 };
  await runTask({ data: { locations: [location] }, error: null });
  expect(fixes).toEqual([{ lat: 46.5, lon: -121.4, accuracyMeters: 8, timestampMs: 1000 }]);
});

it('delivers no fix for a task error', async () => {
  await runTask({ data: null, error: { code: 0, message: 'kCLErrorDomain' } });
  expect(fixes).toEqual([]);
});

it('stops foreground updates', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  await tracker.startUpdates('foreground');
  await tracker.stopUpdates();
  expect(remove).toHaveBeenCalled();
});

it('stops background updates that an earlier process started', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  await tracker.stopUpdates();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0]);
});

it.each([
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
])('converts the permission %j to isPrecise %s', async (details, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });
  expect((await tracker.getPermission()).isPrecise).toBe(expected);
});

it('reports an unknown battery level as null', async () => {
  getBatteryLevelAsync.mockResolvedValue(-1);
  expect(await tracker.getBatteryLevel()).toBeNull();
});
