import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** A rejected command, full storage and an incorrect clock, each of which can outlast the trip. */
export function SyncErrorBanners(): ReactElement {
  const { currentTrip } = useServices();
  const { rejection, storageWarning, clockWarning } = useSyncStatus();
  return (
    <>
      {rejection && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={rejection.title}
          message={rejection.message}
          action={{ label: 'Got it', onPress: () => void currentTrip.dismissRejection() }}
        />
      )}
      {storageWarning !== null && (
        <Banner tone="danger" title="Bydusk can’t save to this phone" message={storageWarning} />
      )}
      {clockWarning && <Banner tone="warning" {...clockWarning} />}
    </>
  );
}
