import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PersonRow } from '@/components/ui/PersonRow';
import { TitledCard } from '@/components/ui/TitledCard';
import type { StatusContact } from '@/types/api.generated';

const FAILED_BADGE = { label: 'Not told', tone: 'danger' } as const;

export function AlertResultsCard({ contacts }: { contacts: StatusContact[] }): ReactElement | null {
  if (contacts.length === 0) return null;
  return (
    <TitledCard title="Contacts for this trip">
      <View className="-my-2">
        {contacts.map(({ contact_name, is_viewer, alert_status, description }, index) => (
          <PersonRow
            // The payload has no contact ids, and names can repeat.
            key={index}
            name={is_viewer ? `${contact_name} (you)` : contact_name}
            subtitle={description}
            badge={alert_status === 'failed' ? FAILED_BADGE : undefined}
          />
        ))}
      </View>
    </TitledCard>
  );
}
