import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { errorResponse, flushPromises, NETWORK_FAILURE } from '../../../test/createTestServices';
import {
  advanceBy,
  createTripScenario,
  getIsoTimeAt,
  getTimeMs,
  installScenarioClock,
} from '../../../test/tripScenario';

installScenarioClock();

const BACK_ROUTE = 'POST /trips/:id/back';

describe('the command queue', () => {
  it('restores the trip and its queue offline, and “I’m back” works', async () => {
    const app = await createTripScenario();
    await app.setOnline(false);
    await app.services.currentTrip.extendBy(30);

    await app.restart();
    await app.services.currentTrip.endTrip();
    await app.setOnline(true);

    expect(app.api.data.trips[0].events.map((event) => event.kind)).toEqual([
      'start',
      'extend',
      'back',
    ]);
  });

  it('sends nothing until the command is in storage', async () => {
    const app = await createTripScenario();
    app.fakes.storage.setItem = () => new Promise(() => {});

    void app.services.currentTrip.endTrip();
    await flushPromises();

    expect(app.api.findRequests(BACK_ROUTE)).toEqual([]);
  });

  it('repeats the idempotency key after a lost response and a restart', async () => {
    const app = await createTripScenario();
    app.delayNextResponse(BACK_ROUTE);
    void app.services.currentTrip.endTrip();
    await flushPromises();

    await app.restart();

    const keys = app.api.findRequests(BACK_ROUTE).map((request) => request.idempotencyKey);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it.each([
    ['no response', NETWORK_FAILURE],
    ['a 408', errorResponse(408, 'Timeout')],
    ['a 429', errorResponse(429, 'Too many requests')],
    ['a 503', errorResponse(503, 'Unavailable')],
    ['a proxy’s 404', { status: 404, body: '<h1>Not Found</h1>' }],
    ['a captive portal’s 200', { status: 200, body: '<h1>Lodge Wi-Fi</h1>' }],
    ['an empty 200', { status: 200 }],
  ])('keeps and retries a command after %s', async (_description, response) => {
    const app = await createTripScenario();
    const restore = app.api.override(BACK_ROUTE, () => response);

    expect(await app.services.currentTrip.endTrip()).toEqual({ status: 'queued' });
    restore();
    await advanceBy(2 * SECOND_MS);

    expect(app.getTrip().phase).toBe('ended');
  });

  it('doubles the retry delay up to one minute', async () => {
    const app = await createTripScenario();
    const attemptSeconds = [];
    app.api.override(BACK_ROUTE, () => {
      attemptSeconds.push((Date.now() - getTimeMs('10:00')) / SECOND_MS);
      return NETWORK_FAILURE;
    });

    await app.services.currentTrip.endTrip();
    await advanceBy(4 * MINUTE_MS);

    expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  it('abandons a hanging request when the network returns', async () => {
    const app = await createTripScenario();
    app.delayNextResponse(BACK_ROUTE, NETWORK_FAILURE);
    void app.services.currentTrip.endTrip();
    await flushPromises();

    await app.setOnline(false);
    await app.setOnline(true);

    expect(app.getTrip().phase).toBe('ended');
  });

  it('sends a month-old command from the background task', async () => {
    const app = await createTripScenario();
    await app.setOnline(false);
    await app.services.currentTrip.endTrip();
    await app.setForeground(false);

    jest.setSystemTime(Date.now() + 30 * DAY_MS);
    app.fakes.network.setState({ isOnline: true });
    await app.fakes.backgroundTask.run();

    expect(app.api.data.trips[0].ended_at).toBe(getIsoTimeAt('10:00'));
  });

  it('disables the background task when nothing is left to do', async () => {
    const app = await createTripScenario();
    await app.services.session.updateAccount({ is_weather_enabled: false });
    expect(app.fakes.backgroundTask.state.isEnabled).toBe(true);

    await app.services.currentTrip.endTrip();
    await flushPromises();

    expect(app.fakes.backgroundTask.state.isEnabled).toBe(false);
  });

  it('shows a rejection, also as a notification, and sends the next command', async () => {
    const app = await createTripScenario();
    app.api.override('POST /trips/:id/extend', () => errorResponse(422, 'Too far ahead.'));
    await app.setOnline(false);
    await app.services.currentTrip.extendBy(30);
    await app.services.currentTrip.endTrip();

    await app.setOnline(true);

    expect(app.getRecord().rejection).toMatchObject({ kind: 'extend', message: 'Too far ahead.' });
    expect(app.fakes.notifier.state.displayed).toMatchObject([{ body: 'Too far ahead.' }]);
    expect(app.getTrip().phase).toBe('ended');
  });
});
