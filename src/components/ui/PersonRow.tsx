import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from './Avatar';
import { Badge, type BadgeProps } from './Badge';
import { Text } from './Text';

interface PersonRowProps {
  name: string;
  subtitle: string;
  badge?: BadgeProps;
}

/** The badge moves below the text if both do not fit on one line. */
export function PersonRow({ name, subtitle, badge }: PersonRowProps): ReactElement {
  return (
    <View className="flex-row gap-3 py-2.5">
      <Avatar name={name} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
        <View className="max-w-full">
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </View>
        {badge && <Badge {...badge} />}
      </View>
    </View>
  );
}
