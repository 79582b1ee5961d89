import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { buildStartPoint, buildTrip } from '../../../../test/builders';
import { applyChange, pressButton, renderApp, renderRoutes } from '../../../../test/renderApp';
import { createScenario, getTimeMs, installScenarioClock } from '../../../../test/tripScenario';
import { buildTraveller } from '../../../../test/watchingBuilders';

installScenarioClock();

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

it('sends no start on pull to refresh while the app asks "Are you back?"', async () => {
  const scenario = await createScenario();
  await scenario.setOnline(false);
  await scenario.startTrip();
  jest.setSystemTime(getTimeMs('15:00'));
  await renderRoutes(await scenario.restart());
  await applyChange(() => scenario.setOnline(true));
  await applyChange(() => router.dismissTo('/'));

  await applyChange(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

  expect(screen.getByText('Are you back?')).toBeOnTheScreen();
  expect(scenario.api.findRequests('POST /trips')).toEqual([]);
});
