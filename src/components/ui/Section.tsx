import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="mt-2 gap-2.5">
      <Text variant="subtitle" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
