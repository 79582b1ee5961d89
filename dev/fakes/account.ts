import type { IdentityProvider } from '@/adapters/identityProvider';
import type { PushTokenSource } from '@/adapters/pushToken';

import { createFakeState, type FakeEnvironment, type FakeState } from './fakeState';

interface IdentityState {
  nextResult: 'success' | 'cancel' | 'error';
}

export type FakeIdentityProvider = IdentityProvider & FakeState<IdentityState>;

/** Only the in-memory API accepts its identity token. */
export function createFakeIdentityProvider(environment: FakeEnvironment): FakeIdentityProvider {
  const fake = createFakeState<IdentityState>(environment, 'identity', { nextResult: 'success' });
  return {
    ...fake,
    provider: 'apple',
    async signIn() {
      if (fake.state.nextResult === 'error') throw new Error('Authorization failed');
      if (fake.state.nextResult === 'cancel') return null;
      return { provider: 'apple', identity_token: 'identity-token', nonce: 'nonce' };
    },
  };
}

export type FakePushTokenSource = PushTokenSource & FakeState<{ token: string | null }>;

export function createFakePushTokenSource(environment: FakeEnvironment): FakePushTokenSource {
  const initialState: { token: string | null } = { token: crypto.randomUUID().replaceAll('-', '') };
  const fake = createFakeState(environment, 'pushToken', initialState, ['token']);
  // Persists the generated token; otherwise each page reload would register another device.
  fake.setState({ token: fake.state.token });
  return { ...fake, getToken: async () => fake.state.token };
}
