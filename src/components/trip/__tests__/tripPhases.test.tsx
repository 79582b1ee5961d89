import { act, screen, waitFor } from 'expo-router/testing-library';

import { TripMap } from '@/components/map/TripMap';

import { buildPosition, buildTripContact, buildTripEvent } from '../../../../test/builders';
import { advanceTime, pressButton } from '../../../../test/renderApp';
import {
  buildScenarioTrip,
  renderActiveTrip,
  renderScenario,
} from '../../../../test/renderScenario';
import { getIsoTimeAt, getTimeMs, installScenarioClock } from '../../../../test/tripScenario';

installScenarioClock();

it('shows the last position sent with its age', async () => {
  await renderActiveTrip({ last_position: buildPosition({ recorded_at: getIsoTimeAt('09:57') }) });
  expect(screen.getByText('Position sent 3 min ago')).toBeVisible();
});

it('shows the contacts’ form of the return time in another time zone', async () => {
  await renderActiveTrip({ time_zone: 'America/Denver' });
  expect(screen.getByText(/^Your contacts see the same return time as .* 08:00 MDT/)).toBeVisible();
});

it('mentions no time zone while the phone is in the trip’s', async () => {
  await renderActiveTrip({ time_zone: 'UTC' });
  expect(screen.queryByText(/^Your contacts see/)).toBeNull();
});

it('draws the server’s track if the phone has recorded none', async () => {
  const positions = [buildPosition({ lat: 46.51 }), buildPosition({ lat: 46.52 })];
  const trip = buildScenarioTrip({ last_position: positions[1] });
  await renderScenario('/trip/active', { trips: [trip], positions: { [trip.id]: positions } });
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(TripMap).props.track).toMatchObject([
      { lat: 46.51 },
      { lat: 46.52 },
    ]),
  );
});

it('opens Home if there is no current trip', async () => {
  await renderScenario('/trip/active');
  expect(screen).toHavePathname('/');
});

it('shows a contact as alerted only if the notice was sent', async () => {
  const contacts = [
    buildTripContact({ alert_status: 'sent' }),
    buildTripContact({ contact_name: 'Dad', alert_status: 'queued' }),
    buildTripContact({ contact_name: 'Priya', alert_status: 'failed' }),
  ];
  await renderActiveTrip({ state: 'overdue', contacts });
  expect(
    screen.getByText(/^We alerted Sam\. We’re trying to alert Dad\. We couldn’t alert Priya\./),
  ).toBeVisible();
});

it('does not claim an alert that the server has not reported', async () => {
  jest.setSystemTime(getTimeMs('14:20'));
  await renderActiveTrip();
  expect(screen.getByText(/^Your contacts may have been alerted/)).toBeVisible();
});

it('says who called for help', async () => {
  const events = [buildTripEvent({ kind: 'help_called', actor: 'Sam' })];
  await renderActiveTrip({ state: 'overdue', was_help_called: true, events });
  expect(screen.getByText('Sam called for help at 10:00')).toBeVisible();
});

it('says that no alert is set after "reached", and offers a new trip', async () => {
  const { api } = await renderActiveTrip({ state: 'overdue' });
  await act(async () =>
    api.updateTrip({ state: 'resolved_reached', ended_at: getIsoTimeAt('10:00') }),
  );
  await advanceTime(0);
  expect(screen.getByText(/No alert is set any more/)).toBeVisible();

  await pressButton('Start a new trip');

  expect(screen).toHavePathname('/trip/new');
});

it('does not show the alert as set without a contact', async () => {
  await renderActiveTrip({ contacts: [] });
  expect(screen.getByText('No one will be alerted')).toBeVisible();
  expect(screen.queryByText('Alert is set')).toBeNull();
});

it('adds a contact to the running trip', async () => {
  await renderActiveTrip({ contacts: [] });
  await pressButton('Add a contact');
  await pressButton('Add Sam');
  await pressButton('Done');
  expect(screen.getByText('Alert is set')).toBeVisible();
});

it('opens the confirmation from the card on Home', async () => {
  await renderActiveTrip();
  await pressButton('Back');
  await pressButton('I’m back');
  expect(screen.getByText('Back safe?')).toBeVisible();
});
