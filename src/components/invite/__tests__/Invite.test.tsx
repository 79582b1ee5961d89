import { screen } from 'expo-router/testing-library';

import { DAY_MS } from '@/constants/time';

import { buildInvite, getIsoTime } from '../../../../test/builders';
import { errorResponse } from '../../../../test/createTestServices';
import { pressButton, renderApp } from '../../../../test/renderApp';

function renderInvite(overrides = {}) {
  return renderApp('/invites/token', { data: { invites: { token: buildInvite(overrides) } } });
}

it('changes nothing when the link is only opened', async () => {
  const { api } = await renderInvite();
  await screen.findByText('Jonas asks you to be their safety contact');
  expect(api.findRequests('POST /invites/:token/:action')).toEqual([]);
});

it.each([
  ['pending', 'Accept'],
  ['accepted', 'Watch in this app'],
  ['declined', 'Accept after all'],
  ['opted_out', 'Accept after all'],
])('links an invite in state %s to the account with "%s"', async (state, label) => {
  const { api } = await renderInvite({ state });
  await pressButton(label);
  await pressButton('Go to Watching');
  expect(api.findRequests('POST /invites/token/link')).toHaveLength(1);
  expect(screen).toHavePathname('/watching');
});

it('declines an invite', async () => {
  await renderInvite();
  await pressButton('Decline');
  expect(await screen.findByText('You declined this invite')).toBeOnTheScreen();
});

it.each(['expired', 'declined'])(
  'offers no acceptance in state %s after 14 days',
  async (state) => {
    await renderInvite({ state, expires_at: getIsoTime(-DAY_MS) });
    expect(await screen.findByText(/ask them to send you a new invite/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Accept/ })).toBeNull();
  },
);

it('shows why the server refused the acceptance', async () => {
  const { api } = await renderInvite();
  api.override('POST /invites/token/link', () => errorResponse(409, 'This is your own invite.'));
  await pressButton('Accept');
  expect(await screen.findByText('This is your own invite.')).toBeOnTheScreen();
});

it('shows "Not available" for an unknown token', async () => {
  await renderApp('/invites/unknown');
  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});
