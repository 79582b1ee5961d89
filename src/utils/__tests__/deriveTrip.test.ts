import { buildTrip, buildTripContact } from '../../../test/builders';
import { getIsoTimeAt, getTimeMs, installScenarioClock } from '../../../test/tripScenario';
import { getCountdown } from '../countdown';
import { deriveCurrentTrip } from '../deriveTrip';
import { planReminders } from '../reminderPlan';
import {
  buildTextMessage,
  describeTripPlan,
  describeUnsentChange,
  getSignOutWarning,
} from '../tripMessages';

installScenarioClock();

const TRIP = {
  id: 'trip-1',
  started_at: getIsoTimeAt('10:00'),
  return_at: getIsoTimeAt('14:00'),
  contacts: [buildTripContact(), buildTripContact({ contact_name: 'Dad' })],
};
const START = { kind: 'start', body: buildTrip(TRIP), contacts: TRIP.contacts };
const EXTEND = { kind: 'extend', body: { return_at: getIsoTimeAt('16:00') } };
const BACK = { kind: 'back', body: { ended_at: getIsoTimeAt('13:00') } };
const buildCheckIn = (time) => ({ kind: 'checkin', body: { checked_in_at: getIsoTimeAt(time) } });

function deriveAt(time, payloads = [], overrides = {}) {
  const commands = payloads.map((payload) => ({
    ...payload,
    tripId: TRIP.id,
    createdAtMs: getTimeMs('12:30'),
  }));
  const snapshot = payloads.includes(START) ? null : buildTrip({ ...TRIP, ...overrides });
  return deriveCurrentTrip({ snapshot, commands, openTrip: { id: TRIP.id } }, getTimeMs(time));
}

describe('the phase', () => {
  it.each([
    ['13:44:59', 'running'],
    ['13:45', 'nearlyDue'],
    ['14:00', 'grace'],
    ['14:30', 'overdue'],
  ])('of an active trip at %s is %s', (time, expectedPhase) => {
    expect(deriveAt(time)).toMatchObject({ phase: expectedPhase, isOverdueConfirmed: false });
  });

  it.each([
    [{ state: 'overdue' }, 'overdue'],
    [{ state: 'overdue', was_help_called: true }, 'helpCalled'],
    [{ state: 'active', was_help_called: true }, 'running'],
    [{ state: 'resolved_reached' }, 'reached'],
    [{ state: 'cancelled' }, 'cancelled'],
  ])('of %j is %s', (overrides, expectedPhase) => {
    expect(deriveAt('13:00', [], overrides).phase).toBe(expectedPhase);
  });

  it('is overdue if help was called only for an earlier deadline', () => {
    const events = ['overdue_sent', 'help_called', 'extend', 'overdue_sent'].map((kind) => ({
      kind,
    }));

    const trip = deriveAt('15:00', [], { state: 'overdue', was_help_called: true, events });

    expect(trip.phase).toBe('overdue');
  });
});

it.each([
  [
    'start after departure',
    '13:00',
    [START],
    'Find signal to set it. Until then, your contacts may not hear if you’re late.',
  ],
  [
    'start',
    '10:02',
    [START],
    'Find signal before you leave. Until then, your contacts may not hear if you’re late.',
  ],
  ['extension', '13:00', [EXTEND], 'Sam and Dad may be alerted at 14:30, at the latest 16:30.'],
  [
    'early check-in',
    '13:00',
    [buildCheckIn('13:00')],
    'Sam and Dad will still be alerted at 14:30 if you’re not back.',
  ],
  [
    'late check-in',
    '14:10',
    [buildCheckIn('14:10')],
    'Sam and Dad may be alerted at 14:30, at the latest 14:55.',
  ],
  [
    'end',
    '13:00',
    [EXTEND, BACK],
    'Sam and Dad may still be alerted at 14:30 unless you find signal.',
  ],
  [
    'end past the deadline',
    '14:45',
    [BACK],
    'Sam and Dad may have been alerted at 14:30. Find signal to update them.',
  ],
])('describes the risk of an unsent %s', (_description, time, payloads, expectedMessage) => {
  expect(describeUnsentChange(deriveAt(time, payloads), getTimeMs(time)).message).toBe(
    expectedMessage,
  );
});

