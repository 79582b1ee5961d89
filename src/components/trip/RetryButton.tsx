import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useSyncRetry } from '@/hooks/useSyncRetry';
import type { CurrentTrip } from '@/types/trip';

export function RetryButton({ trip }: { trip: CurrentTrip }): ReactElement {
  const { isRetrying, retrySync } = useSyncRetry();
  return (
    <Button
      label="Try again now"
      icon={RefreshCw}
      isLoading={isRetrying || !trip.unsent?.isDelayed}
      onPress={retrySync}
    />
  );
}
