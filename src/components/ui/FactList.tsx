import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CopyButton } from './CopyButton';
import { Text } from './Text';

interface FactListProps {
  facts: { label: string; value: string; is_copyable?: boolean }[];
}

export function FactList({ facts }: FactListProps): ReactElement {
  return (
    <View className="gap-2.5">
      {facts.map(({ label, value, is_copyable }) => (
        <View key={label} className="flex-row items-center border-t border-divider pt-2.5">
          <View accessible className="flex-1">
            <Text variant="caption" color="secondary">
              {label}
            </Text>
            <Text variant={is_copyable ? 'subtitle' : 'lead'}>{value}</Text>
          </View>
          {is_copyable && (
            <View className="-mr-2.5">
              <CopyButton label={label} text={value} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
