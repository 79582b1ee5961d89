import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { NEW_TRIP_PATH } from '@/constants/paths';
import { SHADOWS } from '@/constants/theme';
import { useLastTrip } from '@/hooks/useLastTrip';
import { useServices } from '@/hooks/useServices';
import type { TripResponse } from '@/types/api.generated';
import type { CurrentTrip } from '@/types/trip';
import { formatMinutes } from '@/utils/format';
import { getRepeatDuration } from '@/utils/returnTime';
import { describeFinishedTrip } from '@/utils/tripDisplay';
import { getTripTitle } from '@/utils/tripHistory';
import { joinContactNames } from '@/utils/tripMessages';

import { SyncErrorBanners } from './SyncErrorBanners';

function RepeatRow({ trip }: { trip: TripResponse }): ReactElement {
  const facts = [formatMinutes(getRepeatDuration(trip)), joinContactNames(trip.contacts)];
  return (
    <View className="-my-2">
      <Row
        leading={<IconCircle icon={Repeat} />}
        title={`Repeat ${getTripTitle(trip)}`}
        subtitle={facts.filter(Boolean).join(' · ')}
        maxLineCount={1}
        onPress={() => router.navigate(`${NEW_TRIP_PATH}?repeat=${trip.id}`)}
      />
    </View>
  );
}

/** Home's card between trips. finishedTrip is a trip whose summary is not dismissed yet. */
export function StartTripCard({
  finishedTrip,
}: {
  finishedTrip: CurrentTrip | null;
}): ReactElement {
  const { currentTrip } = useServices();
  const lastTrip = useLastTrip();
  return (
    <Card className="gap-3 p-4" style={SHADOWS.raised}>
      <SyncErrorBanners />
      {finishedTrip && (
        <Banner
          {...describeFinishedTrip(finishedTrip)}
          icon={finishedTrip.phase === 'ended' ? CircleCheck : ShieldOff}
          action={{ label: 'Close', onPress: () => void currentTrip.dismissSummary() }}
        />
      )}
      <Button
        label="Start a trip"
        icon={Footprints}
        onPress={() => router.navigate(NEW_TRIP_PATH)}
      />
      {lastTrip && <RepeatRow trip={lastTrip} />}
    </Card>
  );
}
