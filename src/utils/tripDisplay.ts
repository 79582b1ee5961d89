import type { Tone } from '@/constants/theme';
import type {
  DeliveryStatus,
  EventKind,
  PositionReport,
  TripContactResponse,
  TripEventResponse,
  TripResponse,
} from '@/types/api.generated';
import type { CommandKind, CurrentTrip } from '@/types/trip';

import { formatAge, formatDistance, formatTimeWithDay, truncateName, truncateText } from './format';
import { joinContactNames, type Message } from './tripMessages';

// The trip's timeline has the whole note.
const MAX_BANNER_NOTE_LENGTH = 160;

export type AlertState =
  'sending' | 'noSignal' | 'unconfirmed' | 'noContacts' | 'helpCalled' | 'overdue' | 'set';

/** The state of an unfinished trip's alert. It is `set` only with nothing unacknowledged. */
export function getAlertState(trip: CurrentTrip, isOnline: boolean): AlertState {
  if (trip.unsent && !trip.unsent.isDelayed) return 'sending';
  if (trip.unsent) return isOnline ? 'unconfirmed' : 'noSignal';
  if (trip.hasNoContacts) return 'noContacts';
  return trip.phase === 'overdue' || trip.phase === 'helpCalled' ? trip.phase : 'set';
}

export function canCancelTrip({ isInProgress, phase, details }: CurrentTrip): boolean {
  return isInProgress && phase !== 'overdue' && !details.was_overdue;
}

export function describeChannels({ channels }: Pick<TripContactResponse, 'channels'>): string {
  return channels.includes('push') ? 'app and email' : 'email';
}

/** "By email" if the contacts have the same channels, else "Sam by app and email · Dad by email". */
export function summarizeChannels(contacts: TripContactResponse[]): string {
  const descriptions = [...new Set(contacts.map(describeChannels))];
  if (descriptions.length === 1) return `By ${descriptions[0]}`;
  return contacts
    .map((contact) => `${contact.contact_name} by ${describeChannels(contact)}`)
    .join(' · ');
}

function findLatestEvent(trip: TripResponse, kind: EventKind): TripEventResponse | undefined {
  return trip.events.findLast((event) => event.kind === kind);
}

function describeAlertResults(contacts: TripContactResponse[]): string[] {
  const getNames = (status: DeliveryStatus): string =>
    joinContactNames(contacts.filter(({ alert_status }) => alert_status === status));
  const [sent, queued, failed] = [getNames('sent'), getNames('queued'), getNames('failed')];
  return [
    sent && `We alerted ${sent}.`,
    queued && `We’re trying to alert ${queued}.`,
    failed && `We couldn’t alert ${failed}.`,
  ].filter(Boolean);
}

/** Who was alerted and what they did, or null before the deadline. */
export function describeOverdueTrip(trip: CurrentTrip, nowMs: number): Message | null {
  const { details, phase } = trip;
  if (!trip.isStartConfirmed || (phase !== 'overdue' && phase !== 'helpCalled')) return null;

  const results = describeAlertResults(details.contacts);
  const helpEvent = findLatestEvent(details, 'help_called');
  if (phase === 'helpCalled' && helpEvent) {
    const note = helpEvent.note
      ? [`“${truncateText(helpEvent.note, MAX_BANNER_NOTE_LENGTH)}”`]
      : [];
    const advice = 'If you’re safe, tell them now, so they can update the emergency services.';
    return {
      title: `${truncateName(helpEvent.actor)} called for help at ${formatTimeWithDay(helpEvent.at, nowMs)}`,
      message: [...note, advice, ...results].join(' '),
    };
  }

  const advice = trip.isInProgress ? ['If you’re safe, tap “I’m back” or add time.'] : [];
  if (!trip.isOverdueConfirmed) {
    // describeUnsentChange already says that the contacts may have been alerted.
    if (trip.unsent) return null;
    return {
      title: `Your alert was due at ${formatTimeWithDay(trip.deadlineAtMs, nowMs)}`,
      message: ['Your contacts may have been alerted.', ...advice].join(' '),
    };
  }
  return { title: 'You’re overdue', message: [...results, ...advice].join(' ') };
}

export function describeConfirmedChange(
  kind: CommandKind,
  { returnAtMs, deadlineAtMs, hasNoContacts }: CurrentTrip,
  previousDeadlineAtMs: number | undefined,
): string {
  const result = kind === 'checkin' ? 'Checked in' : `Extended to ${formatTimeWithDay(returnAtMs)}`;
  if (hasNoContacts) return `${result}, but this trip has no one to alert.`;
  const adverb = deadlineAtMs === previousDeadlineAtMs ? 'still' : 'now';
  return `${result}. The alert is ${adverb} due at ${formatTimeWithDay(deadlineAtMs)}.`;
}

export function describeLastPosition(
  position: PositionReport | null,
  unsentCount: number,
  nowMs: number,
): Message {
  if (!position) {
    return {
      title: 'No position sent yet',
      message:
        unsentCount > 0 ? `${unsentCount} waiting for signal` : 'Only your start point is known',
    };
  }
  const time = formatTimeWithDay(position.recorded_at, nowMs);
  return unsentCount > 0
    ? { title: `Last position sent ${time}`, message: `${unsentCount} more waiting for signal` }
    : {
        title: `Position sent ${formatAge(position.recorded_at, nowMs)}`,
        message: `${time} · within ${formatDistance(position.accuracy_m)}`,
      };
}

/** The result of a trip that the server has reported as finished. */
export function describeFinishedTrip({ phase, details }: CurrentTrip): Message & { tone: Tone } {
  if (phase === 'cancelled') {
    return { tone: 'neutral', title: 'Trip cancelled', message: 'No one will be alerted.' };
  }
  if (phase === 'reached') {
    const event = findLatestEvent(details, 'reached');
    return {
      tone: 'warning',
      title: 'No alert is set any more',
      message: `${truncateName(event?.actor ?? 'A contact')} says they reached you. If you’re still out, start a new trip.`,
    };
  }
  return {
    tone: 'success',
    title: 'Welcome back',
    message: details.was_overdue
      ? 'Your alert is off. Everyone who was alerted gets an update.'
      : 'Your alert is off, and no one had to worry.',
  };
}
