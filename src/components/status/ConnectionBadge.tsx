import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radio from 'lucide-react-native/icons/radio';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { StatusConnection } from '@/hooks/useLiveStatus';

const DISCONNECTED_LABEL = 'Connection lost';

export function ConnectionBadge({ connection }: { connection: StatusConnection }): ReactElement {
  const isDisconnected = connection === 'disconnected';

  useEffect(() => {
    if (isDisconnected) AccessibilityInfo.announceForAccessibility(DISCONNECTED_LABEL);
  }, [isDisconnected]);

  if (isDisconnected) return <Badge label={DISCONNECTED_LABEL} tone="warning" icon={CloudOff} />;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={Radio} color="white" size={16} />
      <Text variant="captionStrong" color="white">
        {connection === 'connected' ? 'Live' : 'Connecting…'}
      </Text>
    </View>
  );
}
