import { router, useNavigation } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TripMap } from '@/components/map/TripMap';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { DuskScene } from '@/components/ui/DuskScene';
import { HeroTitle } from '@/components/ui/HeroHeader';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Timeline } from '@/components/ui/Timeline';
import { NEW_TRIP_PATH } from '@/constants/paths';
import { useServices } from '@/hooks/useServices';
import { useTracking } from '@/hooks/useTracking';
import type { CurrentTrip } from '@/types/trip';
import { formatDuration, formatTimeWithDay } from '@/utils/format';
import { playSuccessHaptic } from '@/utils/haptics';
import { navigateBack } from '@/utils/navigation';
import { describeFinishedTrip } from '@/utils/tripDisplay';
import { UNSENT_TITLES } from '@/utils/tripMessages';

import { SyncErrorBanners } from './SyncErrorBanners';

function Statistic({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="subtitle">{value}</Text>
    </View>
  );
}

function SummaryActions({ trip }: { trip: CurrentTrip }): ReactElement {
  const { currentTrip } = useServices();
  if (trip.phase !== 'reached') return <Button label="Done" onPress={navigateBack} />;
  return (
    <>
      <Button
        label="Start a new trip"
        icon={Footprints}
        onPress={() => router.replace(NEW_TRIP_PATH)}
      />
      <View className="flex-row gap-2">
        <Button label="Close" variant="outline" className="flex-1" onPress={navigateBack} />
        {!trip.unsent && (
          <Button
            label="I’m back"
            variant="tinted"
            className="flex-1"
            onPress={() => void currentTrip.endTrip()}
          />
        )}
      </View>
    </>
  );
}

interface TripSummaryProps {
  trip: CurrentTrip;
  /** As the server acknowledged it. */
  endedAt: string;
}

export function TripSummary({ trip, endedAt }: TripSummaryProps): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { currentTrip } = useServices();
  const { track } = useTracking();
  const { phase, startedAtMs, unsent } = trip;
  const { title, message } = describeFinishedTrip(trip);

  useEffect(
    () => navigation.addListener('beforeRemove', () => void currentTrip.dismissSummary()),
    [currentTrip, navigation],
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
    if (phase === 'ended') playSuccessHaptic();
  }, [message, phase, title]);

  return (
    <View className="flex-1 bg-background">
      <LightStatusBar />
      <View className="bg-sky-top" style={{ height: insets.top }} />
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="grow justify-center pb-40 pt-7">
          <DuskScene />
          <HeroTitle variant="display" title={title} message={message} />
        </View>
        <View className="-mt-6 gap-3 px-5 pb-5">
          <SyncErrorBanners />
          {unsent?.isDelayed && <Banner tone="warning" title={UNSENT_TITLES[unsent.kind]} />}
          {trip.details.was_help_called && (
            <Banner
              tone="danger"
              icon={Siren}
              title="Help was called on this trip"
              message="Make sure that the emergency services know you’re safe, so that any search stops."
            />
          )}
          <Card className="gap-3 p-4">
            {track.length > 1 && (
              <View className="-mx-4 -mt-4 h-40 overflow-hidden rounded-t-card">
                <TripMap startPoint={trip.details.start_point} track={track} />
              </View>
            )}
            <Text variant="subtitle">{trip.title}</Text>
            <Divider />
            <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
              {phase !== 'cancelled' && (
                <Statistic
                  label="Duration"
                  value={formatDuration(Date.parse(endedAt) - startedAtMs)}
                />
              )}
              <Statistic label="Started" value={formatTimeWithDay(startedAtMs)} />
              <Statistic label="Ended" value={formatTimeWithDay(endedAt)} />
            </View>
          </Card>
          {phase === 'reached' && (
            <Card className="p-4">
              <Timeline
                events={trip.details.events}
                formatEventTime={({ at }) => formatTimeWithDay(at)}
              />
            </Card>
          )}
        </View>
      </ScrollView>
      <ScreenFooter>
        <SummaryActions trip={trip} />
      </ScreenFooter>
    </View>
  );
}
