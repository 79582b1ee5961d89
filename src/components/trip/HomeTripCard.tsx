import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ACTIVE_TRIP_PATH, NEW_TRIP_PATH } from '@/constants/paths';
import { SHADOWS } from '@/constants/theme';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';

import { AlertBadge } from './AlertPill';
import { Countdown } from './Countdown';
import { StartTripCard } from './StartTripCard';
import { TripActions } from './TripActions';
import { TripBanners } from './TripBanners';

export function HomeTripCard(): ReactElement {
  const trip = useCurrentTrip();
  if (!trip || trip.details.ended_at !== null) return <StartTripCard finishedTrip={trip} />;

  return (
    <Card className="gap-3 p-4" style={SHADOWS.raised}>
      <Touchable
        accessibilityHint="Opens the trip"
        onPress={() => router.navigate(ACTIVE_TRIP_PATH)}
        className="-my-2 min-h-11 flex-row items-center gap-1.5"
      >
        <Text variant="subtitle" numberOfLines={1} className="flex-1">
          {trip.title}
        </Text>
        <AlertBadge trip={trip} />
        <Icon icon={ChevronRight} />
      </Touchable>
      {!trip.isInProgress && <TripBanners trip={trip} />}
      {trip.startDeferredUntilMs === null && <Countdown trip={trip} />}
      <View className="gap-2">
        <TripActions trip={trip} hasCheckIn={false} />
        {!trip.isInProgress && (
          <Button
            label="Start a trip"
            variant="ghost"
            size="medium"
            onPress={() => router.navigate(NEW_TRIP_PATH)}
          />
        )}
      </View>
      {/* Above "I'm back", a banner would push it off a small screen. */}
      {trip.isInProgress && <TripBanners trip={trip} />}
    </Card>
  );
}
