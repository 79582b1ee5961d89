import type { InviteResponse } from '@/types/api.generated';

export function describeInvite(invite: InviteResponse): { title: string; message: string } {
  const name = invite.traveller_name;
  switch (invite.state) {
    case 'pending':
      return {
        title: `${name} asks you to be their safety contact`,
        message: 'If they go out alone and aren’t back on time, we’ll alert you.',
      };
    case 'accepted':
      return {
        title: `You’re ${name}’s safety contact`,
        message: 'We’ll alert you if they pick you for a trip and aren’t back on time.',
      };
    case 'expired':
      return {
        title: 'This invite has expired',
        message: `${name} asked you to be their safety contact, but an invite only lasts 14 days.`,
      };
    case 'declined':
      return {
        title: 'You declined this invite',
        message: `That’s fine. You won’t get alerts about ${name}.`,
      };
    case 'opted_out':
      return {
        title: 'You’ve opted out',
        message: `You won’t get any more alerts about ${name}. We’re letting them know, so they can ask someone else.`,
      };
  }
}

/** The label of the button that accepts and links `invite`, or null if neither is possible. */
export function getAcceptLabel(invite: InviteResponse, nowMs: number): string | null {
  if (invite.state === 'pending') return 'Accept';
  if (invite.state === 'accepted') return invite.can_link_account ? 'Watch in this app' : null;
  const isExpired = invite.state === 'expired' || nowMs >= Date.parse(invite.expires_at);
  return isExpired ? null : 'Accept after all';
}
