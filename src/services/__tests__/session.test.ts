import { SECOND_MS } from '@/constants/time';

import { buildUser } from '../../../test/builders';
import { errorResponse, flushPromises } from '../../../test/createTestServices';
import {
  advanceBy,
  createScenario,
  createTripScenario,
  installScenarioClock,
} from '../../../test/tripScenario';
import { queryKeys } from '../queryKeys';

installScenarioClock();

const getSession = ({ services }) => services.stores.session.getState();

async function signInAsAnotherUser({ api, services }) {
  Object.assign(api.data, {
    user: buildUser({ id: 'user-jonas' }),
    contacts: [],
    trips: [],
    startPoints: [],
  });
  await services.session.signIn();
  await flushPromises();
}

describe('signing in', () => {
  it('does nothing if the user cancels', async () => {
    const app = await createScenario({ isSignedIn: false });
    app.fakes.identityProvider.setState({ nextResult: 'cancel' });

    expect(await app.services.session.signIn()).toBe(false);
    expect(app.api.requests).toEqual([]);
  });

  it('keeps the session token out of unencrypted storage', async () => {
    const app = await createTripScenario();
    await advanceBy(2 * SECOND_MS);

    const entries = await app.fakes.storage.multiGet(await app.fakes.storage.getAllKeys());

    expect(JSON.stringify(entries)).not.toContain(getSession(app).token);
  });
});

describe('a 401 response', () => {
  async function expireSessionDuringTrip() {
    const app = await createTripScenario();
    app.api.data.sessionTokens = [];
    await app.services.currentTrip.retryNow();
    await flushPromises();
    return app;
  }

  it('signs out, and keeps queued commands for the next sign-in', async () => {
    const app = await createTripScenario();
    app.api.data.sessionTokens = [];

    expect(await app.services.currentTrip.endTrip()).toEqual({ status: 'queued' });
    expect(getSession(app)).toMatchObject({ user: null, isExpired: true });
    await app.restart();
    await app.services.session.signIn();
    await flushPromises();

    expect(app.api.data.trips[0].state).toBe('ended');
  });

  it('leaves the reminders scheduled, because the alert is still set', async () => {
    const app = await expireSessionDuringTrip();

    await app.restart();

    expect(app.getReminderTimes()).toEqual(['13:00', '13:45', '14:00', '14:15']);
  });

  it('leaves no reminder for a different user who then signs in', async () => {
    const app = await expireSessionDuringTrip();

    await signInAsAnotherUser(app);

    expect(app.fakes.notifier.state).toMatchObject({ scheduled: [], displayed: [] });
  });

  it('does not end a session that began after its request', async () => {
    const app = await createScenario();
    const sendResponse = app.delayNextResponse(
      'GET /contacts',
      errorResponse(401, 'Sign in again.'),
    );
    const request = app.services.contacts.listContacts().catch((error) => error);
    await flushPromises();
    await app.services.session.signOut();
    await app.services.session.signIn();

    await Promise.all([sendResponse(), request]);

    expect(getSession(app).user).not.toBeNull();
  });
});

describe('signing out', () => {
  it('shows the next account nothing of the last', async () => {
    const app = await createTripScenario();
    await app.emitFixAt(0);
    await app.services.preferences.updatePreferences({ isBackgroundTrackingEnabled: true });

    await app.services.session.signOut();
    app.api.override('GET /contacts', () => errorResponse(503, 'Unavailable'));
    await signInAsAnotherUser(app);

    const { queryClient, stores } = app.services;
    expect(app.getRecord().snapshot).toBeNull();
    expect(stores.tracking.getState().track).toEqual([]);
    expect(stores.preferences.getState().isBackgroundTrackingEnabled).toBe(false);
    expect(queryClient.getQueryData(queryKeys.contacts)).toBeUndefined();
  });

  it('clears the reminders and the widget', async () => {
    const app = await createTripScenario();

    await app.services.session.signOut();

    expect(app.getReminderTimes()).toEqual([]);
    expect(app.fakes.widgetBridge.state).toMatchObject({ trip: null, weather: null });
  });

  it('does not send the last user’s commands as the next user', async () => {
    const app = await createTripScenario();
    await app.setOnline(false);
    await app.services.currentTrip.endTrip();
    await app.services.session.signOut();
    await app.setOnline(true);

    await signInAsAnotherUser(app);

    expect(app.api.findRequests('POST /trips/:id/back')).toEqual([]);
  });

  it('keeps a late response from reaching the next account', async () => {
    const app = await createScenario();
    const sendResponse = app.delayNextResponse('PATCH /account');
    const request = app.services.session
      .updateAccount({ display_name: 'Maya K' })
      .catch((error) => error);
    await flushPromises();
    await app.services.session.signOut();
    await signInAsAnotherUser(app);

    await Promise.all([sendResponse(), request]);

    expect(getSession(app).user.id).toBe('user-jonas');
  });

  it('offline deletes the server session, with its push token, when signal returns', async () => {
    const app = await createScenario();
    await app.setOnline(false);
    await app.services.session.signOut();
    await app.restart();
    expect(getSession(app).user).toBeNull();

    await app.setOnline(true);

    expect(app.api.data.sessionTokens).toEqual([]);
  });
});

describe('deleting the account', () => {
  it('leaves no stored value and no photo on the phone', async () => {
    const app = await createScenario();
    app.api.override('PUT /trips/:id/photo', () => errorResponse(503, 'Unavailable'));
    await app.startTrip({ photoUri: (await app.fakes.camera.takePhoto()).uri });
    await app.emitFixAt(0);

    await app.services.session.deleteAccount();
    await advanceBy(5 * SECOND_MS);

    expect(await app.fakes.storage.getAllKeys()).toEqual([]);
    expect(await app.fakes.secureStorage.getAllKeys()).toEqual([]);
    expect(app.fakes.camera.state.fileCount).toBe(0);
  });

  it('deletes the photo of a form that was open when the app was terminated', async () => {
    const app = await createScenario();
    await app.fakes.camera.takePhoto();
    await app.restart();

    await app.services.session.deleteAccount();

    expect(app.fakes.camera.state.fileCount).toBe(0);
  });

  it('erases the phone’s data if the live socket reports the end of the session first', async () => {
    const app = await createTripScenario();
    const sendResponse = app.delayNextResponse('DELETE /account');
    const deletion = app.services.session.deleteAccount();
    await flushPromises();
    app.api.closeSockets('/live', 4401);
    await flushPromises();

    await Promise.all([sendResponse(), deletion]);

    expect(getSession(app)).toMatchObject({ user: null, isExpired: false });
    expect(await app.fakes.storage.getAllKeys()).toEqual([]);
  });

  it('changes nothing without signal', async () => {
    const app = await createTripScenario();
    await app.setOnline(false);

    await expect(app.services.session.deleteAccount()).rejects.toMatchObject({ status: null });

    expect(app.getTrip().isInProgress).toBe(true);
  });
});
