import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { formatTimeWithDay } from '@/utils/format';

interface OfflineBannerProps {
  /** The query on screen. The banner dates its cached data, and also shows if a refetch fails. */
  query?: {
    data: unknown;
    dataUpdatedAt: number;
    isRefetchError: boolean;
    refetch: () => Promise<unknown>;
  };
}

export function OfflineBanner({ query }: OfflineBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const { commandCount } = useSyncStatus();
  if (isOnline && !query?.isRefetchError) return null;

  const sentences = [
    query?.data !== undefined && `Last updated at ${formatTimeWithDay(query.dataUpdatedAt)}.`,
    commandCount === 1 && '1 change to your trip isn’t confirmed yet.',
    commandCount > 1 && `${commandCount} changes to your trip aren’t confirmed yet.`,
  ].filter(Boolean);

  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={isOnline ? 'Can’t reach Bydusk' : 'No signal'}
      message={sentences.join(' ') || undefined}
      action={isOnline ? { label: 'Retry', onPress: () => void query?.refetch() } : undefined}
    />
  );
}
