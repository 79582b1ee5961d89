import { HOUR_MS, SECOND_MS } from '@/constants/time';
import { formatTime } from '@/utils/format';

import { errorResponse, flushPromises, NETWORK_FAILURE } from '../../../test/createTestServices';
import {
  advanceBy,
  advanceTo,
  createScenario,
  createTripScenario,
  getIsoTimeAt,
  getTimeMs,
  installScenarioClock,
  setLocaleTimeZone,
} from '../../../test/tripScenario';

installScenarioClock();

function fireFirstReminder({ fakes }) {
  const { id } = fakes.notifier.state.scheduled[0].notification;
  fakes.notifier.fireScheduled(id);
  return id;
}

const getDisplayedTitles = ({ fakes }) => fakes.notifier.state.displayed.map(({ title }) => title);

async function moveToTimeZone(app, timeZone) {
  await app.setForeground(false);
  setLocaleTimeZone(timeZone);
  app.fakes.system.setState({ timeZone });
  await app.setForeground(true);
}

describe('reminders', () => {
  it('are scheduled at each lead, the return time and the deadline', async () => {
    const app = await createTripScenario();

    expect(app.getReminderTimes()).toEqual(['13:00', '13:45', '14:00', '14:15']);
  });

  it('skip the 60-minute lead on a 45-minute trip', async () => {
    const app = await createTripScenario({ return_at: getIsoTimeAt('10:45') });

    expect(app.getReminderTimes()).toEqual(['10:30', '10:45', '11:00']);
  });

  it('follow a change of the leads', async () => {
    const app = await createTripScenario();

    await app.services.session.updateAccount({ reminder_leads_min: [30] });
    await flushPromises();

    expect(app.getReminderTimes()).toEqual(['13:30', '14:00', '14:15']);
  });

  it('move after a late check-in', async () => {
    const app = await createTripScenario();
    jest.setSystemTime(getTimeMs('14:10'));

    await app.services.currentTrip.checkIn();
    await flushPromises();

    expect(app.getReminderTimes()).toEqual(['14:25', '14:40']);
  });

  it('are rescheduled when the phone moves from Denver to Los Angeles', async () => {
    const app = await createScenario();
    await moveToTimeZone(app, 'America/Denver');
    await app.startTrip({ return_at: '2027-10-09T17:00:00-06:00', grace_min: 0 });
    const schedule = jest.spyOn(app.fakes.notifier, 'schedule');

    await moveToTimeZone(app, 'America/Los_Angeles');

    const [, trigger] = schedule.mock.calls.find(([{ title }]) => title === 'Due back in 15 min');
    expect(formatTime(trigger.timestampMs)).toBe('15:45');
  });

  it.each([
    ['2027-11-06T20:00:00-06:00', '2027-11-07T01:30:00-06:00', '01:30'],
    ['2027-03-13T20:00:00-07:00', '2027-03-14T01:30:00-07:00', '03:30'],
  ])(
    'use elapsed time over the clock change after %s',
    async (startedAt, returnAt, expectedAlertTime) => {
      jest.setSystemTime(Date.parse(startedAt));
      const app = await createScenario();
      await moveToTimeZone(app, 'America/Denver');

      await app.startTrip({ return_at: returnAt, grace_min: 60 });

      const [atReturn, atDeadline] = app.fakes.notifier.state.scheduled.slice(-2);
      expect(atDeadline.trigger.timestampMs).toBe(Date.parse(returnAt) + HOUR_MS);
      expect(atReturn.notification.body).toContain(`alerted at ${expectedAlertTime}`);
      expect(app.api.data.trips[0].time_zone).toBe('America/Denver');
    },
  );

  it('are inexact while Android denies exact alarms, and exact once it allows them', async () => {
    const app = await createScenario();
    const { notifier } = app.fakes;
    const getExactness = () => notifier.state.scheduled.map(({ trigger }) => trigger.isExact);
    notifier.setState({ permission: { status: 'granted', canScheduleExactAlarms: false } });
    await app.services.permissions.refreshPermissions();
    await app.startTrip();
    expect(getExactness()).toEqual([false, false, false, false]);

    await app.setForeground(false);
    await notifier.openExactAlarmSettings();
    await app.setForeground(true);

    expect(getExactness()).toEqual([true, true, true, true]);
  });

  it('include a due one that the system has not delivered yet', async () => {
    const app = await createTripScenario();
    jest.setSystemTime(getTimeMs('13:05'));

    await app.restart();

    expect(app.fakes.notifier.state.scheduled[0].trigger.timestampMs).toBe(getTimeMs('13:00'));
  });

  it('leave the lock screen when the trip ends', async () => {
    const app = await createTripScenario();
    fireFirstReminder(app);

    await app.services.currentTrip.endTrip();
    await flushPromises();

    expect(app.fakes.notifier.state).toMatchObject({ scheduled: [], displayed: [] });
  });

  it('become warnings until the server confirms “I’m back”', async () => {
    const app = await createTripScenario();
    await app.setOnline(false);
    jest.setSystemTime(getTimeMs('13:10'));

    await app.services.currentTrip.endTrip();
    await flushPromises();
    expect(app.getReminderTimes().slice(0, 4)).toEqual(['13:12', '13:40', '14:00', '14:15']);

    await app.setOnline(true);
    expect(app.getReminderTimes()).toEqual([]);
  });
});

