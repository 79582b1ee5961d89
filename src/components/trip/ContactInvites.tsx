import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';

import { AddContactSheet } from '@/components/contacts/AddContactSheet';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { MAX_CONTACT_COUNT } from '@/constants/limits';
import type { ContactResponse } from '@/types/api.generated';

import { ContactRow } from './ContactRow';

function describeInvite({ is_invite_expired, invite_status }: ContactResponse): string {
  if (is_invite_expired) return 'Expired. Resend it from Contacts.';
  if (invite_status === 'failed') return 'Not delivered. Check it in Contacts.';
  return 'Hasn’t accepted yet';
}

/** The contacts who cannot be chosen until they accept, and a button to invite another. */
export function ContactInvites({ contacts }: { contacts: ContactResponse[] }): ReactElement {
  const [isInviting, setIsInviting] = useState(false);
  return (
    <>
      {contacts
        .filter(({ state }) => state === 'invited')
        .map((contact) => (
          <ContactRow
            key={contact.id}
            contact={contact}
            subtitle={describeInvite(contact)}
            trailing={<Badge tone="warning" label="Invited" />}
          />
        ))}
      {contacts.length < MAX_CONTACT_COUNT && (
        <Button
          label="Invite someone"
          icon={UserPlus}
          variant="tinted"
          size="medium"
          className="mt-2"
          onPress={() => setIsInviting(true)}
        />
      )}
      {isInviting && <AddContactSheet onClose={() => setIsInviting(false)} />}
    </>
  );
}
