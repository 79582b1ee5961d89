import { act, fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, renderApp } from '../../../../test/renderApp';
import { buildScenarioTrip, renderActiveTrip } from '../../../../test/renderScenario';
import { installScenarioClock } from '../../../../test/tripScenario';

installScenarioClock();

async function renderPrimer() {
  const trips = [buildScenarioTrip({ state: 'ended' })];
  const app = await renderApp('/trip/new', { data: { trips } });
  await pressButton('Start');
  return app;
}

it('explains the permissions before the system asks', async () => {
  const { fakes } = await renderPrimer();
  expect(screen.getByText('Location, during trips only')).toBeVisible();
  expect(fakes.location.state.permission.status).toBe('undetermined');
});

it('records only in the foreground by default', async () => {
  const { fakes } = await renderPrimer();
  await pressButton('Continue');
  expect(fakes.location.state.mode).toBe('foreground');
});

it('records with the screen off if the traveller chooses it', async () => {
  const { fakes } = await renderPrimer();
  fireEvent(screen.getByLabelText('Keep recording with the screen off'), 'valueChange', true);
  await pressButton('Continue');
  expect(fakes.location.state.mode).toBe('background');
});

it('starts with a warning if notifications are refused', async () => {
  const { fakes } = await renderPrimer();
  fakes.notifier.setState({ promptAnswer: 'denied' });
  await pressButton('Continue');
  expect(await screen.findByText('Alert is set')).toBeVisible();
  expect(screen.getByText('Reminders will not show')).toBeVisible();
});

it('does not promise an alert in the notifications warning while the start is unsent', async () => {
  const { fakes } = await renderPrimer();
  fakes.notifier.setState({ promptAnswer: 'denied' });
  await act(async () => fakes.network.setOnline(false));
  await pressButton('Continue');
  expect(await screen.findByText('Reminders will not show')).toBeVisible();
  expect(screen.queryByText(/still alerted/)).toBeNull();
});

it('links to Settings if location is refused', async () => {
  const { fakes } = await renderPrimer();
  fakes.location.setState({ promptAnswer: 'denied' });
  await pressButton('Continue');
  await pressButton('Open Settings');
  expect(fakes.system.state.settingsOpenCount).toBe(1);
});

it('warns about approximate location', async () => {
  const { fakes } = await renderPrimer();
  fakes.location.setState({ promptAnswer: 'approximate' });
  await pressButton('Continue');
  expect(await screen.findByText('Your location is only approximate')).toBeVisible();
});

it('links to the alarm setting if Android denies exact alarms', async () => {
  const { fakes, services } = await renderActiveTrip();
  const openExactAlarmSettings = jest.spyOn(fakes.notifier, 'openExactAlarmSettings');
  fakes.notifier.setState({ permission: { status: 'granted', canScheduleExactAlarms: false } });
  await act(() => services.permissions.refreshPermissions());
  await pressButton('Allow alarms');
  expect(openExactAlarmSettings).toHaveBeenCalled();
});
