import type { Tone } from '@/constants/theme';
import type { ContactResponse } from '@/types/api.generated';
import type { CurrentTrip } from '@/types/trip';

import { formatDate } from './format';
import { describeChannels } from './tripDisplay';

export interface ContactDescription {
  label: string;
  tone: Tone;
  detail: string;
}

function describeAcceptedContact(contact: ContactResponse): ContactDescription {
  const channels = describeChannels(contact);
  const account = contact.linked_display_name && `\nOn Bydusk as ${contact.linked_display_name}`;
  return { label: 'Accepted', tone: 'success', detail: `Hears by ${channels}${account ?? ''}` };
}

export function describeContact(contact: ContactResponse): ContactDescription {
  if (contact.state === 'accepted') return describeAcceptedContact(contact);
  if (contact.state === 'declined') {
    const label = contact.accepted_at === null ? 'Declined' : 'Opted out';
    return { label, tone: 'neutral', detail: 'Won’t hear if you’re late' };
  }
  if (contact.invite_status === 'failed') {
    const detail = 'Delivery failed. Check the address.';
    return { label: 'Not sent', tone: 'danger', detail };
  }
  if (contact.is_invite_expired) {
    return { label: 'Expired', tone: 'neutral', detail: 'No answer within 14 days' };
  }
  const detail =
    contact.invite_status === 'queued'
      ? 'Sending the invite…'
      : `Sent ${formatDate(contact.invited_at)}`;
  return { label: 'Invited', tone: 'warning', detail };
}

export function isInvitePending(contact: ContactResponse): boolean {
  return (
    contact.state === 'invited' && !contact.is_invite_expired && contact.invite_status !== 'failed'
  );
}

/** The consequence of removing `contact`, for its confirmation. */
export function describeContactRemoval(contact: ContactResponse, trip: CurrentTrip | null): string {
  if (contact.state !== 'accepted') return 'Their invite link will stop working.';
  const tripContacts = trip?.isInProgress ? trip.details.contacts : [];
  if (!tripContacts.some(({ contact_link_id }) => contact_link_id === contact.id)) {
    return 'They won’t hear if you’re late, and their links to your trips stop working at once.';
  }
  return tripContacts.length === 1
    ? 'They’re the only contact on your current trip. If you remove them, no one will be alerted if you’re late.'
    : 'They’re on your current trip. They won’t be alerted, and their link to it stops working at once.';
}