describe('“+30 min” on a reminder', () => {
  async function showReminderInBackground() {
    const app = await createTripScenario();
    await app.setForeground(false);
    const id = fireFirstReminder(app);
    return { app, pressExtend: () => app.fakes.notifier.press(id, 'extend') };
  }

  it('extends the trip and moves its reminders when it launches the process', async () => {
    const { app, pressExtend } = await showReminderInBackground();

    void app.restart();
    await pressExtend();

    expect(app.api.data.trips[0].return_at).toBe(getIsoTimeAt('14:30'));
    expect(app.getReminderTimes()).toEqual(['13:30', '14:15', '14:30', '14:45']);
    expect(getDisplayedTitles(app)).toEqual(['Confirmed: back by 14:30']);
  });

  it('is followed by a warning without signal, which the confirmation replaces', async () => {
    const { app, pressExtend } = await showReminderInBackground();
    await app.setOnline(false);

    await pressExtend();
    expect(getDisplayedTitles(app)).toEqual(['Your extra time isn’t confirmed yet']);

    await app.setOnline(true);
    expect(getDisplayedTitles(app)).toEqual(['Confirmed: back by 14:30']);
  });

  it('leaves a warning scheduled in case the process is suspended mid-request', async () => {
    const { app, pressExtend } = await showReminderInBackground();
    app.delayNextResponse('POST /trips/:id/extend', NETWORK_FAILURE);

    void pressExtend();
    await flushPromises();

    expect(app.fakes.notifier.state.scheduled[0]).toMatchObject({
      notification: { title: 'Your extra time isn’t confirmed yet' },
      trigger: { timestampMs: getTimeMs('10:00:20') },
    });
  });

  it('shows no warning if a slow request succeeds', async () => {
    const { app, pressExtend } = await showReminderInBackground();
    const sendResponse = app.delayNextResponse('POST /trips/:id/extend');

    void pressExtend();
    await advanceBy(10 * SECOND_MS);
    expect(getDisplayedTitles(app)).toEqual([]);
    await sendResponse();

    expect(getDisplayedTitles(app)).toEqual(['Confirmed: back by 14:30']);
  });

  it('reports the server’s rejection once', async () => {
    const { app, pressExtend } = await showReminderInBackground();
    app.api.override('POST /trips/:id/extend', () => errorResponse(409, 'This trip has ended.'));

    await pressExtend();

    expect(app.fakes.notifier.state.displayed).toMatchObject([{ body: 'This trip has ended.' }]);
  });

  it('asks for a new sign-in if the session has expired', async () => {
    const { app, pressExtend } = await showReminderInBackground();
    app.api.data.sessionTokens = [];

    await pressExtend();

    expect(getDisplayedTitles(app)).toEqual(['Sign in to Bydusk again']);
  });

  it('does not extend a different trip', async () => {
    const app = await createTripScenario();
    const { notification } = app.fakes.notifier.state.scheduled[0];
    await app.fakes.notifier.display({ ...notification, data: { path: '/', tripId: 'other' } });

    await app.fakes.notifier.press(notification.id, 'extend');
    await advanceTo('10:01');

    expect(app.getTrip().requestedReturnAtMs).toBe(getTimeMs('14:00'));
    expect(getDisplayedTitles(app)).toEqual(['Your extra time wasn’t added']);
  });
});

describe('a notification tap', () => {
  const getPendingPath = ({ services }) => services.stores.navigation.getState().pendingPath;

  it('on “I’m back” opens the confirmation without ending the trip', async () => {
    const app = await createTripScenario();

    await app.fakes.notifier.press(fireFirstReminder(app), 'back');

    expect(getPendingPath(app)).toBe('/trip/active?dialog=confirm-back');
    expect(app.getTrip().isInProgress).toBe(true);
  });

  it('on a push keeps its path through sign-in', async () => {
    const app = await createScenario({ isSignedIn: false });

    await app.fakes.notifier.pressRemotePush('/watched-trips/abc');
    await app.services.session.signIn();

    expect(getPendingPath(app)).toBe('/watched-trips/abc');
  });

  it.each(['https://example.com', '//example.com'])('ignores the path %s', async (path) => {
    const app = await createScenario();

    await app.fakes.notifier.pressRemotePush(path);

    expect(getPendingPath(app)).toBeNull();
  });
});
