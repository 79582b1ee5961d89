import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { StartPointResponse, TrackPoint } from '@/types/api.generated';
import { formatDay } from '@/utils/format';
import { isSamePoint } from '@/utils/tripDraft';

interface RecentPointsProps {
  points: StartPointResponse[];
  selectedPoint: TrackPoint | null;
  onSelect: (point: StartPointResponse) => void;
}

export function RecentPoints({ points, selectedPoint, onSelect }: RecentPointsProps): ReactElement {
  const selectedId = points.find((point) => isSamePoint(point, selectedPoint))?.id;
  return (
    <View role="radiogroup" aria-label="Recent start points" className="-mx-5 gap-1.5">
      <Text variant="captionStrong" color="secondary" className="px-5">
        Recent
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-5"
      >
        {points.map((point) => {
          const isSelected = point.id === selectedId;
          const stateClass = isSelected
            ? 'border-primary bg-primary-soft'
            : 'border-transparent bg-muted';
          return (
            <Touchable
              key={point.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(point)}
              className={`max-w-52 rounded-chip border-[1.5px] px-3 py-2 ${stateClass}`}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? 'primary-text' : 'content'}
                numberOfLines={1}
              >
                {point.label}
              </Text>
              <Text variant="small" color="secondary">
                {formatDay(point.last_used_at)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
