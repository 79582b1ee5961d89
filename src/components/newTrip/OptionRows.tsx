import { useQuery } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import type { TripDraftEditor } from '@/hooks/useTripDraft';
import type { ContactResponse } from '@/types/api.generated';
import type { TripDraft } from '@/utils/tripDraft';
import { joinContactNames } from '@/utils/tripMessages';

import { ContactPickerSheet } from './ContactPickerSheet';
import { DetailsSheet } from './DetailsSheet';

function describeContacts(draft: TripDraft, contacts: ContactResponse[] | undefined): string {
  if (!contacts) return 'Not loaded yet';
  if (draft.selectedContacts.length > 0) {
    return draft.shouldSendPlan ? 'Told now, and if you’re late' : 'Told if you’re late';
  }
  const invited = contacts.filter(({ state }) => state === 'invited');
  return draft.acceptedContacts.length === 0 && invited.length > 0
    ? `Waiting for ${joinContactNames(invited)} to accept`
    : 'Who hears if you’re late';
}

function describeDetails({ textErrors, ...draft }: TripDraft): string {
  if (textErrors.gearDescription ?? textErrors.routeDescription ?? textErrors.vehicleDescription) {
    return 'A description is too long';
  }
  const addedDetails = [
    draft.photoUri && 'photo',
    draft.gearDescription.trim() && 'clothing',
    draft.routeDescription.trim() && 'route',
    draft.vehicleDescription.trim() && 'vehicle',
  ].filter(Boolean);
  return addedDetails.length > 0
    ? `Added: ${addedDetails.join(', ')}`
    : 'Clothing, gear, car · optional';
}

/** The rows for the contacts and the rescuer details, each with its sheet. */
export function OptionRows({ editor }: { editor: TripDraftEditor }): ReactElement {
  const { draft } = editor;
  const { data: contacts } = useQuery(useServices().queries.contacts());
  const [openSheet, setOpenSheet] = useState<'contacts' | 'details' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <Row
          leading={<IconCircle icon={Users} />}
          title={joinContactNames(draft.selectedContacts) || 'Contacts'}
          subtitle={describeContacts(draft, contacts)}
          maxLineCount={1}
          trailing={
            <Text variant="bodyStrong" color="primary-text">
              {draft.selectedContacts.length > 0 ? 'Change' : 'Add'}
            </Text>
          }
          onPress={() => setOpenSheet('contacts')}
        />
        <Row
          leading={<IconCircle icon={Camera} />}
          title="Photo and details"
          subtitle={describeDetails(draft)}
          maxLineCount={1}
          onPress={() => setOpenSheet('details')}
        />
      </RowGroup>
      {openSheet === 'contacts' && <ContactPickerSheet editor={editor} onClose={closeSheet} />}
      {openSheet === 'details' && <DetailsSheet editor={editor} onClose={closeSheet} />}
    </>
  );
}
