import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { MINUTE_MS } from '@/constants/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSyncRetry } from '@/hooks/useSyncRetry';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useSystemActions } from '@/hooks/useSystemActions';
import type { CurrentTrip } from '@/types/trip';
import { describeOverdueTrip } from '@/utils/tripDisplay';
import { buildTextMessage, describeUnsentChange } from '@/utils/tripMessages';

import { SyncErrorBanners } from './SyncErrorBanners';
import { openTripDialog } from './TripDialogs';

function ConnectionBanner({
  trip,
  nowMs,
}: {
  trip: CurrentTrip;
  nowMs: number;
}): ReactElement | null {
  const { shareText } = useSystemActions();
  const isOnline = useIsOnline();
  const { hasFailed } = useSyncStatus();
  const { isRetrying, retrySync } = useSyncRetry();
  const { unsent } = trip;
  const unsentMessage = describeUnsentChange(trip, nowMs);

  if (!unsentMessage) {
    if (isOnline && !hasFailed) return null;
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        title="Will sync when signal returns; alerts still fire on schedule."
      />
    );
  }
  if (!unsent?.isDelayed || trip.startDeferredUntilMs !== null) return null;

  const retryAction = { label: isRetrying ? 'Trying…' : 'Try again now', onPress: retrySync };
  const shareAction = {
    label: unsent.kind === 'start' ? 'Send plan by text' : 'Tell them by text',
    onPress: () => shareText(buildTextMessage(trip, unsent)),
  };
  // After a back or a cancel, the retry is the screen's primary button.
  const actions = trip.isInProgress
    ? { action: retryAction, secondaryAction: shareAction }
    : { action: shareAction };
  return (
    <Banner
      tone="warning"
      title={unsentMessage.title}
      message={`${unsentMessage.message} Keep the app open and we’ll keep trying.`}
      {...actions}
    />
  );
}

/** Everything that is wrong with an unfinished trip's alert. */
export function TripBanners({ trip }: { trip: CurrentTrip }): ReactElement {
  const tickMs = useCurrentTime(MINUTE_MS);
  // The phase changes exactly at the deadline, which can be up to one tick after tickMs.
  const nowMs = trip.phase === 'overdue' ? Math.max(tickMs, trip.deadlineAtMs) : tickMs;
  const overdueMessage = describeOverdueTrip(trip, nowMs);

  return (
    <>
      <SyncErrorBanners />
      {trip.hasNoContacts && trip.isInProgress && (
        <Banner
          tone="danger"
          icon={ShieldOff}
          title="No one will be alerted"
          message="This trip has no contacts left."
          action={{ label: 'Add a contact', onPress: () => openTripDialog('contacts') }}
        />
      )}
      <ConnectionBanner trip={trip} nowMs={nowMs} />
      {overdueMessage && (
        <Banner
          tone="danger"
          icon={trip.phase === 'helpCalled' ? Siren : undefined}
          {...overdueMessage}
        />
      )}
    </>
  );
}
