import { fireEvent, screen } from 'expo-router/testing-library';

import { SECOND_MS } from '@/constants/time';

import { buildTrip } from '../../../../test/builders';
import {
  advanceTime,
  applyChange,
  fillField,
  pressButton,
  renderApp,
} from '../../../../test/renderApp';

function pressChip(role: 'radio' | 'checkbox', name: string) {
  return applyChange(() => fireEvent.press(screen.getByRole(role, { name })));
}

describe('preferences', () => {
  it('saves the default grace period', async () => {
    const { api } = await renderApp('/settings');
    await pressChip('radio', '2 h');
    expect(api.data.user.default_grace_min).toBe(120);
  });

  it('keeps each of two quick reminder changes on a slow connection', async () => {
    const { api } = await renderApp('/settings');
    api.override('PATCH /account', async (_request, handleRequest) => {
      await new Promise((resolve) => setTimeout(resolve, SECOND_MS));
      return handleRequest();
    });
    await pressChip('checkbox', '5 min before');
    await pressChip('checkbox', '1 h before');
    await advanceTime(3 * SECOND_MS);
    expect(api.data.user.reminder_leads_min).toEqual([15, 5]);
  });

  it('reverts and reports a change that was not saved', async () => {
    const { fakes } = await renderApp('/settings');
    await applyChange(() => fakes.network.setOnline(false));
    await pressChip('radio', '2 h');
    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: '30 min', checked: true })).toBeOnTheScreen();
  });

  it('switches the weather off', async () => {
    const { api } = await renderApp('/settings');
    await applyChange(() => fireEvent(screen.getByLabelText('Weather'), 'valueChange', false));
    expect(api.data.user.is_weather_enabled).toBe(false);
  });

  it('saves the display name', async () => {
    await renderApp('/settings');
    await pressButton(/Edit/);
    await fillField('Name', ' Maya Núñez ');
    await pressButton('Save');
    expect(await screen.findByText('Maya Núñez')).toBeOnTheScreen();
  });
});

it('opens the system settings for a refused permission', async () => {
  const { fakes, services } = await renderApp('/settings');
  fakes.location.setState({ promptAnswer: 'denied' });
  await applyChange(services.permissions.requestLocation);
  await pressButton(/Contacts see only your start point/);
  expect(fakes.system.state.settingsOpenCount).toBe(1);
});

it('states the limits in "How it works"', async () => {
  await renderApp('/settings');
  await pressButton(/^How it works/);
  expect(screen.getByText('Notices can fail')).toBeOnTheScreen();
  expect(screen.getByText('Positions can be hours old')).toBeOnTheScreen();
  expect(screen.getByText('Bydusk never calls anyone')).toBeOnTheScreen();
});

describe('signing out', () => {
  it('returns to Sign-in', async () => {
    await renderApp('/settings');
    await pressButton('Sign out');
    await pressButton('Sign out');
    expect(screen).toHavePathname('/sign-in');
  });

  it('warns about a running trip', async () => {
    await renderApp('/settings', { data: { trips: [buildTrip()] } });
    await pressButton('Sign out');
    expect(screen.getByText(/doesn’t end your trip/)).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function typeConfirmation(text: string) {
    await pressButton('Delete account and all data');
    await fillField('Type DELETE to confirm', text);
  }

  it('is disabled until DELETE is typed', async () => {
    await renderApp('/settings');
    await typeConfirmation('DELET');
    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });

  it('accepts the word in any case and with spaces around it', async () => {
    const { api } = await renderApp('/settings');
    await typeConfirmation(' delete ');
    await pressButton('Delete account');
    expect(api.findRequests('DELETE /account')).toHaveLength(1);
    expect(screen).toHavePathname('/sign-in');
  });

  it('stays signed in if the request fails', async () => {
    const { fakes } = await renderApp('/settings');
    await typeConfirmation('DELETE');
    await applyChange(() => fakes.network.setOnline(false));
    await pressButton('Delete account');
    expect(await screen.findByText(/^Can’t reach Bydusk/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/settings');
  });

  it.each([
    ['active', 'This ends your running trip'],
    ['overdue', 'Your trip is overdue'],
  ] as const)('warns about a trip in state %s', async (state, expectedWarning) => {
    await renderApp('/settings', { data: { trips: [buildTrip({ state })] } });
    await pressButton('Delete account and all data');
    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });
});
