import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface TitledCardProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

export function TitledCard({ title, subtitle, children }: TitledCardProps): ReactElement {
  return (
    <Card className="gap-3 p-4">
      <View className="gap-0.5">
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
        {subtitle !== undefined && <Text color="secondary">{subtitle}</Text>}
      </View>
      {children}
    </Card>
  );
}
