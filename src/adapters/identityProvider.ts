import type { CreateSessionRequest, ProviderName } from '@/types/api.generated';

export interface IdentityProvider {
  provider: ProviderName;
  /** Resolves to null if the user cancels. */
  signIn(): Promise<CreateSessionRequest | null>;
}
