import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import { useServices } from '@/hooks/useServices';
import { useTracking } from '@/hooks/useTracking';
import type { LocationIssue } from '@/types/location';

export function LocationBanner(): ReactElement | null {
  const { adapters, permissions } = useServices();
  const { issue } = useTracking();
  if (!issue) return null;

  const settingsAction = {
    label: 'Open Settings',
    onPress: () => void adapters.system.openSettings(),
  };
  const actions: Record<LocationIssue['kind'], BannerProps['action']> = {
    undetermined: { label: 'Allow location', onPress: () => void permissions.requestLocation() },
    denied: settingsAction,
    serviceDisabled: settingsAction,
    approximate: settingsAction,
    noFix: undefined,
  };

  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title={issue.title}
      message={issue.message}
      action={actions[issue.kind]}
    />
  );
}
