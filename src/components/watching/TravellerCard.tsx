import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import type { TravellerSummary } from '@/utils/watchedTravellers';

import { openInvite, openStatus } from './routes';
import { TravellerRow } from './TravellerRow';

export function TravellerCard({ traveller }: { traveller: TravellerSummary }): ReactElement {
  const { trip, isUrgent } = traveller;
  return (
    <Card className="px-4 py-1.5">
      <View className="-mr-3 flex-row items-center">
        <View className="flex-1">
          <TravellerRow traveller={traveller} />
        </View>
        <IconButton
          icon={Ellipsis}
          variant="subdued"
          accessibilityLabel={`Options for ${traveller.traveller_name}`}
          onPress={() => openInvite(traveller.invite_token)}
        />
      </View>
      {trip && isUrgent && (
        <Button
          label="See what to do"
          variant="danger"
          className="mb-2.5 mt-1"
          onPress={() => openStatus(trip.status_token)}
        />
      )}
    </Card>
  );
}
