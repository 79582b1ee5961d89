import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/query/QueryScreen';
import { StatusView } from '@/components/status/StatusView';
import { useLiveStatus } from '@/hooks/useLiveStatus';
import { adjustStaleStatus } from '@/utils/staleStatus';

export default function StatusScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const { query, connection, nowMs } = useLiveStatus(token);

  return (
    <QueryScreen
      key={token}
      query={query}
      title="Trip status"
      errorTitle="Couldn’t load this trip"
      notFoundMessage="This link has expired, or the trip is no longer shared with you. If you’re worried about someone, try to reach them."
    >
      {(status) => (
        <StatusView
          token={token}
          status={connection === 'disconnected' ? adjustStaleStatus(status, nowMs) : status}
          connection={connection}
          nowMs={nowMs}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}
