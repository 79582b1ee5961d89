import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryContent } from '@/components/query/QueryContent';
import { ContactInvites } from '@/components/trip/ContactInvites';
import { ContactRow } from '@/components/trip/ContactRow';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/useServices';
import type { TripDraftEditor } from '@/hooks/useTripDraft';

function Checkmark({ isChecked }: { isChecked: boolean }): ReactElement {
  const stateClass = isChecked ? 'border-primary bg-primary' : 'border-placeholder bg-surface';
  return (
    <View className={`h-6 w-6 items-center justify-center rounded-md border-[1.5px] ${stateClass}`}>
      {isChecked && <Icon icon={Check} color="white" size={16} />}
    </View>
  );
}

interface ContactPickerSheetProps {
  editor: TripDraftEditor;
  onClose: () => void;
}

export function ContactPickerSheet({ editor, onClose }: ContactPickerSheetProps): ReactElement {
  const { draft, updateDraft } = editor;
  const contactsQuery = useQuery(useServices().queries.contacts());
  const hasAcceptedContact = draft.acceptedContacts.length > 0;

  const toggleContact = (contactId: string): void =>
    updateDraft({
      contactIds: draft.contactIds.includes(contactId)
        ? draft.contactIds.filter((id) => id !== contactId)
        : [...draft.contactIds, contactId],
    });

  return (
    <Sheet
      title="Who hears if you’re late"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <QueryContent query={contactsQuery} errorTitle="Your contacts didn’t load">
        {(contacts) => (
          <View>
            {!hasAcceptedContact && (
              <Text color="secondary" className="mb-1">
                A contact accepts your emailed invite with one tap. You can start as soon as one
                has.
              </Text>
            )}
            {draft.acceptedContacts.map((contact) => {
              const isChecked = draft.contactIds.includes(contact.id);
              return (
                <Touchable
                  key={contact.id}
                  role="checkbox"
                  aria-checked={isChecked}
                  onPress={() => toggleContact(contact.id)}
                >
                  <ContactRow contact={contact} trailing={<Checkmark isChecked={isChecked} />} />
                </Touchable>
              );
            })}
            <ContactInvites contacts={contacts} />
          </View>
        )}
      </QueryContent>
      {hasAcceptedContact && (
        <View className="gap-1">
          <Divider />
          <SwitchRow
            icon={Mail}
            title="Email them the plan"
            subtitle="Sent when your trip starts"
            value={draft.shouldSendPlan}
            onChange={(shouldSendPlan) => updateDraft({ shouldSendPlan })}
          />
        </View>
      )}
    </Sheet>
  );
}
