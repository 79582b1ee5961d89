import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { NEW_TRIP_PATH } from '@/constants/paths';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';
import { useLastTrip } from '@/hooks/useLastTrip';
import type { ContactResponse } from '@/types/api.generated';
import { isInvitePending } from '@/utils/contactMessages';

/** Leads from the first invite to the first trip. */
export function NextStepBanner({ contacts }: { contacts: ContactResponse[] }): ReactElement | null {
  const currentTrip = useCurrentTrip();
  const lastTrip = useLastTrip();
  const hasAcceptedContact = contacts.some(({ state }) => state === 'accepted');

  if (hasAcceptedContact && !currentTrip && !lastTrip) {
    return (
      <Banner
        tone="success"
        icon={CircleCheck}
        title="You’re ready to head out"
        action={{ label: 'Plan your first trip', onPress: () => router.navigate(NEW_TRIP_PATH) }}
      />
    );
  }
  if (hasAcceptedContact || !contacts.some(isInvitePending)) return null;
  return (
    <Banner
      tone="primary"
      icon={Mail}
      title="Ask them to check their email"
      message="You can start a trip as soon as one contact accepts. The invite may be in their spam folder."
    />
  );
}
