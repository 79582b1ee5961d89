import { fireEvent, screen } from 'expo-router/testing-library';

import type { ApiData } from '../../../../test/api';
import { buildContact, buildStartPoint, buildWeather } from '../../../../test/builders';
import { errorResponse } from '../../../../test/createTestServices';
import { advanceTime, pressButton } from '../../../../test/renderApp';
import { buildScenarioTrip, renderScenario } from '../../../../test/renderScenario';
import { getIsoTimeAt, installScenarioClock } from '../../../../test/tripScenario';

installScenarioClock();

function renderNewTrip(data: Partial<ApiData> = {}) {
  return renderScenario('/trip/new', { trips: [buildScenarioTrip({ state: 'ended' })], ...data });
}

async function pressChip(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function enterClothing(text: string) {
  await pressButton(/Photo and details/);
  fireEvent.changeText(screen.getByLabelText('Clothing and gear'), text);
}

it('says who is told and when', async () => {
  await renderNewTrip();
  expect(await screen.findByText('If you’re not back, Sam hears at 16:30.')).toBeVisible();
});

it('makes the alert conditional on signal while offline', async () => {
  const { setOnline } = await renderNewTrip();
  await setOnline(false);
  expect(screen.getByText(/Sam hears at 16:30, but only if you find signal first\./)).toBeVisible();
});

it('disables Start while the only contact has not accepted', async () => {
  await renderNewTrip({ contacts: [buildContact({ state: 'invited' })] });
  expect(await screen.findByText('Add an accepted contact')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('starts with the chosen duration and grace period', async () => {
  const { api } = await renderNewTrip();
  await pressChip('4 h');
  await pressChip('15 min');
  await pressButton('Start');
  expect(api.data.trips[0]).toMatchObject({
    return_at: getIsoTimeAt('14:00'),
    grace_min: 15,
    state: 'active',
  });
  expect(screen).toHavePathname('/trip/active');
});

it('starts from a recent point', async () => {
  const point = { label: 'Snow Lake', lat: 47, lon: -121 };
  const { api } = await renderNewTrip({ startPoints: [buildStartPoint(point)] });
  await pressButton(/Eagle Ridge trailhead/);
  await pressChip(/Snow Lake/);
  await pressButton('Done');
  await pressButton('Start');
  expect(api.data.trips[0]).toMatchObject({ start_point: point, route_name: null });
});

it('sends the plan to the chosen contacts on request', async () => {
  const { api } = await renderNewTrip({
    contacts: [buildContact(), buildContact({ contact_name: 'Dad' })],
  });
  await pressButton(/Told if you’re late/);
  fireEvent.press(screen.getByRole('checkbox', { name: /Dad/ }));
  fireEvent(screen.getByLabelText('Email them the plan'), 'valueChange', true);
  await pressButton('Done');
  await pressButton('Start');
  expect(api.requests.find(({ route }) => route === 'POST /trips')?.body).toMatchObject({
    contact_link_ids: ['contact-sam', 'contact-dad'],
    send_plan: true,
  });
});

it('fills in from the trip that the repeat parameter names', async () => {
  const olderTrip = buildScenarioTrip({ state: 'ended', route_name: 'River run' });
  const trips = [buildScenarioTrip({ state: 'ended' }), olderTrip];
  await renderScenario(`/trip/new?repeat=${olderTrip.id}`, { trips });
  expect(await screen.findByText('River run')).toBeVisible();
});

it('opens the running trip instead of a second one', async () => {
  await renderNewTrip({ trips: [buildScenarioTrip()] });
  expect(screen).toHavePathname('/trip/active');
});

it('refuses a picked time under 15 minutes ahead', async () => {
  await renderNewTrip();
  await pressChip('Pick a return time');
  fireEvent(
    screen.getByLabelText('Return date and time'),
    'change',
    new Date(getIsoTimeAt('10:10')),
  );
  expect(screen.getByText('Pick a return time at least 15 minutes from now.')).toBeVisible();
});

it('explains coordinates that it cannot read', async () => {
  await renderNewTrip();
  await pressButton(/Eagle Ridge trailhead/);
  fireEvent.changeText(screen.getByLabelText('Coordinates'), 'by the lake');
  await pressButton('Done');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter latitude, then longitude/);
});

it('warns about a return after sunset', async () => {
  await renderNewTrip({ weather: buildWeather({ today_sunset: getIsoTimeAt('15:30') }) });
  expect(await screen.findByText('After sunset. Pack a light.')).toBeVisible();
});

it('warns about no grace period', async () => {
  await renderNewTrip();
  await pressChip('None');
  expect(screen.getByText('Any delay alerts your contacts.')).toBeVisible();
});

it('keeps text over the limit and shows its error', async () => {
  await renderNewTrip();
  await enterClothing('x'.repeat(501));
  expect(screen.getByText('Use at most 500 characters.')).toBeVisible();
  expect(screen.getByLabelText('Clothing and gear')).toHaveDisplayValue('x'.repeat(501));
});

it('asks before closing with typed text', async () => {
  await renderNewTrip();
  await enterClothing('Red jacket');
  await pressButton('Done');
  await pressButton('Close');
  expect(screen.getByText('Discard this trip?')).toBeVisible();
  expect(screen).toHavePathname('/trip/new');
});

it('starts with typed text without asking to discard it', async () => {
  await renderNewTrip();
  await enterClothing('Red jacket');
  await pressButton('Done');
  await pressButton('Start');
  expect(screen).toHavePathname('/trip/active');
});

it('deletes the photo of a discarded trip', async () => {
  const { fakes } = await renderNewTrip();
  await pressButton(/Photo and details/);
  await pressButton('Take a photo');
  await screen.findByLabelText('Your departure photo');
  await pressButton('Done');
  await pressButton('Close');
  await pressButton('Discard');
  expect(fakes.camera.state.fileCount).toBe(0);
  expect(screen).toHavePathname('/');
});

it('explains a refused camera permission', async () => {
  const { fakes } = await renderNewTrip();
  fakes.camera.setState({ nextStatus: 'denied' });
  await pressButton(/Photo and details/);
  await pressButton('Take a photo');
  expect(await screen.findByText('Camera access is off')).toBeVisible();
});

it('keeps the form and shows the message if the server rejects the start', async () => {
  const { api } = await renderNewTrip();
  api.override('POST /trips', () => errorResponse(422, 'Sam has opted out.'));
  await enterClothing('Red jacket');
  await pressButton('Done');
  await pressButton('Start');
  await advanceTime(0);
  expect(screen.getByText('Your trip didn’t start. Sam has opted out.')).toBeVisible();
  expect(screen.getByText('Added: clothing')).toBeVisible();
});
