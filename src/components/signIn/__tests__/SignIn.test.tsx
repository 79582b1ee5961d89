import { screen } from 'expo-router/testing-library';

import { errorResponse } from '../../../../test/createTestServices';
import { applyChange, pressButton, renderApp } from '../../../../test/renderApp';

const ERROR_MESSAGE = 'Sign-in failed, try again';

it('opens Home after sign-in', async () => {
  await renderApp('/', { isSignedIn: false });
  await pressButton('Sign in with Apple');
  expect(await screen.findByRole('button', { name: 'Start a trip' })).toBeOnTheScreen();
});

it('opens Contacts for a user who has none', async () => {
  await renderApp('/', { isSignedIn: false, data: { contacts: [] } });
  await pressButton('Sign in with Apple');
  expect(await screen.findByText("Add someone who will hear if you're late.")).toBeOnTheScreen();
});

it('labels the button by the identity provider', async () => {
  const identityProvider = { provider: 'google', signIn: async () => null } as const;
  await renderApp('/', { isSignedIn: false, adapters: { identityProvider } });
  expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
});

it('stays unchanged after a cancelled sign-in', async () => {
  const { fakes } = await renderApp('/', { isSignedIn: false });
  fakes.identityProvider.setState({ nextResult: 'cancel' });
  await pressButton('Sign in with Apple');
  expect(await screen.findByRole('button', { disabled: false })).toHaveTextContent(/^Sign in/);
  expect(screen.queryByText(ERROR_MESSAGE)).toBeNull();
});

it('shows an error if the identity provider fails', async () => {
  const { fakes } = await renderApp('/', { isSignedIn: false });
  fakes.identityProvider.setState({ nextResult: 'error' });
  await pressButton('Sign in with Apple');
  expect(await screen.findByText(ERROR_MESSAGE)).toBeOnTheScreen();
});

it('explains a sign-out that a 401 response caused', async () => {
  const { api } = await renderApp('/contacts');
  api.override('GET /contacts', () => errorResponse(401, 'Sign in again.'));
  await applyChange(() => api.publish('contacts'));
  expect(await screen.findByText('You’ve been signed out')).toBeOnTheScreen();
});
