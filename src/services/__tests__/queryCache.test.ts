import { DAY_MS, SECOND_MS } from '@/constants/time';

import { buildStartPoint, buildStatus, buildTrip, START_POINT } from '../../../test/builders';
import { flushPromises } from '../../../test/createTestServices';
import {
  advanceBy,
  createScenario,
  createTripScenario,
  installScenarioClock,
} from '../../../test/tripScenario';
import { queryKeys } from '../queryKeys';

installScenarioClock();

const getCachedData = ({ services }, queryKey) => services.queryClient.getQueryData(queryKey);
const getHistoryIds = (app) =>
  getCachedData(app, queryKeys.history).pages.flatMap((page) => page.trips.map(({ id }) => id));
const buildEndedTrips = (length) => Array.from({ length }, () => buildTrip({ state: 'ended' }));

async function restartOffline(app) {
  // The persister writes at most once a second.
  await advanceBy(2 * SECOND_MS);
  await app.setOnline(false);
  await app.restart();
}

describe('after an offline launch', () => {
  it('contacts, start points, history and weather are there, without a screen having asked', async () => {
    const app = await createScenario({
      data: { startPoints: [buildStartPoint()], trips: buildEndedTrips(1) },
    });

    await restartOffline(app);

    const { contacts, startPoints, trips, weather } = app.api.data;
    expect(getCachedData(app, queryKeys.contacts)).toEqual(contacts);
    expect(getCachedData(app, queryKeys.startPoints)).toEqual(startPoints);
    expect(getCachedData(app, queryKeys.weather(START_POINT))).toEqual(weather);
    expect(getHistoryIds(app)).toEqual([trips[0].id]);
  });

  it('a forecast whose refresh failed is still there, with its date', async () => {
    const app = await createScenario({ data: { startPoints: [buildStartPoint()] } });
    await advanceBy(2 * DAY_MS);
    app.api.data.weather = null;
    await app.restart();
    expect(app.api.findRequests('GET /weather')).toHaveLength(2);

    await restartOffline(app);

    expect(getCachedData(app, queryKeys.weather(START_POINT)).date).toBe('2027-10-10');
  });

  it('only the first page of history is restored', async () => {
    const app = await createScenario({ data: { trips: buildEndedTrips(50) } });
    const { queries, queryClient } = app.services;
    await queryClient.fetchInfiniteQuery({ ...queries.history(), pages: 3, staleTime: 0 });
    expect(getHistoryIds(app)).toHaveLength(50);

    await restartOffline(app);

    expect(getHistoryIds(app)).toHaveLength(20);
  });

  it('another traveller’s status is not there', async () => {
    const app = await createScenario({ data: { statuses: { abc: buildStatus() } } });
    await app.services.queryClient.fetchQuery(app.services.queries.status('abc'));

    await restartOffline(app);

    expect(getCachedData(app, queryKeys.status('abc'))).toBeUndefined();
  });
});

it('requests no forecast while weather is switched off', async () => {
  const app = await createScenario();
  await app.services.session.updateAccount({ is_weather_enabled: false });

  await app.startTrip();

  expect(app.api.findRequests('GET /weather')).toEqual([]);
});

it('adds a trip to the cached history when it ends', async () => {
  const app = await createTripScenario();

  await app.services.currentTrip.endTrip();
  await flushPromises();

  expect(getHistoryIds(app)).toEqual([app.getTrip().id]);
});

describe('deleting a trip', () => {
  it('removes it from history, and the previous one becomes the last trip', async () => {
    const trips = buildEndedTrips(3);
    const app = await createScenario({ data: { trips } });

    await app.services.history.deleteTrip(trips[0].id);
    await flushPromises();

    expect(getHistoryIds(app)).toEqual([trips[1].id, trips[2].id]);
    expect(app.getRecord().snapshot.id).toBe(trips[1].id);
  });

  it('succeeds if the server has already deleted it', async () => {
    const trips = buildEndedTrips(1);
    const app = await createScenario({ data: { trips } });
    app.api.data.trips = [];

    await app.services.history.deleteTrip(trips[0].id);

    expect(getHistoryIds(app)).toEqual([]);
  });
});
