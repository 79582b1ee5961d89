import { screen } from 'expo-router/testing-library';

import * as TextModule from '@/components/ui/Text';
import { SECOND_MS } from '@/constants/time';

import { advanceTime } from '../../../../test/renderApp';
import { renderActiveTrip } from '../../../../test/renderScenario';
import { getTimeMs, installScenarioClock } from '../../../../test/tripScenario';

installScenarioClock();
afterEach(() => jest.restoreAllMocks());

it.each([
  ['11:46', 'Back by 14:00: 2 hours 14 minutes left'],
  ['13:59', 'Back by 14:00: 1 minute left'],
  ['14:07', 'Until the alert is due: 8 minutes'],
  ['14:52', 'Due back 14:00: 52 minutes late'],
])('at %s reads "%s"', async (time, expectedLabel) => {
  jest.setSystemTime(getTimeMs(time));
  await renderActiveTrip();
  expect(screen.getByRole('timer')).toHaveAccessibleName(expectedLabel);
});

it('shows no alert time for a trip without contacts', async () => {
  await renderActiveTrip({ contacts: [] });
  expect(screen.getByText('No alert')).toBeVisible();
  expect(screen.queryByText('Alert 14:15')).toBeNull();
});

it('re-renders only the countdown on a tick', async () => {
  jest.setSystemTime(getTimeMs('13:58'));
  const renderText = jest.spyOn(TextModule, 'Text');
  await renderActiveTrip();
  await advanceTime(2 * SECOND_MS);
  renderText.mockClear();

  await advanceTime(SECOND_MS);

  const renderedTexts = renderText.mock.calls.map(([{ children }]) => [children].flat().join(''));
  const captions = ['Eagle Ridge loop', ' · Back by 14:00', 'Back by 14:00'];
  expect(new Set(renderedTexts)).toEqual(
    new Set([...captions, '1', 'min', '57', 's', 'left', 'Started 08:00', 'Alert 14:15']),
  );
});

it('is not announced on a tick', async () => {
  jest.setSystemTime(getTimeMs('13:58'));
  await renderActiveTrip();

  await advanceTime(30 * SECOND_MS);

  const timer = screen.getByRole('timer');
  expect(timer).toHaveAccessibleName('Back by 14:00: 2 minutes left');
  const liveRegions = screen.root.findAll(({ props }) => props['aria-live'] !== undefined);
  expect(liveRegions.flatMap((region) => region.findAllByProps({ role: 'timer' }))).toEqual([]);
});
