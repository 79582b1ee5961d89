import { act, screen } from 'expo-router/testing-library';

import { errorResponse } from '../../../../test/createTestServices';
import { advanceTime, pressButton, renderRoutes } from '../../../../test/renderApp';
import {
  buildScenarioTrip,
  renderActiveTrip,
  renderScenario,
} from '../../../../test/renderScenario';
import { createScenario, getTimeMs, installScenarioClock } from '../../../../test/tripScenario';

const OFFLINE_TEXT = 'Will sync when signal returns; alerts still fire on schedule.';

installScenarioClock();

async function renderUnsentStart() {
  const trips = [buildScenarioTrip({ state: 'ended' })];
  const scenario = await renderScenario('/trip/new', { trips });
  await scenario.setOnline(false);
  await pressButton('Start');
  return scenario;
}

async function renderDeferredStart() {
  const scenario = await createScenario();
  await scenario.setOnline(false);
  await scenario.startTrip();
  scenario.terminate();
  jest.setSystemTime(getTimeMs('15:00'));
  await scenario.setOnline(true);
  await renderRoutes(await scenario.restart());
  return scenario;
}

it('says that alerts still fire if nothing is unacknowledged', async () => {
  const { setOnline } = await renderActiveTrip();
  await setOnline(false);
  expect(screen.getByText(OFFLINE_TEXT)).toBeVisible();
});

it('does not show the alert of an unsent start as set', async () => {
  await renderUnsentStart();
  expect(screen.getByText('Your alert isn’t confirmed yet')).toBeVisible();
  expect(screen.queryByText(/Alert is set|Alert \d|alerts still fire/)).toBeNull();
});

it('offers the plan of an unsent start through the share sheet', async () => {
  const { fakes } = await renderUnsentStart();
  await pressButton('Send plan by text');
  expect(fakes.system.state.sharedTexts).toEqual([expect.stringContaining('Eagle Ridge loop')]);
});

it('shows on Home that a queued start was rejected', async () => {
  const { api, setOnline } = await renderUnsentStart();
  api.override('POST /trips', () => errorResponse(422, 'Sam has opted out.'));
  await setOnline(true);
  await advanceTime(0);
  expect(screen).toHavePathname('/');
  expect(screen.getByText('Your trip didn’t start, so it has no alert')).toBeVisible();
});

it('gives the earliest and the latest alert time for an unsent extend', async () => {
  const { setOnline } = await renderActiveTrip();
  await setOnline(false);
  await pressButton('+30 min');
  expect(screen.getByText(/^Sam may be alerted at 14:15, at the latest 14:45\./)).toBeVisible();
});

it('sends an unsent back on "Try again now"', async () => {
  const { fakes, services } = await renderActiveTrip();
  fakes.network.setState({ isOnline: false });
  await act(() => services.currentTrip.endTrip());
  expect(screen.getByText(/Sam may still be alerted at 14:15/)).toBeVisible();

  fakes.network.setState({ isOnline: true });
  await pressButton('Try again now');

  expect(screen.getByText('Welcome back')).toBeVisible();
});

it('offers an unsent back as a text message', async () => {
  const { fakes, services, setOnline } = await renderActiveTrip();
  await setOnline(false);
  await act(() => services.currentTrip.endTrip());
  await pressButton('Tell them by text');
  expect(fakes.system.state.sharedTexts).toEqual([expect.stringContaining('I got back safe')]);
});

it('reports a share sheet that fails to open', async () => {
  const { fakes } = await renderUnsentStart();
  jest.spyOn(fakes.system, 'shareText').mockRejectedValue(new Error('No activity found'));
  const reportError = jest.spyOn(fakes.system, 'reportError').mockReturnValue();
  await pressButton('Send plan by text');
  expect(screen.getByText('Couldn’t share that. Try again.')).toBeOnTheScreen();
  expect(reportError).toHaveBeenCalledTimes(1);
});

it('asks "Are you back?" before sending a start past its deadline', async () => {
  const { api } = await renderDeferredStart();
  expect(screen.getByText('Are you back?')).toBeVisible();
  expect(api.data.trips).toEqual([]);
});

it('sends that start as ended after "Yes, I’m back"', async () => {
  const { api } = await renderDeferredStart();
  await pressButton('Yes, I’m back');
  expect(api.data.trips).toMatchObject([{ state: 'ended' }]);
});
