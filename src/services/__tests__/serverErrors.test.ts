import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import { errorResponse, NETWORK_FAILURE } from '../../../test/createTestServices';
import {
  advanceBy,
  createScenario,
  createTripScenario,
  getIsoTimeAt,
  installScenarioClock,
} from '../../../test/tripScenario';

installScenarioClock();

const EXTEND_ROUTE = 'POST /trips/:id/extend';
const BACK_ROUTE = 'POST /trips/:id/back';
const SERVER_ERROR = errorResponse(500, 'Server error');

async function createFailedExtendScenario(response = SERVER_ERROR) {
  const app = await createTripScenario();
  const restoreRoute = app.api.override(EXTEND_ROUTE, () => response);
  await app.services.currentTrip.extendBy(30);
  return Object.assign(app, { restoreRoute });
}

describe('an extend that gets a 5xx', () => {
  it.each([
    ['endTrip', 'ended'],
    ['cancelTrip', 'cancelled'],
  ])('does not block %s', async (method, expectedState) => {
    const app = await createFailedExtendScenario();

    expect(await app.services.currentTrip[method]()).toEqual({ status: 'confirmed' });
    expect(app.api.data.trips[0].state).toBe(expectedState);
  });

  it('is retried without waiting for a slow upload', async () => {
    const app = await createFailedExtendScenario();
    app.api.override('POST /trips/:id/positions', () => new Promise(() => {}));
    void app.emitFixAt(500);
    await advanceBy(SECOND_MS);

    app.restoreRoute();
    await advanceBy(10 * SECOND_MS);

    expect(app.api.data.trips[0].return_at).toBe(getIsoTimeAt('14:30'));
  });

  it('stops blocking positions after about a minute', async () => {
    const app = await createFailedExtendScenario();

    await app.emitFixAt(500);
    await advanceBy(MINUTE_MS + 10 * SECOND_MS);

    expect(app.getServerPositions()).toHaveLength(1);
  });

  it('is removed once the end of the trip is confirmed', async () => {
    const app = await createFailedExtendScenario();

    await app.services.currentTrip.endTrip();

    expect(app.getRecord().commands).toEqual([]);
  });

  it('is removed once the next trip’s start is confirmed', async () => {
    const app = await createFailedExtendScenario();
    app.api.updateTrip({ state: 'ended', ended_at: getIsoTimeAt('10:00') });
    await advanceBy(2 * MINUTE_MS);

    expect(await app.startTrip()).toEqual({ status: 'confirmed' });
    expect(app.getRecord().commands).toEqual([]);
  });

  it('stays unconfirmed after a later check-in is confirmed', async () => {
    const app = await createFailedExtendScenario();

    await app.services.currentTrip.checkIn();

    expect(app.getTrip().unsent).toMatchObject({ kind: 'extend' });
  });

  it('is retried until the server accepts it', async () => {
    const app = await createFailedExtendScenario();
    await app.setForeground(false);
    await advanceBy(5 * MINUTE_MS);

    app.restoreRoute();
    await advanceBy(MINUTE_MS);

    expect(app.api.data.trips[0].return_at).toBe(getIsoTimeAt('14:30'));
  });
});

it('sends an extend after a check-in that gets a 5xx', async () => {
  const app = await createTripScenario();
  app.api.override('POST /trips/:id/checkin', () => SERVER_ERROR);
  await app.services.currentTrip.checkIn();

  await app.services.currentTrip.extendBy(30);

  expect(app.api.data.trips[0].return_at).toBe(getIsoTimeAt('14:30'));
});

it('confirms a reminder’s extension that covers a check-in that gets a 5xx', async () => {
  const app = await createTripScenario();
  const { notifier } = app.fakes;
  app.api.override('POST /trips/:id/checkin', () => SERVER_ERROR);
  await app.services.currentTrip.checkIn();
  await app.setForeground(false);
  const reminder = notifier.state.scheduled.find(({ notification }) => notification.hasTripActions);
  notifier.fireScheduled(reminder.notification.id);

  await notifier.press(reminder.notification.id, 'extend');

  expect(notifier.state.displayed.at(-1).body).toContain('will be alerted at 14:45');
});

it('sends nothing after an extend that gets no response', async () => {
  const app = await createFailedExtendScenario(NETWORK_FAILURE);

  await app.services.currentTrip.endTrip();

  expect(app.api.findRequests(BACK_ROUTE)).toEqual([]);
});

it('sends nothing after a start that gets a 5xx', async () => {
  const app = await createScenario();
  app.api.override('POST /trips', () => SERVER_ERROR);
  await app.startTrip();

  await app.services.currentTrip.endTrip();

  expect(app.api.findRequests(BACK_ROUTE)).toEqual([]);
});

it('does not start the next trip after a back that gets a 5xx', async () => {
  const app = await createTripScenario();
  app.api.override(BACK_ROUTE, () => SERVER_ERROR);
  await app.services.currentTrip.endTrip();

  expect(await app.startTrip()).toEqual({ status: 'queued' });
});
