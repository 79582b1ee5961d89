import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryContent } from '@/components/query/QueryContent';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useServices } from '@/hooks/useServices';
import type { ContactResponse, DeliveryStatus } from '@/types/api.generated';
import type { CurrentTrip } from '@/types/trip';

import { ContactInvites } from './ContactInvites';
import { ContactRow } from './ContactRow';

const ALERT_BADGES: Partial<Record<DeliveryStatus, BadgeProps>> = {
  queued: { label: 'Not sent yet', tone: 'warning' },
  sent: { label: 'Alerted', tone: 'success' },
  failed: { label: 'Alert failed', tone: 'danger' },
};

interface TripContactsSheetProps {
  trip: CurrentTrip;
  onClose: () => void;
}

export function TripContactsSheet({ trip, onClose }: TripContactsSheetProps): ReactElement {
  const { currentTrip, queries } = useServices();
  const contactsQuery = useQuery(queries.contacts());
  const addition = useApiMutation(currentTrip.addContact);
  const tripContacts = trip.details.contacts;

  const canAddContact = ({ id, state }: ContactResponse): boolean =>
    state === 'accepted' && !tripContacts.some(({ contact_link_id }) => contact_link_id === id);

  const renderOtherContacts = (contacts: ContactResponse[]): ReactElement => (
    <>
      {contacts.filter(canAddContact).map((contact) => (
        <ContactRow
          key={contact.id}
          contact={contact}
          subtitle="Not on this trip"
          trailing={
            <Button
              label="Add"
              accessibilityLabel={`Add ${contact.contact_name}`}
              variant="outline"
              size="medium"
              className="min-w-16"
              isLoading={addition.isPending && addition.variables === contact.id}
              onPress={() => addition.mutate(contact.id)}
            />
          }
        />
      ))}
      <ContactInvites contacts={contacts} />
    </>
  );

  return (
    <Sheet
      title="Contacts on this trip"
      onClose={onClose}
      footer={
        <>
          {addition.errorMessage !== undefined && <ErrorText message={addition.errorMessage} />}
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <View>
        {tripContacts.map((contact) => {
          const badge = contact.alert_status && ALERT_BADGES[contact.alert_status];
          return (
            <ContactRow
              key={contact.contact_link_id}
              contact={contact}
              trailing={badge && <Badge {...badge} />}
            />
          );
        })}
        {trip.isStartConfirmed ? (
          <QueryContent query={contactsQuery} errorTitle="Your other contacts didn’t load">
            {renderOtherContacts}
          </QueryContent>
        ) : (
          <Text color="secondary" className="mt-2">
            You can add more contacts once this trip is confirmed.
          </Text>
        )}
      </View>
    </Sheet>
  );
}
