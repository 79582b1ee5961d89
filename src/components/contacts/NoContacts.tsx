import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { ProfileCard } from '@/components/settings/ProfileCard';
import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Shows the display name too, because an identity provider may have supplied none. */
export function NoContacts({ action }: { action: ButtonProps }): ReactElement {
  return (
    <>
      <EmptyState
        icon={Users}
        title="Who should know?"
        message="Add someone who will hear if you're late."
        action={action}
      />
      <ProfileCard subtitle="Your name on invites and alerts" />
    </>
  );
}
