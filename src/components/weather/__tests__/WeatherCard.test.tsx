import { screen } from 'expo-router/testing-library';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

import { buildStartPoint, buildUser, buildWeather } from '../../../../test/builders';
import { advanceTime, applyChange, pressButton, renderApp } from '../../../../test/renderApp';

const NOW_MS = Date.parse('2027-10-09T15:00:00Z');
const PACKING_NOTE = /Pack a rain shell/;

function renderHome(data = {}) {
  jest.useFakeTimers({ now: NOW_MS });
  return renderApp('/', { data: { startPoints: [buildStartPoint()], ...data } });
}

it('shows tomorrow’s forecast at the last start point with its credit', async () => {
  await renderHome();
  expect(await screen.findByText('Tomorrow')).toBeOnTheScreen();
  expect(screen.getByText('Eagle Ridge trailhead')).toBeOnTheScreen();
  expect(screen.getByLabelText('Showers, high 57°, low 37°')).toBeOnTheScreen();
  expect(screen.getByText(PACKING_NOTE)).toBeOnTheScreen();
  expect(screen.getByText('Weather data by Open-Meteo.com')).toBeOnTheScreen();
  expect(screen.queryByText(/^Forecast for/)).toBeNull();
});

it('labels the cached brief with its date if the service fails', async () => {
  const { api, services } = await renderHome();
  api.data.weather = null;
  jest.setSystemTime(NOW_MS + 2 * HOUR_MS - MINUTE_MS);
  await advanceTime(MINUTE_MS);
  await applyChange(() => services.queryClient.refetchQueries());
  expect(await screen.findByText('Forecast for Sun, Oct 10, saved 2 h ago')).toBeOnTheScreen();
});

it('stops calling a brief tomorrow’s once its day has passed', async () => {
  const { fakes } = await renderHome();
  await applyChange(() => fakes.network.setOnline(false));
  jest.setSystemTime(NOW_MS + 2 * DAY_MS);
  await advanceTime(MINUTE_MS);
  expect(screen.getByRole('heading', { name: 'Sun, Oct 10' })).toBeOnTheScreen();
});

it('recovers from "Weather unavailable" on Retry', async () => {
  const { api } = await renderHome({ weather: null });
  await screen.findByText('Weather unavailable');
  api.data.weather = buildWeather();
  await pressButton('Retry');
  expect(await screen.findByText(PACKING_NOTE)).toBeOnTheScreen();
});

it('requests no forecast while weather is switched off', async () => {
  const { api } = await renderHome({ user: buildUser({ is_weather_enabled: false }) });
  expect(screen.getByText('Weather is off')).toBeOnTheScreen();
  expect(api.findRequests('GET /weather')).toEqual([]);
});

it('says that a forecast needs a start point', async () => {
  await renderHome({ startPoints: [] });
  expect(screen.getByText(/Once you’ve used a start point/)).toBeOnTheScreen();
});
