import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TripSummary } from '@/types/api.generated';
import { formatDate } from '@/utils/format';
import { describeTripOutcome, formatTripDuration, getTripTitle } from '@/utils/tripHistory';

import { OutcomeIcon } from './OutcomeIcon';

interface HistoryRowProps {
  trip: TripSummary;
  /** The first and the last row of a section draw the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  onDelete: (trip: TripSummary) => void;
}

export const HistoryRow = memo(function HistoryRow({
  trip,
  isFirst,
  isLast,
  onDelete,
}: HistoryRowProps): ReactElement {
  const [isSwiping, setIsSwiping] = useState(false);
  const outcome = describeTripOutcome(trip);
  const cornerClasses = `${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`;

  return (
    <View className={`overflow-hidden ${cornerClasses}`}>
      <SwipeToDelete label="Delete" onSwipe={() => onDelete(trip)} onSwipingChange={setIsSwiping}>
        <View className="bg-surface px-4">
          {!isFirst && <Divider />}
          <Touchable
            className="flex-row items-center gap-3 py-3.5"
            disabled={isSwiping}
            onPress={() => router.navigate(`/past-trips/${trip.id}`)}
          >
            <OutcomeIcon outcome={outcome} />
            <View className="flex-1">
              <View className="flex-row items-start gap-3">
                <Text variant="bodyStrong" numberOfLines={2} className="min-w-0 flex-1">
                  {getTripTitle(trip)}
                </Text>
                <Text>{formatTripDuration(trip)}</Text>
              </View>
              <Text variant="caption" color="secondary">
                {formatDate(trip.started_at, trip.time_zone)} · {outcome.label}
              </Text>
            </View>
          </Touchable>
        </View>
      </SwipeToDelete>
    </View>
  );
});
