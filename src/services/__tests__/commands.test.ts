import { DAY_MS, SECOND_MS } from '@/constants/time';

import { buildContact, buildTrip } from '../../../test/builders';
import { errorResponse, flushPromises } from '../../../test/createTestServices';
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

describe('starting a trip', () => {
  it('confirms the alert once the server has the trip', async () => {
    const app = await createScenario();

    expect(await app.startTrip()).toEqual({ status: 'confirmed' });
    expect(app.getTrip()).toMatchObject({
      id: app.api.data.trips[0].id,
      isStartConfirmed: true,
      unsent: null,
    });
  });

  it('creates one trip after a double tap', async () => {
    const app = await createScenario();

    await Promise.all([app.startTrip(), app.startTrip()]);

    expect(app.api.findRequests('POST /trips')).toHaveLength(1);
  });

  it('remembers the grace period offline', async () => {
    const app = await createScenario();
    await app.setOnline(false);

    await app.startTrip({ grace_min: 120 });
    await app.restart();

    expect(app.services.stores.session.getState().user.default_grace_min).toBe(120);
  });

  it('returns the server’s message and shows no trip after a rejection', async () => {
    const app = await createScenario({ data: { contacts: [] } });

    expect(await app.startTrip()).toEqual({
      status: 'rejected',
      message: 'Add an accepted contact.',
    });
    expect(app.getTrip()).toBeNull();
  });

  it('refuses a return time under 15 minutes ahead, also offline', async () => {
    const app = await createScenario();
    await app.setOnline(false);

    expect(await app.startTrip({ return_at: getIsoTimeAt('10:14') })).toMatchObject({
      status: 'rejected',
    });
  });

  it('sends UTC in place of a fixed-offset time zone', async () => {
    const app = await createScenario();
    app.fakes.system.setState({ timeZone: 'GMT+02:00' });

    await app.startTrip();

    expect(app.api.data.trips[0].time_zone).toBe('UTC');
  });

  it('reports the start as queued after 3 s without a response', async () => {
    const app = await createScenario();
    app.delayNextResponse('POST /trips');

    const outcome = app.startTrip();
    await advanceBy(3 * SECOND_MS);

    expect(await outcome).toEqual({ status: 'queued' });
  });

  it('warns about an unanswered start only after 3 s', async () => {
    const app = await createScenario();
    app.delayNextResponse('POST /trips');

    void app.startTrip();
    await advanceBy(2 * SECOND_MS);
    expect(app.getTrip().unsent.isDelayed).toBe(false);
    await advanceBy(SECOND_MS);
    expect(app.getTrip().unsent.isDelayed).toBe(true);
  });
});

describe('extending', () => {
  it('moves a 14:00 return to 15:00, with its reminders and its alert', async () => {
    const app = await createTripScenario();
    await advanceTo('13:58');

    await app.services.currentTrip.extendBy(60);
    await flushPromises();

    expect(app.getTrip().returnAtMs).toBe(getTimeMs('15:00'));
    expect(app.getReminderTimes()).toEqual(['14:00', '14:45', '15:00', '15:15']);
    expect(app.api.data.trips[0].deadline_at).toBe(getIsoTimeAt('15:15'));
  });

  it('adds to the current time once the return time has passed', async () => {
    const app = await createTripScenario();
    await advanceTo('14:40');

    await app.services.currentTrip.extendBy(30);

    expect(app.getTrip().returnAtMs).toBe(getTimeMs('15:10'));
  });

  it('keeps showing the acknowledged times while extensions are queued', async () => {
    const app = await createTripScenario();
    await app.setOnline(false);

    await app.services.currentTrip.extendBy(30);
    await app.services.currentTrip.extendBy(30);

    expect(app.getTrip()).toMatchObject({
      returnAtMs: getTimeMs('14:00'),
      requestedReturnAtMs: getTimeMs('15:00'),
      unsent: { earliestAlertAtMs: getTimeMs('14:15'), latestAlertAtMs: getTimeMs('15:15') },
    });
  });

  it.each([
    ['more than 7 days ahead', getTimeMs('10:01') + 7 * DAY_MS],
    ['before the return time', getTimeMs('13:00')],
  ])('refuses a time %s without queuing it', async (_description, returnAtMs) => {
    const app = await createTripScenario();
    await app.setOnline(false);

    expect(await app.services.currentTrip.extendUntil(returnAtMs)).toMatchObject({
      status: 'rejected',
    });
    expect(app.getRecord().commands).toEqual([]);
  });
});

