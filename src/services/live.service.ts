import { SECOND_MS } from '@/constants/time';
import type { StatusResponse } from '@/types/api.generated';
import type { Unsubscribe } from '@/types/subscription';

import type { ApiClient } from './apiClient';
import type { ServiceContext } from './context';
import type { QueryCache } from './queryCache';
import { queryKeys } from './queryKeys';
import { openReconnectingSocket } from './reconnectingSocket';
import { getStatusPath } from './status.service';
import type { SyncService } from './sync.service';
import type { Transport } from './transport';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const REVOKED_CLOSE_CODE = 4404;
// The server sends a status at least once a minute.
const STATUS_IDLE_TIMEOUT_MS = 90 * SECOND_MS;

export type ConnectionState = 'connected' | 'disconnected' | 'revoked';
type Topic = 'ready' | 'trip' | 'contacts' | 'watching';

export interface LiveService {
  /** Refreshes the trip and the queries whenever the server reports a change to them. */
  subscribeToAccount(sessionToken: string): Unsubscribe;
  /** Writes each update into the `status(token)` query. */
  subscribeToStatus(token: string, onStateChange: (state: ConnectionState) => void): Unsubscribe;
}

interface Dependencies {
  api: ApiClient;
  queryCache: QueryCache;
  sync: SyncService;
  transport: Transport;
}

export function createLiveService(
  { queryClient, stores }: ServiceContext,
  { api, queryCache, sync, transport }: Dependencies,
): LiveService {
  // `ready` follows each connection; any topic may have changed while there was none.
  function handleTopic(topic: Topic): void {
    if (topic === 'ready' || topic === 'trip') void sync.flushQueues();
    for (const name of ['contacts', 'watching'] as const) {
      if (topic === 'ready' || topic === name) {
        void queryClient.invalidateQueries({ queryKey: queryKeys[name] });
      }
    }
    // Invalidation refetches only what is on screen, but the offline copy must be current too.
    if (topic !== 'trip') void sync.waitForFlush().then(queryCache.prefetch);
  }

  return {
    subscribeToAccount: (sessionToken) =>
      openReconnectingSocket<{ topic: Topic }>(transport, stores.device, {
        url: api.getUrl('/live'),
        firstMessage: { session_token: sessionToken },
        onMessage: ({ topic }) => handleTopic(topic),
        onDisconnect(code) {
          // A slow first message also ends in this code, so only an HTTP 401 ends the session.
          if (code === UNAUTHORIZED_CLOSE_CODE) void sync.flushQueues();
        },
      }),
    subscribeToStatus(token, onStateChange) {
      const queryKey = queryKeys.status(token);
      const unsubscribe = openReconnectingSocket<StatusResponse>(transport, stores.device, {
        url: api.getUrl(`${getStatusPath(token)}/live`),
        idleTimeoutMs: STATUS_IDLE_TIMEOUT_MS,
        onMessage(status) {
          // A response in flight is older than this message.
          void queryClient.cancelQueries({ queryKey });
          queryClient.setQueryData(queryKey, status);
          onStateChange('connected');
        },
        onDisconnect(code) {
          if (code !== REVOKED_CLOSE_CODE) return onStateChange('disconnected');
          unsubscribe();
          void queryClient.resetQueries({ queryKey });
          onStateChange('revoked');
        },
      });
      return unsubscribe;
    },
  };
}