describe('planReminders', () => {
  it('plans one notification at the return time without a grace period', () => {
    const reminders = planReminders(deriveAt('13:00', [], { grace_min: 0 }), []);

    expect(reminders).toMatchObject([{ notification: { title: 'You’re overdue' } }]);
  });

  it('covers both the acknowledged and the requested times of an unsent extension', () => {
    const reminders = planReminders(deriveAt('13:00', [EXTEND]), [15]);

    expect(reminders.map(({ timestampMs }) => timestampMs)).toEqual(
      ['12:32', '13:45', '14:00', '14:30', '16:00'].map(getTimeMs),
    );
  });

  it.each([
    ['the start is unsent', [START], {}, 'isn’t confirmed', 4],
    ['no contact is left', [], { contacts: [] }, 'no one will be alerted', 3],
  ])(
    'promises no alert while %s',
    (_description, payloads, overrides, expectedText, expectedCount) => {
      const reminders = planReminders(deriveAt('13:00', payloads, overrides), [15]);

      const texts = reminders.map(({ notification: { title, body } }) => `${title} ${body}`);
      expect(texts).toEqual(Array(expectedCount).fill(expect.stringContaining(expectedText)));
    },
  );
});

describe('describeTripPlan', () => {
  it('has the coordinates and the text for rescuers', () => {
    const text = describeTripPlan(deriveAt('13:00', [], { vehicle_description: 'Green Subaru' }));

    expect(text).toContain('Start: Eagle Ridge trailhead (46.50000, -121.48000)\n');
    expect(text).toContain('Vehicle: Green Subaru\n');
  });

  it('labels each time with its own zone across a clock change', () => {
    const trip = deriveAt('13:00', [], {
      time_zone: 'America/Denver',
      started_at: '2027-11-06T20:00:00-06:00',
      return_at: '2027-11-07T08:00:00-07:00',
    });

    expect(describeTripPlan(trip)).toMatch(/20:00 MDT\nBack by: .* 08:00 MST/);
  });
});

describe('buildTextMessage', () => {
  const ALERT_WARNING = /Bydusk can’t connect, so any alert sent on .* 14:30 UTC is out of date\.$/;

  function buildMessage(payload) {
    const trip = deriveAt('13:00', [payload], { time_zone: 'UTC' });
    return buildTextMessage(trip, trip.unsent);
  }

  it.each([
    ['back', BACK, /^I got back safe from Eagle Ridge loop on .* 12:30 UTC\./],
    ['cancel', { ...BACK, kind: 'cancel' }, /^I didn’t go/],
    ['extend', EXTEND, /^I’m OK, and now due back by .* 16:00 UTC\./],
  ])('states an unsent %s', (_description, payload, expectedPattern) => {
    expect(buildMessage(payload)).toMatch(expectedPattern);
  });

  it('names the alert that the command replaces', () => {
    expect(buildMessage(EXTEND)).toMatch(ALERT_WARNING);
  });

  it('withdraws no alert for a check-in that keeps the return time', () => {
    expect(buildMessage(buildCheckIn('13:00'))).toMatch(/still due back by .* 14:00 UTC\.$/);
  });
});

describe('getCountdown after an unsent back', () => {
  it.each([
    ['14:10', [BACK], 'Until the alert is due: 20 minutes'],
    ['15:30', [BACK], 'Not confirmed for: 3 hours'],
    ['13:00', [START, BACK], 'Not confirmed for: 30 minutes'],
  ])('at %s shows neither time left nor lateness', (time, payloads, expectedLabel) => {
    const countdown = getCountdown(deriveAt(time, payloads), getTimeMs(time));

    expect(countdown.accessibilityLabel).toBe(expectedLabel);
  });
});

describe('getSignOutWarning', () => {
  it.each([
    [[], 'Signing out doesn’t end your trip. Its alert time is still 14:30'],
    [[BACK], 'your contacts may still be alerted'],
    [[START], 'your contacts may not hear if you’re late'],
  ])('states the consequence (%#)', (payloads, expectedText) => {
    expect(getSignOutWarning(deriveAt('13:00', payloads), getTimeMs('13:00'))).toContain(
      expectedText,
    );
  });

  it('is null after the trip has ended', () => {
    expect(
      getSignOutWarning(deriveAt('13:00', [], { state: 'ended' }), getTimeMs('13:00')),
    ).toBeNull();
  });
});
