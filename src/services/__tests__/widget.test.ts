import { buildStartPoint, buildWeather } from '../../../test/builders';
import { flushPromises } from '../../../test/createTestServices';
import {
  advanceTo,
  createScenario,
  createTripScenario,
  getIsoTimeAt,
  getTimeMs,
  installScenarioClock,
} from '../../../test/tripScenario';

installScenarioClock();

const getLinkSecret = ({ fakes }) =>
  fakes.widgetBridge.state.trip.extendUrl.replace('bydusk://trip/extend?secret=', '');

describe('the widget state', () => {
  it('has the forecast at the latest start point between trips', async () => {
    const { api, fakes } = await createScenario({ data: { startPoints: [buildStartPoint()] } });

    expect(fakes.widgetBridge.state).toMatchObject({
      trip: null,
      weather: { startPointLabel: 'Eagle Ridge trailhead', brief: api.data.weather },
    });
  });

  it('shows the alert as set only after the server confirms the start', async () => {
    const app = await createScenario();
    await app.setOnline(false);

    await app.startTrip();
    expect(app.fakes.widgetBridge.state.trip).toMatchObject({
      isAlertSet: false,
      warning: 'Your alert isn’t confirmed yet',
    });

    await app.setOnline(true);
    expect(app.fakes.widgetBridge.state.trip).toMatchObject({ isAlertSet: true, warning: null });
  });

  it('keeps the acknowledged deadline while an extension is queued', async () => {
    const app = await createTripScenario();
    await app.setOnline(false);

    await app.services.currentTrip.extendBy(30);

    expect(app.fakes.widgetBridge.state.trip).toMatchObject({
      deadlineAtMs: getTimeMs('14:15'),
      warning: 'Your extra time isn’t confirmed yet',
    });
  });

  it('warns when the trip has no contact left', async () => {
    const app = await createTripScenario();

    app.api.updateTrip({ contacts: [] });
    await flushPromises();

    expect(app.fakes.widgetBridge.state.trip).toMatchObject({
      isAlertSet: false,
      warning: 'No one will be alerted',
    });
  });
});

describe('the background task between trips', () => {
  async function createBackgroundScenario() {
    const app = await createScenario({ data: { startPoints: [buildStartPoint()] } });
    await app.setForeground(false);
    await advanceTo('12:00');
    return app;
  }

  it('stays enabled while the widget has a forecast', async () => {
    const { fakes } = await createBackgroundScenario();

    expect(fakes.backgroundTask.state.isEnabled).toBe(true);
  });

  it('refreshes the widget’s forecast', async () => {
    const { api, fakes } = await createBackgroundScenario();
    api.data.weather = buildWeather({ tmax: 21 });

    await fakes.backgroundTask.run();

    expect(fakes.widgetBridge.state.weather.brief.tmax).toBe(21);
  });

  it('sends no request while the forecast is fresh', async () => {
    const { api, fakes } = await createBackgroundScenario();
    await fakes.backgroundTask.run();
    await advanceTo('12:15');
    const expectedRequestCount = api.requests.length;

    await fakes.backgroundTask.run();

    expect(api.requests).toHaveLength(expectedRequestCount);
  });

  it('does not use location', async () => {
    const { fakes } = await createBackgroundScenario();
    const startUpdates = jest.spyOn(fakes.location, 'startUpdates');
    const getCurrentFix = jest.spyOn(fakes.location, 'getCurrentFix');

    await fakes.backgroundTask.run();

    expect(startUpdates).not.toHaveBeenCalled();
    expect(getCurrentFix).not.toHaveBeenCalled();
  });
});

describe('the Live Activity', () => {
  it('restarts on foreground after the system has ended it', async () => {
    const app = await createTripScenario();
    await app.setForeground(false);
    app.fakes.widgetBridge.setState({ isLiveActivityRunning: false });

    await app.setForeground(true);

    expect(app.fakes.widgetBridge.state.isLiveActivityRunning).toBe(true);
  });

  it('is updated at the deadline without signal, if the app is running', async () => {
    const app = await createTripScenario({ return_at: getIsoTimeAt('10:15') });
    await app.setOnline(false);
    await advanceTo('10:29');
    const update = jest.spyOn(app.fakes.widgetBridge, 'update');

    await advanceTo('10:30');

    expect(update).toHaveBeenCalledTimes(1);
  });

  it('extends by 30 minutes through its link, also after a restart', async () => {
    const app = await createTripScenario();
    const secret = getLinkSecret(app);
    await app.restart();

    await app.services.currentTrip.extendFromLink(secret);

    expect(app.getTrip().returnAtMs).toBe(getTimeMs('14:30'));
  });

  it('does not extend through an earlier trip’s link', async () => {
    const app = await createTripScenario();
    const secret = getLinkSecret(app);
    await app.services.currentTrip.endTrip();
    await app.startTrip();

    expect(await app.services.currentTrip.extendFromLink(secret)).toMatchObject({
      status: 'rejected',
    });
    expect(app.getTrip().requestedReturnAtMs).toBe(getTimeMs('14:00'));
  });
});
