import { SECOND_MS } from '@/constants/time';

import { errorResponse, flushPromises, NETWORK_FAILURE } from '../../../test/createTestServices';
import {
  createScenario,
  createTripScenario,
  getIsoTimeAt,
  getTimeMs,
  installScenarioClock,
} from '../../../test/tripScenario';

installScenarioClock();

const POSITIONS_ROUTE = 'POST /trips/:id/positions';
const PHOTO_ROUTE = 'PUT /trips/:id/photo';

describe('positions', () => {
  async function queuePositions(positionCount) {
    const app = await createTripScenario();
    await app.setOnline(false);
    for (let index = 0; index < positionCount; index += 1) {
      void app.emitFixAt(index * 250);
      jest.setSystemTime(Date.now() + SECOND_MS);
    }
    await flushPromises();
    return app;
  }

  it('are uploaded with their original times after a restart and a reconnect', async () => {
    const app = await queuePositions(2);
    app.fakes.location.setState({ currentFix: null });
    jest.setSystemTime(getTimeMs('13:00'));
    await app.restart();
    expect(app.services.stores.tracking.getState().unsentCount).toBe(2);

    await app.setOnline(true);

    expect(app.getServerPositions().map((position) => position.recorded_at)).toEqual(
      ['10:00:00', '10:00:01'].map(getIsoTimeAt),
    );
    expect(app.services.stores.tracking.getState().unsentCount).toBe(0);
  });

  it('are uploaded newest first, in batches of at most 500', async () => {
    const app = await queuePositions(550);

    await app.setOnline(true);

    const batches = app.api.findRequests(POSITIONS_ROUTE).map(({ body }) => body.positions);
    const times = batches.flat().map((position) => position.recorded_at);
    expect(batches.map((batch) => batch.length)).toEqual([500, 50]);
    expect(times).toEqual([...times].sort().reverse());
  });

  it('wait for a queued “I’m back”', async () => {
    const app = await queuePositions(3);
    await app.services.currentTrip.endTrip();
    app.api.requests.length = 0;

    await app.setOnline(true);

    expect(app.api.requests.slice(0, 2).map(({ route }) => route)).toEqual([
      'POST /trips/:id/back',
      POSITIONS_ROUTE,
    ]);
  });

  it('are each uploaded once when one is recorded during an upload', async () => {
    const app = await queuePositions(2);
    const sendResponse = app.delayNextResponse(POSITIONS_ROUTE);
    await app.setOnline(true);

    void app.emitFixAt(1000);
    await flushPromises();
    await sendResponse();

    expect(app.api.findRequests(POSITIONS_ROUTE).map(({ body }) => body.positions.length)).toEqual([
      2, 1,
    ]);
  });

  it('stay on the map after their upload and a restart, downsampled', async () => {
    const app = await queuePositions(301);
    await app.setOnline(true);

    await app.restart();

    const { track } = app.services.stores.tracking.getState();
    expect(track).toEqual(app.getServerPositions().filter((_position, index) => index % 2 === 0));
  });

  it('make a track of bounded length that ends at the newest one', async () => {
    const app = await queuePositions(420);
    const { track } = app.services.stores.tracking.getState();

    await app.setOnline(true);

    expect(track.length).toBeLessThanOrEqual(400);
    expect(track.at(-1)).toEqual(app.getServerPositions().at(-1));
  });

  it('leave the phone when the summary is dismissed', async () => {
    const app = await queuePositions(2);
    await app.setOnline(true);
    await app.services.currentTrip.endTrip();

    await app.services.currentTrip.dismissSummary();

    expect(await app.fakes.storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('positions'),
    );
  });

  it('are discarded if their trip no longer exists', async () => {
    const app = await queuePositions(2);
    app.api.data.trips = [];

    await app.setOnline(true);
    await app.restart();

    expect(app.api.findRequests(POSITIONS_ROUTE)).toHaveLength(1);
    expect(await app.fakes.storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('positions'),
    );
  });

  it('do not block the trip’s refresh while their upload fails', async () => {
    const app = await queuePositions(2);
    app.api.override(POSITIONS_ROUTE, () => errorResponse(500, 'Server error'));
    app.api.updateTrip({ state: 'overdue' });

    await app.setOnline(true);

    expect(app.getTrip().isOverdueConfirmed).toBe(true);
  });
});

describe('the departure photo', () => {
  async function startTripWithPhoto(app) {
    const { uri } = await app.fakes.camera.takePhoto();
    return app.startTrip({ photoUri: uri });
  }

  it('delays neither the start nor “I’m back”', async () => {
    const app = await createScenario();
    app.delayNextResponse(PHOTO_ROUTE, NETWORK_FAILURE);

    expect(await startTripWithPhoto(app)).toEqual({ status: 'confirmed' });
    expect(await app.services.currentTrip.endTrip()).toEqual({ status: 'confirmed' });
  });

  it('is uploaded after a restart, then deleted from the phone', async () => {
    const app = await createScenario();
    await app.setOnline(false);
    await startTripWithPhoto(app);

    await app.restart();
    await app.setOnline(true);

    expect(app.getTrip().details.has_photo).toBe(true);
    expect(app.fakes.camera.state.fileCount).toBe(0);
  });

  it('is reported if the server rejects it', async () => {
    const app = await createScenario();
    app.api.override(PHOTO_ROUTE, () => errorResponse(422, 'That file isn’t a photo.'));

    await startTripWithPhoto(app);

    expect(app.getRecord()).toMatchObject({
      pendingPhotos: [],
      rejection: { kind: 'photo', message: 'That file isn’t a photo.' },
    });
  });

  it('is reported if its file is gone', async () => {
    const app = await createScenario();

    await app.startTrip({ photoUri: 'file:///missing.jpg' });

    expect(app.getRecord()).toMatchObject({ pendingPhotos: [], rejection: { kind: 'photo' } });
  });

  it('is kept for another attempt when the start is rejected at once', async () => {
    const app = await createScenario({ data: { contacts: [] } });

    await startTripWithPhoto(app);

    expect(app.fakes.camera.state.fileCount).toBe(1);
  });
});
