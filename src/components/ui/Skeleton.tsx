import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from './Card';
import { Text } from './Text';

const SLOW_CONNECTION_DELAY_MS = 4000;

/** The loading state of a RowGroup. */
export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_CONNECTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className="gap-3">
      <View accessible role="progressbar" aria-label="Loading">
        <RowGroup>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} className="h-16 flex-row items-center gap-3">
              <View className="h-10 w-10 rounded-full bg-divider" />
              <View className="flex-1 gap-2">
                <View className="h-3.5 w-2/5 rounded-full bg-divider" />
                <View className="h-3 w-3/5 rounded-full bg-muted" />
              </View>
            </View>
          ))}
        </RowGroup>
      </View>
      {isSlow && (
        <Text variant="caption" color="secondary" className="text-center">
          Your connection is slow. Still trying…
        </Text>
      )}
    </View>
  );
}
