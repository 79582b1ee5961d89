import { screen } from 'expo-router/testing-library';

import { buildTripContact, buildTripEvent } from '../../../../test/builders';
import { pressButton } from '../../../../test/renderApp';
import { renderActiveTrip } from '../../../../test/renderScenario';
import { installScenarioClock } from '../../../../test/tripScenario';

installScenarioClock();

const LONG_NAME = 'W'.repeat(100);

it('shortens ten long contact names in a warning', async () => {
  const contacts = Array.from({ length: 10 }, () => buildTripContact({ contact_name: LONG_NAME }));
  const { setOnline } = await renderActiveTrip({ contacts });
  await setOnline(false);
  await pressButton('+30 min');
  expect(screen.getByText(/^W{23}…, W{23}… and 8 others may be alerted at 14:15/)).toBeVisible();
});

it('shortens the name and the note in the banner of a call for help', async () => {
  const events = [buildTripEvent({ kind: 'help_called', actor: LONG_NAME, note: 'n'.repeat(500) })];
  await renderActiveTrip({ state: 'overdue', was_help_called: true, events });
  expect(screen.getByText(/^W{23}… called for help/)).toBeVisible();
  expect(screen.getByText(/^“n{159}…” If you’re safe/)).toBeVisible();
});
