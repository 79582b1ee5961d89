import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { buildInvite, buildStatus, buildUser } from '../../../../test/builders';
import { advanceTime, applyChange, pressButton, renderApp } from '../../../../test/renderApp';

const INVITE_TITLE = 'Jonas asks you to be their safety contact';
const STATUS_HEADLINE = 'Jonas is 52 minutes past their return time';

function createData() {
  return { invites: { token: buildInvite() }, statuses: { token: buildStatus() } };
}

async function signIn() {
  await pressButton('Sign in with Apple');
  await advanceTime(1000);
}

it('opens the path of a tapped push', async () => {
  const { fakes } = await renderApp('/', { data: createData() });
  await applyChange(() => fakes.notifier.pressRemotePush('/watched-trips/token'));
  expect(await screen.findByText(STATUS_HEADLINE)).toBeOnTheScreen();
});

it('opens the path of a tapped push after sign-in', async () => {
  const { fakes } = await renderApp('/', { isSignedIn: false, data: createData() });
  await applyChange(() => fakes.notifier.pressRemotePush('/watched-trips/token'));
  await signIn();
  expect(await screen.findByText(STATUS_HEADLINE)).toBeOnTheScreen();
});

it('opens the invite link that launched the app after a first sign-in', async () => {
  await renderApp('/invites/token', { isSignedIn: false, data: { ...createData(), contacts: [] } });
  await signIn();
  expect(await screen.findByText(INVITE_TITLE)).toBeOnTheScreen();
});

it('opens an invite link that arrives on the sign-in screen', async () => {
  await renderApp('/', { isSignedIn: false, data: createData() });
  await applyChange(() => router.navigate('/invites/token'));
  await signIn();
  expect(await screen.findByText(INVITE_TITLE)).toBeOnTheScreen();
});

it('leaves no sign-in screen in the back stack after such a link', async () => {
  await renderApp('/', { isSignedIn: false, data: createData() });
  await applyChange(() => router.navigate('/invites/token'));
  await signIn();
  await pressButton('Back');
  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
});

it('goes back to Home from a screen that a link opened', async () => {
  await renderApp('/watched-trips/token', { data: createData() });
  await pressButton('Back');
  expect(screen).toHavePathname('/');
});

it.each(['signOut', 'expireSession'] as const)(
  'does not open the previous account’s screen for the next account after %s',
  async (methodName) => {
    const { api, services } = await renderApp('/watched-trips/token', { data: createData() });
    await screen.findByText(STATUS_HEADLINE);
    await applyChange(() => services.session[methodName]());
    api.data.user = buildUser({ id: 'user-noor', display_name: 'Noor' });
    await signIn();
    expect(await screen.findByText('Noor')).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
    expect(screen.queryByText(STATUS_HEADLINE, { includeHiddenElements: true })).toBeNull();
  },
);
