import type { ReactElement } from 'react';

import { InviteButtons } from '@/components/invite/InviteButtons';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/stores/toastStore';
import type { InviteResponse, PendingInvite } from '@/types/api.generated';
import { describeInvite } from '@/utils/inviteMessages';

import { openInvite } from './routes';

function showResultToast(invite: InviteResponse): void {
  showToast(describeInvite(invite).title, invite.state === 'accepted' ? 'success' : 'primary');
}

export function PendingInviteRow({ invite }: { invite: PendingInvite }): ReactElement {
  return (
    <Row
      title={invite.traveller_name}
      subtitle="Asks you to be their safety contact"
      leading={<Avatar name={invite.traveller_name} />}
      maxLineCount={2}
      onPress={() => openInvite(invite.invite_token)}
    />
  );
}

export function PendingInviteCard({ invite }: { invite: PendingInvite }): ReactElement {
  return (
    <Card className="gap-1.5 px-4 pb-4 pt-2">
      <PendingInviteRow invite={invite} />
      <InviteButtons
        token={invite.invite_token}
        acceptLabel="Accept"
        canDecline
        onSuccess={showResultToast}
      />
    </Card>
  );
}
