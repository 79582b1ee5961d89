import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

export function StartMarker(): ReactElement {
  return (
    <View className="h-8 w-8 items-center justify-center rounded-full border-[3px] border-white bg-ink">
      <Icon icon={Flag} color="white" size={14} />
    </View>
  );
}

export function PositionMarker(): ReactElement {
  return <View className="h-5 w-5 rounded-full border-[3px] border-white bg-primary" />;
}
