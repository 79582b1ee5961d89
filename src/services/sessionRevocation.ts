import { createSerialTask } from '@/utils/serialTask';

import { ApiError } from './apiError';
import type { ServiceContext } from './context';
import { decodeValue, encodeValue } from './versionedJson';

const REVOCATION_KEY = 'bydusk.revocations';

/** Sessions signed out offline. The server pushes to this phone until they are deleted. */
export interface RevocationQueue {
  load(): Promise<void>;
  enqueueToken(token: string): Promise<void>;
  /** Never rejects; a token stays queued until the server has answered. */
  revokeTokens(): Promise<void>;
}

export function createRevocationQueue(context: ServiceContext): RevocationQueue {
  const { adapters, endpoints, reportError } = context;
  let tokens: string[] = [];

  function saveTokens(newTokens: string[]): Promise<void> {
    tokens = newTokens;
    return tokens.length > 0
      ? adapters.secureStorage.setItem(REVOCATION_KEY, encodeValue(tokens))
      : adapters.secureStorage.removeItem(REVOCATION_KEY);
  }

  return {
    async load() {
      tokens = decodeValue(await adapters.secureStorage.getItem(REVOCATION_KEY), reportError) ?? [];
    },
    enqueueToken: (token) => saveTokens([...tokens, token]).catch(reportError),
    revokeTokens: createSerialTask(async () => {
      for (const token of tokens) {
        try {
          await endpoints.account.deleteSession(token);
        } catch (error) {
          const isAlreadyRevoked = error instanceof ApiError && error.status === 401;
          if (!isAlreadyRevoked) throw error;
        }
        await saveTokens(tokens.filter((queuedToken) => queuedToken !== token));
      }
    }, reportError),
  };
}
