import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/query/OfflineBanner';
import { QueryContent } from '@/components/query/QueryContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { AlertChannelBanner } from '@/components/watching/AlertChannelBanner';
import { PendingInviteCard } from '@/components/watching/PendingInviteCard';
import { TravellerCard } from '@/components/watching/TravellerCard';
import { useSystemActions } from '@/hooks/useSystemActions';
import { useWatching } from '@/hooks/useWatching';
import type { TravellerSummary } from '@/utils/watchedTravellers';

const OFFER_TEXT =
  'Going out alone? Add me as a contact in the Bydusk app, and I’ll hear if you’re not back on time.';

function renderTraveller(traveller: TravellerSummary): ReactElement {
  return <TravellerCard key={traveller.invite_token} traveller={traveller} />;
}

export default function WatchingScreen(): ReactElement {
  const { shareText } = useSystemActions();
  const { query, travellers, invites } = useWatching();

  return (
    <Screen>
      <ScreenHeader title="Watching" />
      <ScreenContent onRefresh={query.refetch}>
        <OfflineBanner query={query} />
        <QueryContent query={query} errorTitle="Couldn’t load the people you watch">
          {() =>
            travellers.length + invites.length === 0 ? (
              <EmptyState
                icon={Eye}
                title="No one to watch yet"
                message="When someone adds you as their contact, they show here. Invited by email? Accept there, then tap “Open in the app”."
                action={{
                  label: 'Offer to be a contact',
                  onPress: () => shareText(OFFER_TEXT),
                }}
              />
            ) : (
              <>
                {travellers.filter(({ isUrgent }) => isUrgent).map(renderTraveller)}
                {travellers.length > 0 && <AlertChannelBanner />}
                {invites.map((invite) => (
                  <PendingInviteCard key={invite.invite_token} invite={invite} />
                ))}
                {travellers.filter(({ isUrgent }) => !isUrgent).map(renderTraveller)}
              </>
            )
          }
        </QueryContent>
      </ScreenContent>
    </Screen>
  );
}
