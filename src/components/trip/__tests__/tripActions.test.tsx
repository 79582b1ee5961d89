import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { SECOND_MS } from '@/constants/time';

import { errorResponse } from '../../../../test/createTestServices';
import { advanceTime, pressButton } from '../../../../test/renderApp';
import { renderActiveTrip } from '../../../../test/renderScenario';
import { getIsoTimeAt, getTimeMs, installScenarioClock } from '../../../../test/tripScenario';

installScenarioClock();

async function activateSlider() {
  const slider = screen.getByRole('button', { name: 'Confirm I’m back' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await advanceTime(0);
}

describe('extend', () => {
  it('adds 30 minutes with one tap', async () => {
    await renderActiveTrip();
    await pressButton('+30 min');
    expect(screen.getByText('Extended to 14:30. The alert is now due at 14:45.')).toBeOnTheScreen();
  });

  it('adds 30 minutes once for a double tap', async () => {
    const { api } = await renderActiveTrip();
    await pressButton('+30 min');
    await pressButton('+30 min');
    expect(api.data.trips[0]?.return_at).toBe(getIsoTimeAt('14:30'));
  });

  it('shows 15:00 after +1 h at 13:58', async () => {
    jest.setSystemTime(getTimeMs('13:58'));
    await renderActiveTrip();
    await pressButton('Extend');
    await pressButton(/\+1 h/);
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^Back by 15:00/);
  });

  it('extends to a custom time', async () => {
    const { api } = await renderActiveTrip();
    await pressButton('Extend');
    await pressButton('Pick a custom time');
    const picker = screen.getByLabelText('New return date and time');
    fireEvent(picker, 'change', new Date(getTimeMs('19:10')));
    await advanceTime(SECOND_MS);
    await pressButton('Extend to 19:10');
    expect(api.data.trips[0]?.return_at).toBe(getIsoTimeAt('19:10'));
  });

  it('keeps the old times until the server acknowledges', async () => {
    const { delayNextResponse } = await renderActiveTrip();
    delayNextResponse('POST /trips/:id/extend');
    await pressButton('+30 min');
    expect(screen.getByText('Sending…')).toBeVisible();
    expect(screen.getByText('Alert 14:15')).toBeVisible();
  });

  it('shows a rejection', async () => {
    const { api } = await renderActiveTrip();
    api.override('POST /trips/:id/extend', () => errorResponse(422, 'That is too far ahead.'));
    await pressButton('+30 min');
    await advanceTime(5 * SECOND_MS);
    expect(screen.getByText('Your extra time wasn’t added')).toBeVisible();
    expect(screen.getByText('That is too far ahead.')).toBeVisible();
  });
});

describe('extend link', () => {
  it('adds 30 minutes once and opens the trip', async () => {
    const { api, getRecord } = await renderActiveTrip();
    act(() => router.navigate(`/trip/extend?secret=${getRecord().openTrip?.linkSecret}`));
    await advanceTime(0);
    expect(api.data.trips[0]?.return_at).toBe(getIsoTimeAt('14:30'));
    expect(screen).toHavePathname('/trip/active');
  });

  it('adds no time with a wrong secret', async () => {
    const { api } = await renderActiveTrip({}, '/trip/extend?secret=wrong');
    expect(screen.getByText(/no time was added/)).toBeOnTheScreen();
    expect(api.data.trips[0]?.return_at).toBe(getIsoTimeAt('14:00'));
  });
});

describe('check in', () => {
  it.each([
    ['10:00', 'Checked in. The alert is still due at 14:15.'],
    ['14:05', 'Checked in. The alert is now due at 14:35.'],
  ])('at %s says "%s"', async (time, expectedText) => {
    jest.setSystemTime(getTimeMs(time));
    await renderActiveTrip();
    await pressButton('Check in');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('I’m back', () => {
  it('needs a confirmation, also from a link', async () => {
    const { api } = await renderActiveTrip({}, '/trip/active?dialog=confirm-back');
    expect(screen.getByText('Back safe?')).toBeVisible();
    expect(api.data.trips[0]?.state).toBe('active');
  });

  it('is not confirmed by a double tap on the slider', async () => {
    const { api } = await renderActiveTrip({}, '/trip/active?dialog=confirm-back');
    await pressButton('Confirm I’m back');
    await pressButton('Confirm I’m back');
    expect(api.data.trips[0]?.state).toBe('active');
  });

  it('is confirmed by two separate taps on the slider', async () => {
    const { api } = await renderActiveTrip({}, '/trip/active?dialog=confirm-back');
    await pressButton('Confirm I’m back');
    await advanceTime(SECOND_MS);
    await pressButton('Confirm I’m back');
    expect(api.data.trips[0]?.state).toBe('ended');
  });

  it('shows the summary only once the server has confirmed', async () => {
    const { delayNextResponse } = await renderActiveTrip();
    const sendResponse = delayNextResponse('POST /trips/:id/back');
    await pressButton('I’m back');
    await activateSlider();
    expect(screen.queryByText('Welcome back')).toBeNull();

    await act(sendResponse);

    expect(screen.getByText('Welcome back')).toBeVisible();
  });

  it('returns to Home after the summary', async () => {
    await renderActiveTrip({}, '/trip/active?dialog=confirm-back');
    await activateSlider();
    await pressButton('Done');
    expect(screen).toHavePathname('/');
    expect(screen.queryByText('Welcome back')).toBeNull();
  });

  it('says to update the emergency services if help was called', async () => {
    await renderActiveTrip({ state: 'overdue', was_help_called: true });
    await pressButton('I’m back');
    await activateSlider();
    expect(screen.getByText('Help was called on this trip')).toBeVisible();
  });
});

describe('cancel', () => {
  it('cancels after a confirmation', async () => {
    await renderActiveTrip();
    await pressButton(/I didn’t go/);
    await pressButton('Cancel trip');
    expect(screen.getByText('Trip cancelled')).toBeVisible();
  });

  it('is not offered once the contacts were alerted', async () => {
    await renderActiveTrip({ was_overdue: true });
    expect(screen.queryByRole('button', { name: /I didn’t go/ })).toBeNull();
  });
});
