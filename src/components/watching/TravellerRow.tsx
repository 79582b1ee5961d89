import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { BadgeProps } from '@/components/ui/Badge';
import { PersonRow } from '@/components/ui/PersonRow';
import { Touchable } from '@/components/ui/Touchable';
import type { TravellerPhase, TravellerSummary } from '@/utils/watchedTravellers';

import { openInvite, openStatus } from './routes';

const BADGES: Record<TravellerPhase, BadgeProps | undefined> = {
  overdue: { label: 'Overdue', tone: 'danger', icon: TriangleAlert },
  pastDeadline: { label: 'May be overdue', tone: 'danger' },
  grace: { label: 'Running late', tone: 'warning' },
  active: { label: 'Out now', tone: 'primary' },
  resolved_reached: { label: 'Reached', tone: 'success', icon: Check },
  ended: { label: 'Back', tone: 'success', icon: Check },
  cancelled: { label: 'Didn’t go', tone: 'neutral' },
  noTrip: undefined,
};

/** Opens the traveller's status, or their invite if there is no trip. */
export function TravellerRow({ traveller }: { traveller: TravellerSummary }): ReactElement {
  const { trip, invite_token } = traveller;
  return (
    <Touchable onPress={() => (trip ? openStatus(trip.status_token) : openInvite(invite_token))}>
      <PersonRow
        name={traveller.traveller_name}
        subtitle={traveller.description}
        badge={BADGES[traveller.phase]}
      />
    </Touchable>
  );
}
