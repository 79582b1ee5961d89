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

/** The badge shares only the name's line, so that the subtitle is never truncated. */
export function PersonRow({ name, subtitle, badge }: PersonRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <Avatar name={name} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
            {name}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}
