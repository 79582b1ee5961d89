import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/hooks/useServices';
import { useSystemActions } from '@/hooks/useSystemActions';
import { useTracking } from '@/hooks/useTracking';

/** A location issue that the traveller can fix with a permission or a setting. */
export function LocationBanner(): ReactElement | null {
  const { permissions } = useServices();
  const { openSettings } = useSystemActions();
  const { issue } = useTracking();
  if (!issue || issue.kind === 'noFix') return null;

  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title={issue.title}
      message={issue.message}
      action={
        issue.kind === 'undetermined'
          ? { label: 'Allow location', onPress: () => void permissions.requestLocation() }
          : { label: 'Open Settings', onPress: openSettings }
      }
    />
  );
}
