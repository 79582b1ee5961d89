import type { ReactElement, ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import type { ContactResponse } from '@/types/api.generated';
import { describeChannels } from '@/utils/tripDisplay';

interface ContactRowProps {
  contact: Pick<ContactResponse, 'contact_name' | 'channels'>;
  /** Defaults to the contact's channels. */
  subtitle?: string;
  trailing?: ReactNode;
}

export function ContactRow({ contact, subtitle, trailing }: ContactRowProps): ReactElement {
  return (
    <Row
      leading={<Avatar name={contact.contact_name} />}
      title={contact.contact_name}
      subtitle={subtitle ?? `By ${describeChannels(contact)}`}
      maxLineCount={2}
      trailing={trailing}
    />
  );
}
