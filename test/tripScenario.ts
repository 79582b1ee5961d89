import * as Localization from 'expo-localization';

import type { TripPlan } from '@/types/trip';

import type { ApiResponse } from './api';
import { buildTripPlan, START_POINT } from './builders';
import {
  createTestServices,
  flushPromises,
  type TestServices,
  type TestServicesOptions,
} from './createTestServices';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

/** Epoch milliseconds of `time` (HH:MM, UTC) on the scenario's day. */
export const getTimeMs = (time: string) => Date.parse(`2027-10-09T${time}Z`);
export const getIsoTimeAt = (time: string) => new Date(getTimeMs(time)).toISOString();

/** Makes the formatters use `timeZone` and the 24-hour clock. */
export function setLocaleTimeZone(timeZone: string) {
  const calendar = { calendar: null, firstWeekday: null, uses24hourClock: true, timeZone };
  jest.spyOn(Localization, 'getCalendars').mockReturnValue([calendar]);
}

/** Starts each test of the calling file at 10:00 UTC, on fake timers. */
export function installScenarioClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: getTimeMs('10:00') });
    setLocaleTimeZone('UTC');
  });
  afterEach(() => jest.useRealTimers());
}

export async function advanceBy(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

export const advanceTo = (time: string) => advanceBy(getTimeMs(time) - Date.now());

function createControls(app: TestServices) {
  const { api, fakes } = app;
  return {
    getTrip: () => app.services.currentTrip.getCurrentTrip(),
    getRecord: () => app.services.stores.tripRecord.getState(),
    getServerPositions: () => Object.values(api.data.positions).flat(),
    /** HH:MM in UTC of each scheduled notification that is still to come. */
    getReminderTimes: () =>
      fakes.notifier.state.scheduled
        .filter(({ trigger }) => trigger.timestampMs > Date.now())
        .map(({ trigger }) => new Date(trigger.timestampMs).toISOString().slice(11, 16)),
    /** Starts a trip that is due at 14:00, with 15 minutes of grace. */
    async startTrip(overrides: Partial<TripPlan> = {}) {
      const plan = buildTripPlan({ return_at: getIsoTimeAt('14:00'), grace_min: 15, ...overrides });
      const outcome = await app.services.currentTrip.startTrip(plan);
      await flushPromises();
      return outcome;
    },
    async setOnline(isOnline: boolean) {
      fakes.network.setOnline(isOnline);
      await flushPromises();
    },
    async setForeground(isForeground: boolean) {
      fakes.appState.setForeground(isForeground);
      await flushPromises();
    },
    /** Emits a fix `distanceMeters` north of the start point. */
    emitFixAt: (distanceMeters: number, accuracyMeters = 8) =>
      fakes.location.emitFix({
        lat: START_POINT.lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE,
        lon: START_POINT.lon,
        accuracyMeters,
      }),
    /** The server handles the next matching request, but responds when the result is called. */
    delayNextResponse(pattern: string, response?: ApiResponse) {
      let sendResponse = () => {};
      const restore = api.override(pattern, (_request, handleRequest) => {
        restore();
        const delayedResponse = response ?? handleRequest();
        return new Promise((resolve) => {
          sendResponse = () => resolve(delayedResponse);
        });
      });
      return async () => {
        sendResponse();
        await flushPromises();
      };
    },
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** A signed-in traveller who has granted both permissions. */
export async function createScenario(options?: TestServicesOptions) {
  const app = await createTestServices(options);
  await app.services.permissions.requestLocation();
  await app.services.permissions.requestNotifications();
  await flushPromises();
  return Object.assign(app, createControls(app));
}

export async function createTripScenario(plan?: Partial<TripPlan>) {
  const scenario = await createScenario();
  await scenario.startTrip(plan);
  return scenario;
}
