import { buildTrip } from '../../../test/builders';
import { describeTripOutcome, formatTripDuration } from '../tripHistory';

const RETURN_AT = '2027-10-09T21:00:00Z';
const AFTER_RETURN_AT = '2027-10-09T21:10:00Z';

it.each([
  [{ ended_at: RETURN_AT }, 'Back on time'],
  [{ ended_at: AFTER_RETURN_AT }, 'Back late, no alert'],
  [{ ended_at: RETURN_AT, was_overdue: true }, 'Back after an alert'],
  [{ was_overdue: true, was_help_called: true }, 'Back, help was called'],
  [{ state: 'resolved_reached' }, 'Reached by a contact'],
  [{ state: 'resolved_reached', was_help_called: true }, 'Reached, help was called'],
  [{ state: 'cancelled' }, 'Didn’t go'],
  [{ state: 'overdue' }, 'Still running'],
] as const)('describes %j as "%s"', (overrides, expectedLabel) => {
  const trip = buildTrip({ state: 'ended', return_at: RETURN_AT, ...overrides });
  expect(describeTripOutcome(trip).label).toBe(expectedLabel);
});

it('uses elapsed time for a trip across the end of daylight saving time', () => {
  const times = { started_at: '2027-11-06T22:00:00-06:00', ended_at: '2027-11-07T06:00:00-07:00' };
  expect(formatTripDuration(buildTrip({ state: 'ended', ...times }))).toBe('9 h');
});

it('gives a cancelled trip no duration', () => {
  expect(formatTripDuration(buildTrip({ state: 'cancelled' }))).toBeNull();
});
