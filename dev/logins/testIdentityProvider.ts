import { create as createAxios } from 'axios';
import { create } from 'zustand';

import type { Adapters } from '@/adapters';
import type { CreateSessionRequest, ProviderName } from '@/types/api.generated';

export interface TestLogin {
  display_name: string;
  email: string;
  description?: string;
}

interface LoginPrompt {
  logins: TestLogin[];
  /** null cancels the sign-in. */
  selectLogin: (login: TestLogin | null) => void;
}

export const useLoginPromptStore = create<{ prompt: LoginPrompt | null }>(() => ({ prompt: null }));

/** Opens TestLoginSheet and gets an identity token for the selected login from the dev server. */
export function createTestIdentityProvider(
  apiUrl: string,
  provider: ProviderName = 'apple',
): Adapters['identityProvider'] {
  const http = createAxios({ baseURL: apiUrl });
  return {
    provider,
    async signIn() {
      const { data: logins } = await http.get<TestLogin[]>('/dev/logins');
      const login = await new Promise<TestLogin | null>((selectLogin) =>
        useLoginPromptStore.setState({ prompt: { logins, selectLogin } }),
      );
      useLoginPromptStore.setState({ prompt: null });
      return login && (await http.post<CreateSessionRequest>('/dev/identity-tokens', login)).data;
    },
  };
}
