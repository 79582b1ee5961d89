import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MINUTE_MS } from '@/constants/time';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';
import { useServices } from '@/hooks/useServices';
import { getSignOutWarning } from '@/utils/tripMessages';

const DEFAULT_MESSAGE =
  'Your trips and contacts stay in your account. Alerts about people you watch still come by email.';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { session } = useServices();
  const trip = useCurrentTrip();
  const warning = getSignOutWarning(trip, useCurrentTime(MINUTE_MS));
  const signOut = useApiMutation(() => session.signOut());

  return (
    <ConfirmSheet
      title="Sign out?"
      message={warning ?? DEFAULT_MESSAGE}
      confirmLabel={warning === null ? 'Sign out' : 'Sign out anyway'}
      isDestructive={warning !== null}
      isLoading={signOut.isPending}
      errorMessage={signOut.errorMessage}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    />
  );
}