describe('checking in', () => {
  it('sends the latest fix with the command', async () => {
    const app = await createTripScenario();
    await app.emitFixAt(0);
    await advanceBy(10 * SECOND_MS);
    await app.emitFixAt(20);

    await app.services.currentTrip.checkIn();

    expect(app.getTrip().details.last_position.recorded_at).toBe(getIsoTimeAt('10:00:10'));
  });

  it('sends a new fix when the latest one is over a minute old', async () => {
    const app = await createTripScenario();
    await app.emitFixAt(0);
    await advanceTo('10:02');

    await app.services.currentTrip.checkIn();
    await flushPromises();

    expect(app.getServerPositions().at(-1).recorded_at).toBe(getIsoTimeAt('10:02'));
  });

  it('does not wait for a fix that never arrives', async () => {
    const app = await createTripScenario();
    app.fakes.location.getCurrentFix = () => new Promise(() => {});

    expect(await app.services.currentTrip.checkIn()).toEqual({ status: 'confirmed' });
  });
});

describe('ending a trip', () => {
  it('shows the summary until it is dismissed, also across a restart', async () => {
    const app = await createTripScenario();

    await app.services.currentTrip.endTrip();
    await app.restart();
    expect(app.getTrip().phase).toBe('ended');

    await app.services.currentTrip.dismissSummary();
    await app.restart();
    expect(app.getTrip()).toBeNull();
  });

  it('does not let an unconfirmed end be dismissed', async () => {
    const app = await createTripScenario();
    await app.setOnline(false);
    await app.services.currentTrip.endTrip();

    await app.services.currentTrip.dismissSummary();

    expect(app.getTrip()).toMatchObject({ phase: 'running', unsent: { kind: 'back' } });
  });

  it('queues one command after a double tap', async () => {
    const app = await createTripScenario();

    await Promise.all([app.services.currentTrip.endTrip(), app.services.currentTrip.endTrip()]);

    expect(app.api.findRequests('POST /trips/:id/back')).toHaveLength(1);
  });

  it('records the owner’s confirmation after a contact has reached them', async () => {
    const app = await createTripScenario();
    app.api.updateTrip({ state: 'resolved_reached', ended_at: getIsoTimeAt('10:00') });
    await flushPromises();

    await app.services.currentTrip.endTrip();

    expect(app.getTrip()).toMatchObject({ phase: 'ended', details: { state: 'resolved_reached' } });
  });

  it('shows no summary for a trip that ended before this sign-in', async () => {
    const lastTrip = buildTrip({ state: 'ended' });
    const app = await createScenario({ data: { trips: [lastTrip] } });

    expect(app.getTrip()).toBeNull();
    expect(app.getRecord().snapshot).toEqual(lastTrip);
  });

  it('resumes the trip if the server rejects the cancellation', async () => {
    const app = await createTripScenario();
    app.api.override('POST /trips/:id/cancel', () => errorResponse(409, 'Too late to cancel.'));

    await app.services.currentTrip.cancelTrip();
    await flushPromises();

    expect(app.getTrip().isInProgress).toBe(true);
    expect(app.fakes.location.state.mode).toBe('foreground');
  });
});

it('adds a contact to the running trip', async () => {
  const app = await createTripScenario();
  const contact = buildContact({ contact_name: 'Dad' });
  app.api.data.contacts.push(contact);

  await app.services.currentTrip.addContact(contact.id);

  expect(app.getTrip().details.contacts.map((item) => item.contact_name)).toEqual(['Sam', 'Dad']);
});
