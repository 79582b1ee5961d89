import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { IconCircle } from './Icon';
import { Text } from './Text';

export interface IconListItem {
  icon: LucideIcon;
  title: string;
  description: string;
}

export function IconList({ items, tone }: { items: IconListItem[]; tone?: Tone }): ReactElement {
  return (
    <View role="list" className="gap-3.5">
      {items.map(({ icon, title, description }) => (
        <View key={title} role="listitem" accessible className="flex-row gap-3">
          <IconCircle icon={icon} tone={tone} />
          <View className="flex-1">
            <Text variant="bodyStrong">{title}</Text>
            <Text color="secondary">{description}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
