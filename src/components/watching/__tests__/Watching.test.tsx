import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@/constants/time';

import { buildInvite, getIsoTime } from '../../../../test/builders';
import { errorResponse } from '../../../../test/createTestServices';
import { advanceTime, applyChange, pressButton, renderApp } from '../../../../test/renderApp';
import { buildPendingInvite, buildTraveller } from '../../../../test/watchingBuilders';

function renderWatching(watching: object, path = '/watching') {
  return renderApp(path, { data: { watching: { travellers: [], invites: [], ...watching } } });
}

it('counts a traveller past the cached deadline in the tab badge', async () => {
  const { fakes } = await renderWatching(
    { travellers: [buildTraveller('Jonas', {}, 1)] },
    '/history',
  );
  await applyChange(() => fakes.network.setOnline(false));
  await advanceTime(32 * MINUTE_MS);
  expect(screen.getByLabelText('Watching, 1 to look at')).toBeOnTheScreen();
});

describe.each(['/', '/watching'])('travellers on %s', (path) => {
  it('opens a traveller’s status', async () => {
    await renderWatching({ travellers: [buildTraveller('Jonas')] }, path);
    await pressButton(/Out now/);
    expect(screen).toHavePathname('/watched-trips/status-Jonas');
  });

  it('does not show a traveller as on time after the cached deadline', async () => {
    const { fakes } = await renderWatching({ travellers: [buildTraveller('Jonas', {}, 1)] }, path);
    await applyChange(() => fakes.network.setOnline(false));
    await advanceTime(32 * MINUTE_MS);
    expect(screen.getByText('May be overdue')).toBeOnTheScreen();
    expect(screen.queryByText('Out now')).toBeNull();
  });

  it('dates cached travellers when the server stops responding', async () => {
    const travellers = [buildTraveller('Jonas', { state: 'ended', ended_at: getIsoTime() })];
    const { api } = await renderWatching({ travellers }, path);
    api.override('GET /watching', () => errorResponse(503, 'Unavailable.'));
    await applyChange(() => api.publish('watching'));
    expect(await screen.findByText(/^(As of|Last updated at) /)).toBeOnTheScreen();
  });

  it('lists travellers by urgency', async () => {
    const travellers = [
      buildTraveller('Ada'),
      buildTraveller('Ben', {}, -10),
      buildTraveller('Cleo', { state: 'overdue' }, -60),
    ];
    await renderWatching({ travellers }, path);
    const labels = screen.getAllByText(/^(Out now|Running late|Overdue)$/);
    expect(labels.map(({ props }) => props.children)).toEqual([
      'Overdue',
      'Running late',
      'Out now',
    ]);
  });
});

it('lists the traveller after Accept', async () => {
  await renderWatching({ invites: [buildPendingInvite('Jonas')] });
  await pressButton('Accept');
  expect(await screen.findByText('No trip shared with you lately')).toBeOnTheScreen();
});

it('removes the invite after Decline', async () => {
  await renderWatching({ invites: [buildPendingInvite('Jonas')] });
  await pressButton('Decline');
  expect(await screen.findByText('No one to watch yet')).toBeOnTheScreen();
});

it('opts out of a traveller after confirmation', async () => {
  const { api } = await renderWatching({ travellers: [buildTraveller('Jonas')] });
  api.data.invites['invite-Jonas'] = buildInvite({ state: 'accepted', can_link_account: false });
  await pressButton('Options for Jonas');
  await pressButton('Stop being a contact');
  await pressButton('Yes, stop alerting me');
  expect(await screen.findByText('You’ve opted out')).toBeOnTheScreen();
});

it('registers the device when a contact turns on notifications', async () => {
  const { api } = await renderWatching({ travellers: [buildTraveller('Jonas')] });
  await pressButton('Turn on notifications');
  expect(api.findRequests('PUT /account/device')).toHaveLength(1);
});

it('promises no notification on Android', async () => {
  const { api } = await renderWatching({});
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  api.data.watching.travellers = [buildTraveller('Jonas')];
  await applyChange(() => api.publish('watching'));
  const banner = await screen.findByText('Alerts come by email').finally(platform.restore);
  expect(banner).toBeOnTheScreen();
});
