import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';
import { useServices } from '@/hooks/useServices';
import { queryKeys } from '@/services/queryKeys';
import type { ContactResponse } from '@/types/api.generated';
import { describeContactRemoval } from '@/utils/contactMessages';
import { truncateName } from '@/utils/format';

interface RemoveContactSheetProps {
  contact: ContactResponse;
  onClose: () => void;
}

export function RemoveContactSheet({ contact, onClose }: RemoveContactSheetProps): ReactElement {
  const { contacts } = useServices();
  const trip = useCurrentTrip();
  const removal = useApiMutation(() => contacts.removeContact(contact.id), {
    invalidatedKeys: [queryKeys.contacts],
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      title={`Remove ${truncateName(contact.contact_name)}?`}
      message={describeContactRemoval(contact, trip)}
      confirmLabel="Remove contact"
      isDestructive
      isLoading={removal.isPending}
      errorMessage={removal.errorMessage}
      onConfirm={() => removal.mutate()}
      onClose={onClose}
    />
  );
}
