import { SIGNED_OUT_SESSION } from '@/stores/sessionStore';
import type { UpdateAccountRequest, UserResponse } from '@/types/api.generated';
import type { SerialTask } from '@/utils/serialTask';

import { buildStatusNotification } from './commandNotifications';
import type { ServiceContext } from './context';
import { createDeviceRegistrationTask } from './deviceRegistration';
import { createRevocationQueue } from './sessionRevocation';
import type { UserData } from './userData';
import { decodeValue, encodeValue } from './versionedJson';

const SESSION_KEY = 'bydusk.session';
const EXPIRY_MESSAGE = {
  title: 'Sign in to Bydusk again',
  message: 'Until you do, this phone can’t start, extend or end your trip.',
};

interface StoredSession {
  token: string;
  user: UserResponse;
}

export interface SessionService {
  /** Resolves to false if the user cancels. */
  signIn(): Promise<boolean>;
  /** Works offline. Unsent commands stay on the phone until the same user signs in again. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  updateAccount(changes: UpdateAccountRequest): Promise<void>;
  /** Changes this phone's copy only, for a change that the server makes by itself. */
  updateCachedUser(changes: Partial<UserResponse>): Promise<void>;
  restoreSession(): Promise<void>;
  /** Handles a 401 response. Never rejects. */
  expireSession(): Promise<void>;
  /** Revokes ended sessions, refreshes the user and the push registration. Never rejects. */
  refreshSession(): Promise<void>;
}

export function createSessionService(
  context: ServiceContext,
  userData: UserData,
  updateReminders: SerialTask,
): SessionService {
  const { adapters, endpoints, stores, reportError } = context;
  const { notifier, secureStorage } = adapters;
  const revocations = createRevocationQueue(context);
  const updateDeviceRegistration = createDeviceRegistrationTask(context);

  function saveSession(session: StoredSession): Promise<void> {
    stores.session.setState({ ...session, isExpired: false });
    return secureStorage.setItem(SESSION_KEY, encodeValue(session)).catch(reportError);
  }

  async function clearSession(isExpired: boolean): Promise<void> {
    stores.session.setState({ ...SIGNED_OUT_SESSION, isExpired });
    await Promise.all([userData.unload(), secureStorage.removeItem(SESSION_KEY)]).catch(
      reportError,
    );
  }

  async function endSession(): Promise<void> {
    stores.navigation.setState({ pendingPath: null });
    await clearSession(false);
    // Waits for scheduling in progress, which would otherwise finish after cancelAll.
    await updateReminders();
    await notifier.cancelAll().catch(reportError);
  }

  async function updateCachedUser(changes: Partial<UserResponse>): Promise<void> {
    const { token, user } = stores.session.getState();
    if (token && user) await saveSession({ token, user: { ...user, ...changes } });
  }

  async function refreshUser(): Promise<void> {
    const cachedUser = stores.session.getState().user;
    if (!cachedUser) return;
    const user = await endpoints.account.getAccount();
    // A change made while the request was in flight is newer than its response.
    if (cachedUser === stores.session.getState().user) await updateCachedUser(user);
  }

  return {
    async signIn() {
      const credentials = await adapters.identityProvider.signIn();
      if (!credentials) return false;
      const { session_token: token, user } = await endpoints.account.createSession(credentials);
      // An expired session's reminders are still scheduled, and may be another user's.
      await notifier.cancelAll().catch(reportError);
      await userData.load(user.id);
      await saveSession({ token, user });
      return true;
    },
    async signOut() {
      const { token } = stores.session.getState();
      if (!token) return;
      await Promise.all([revocations.enqueueToken(token), endSession()]);
      void revocations.revokeTokens();
    },
    async deleteAccount() {
      const { token, user } = stores.session.getState();
      if (!token || !user) return;
      await endpoints.account.deleteAccount(token);
      await endSession();
      await userData.erase(user.id).catch(reportError);
    },
    updateAccount: async (changes) =>
      updateCachedUser(await endpoints.account.updateAccount(changes)),
    updateCachedUser,
    async restoreSession() {
      const [text] = await Promise.all([secureStorage.getItem(SESSION_KEY), revocations.load()]);
      const session = decodeValue<StoredSession>(text, reportError);
      if (!session) return;
      await userData.load(session.user.id);
      stores.session.setState(session);
    },
    async expireSession() {
      const { trip } = stores.currentTrip.getState();
      await clearSession(true);
      if (trip && !trip.details.ended_at && stores.session.getState().isExpired) {
        await notifier.display(buildStatusNotification(trip.id, EXPIRY_MESSAGE)).catch(reportError);
      }
    },
    async refreshSession() {
      await Promise.all([
        revocations.revokeTokens(),
        refreshUser().catch(reportError),
        updateDeviceRegistration(),
      ]);
    },
  };
}
