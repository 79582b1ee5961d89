import { screen } from 'expo-router/testing-library';

import { buildStartPoint, buildTrip } from '../../../../test/builders';
import { applyChange, pressButton, renderApp } from '../../../../test/renderApp';
import { buildTraveller } from '../../../../test/watchingBuilders';

it('opens Settings', async () => {
  await renderApp('/');
  await pressButton('Settings');
  expect(screen).toHavePathname('/settings');
});

it('leads a user without a contact to Contacts', async () => {
  await renderApp('/', { data: { contacts: [] } });
  await pressButton(/^Invite a contact/);
  expect(screen).toHavePathname('/contacts');
});

it('shows no first-trip guidance after a trip', async () => {
  await renderApp('/', { data: { trips: [buildTrip({ state: 'ended' })] } });
  expect(screen.queryByText('Before your first trip')).toBeNull();
});

it('shows the offline banner', async () => {
  const { fakes } = await renderApp('/');
  await applyChange(() => fakes.network.setOnline(false));
  expect(screen.getByText('No signal')).toBeOnTheScreen();
});

it.each([
  ['active', 'Tomorrow'],
  ['overdue', 'People you watch'],
] as const)('with a watched trip in state %s, puts "%s" first', async (state, expectedTitle) => {
  const watching = { travellers: [buildTraveller('Jonas', { state })], invites: [] };
  await renderApp('/', { data: { watching, startPoints: [buildStartPoint()] } });
  expect(screen.getAllByText(/^(Tomorrow|People you watch)$/)[0]).toHaveTextContent(expectedTitle);
});
