import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { HowItWorksRow } from '@/components/settings/HowItWorksRow';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';
import { useLastTrip } from '@/hooks/useLastTrip';
import { useServices } from '@/hooks/useServices';
import { isInvitePending } from '@/utils/contactMessages';

export function GettingStarted(): ReactElement | null {
  const { data: contacts } = useQuery(useServices().queries.contacts());
  const currentTrip = useCurrentTrip();
  const lastTrip = useLastTrip();
  if (!contacts || currentTrip || lastTrip) return null;

  return (
    <Section title="Before your first trip">
      <RowGroup>
        {contacts.every(({ state }) => state !== 'accepted') && (
          <Row
            title={contacts.some(isInvitePending) ? 'Waiting for an answer' : 'Invite a contact'}
            subtitle="A trip needs one accepted contact"
            leading={<IconCircle icon={UserPlus} />}
            onPress={() => router.navigate('/contacts')}
          />
        )}
        <HowItWorksRow />
      </RowGroup>
    </Section>
  );
}
