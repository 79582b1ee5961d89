import { SECOND_MS } from '@/constants/time';

import { flushPromises } from '../../../test/createTestServices';
import {
  advanceBy,
  advanceTo,
  createScenario,
  createTripScenario,
  getIsoTimeAt,
  getTimeMs,
  installScenarioClock,
} from '../../../test/tripScenario';

installScenarioClock();

async function startTripOffline() {
  const app = await createScenario();
  await app.setOnline(false);
  await app.startTrip();
  return app;
}

describe('a start queued offline', () => {
  it('is sent with the newest return time', async () => {
    const app = await startTripOffline();
    await app.services.currentTrip.extendBy(120);

    await app.setOnline(true);

    expect(app.api.findRequests('POST /trips')[0].body.return_at).toBe(getIsoTimeAt('16:00'));
  });

  it('is sent as ended if “I’m back” is queued', async () => {
    const app = await startTripOffline();
    await advanceTo('10:20');
    await app.services.currentTrip.endTrip();

    await app.setOnline(true);

    expect(app.api.findRequests('POST /trips')[0].body.ended_at).toBe(getIsoTimeAt('10:20'));
  });

  it('still ends a trip that the server had, although its response was lost', async () => {
    const app = await createScenario();
    const sendResponse = app.delayNextResponse('POST /trips');
    void app.startTrip();
    await flushPromises();
    await app.setOnline(false);
    await sendResponse();
    await app.services.currentTrip.endTrip();

    await app.setOnline(true);

    expect(app.api.data.trips).toMatchObject([{ state: 'ended' }]);
  });

  it('keeps the reason for its rejection when later commands fail too', async () => {
    const app = await startTripOffline();
    await app.services.currentTrip.extendBy(30);
    app.api.data.contacts = [];

    await app.setOnline(true);

    expect(app.getRecord()).toMatchObject({
      commands: [],
      rejection: { kind: 'start', message: 'Add an accepted contact.' },
    });
  });

  it('can follow a trip whose end is unconfirmed', async () => {
    const app = await createTripScenario();
    await app.setOnline(false);
    await app.services.currentTrip.endTrip();

    await app.startTrip({ return_at: getIsoTimeAt('18:00') });
    expect(app.getTrip().previousTripAlertAtMs).toBe(getTimeMs('14:15'));
    await app.setOnline(true);

    expect(app.api.data.trips.map((trip) => trip.state)).toEqual(['active', 'ended']);
  });
});

describe('opening the app with an unsent start past its deadline', () => {
  async function reopenAfterDeadline({ isForeground = true } = {}) {
    const app = await startTripOffline();
    app.terminate();
    jest.setSystemTime(getTimeMs('16:00'));
    app.fakes.network.setOnline(true);
    app.fakes.appState.setForeground(isForeground);
    await app.restart();
    return app;
  }

  it('opens the question and sends the start after 60 s without an answer', async () => {
    const app = await reopenAfterDeadline();
    expect(app.getTrip().startDeferredUntilMs).toBe(getTimeMs('16:01'));
    expect(app.services.stores.navigation.getState().pendingPath).toBe('/trip/active');

    await advanceBy(59 * SECOND_MS);
    expect(app.api.data.trips).toEqual([]);
    await advanceBy(SECOND_MS);
    expect(app.api.data.trips).toMatchObject([{ ended_at: null }]);
  });

  it('alerts no one if the answer is “I’m back”', async () => {
    const app = await reopenAfterDeadline();

    await app.services.currentTrip.endTrip();

    expect(app.api.findRequests('POST /trips')).toMatchObject([
      { body: { ended_at: getIsoTimeAt('16:00') } },
    ]);
  });

  it('sends the start at once on request', async () => {
    const app = await reopenAfterDeadline();

    await app.services.currentTrip.retryNow();

    expect(app.api.data.trips).toHaveLength(1);
  });

  it('sends the start at once if the app leaves the foreground', async () => {
    const app = await reopenAfterDeadline();

    await app.setForeground(false);

    expect(app.api.data.trips).toHaveLength(1);
  });

  async function reconnectInBackground() {
    const app = await startTripOffline();
    await app.setForeground(false);
    jest.setSystemTime(getTimeMs('16:00'));
    await app.setOnline(true);
    return app;
  }

  it('asks although the network event precedes the foreground event', async () => {
    const app = await reconnectInBackground();

    await app.setForeground(true);
    await advanceBy(30 * SECOND_MS);

    expect(app.api.data.trips).toEqual([]);
  });

  it('sends the start if no foreground event follows the network event', async () => {
    const app = await reconnectInBackground();

    await advanceBy(3 * SECOND_MS);

    expect(app.api.data.trips).toHaveLength(1);
  });

  it('does not ask in the background task', async () => {
    const app = await reopenAfterDeadline({ isForeground: false });

    await app.fakes.backgroundTask.run();

    expect(app.api.data.trips).toHaveLength(1);
  });

  it('asks although the launch precedes the foreground event', async () => {
    const app = await reopenAfterDeadline({ isForeground: false });

    await app.setForeground(true);
    await advanceBy(30 * SECOND_MS);

    expect(app.api.data.trips).toEqual([]);
  });

  it('alerts no one if “+30 min” on a reminder launched the process', async () => {
    const app = await reopenAfterDeadline({ isForeground: false });
    const { id } = app.fakes.notifier.state.scheduled.at(-1).notification;
    app.fakes.notifier.fireScheduled(id);

    await app.fakes.notifier.press(id, 'extend');

    expect(app.api.findRequests('POST /trips')).toMatchObject([
      { body: { return_at: getIsoTimeAt('16:30') } },
    ]);
  });
});
