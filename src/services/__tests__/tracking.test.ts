import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { START_POINT } from '../../../test/builders';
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

async function startBackgroundTracking() {
  const app = await createTripScenario();
  await app.services.preferences.updatePreferences({ isBackgroundTrackingEnabled: true });
  await flushPromises();
  return app;
}

async function setLocationPermission(app, changes) {
  app.fakes.location.setState({
    permission: { ...app.fakes.location.state.permission, ...changes },
  });
  await app.setForeground(false);
  await app.setForeground(true);
}

describe('location updates', () => {
  it('are off before a trip', async () => {
    const app = await createScenario();
    await app.services.preferences.updatePreferences({ isBackgroundTrackingEnabled: true });
    await flushPromises();

    expect(app.fakes.location.state.mode).toBeNull();
  });

  it('stop in the background by default', async () => {
    const app = await createTripScenario();
    expect(app.fakes.location.state.mode).toBe('foreground');

    await app.setForeground(false);

    expect(app.fakes.location.state.mode).toBeNull();
  });

  it('continue with the screen off by choice, also after a background relaunch', async () => {
    const app = await startBackgroundTracking();
    await app.setForeground(false);

    await app.restart();
    await app.emitFixAt(0);

    expect(app.getServerPositions()).toHaveLength(1);
  });

  it('continue while the trip is overdue', async () => {
    const app = await createTripScenario();
    app.api.updateTrip({ state: 'overdue' });
    await flushPromises();

    await app.emitFixAt(0);

    expect(app.getServerPositions()).toHaveLength(1);
  });

  it('stop at the tap on “I’m back”, without signal too', async () => {
    const app = await startBackgroundTracking();
    await app.setOnline(false);

    await app.services.currentTrip.endTrip();

    expect(app.fakes.location.state.mode).toBeNull();
  });

  it('stop at sign-out', async () => {
    const app = await startBackgroundTracking();

    await app.services.session.signOut();

    expect(app.fakes.location.state.mode).toBeNull();
  });

  it('stop at launch if a crash left them running outside a trip', async () => {
    const app = await createScenario();
    app.fakes.location.setState({ mode: 'background' });

    await app.restart();

    expect(app.fakes.location.state.mode).toBeNull();
  });

  it('request no fix after the trip has ended', async () => {
    const app = await createTripScenario();
    await app.services.currentTrip.endTrip();
    const getCurrentFix = jest.spyOn(app.fakes.location, 'getCurrentFix');

    await advanceBy(10 * MINUTE_MS);

    expect(getCurrentFix).not.toHaveBeenCalled();
  });

  it.each([
    ['the permission is granted', { status: 'denied' }, { status: 'granted' }],
    ['location services are enabled', { isServiceEnabled: false }, { isServiceEnabled: true }],
  ])('do not block the start, and begin once %s', async (_description, before, after) => {
    const app = await createScenario();
    await setLocationPermission(app, before);
    expect(await app.startTrip()).toEqual({ status: 'confirmed' });

    await setLocationPermission(app, after);

    expect(app.fakes.location.state.mode).toBe('foreground');
  });

  it('are retried, but not in a loop, after the system refuses to start them', async () => {
    const app = await createScenario();
    const startUpdates = jest.spyOn(app.fakes.location, 'startUpdates');
    startUpdates.mockRejectedValue(new Error('Foreground service cannot be started'));
    await app.startTrip();
    expect(app.fakes.system.state.errors.splice(0).length).toBeLessThan(10);

    startUpdates.mockRestore();
    await advanceBy(MINUTE_MS);

    expect(app.fakes.location.state.mode).toBe('foreground');
  });

  it('report the lack of a fix after 30 s, until one arrives', async () => {
    const app = await createScenario();
    app.fakes.location.getCurrentFix = () => new Promise(() => {});
    await app.startTrip();

    await advanceBy(30 * SECOND_MS);
    expect(app.services.stores.tracking.getState().hasNoFix).toBe(true);
    await app.emitFixAt(0);
    expect(app.services.stores.tracking.getState().hasNoFix).toBe(false);
  });
});

describe('sampling', () => {
  async function emitFixes(app, fixes) {
    for (const [distanceMeters, accuracyMeters] of fixes) {
      await app.emitFixAt(distanceMeters, accuracyMeters);
      await advanceBy(SECOND_MS);
    }
  }
  const getRecordedTimes = (app) => app.getServerPositions().map((item) => item.recorded_at);

  it('records a position after 200 m', async () => {
    const app = await createTripScenario();

    await emitFixes(app, [[0], [199], [201], [300]]);

    expect(getRecordedTimes(app)).toEqual(['10:00:00', '10:00:02'].map(getIsoTimeAt));
  });

  it('records every 5 minutes on a stationary phone that gets no updates', async () => {
    const app = await createTripScenario();
    await app.emitFixAt(0);

    await advanceTo('10:14');

    expect(getRecordedTimes(app)).toEqual(['10:00', '10:05', '10:10'].map(getIsoTimeAt));
  });

  it('records a precise fix that follows an approximate one', async () => {
    const app = await createTripScenario();

    await emitFixes(app, [
      [0, 1400],
      [10, 8],
      [12, 5],
    ]);

    expect(app.getServerPositions().map((position) => position.accuracy_m)).toEqual([1400, 8]);
  });

  it('continues after a clock that was ahead is corrected', async () => {
    const app = await createTripScenario();
    jest.setSystemTime(getTimeMs('13:00'));
    await app.emitFixAt(0);
    jest.setSystemTime(getTimeMs('10:01'));

    await app.emitFixAt(300);

    expect(getRecordedTimes(app)).toContain(getIsoTimeAt('10:01'));
  });

  it('includes the battery level', async () => {
    const app = await createTripScenario();
    app.fakes.location.setState({ batteryLevel: 0.07 });

    await app.emitFixAt(0);

    expect(app.getServerPositions()).toMatchObject([{ battery_level: 0.07 }]);
  });

  it.each([
    ['lat=91', { lat: 91 }],
    ['lon=NaN', { lon: NaN }],
    ['a negative accuracy', { accuracyMeters: -1 }],
    ['a time next year', { timestampMs: getTimeMs('10:00') + 365 * DAY_MS }],
    ['a time before the start', { timestampMs: getTimeMs('09:30') }],
  ])('drops only a fix with %s, and “I’m back” succeeds', async (_description, invalidFields) => {
    const app = await createTripScenario();
    await app.setOnline(false);
    await app.fakes.location.emitFix({ ...START_POINT, ...invalidFields });
    await emitFixes(app, [[300], [600]]);
    await app.services.currentTrip.endTrip();

    await app.setOnline(true);

    expect(app.api.findRequests('POST /trips/:id/positions')[0].body.positions).toHaveLength(2);
    expect(app.getTrip().phase).toBe('ended');
  });
});
