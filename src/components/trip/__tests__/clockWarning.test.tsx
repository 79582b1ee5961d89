import { screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '@/constants/time';

import { applyChange } from '../../../../test/renderApp';
import { renderActiveTrip } from '../../../../test/renderScenario';
import { installScenarioClock } from '../../../../test/tripScenario';

installScenarioClock();

it.each([
  [20, 'Your phone’s clock is 20 min slow'],
  [-60, 'Your phone’s clock is 1 h fast'],
])('with a server offset of %i min, warns "%s"', async (offsetMin, expectedTitle) => {
  const { api, services } = await renderActiveTrip();
  api.setClockOffset(offsetMin * MINUTE_MS);
  await applyChange(services.currentTrip.retryNow);
  expect(screen.getByText(expectedTitle)).toBeVisible();
});
