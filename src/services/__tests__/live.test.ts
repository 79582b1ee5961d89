import { QueryObserver } from '@tanstack/react-query';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import { buildContact, buildStatus } from '../../../test/builders';
import { flushPromises } from '../../../test/createTestServices';
import {
  advanceBy,
  createScenario,
  createTripScenario,
  getIsoTimeAt,
  getTimeMs,
  installScenarioClock,
} from '../../../test/tripScenario';

installScenarioClock();

/** Keeps a query active, as a mounted screen does. */
function observeQuery({ services }, options) {
  const observer = new QueryObserver(services.queryClient, options);
  observer.subscribe(() => {});
  return observer;
}

describe('a change made elsewhere', () => {
  it.each(['ended', 'resolved_reached'])(
    'to state %s stops tracking, reminders and the countdown',
    async (state) => {
      const app = await createTripScenario();

      app.api.updateTrip({ state, ended_at: getIsoTimeAt('10:00') });
      await flushPromises();

      expect(app.fakes.location.state.mode).toBeNull();
      expect(app.getReminderTimes()).toEqual([]);
      expect(app.fakes.widgetBridge.state.isLiveActivityRunning).toBe(false);
    },
  );

  it('stops background tracking at the next position upload', async () => {
    const app = await createTripScenario();
    await app.services.preferences.updatePreferences({ isBackgroundTrackingEnabled: true });
    await flushPromises();
    await app.setForeground(false);
    app.api.updateTrip({ state: 'ended', ended_at: getIsoTimeAt('10:00') });

    await app.emitFixAt(0);

    expect(app.fakes.location.state.mode).toBeNull();
  });

  it('is found within a minute if its message is lost', async () => {
    const app = await createTripScenario();
    app.api.data.trips[0].contacts = [];

    await advanceBy(MINUTE_MS);

    expect(app.getTrip().hasNoContacts).toBe(true);
  });

  it('reaches the offline contact list although no screen shows it', async () => {
    const app = await createScenario({ data: { contacts: [buildContact({ state: 'invited' })] } });

    app.api.data.contacts[0].state = 'accepted';
    app.api.publish('contacts');
    await flushPromises();

    expect(app.services.queryClient.getQueryData(['contacts'])).toMatchObject([
      { state: 'accepted' },
    ]);
  });

  it('is fetched after the socket reconnects', async () => {
    const app = await createTripScenario();
    app.api.closeSockets('/live', 1006);
    app.api.updateTrip({ state: 'overdue' });

    await advanceBy(2 * SECOND_MS);

    expect(app.getTrip().phase).toBe('overdue');
  });
});

describe('a slow refresh', () => {
  it('does not replace the result of a later command', async () => {
    const app = await createTripScenario();
    const sendResponse = app.delayNextResponse('GET /trips/latest');
    await advanceBy(MINUTE_MS);

    await app.services.currentTrip.extendBy(30);
    await sendResponse();

    expect(app.getTrip().returnAtMs).toBe(getTimeMs('14:30'));
  });

  it('does not replace a newer position', async () => {
    const app = await createTripScenario();
    const sendResponse = app.delayNextResponse('GET /trips/latest');
    await advanceBy(MINUTE_MS);

    void app.emitFixAt(0);
    await flushPromises();
    await sendResponse();

    expect(app.getTrip().details.last_position.recorded_at).toBe(getIsoTimeAt('10:01'));
  });
});

it('uses no socket and no polling in the background', async () => {
  const app = await createTripScenario();
  await app.setForeground(false);
  await advanceBy(MINUTE_MS);
  app.api.requests.length = 0;

  await advanceBy(10 * MINUTE_MS);

  expect(app.api.countSockets('/live')).toBe(0);
  expect(app.api.requests).toEqual([]);
});

describe('a status subscription', () => {
  async function subscribeToStatus() {
    const app = await createScenario({ data: { statuses: { abc: buildStatus() } } });
    const observer = observeQuery(app, app.services.queries.status('abc'));
    const states = [];
    const unsubscribe = app.services.live.subscribeToStatus('abc', (state) => states.push(state));
    await flushPromises();
    return { app, observer, states, unsubscribe };
  }

  it('keeps a message over an older response that arrives later', async () => {
    const { app, observer } = await subscribeToStatus();
    const sendResponse = app.delayNextResponse('GET /status/:id');
    void observer.refetch();
    await flushPromises();

    app.api.publishStatus('abc', buildStatus({ headline: 'Jonas is back' }));
    await sendResponse();

    expect(observer.getCurrentResult().data.headline).toBe('Jonas is back');
  });

  it('reports a silent connection as lost, then reconnects', async () => {
    const { states } = await subscribeToStatus();

    await advanceBy(92 * SECOND_MS);

    expect(states).toEqual(['connected', 'disconnected', 'connected']);
  });

  it('removes the status and stops reconnecting when access ends', async () => {
    const { app, observer, states } = await subscribeToStatus();

    app.api.publishStatus('abc', null);
    await advanceBy(MINUTE_MS);

    expect(observer.getCurrentResult()).toMatchObject({ data: undefined, error: { status: 404 } });
    expect(states).toEqual(['connected', 'revoked']);
  });

  it('closes its socket when unsubscribed', async () => {
    const { app, unsubscribe } = await subscribeToStatus();

    unsubscribe();

    expect(app.api.countSockets('/status/abc/live')).toBe(0);
  });
});
