import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/constants/time';
import type { StatusResponse } from '@/types/api.generated';

import { useCurrentTime } from './useCurrentTime';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;
const POLL_INTERVAL_MS = 30 * SECOND_MS;

export type StatusConnection = 'connecting' | 'connected' | 'disconnected';

interface LiveStatus {
  query: UseQueryResult<StatusResponse>;
  connection: StatusConnection;
  nowMs: number;
}

/** The status of `token`, updated over a WebSocket and polled while that is down. */
export function useLiveStatus(token: string): LiveStatus {
  const { live, queries } = useServices();
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  const [socketState, setSocketState] = useState<StatusConnection | 'revoked'>('connecting');
  const query = useQuery({
    ...queries.status(token),
    refetchInterval: socketState === 'disconnected' && POLL_INTERVAL_MS,
  });

  useEffect(() => live.subscribeToStatus(token, setSocketState), [live, token]);

  const isDisconnected = !isOnline || socketState === 'revoked';
  return { query, nowMs, connection: isDisconnected ? 'disconnected' : socketState };
}
