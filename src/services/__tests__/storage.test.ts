import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import { flushPromises } from '../../../test/createTestServices';
import storageVersion1 from '../../../test/fixtures/storageVersion1.json';
import {
  advanceBy,
  createScenario,
  createTripScenario,
  getTimeMs,
  installScenarioClock,
} from '../../../test/tripScenario';

installScenarioClock();

// Phones in the field hold this data. If these tests fail, add a conversion; never edit the fixture.
describe('version 1 storage', () => {
  async function launchOffline() {
    const app = await createScenario({
      isSignedIn: false,
      data: { sessionTokens: ['current-session', 'ended-session'] },
    });
    for (const [adapterName, entries] of Object.entries(storageVersion1)) {
      for (const [key, value] of Object.entries(entries)) {
        await app.fakes[adapterName].setItem(key, JSON.stringify(value));
      }
    }
    jest.setSystemTime(getTimeMs('11:00'));
    await app.setOnline(false);
    await app.restart();
    return app;
  }

  it('opens offline to the running trip', async () => {
    const app = await launchOffline();

    expect(app.getTrip()).toMatchObject({ title: 'Summit', returnAtMs: getTimeMs('18:30') });
    expect(app.fakes.location.state.mode).toBe('background');
  });

  it('sends everything that it holds', async () => {
    const app = await launchOffline();
    app.api.data.trips = [{ ...app.getRecord().snapshot }];
    app.fakes.camera.setState({ fileCount: 1 });

    await app.setOnline(true);

    expect(app.api.data.trips.map(({ events }) => events.map(({ kind }) => kind))).toEqual([
      ['start', 'extend'],
      ['start', 'cancel'],
      ['start', 'checkin', 'back'],
    ]);
    expect(app.api.findRequests('POST /trips/:id/positions')[0].body.positions).toHaveLength(1);
    expect(app.api.data.trips[0].has_photo).toBe(true);
    expect(app.api.data.sessionTokens).toEqual(['current-session']);
  });
});

describe('full storage', () => {
  const hasStorageError = ({ services }) => services.stores.sync.getState().hasStorageError;

  it('does not block “I’m back”', async () => {
    const app = await createTripScenario();
    app.fakes.storage.setState({ isFull: true });

    expect(await app.services.currentTrip.endTrip()).toEqual({ status: 'confirmed' });
  });

  it('is reported until the queue has been saved', async () => {
    const app = await createTripScenario();
    await app.setOnline(false);
    app.fakes.storage.setState({ isFull: true });
    await app.services.currentTrip.endTrip();
    expect(hasStorageError(app)).toBe(true);

    app.fakes.storage.setState({ isFull: false });
    await advanceBy(MINUTE_MS);
    expect(hasStorageError(app)).toBe(false);

    await app.restart();
    expect(app.getTrip().unsent.kind).toBe('back');
  });

  it('loses no command across a 401 and a new sign-in', async () => {
    const app = await createTripScenario();
    app.fakes.storage.setState({ isFull: true });
    app.api.data.sessionTokens = [];
    await app.services.currentTrip.endTrip();

    await app.services.session.signIn();
    await flushPromises();

    expect(app.api.data.trips[0].state).toBe('ended');
  });
});

describe('unreadable storage', () => {
  // Outside production builds, the query persister logs a failed restore.
  beforeAll(() =>
    ['error', 'warn'].forEach((level) => jest.spyOn(console, level).mockReturnValue()),
  );

  it.each([
    ['trip', '{"version":1,"data":{"label":"Home', 'Invalid JSON of length 34'],
    ['trip', '{"version":99,"data":[]}', 'Stored version must be 1, got 99'],
    ['queries', '{"label":"Home', 'Discarded an unreadable query cache'],
  ])(
    'in %s (%s) is reported without its content, and the trip is fetched',
    async (name, text, expectedMessage) => {
      const app = await createTripScenario();
      await advanceBy(2 * SECOND_MS);
      await app.fakes.storage.setItem(`bydusk/users/user-maya/${name}`, text);

      await app.restart();

      expect(app.fakes.system.state.errors.splice(0).map(({ message }) => message)).toEqual([
        expectedMessage,
      ]);
      expect(app.getTrip().isInProgress).toBe(true);
    },
  );
});

describe('a launch before the first unlock', () => {
  async function launchLocked(app) {
    await app.setForeground(false);
    app.fakes.secureStorage.setState({ isLocked: true });
    await app.restart();
    expect(app.fakes.system.state.errors.splice(0)).toHaveLength(1);
    app.fakes.secureStorage.setState({ isLocked: false });
    return app;
  }

  it('keeps the reminders', async () => {
    const app = await launchLocked(await createTripScenario());

    expect(app.getReminderTimes()).toHaveLength(4);
  });

  it('keeps the countdown on the lock screen', async () => {
    const app = await launchLocked(await createTripScenario());

    expect(app.fakes.widgetBridge.state.isLiveActivityRunning).toBe(true);
  });

  it('restores the trip on foreground', async () => {
    const app = await launchLocked(await createTripScenario());

    await app.setForeground(true);

    expect(app.getTrip().isInProgress).toBe(true);
  });

  it('still sends a queued “I’m back” from the next background task', async () => {
    const app = await createTripScenario();
    await app.setOnline(false);
    await app.services.currentTrip.endTrip();
    await launchLocked(app);
    await app.setOnline(true);

    await app.fakes.backgroundTask.run();

    expect(app.api.data.trips[0].state).toBe('ended');
  });

  it('does not block the reminders of a new session', async () => {
    const app = await launchLocked(await createScenario());
    await app.services.session.signIn();

    await app.startTrip();

    expect(app.getReminderTimes()).toHaveLength(4);
  });
});
