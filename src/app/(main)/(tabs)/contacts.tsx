import { useQuery } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AddContactSheet } from '@/components/contacts/AddContactSheet';
import { ContactCard } from '@/components/contacts/ContactCard';
import { NextStepBanner } from '@/components/contacts/NextStepBanner';
import { NoContacts } from '@/components/contacts/NoContacts';
import { RemoveContactSheet } from '@/components/contacts/RemoveContactSheet';
import { OfflineBanner } from '@/components/query/OfflineBanner';
import { QueryContent } from '@/components/query/QueryContent';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { MAX_CONTACT_COUNT } from '@/constants/limits';
import { useServices } from '@/hooks/useServices';
import type { ContactResponse } from '@/types/api.generated';

const LIMIT_HINT = `${MAX_CONTACT_COUNT} is the limit. Remove one to add another.`;

export default function ContactsScreen(): ReactElement {
  const query = useQuery(useServices().queries.contacts());
  const [isAdding, setIsAdding] = useState(false);
  const [contactToRemove, setContactToRemove] = useState<ContactResponse | null>(null);
  const contactCount = query.data?.length ?? 0;
  const addButton = { label: 'Add a contact', icon: UserPlus, onPress: () => setIsAdding(true) };

  return (
    <Screen>
      <ScreenHeader
        title="Contacts"
        trailing={
          contactCount > 0 && (
            <Text color="secondary">
              {contactCount} of {MAX_CONTACT_COUNT}
            </Text>
          )
        }
      />
      <ScreenContent onRefresh={query.refetch}>
        <OfflineBanner query={query} />
        <QueryContent query={query} errorTitle="Couldn’t load your contacts">
          {(contacts) => (
            <>
              {contacts.length === 0 && <NoContacts action={addButton} />}
              <NextStepBanner contacts={contacts} />
              {contacts.map((contact) => (
                <ContactCard
                  key={contact.id}
                  contact={contact}
                  onRemove={() => setContactToRemove(contact)}
                />
              ))}
            </>
          )}
        </QueryContent>
      </ScreenContent>
      {contactCount > 0 && (
        <View className="border-t border-divider bg-surface px-5 pb-3.5 pt-3">
          <Button
            {...addButton}
            variant="tinted"
            size="medium"
            disabledHint={contactCount >= MAX_CONTACT_COUNT ? LIMIT_HINT : undefined}
          />
        </View>
      )}
      {isAdding && <AddContactSheet onClose={() => setIsAdding(false)} />}
      {contactToRemove && (
        <RemoveContactSheet contact={contactToRemove} onClose={() => setContactToRemove(null)} />
      )}
    </Screen>
  );
}
