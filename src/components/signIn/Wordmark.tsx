import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function Wordmark(): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={Sunset} color="accent" size={28} />
      <Text variant="heading" color="white">
        Bydusk
      </Text>
    </View>
  );
}
