import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/query/QueryContent';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PendingInviteRow } from '@/components/watching/PendingInviteCard';
import { TravellerRow } from '@/components/watching/TravellerRow';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Watching } from '@/hooks/useWatching';
import { formatTimeWithDay } from '@/utils/format';

export function WatchedPeople({ query, travellers, invites }: Watching): ReactElement | null {
  const isOnline = useIsOnline();
  if (query.isLoadingError) {
    return <QueryFallback query={query} errorTitle="Couldn’t check on the people you watch" />;
  }
  if (travellers.length + invites.length === 0) return null;

  return (
    <Section title="People you watch">
      {(!isOnline || query.isRefetchError) && (
        <Text variant="captionStrong" color="warning-text" className="-mt-1.5">
          As of {formatTimeWithDay(query.dataUpdatedAt)}. This may have changed.
        </Text>
      )}
      <RowGroup>
        {travellers.map((traveller) => (
          <TravellerRow key={traveller.invite_token} traveller={traveller} />
        ))}
        {invites.map((invite) => (
          <PendingInviteRow key={invite.invite_token} invite={invite} />
        ))}
      </RowGroup>
    </Section>
  );
}
