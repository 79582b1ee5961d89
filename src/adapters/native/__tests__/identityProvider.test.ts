import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createAppleIdentityProvider, createGoogleIdentityProvider } from '../identityProvider';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm, text, { encoding = 'hex' } = {}) =>
      crypto.createHash('sha256').update(text).digest(encoding),
  };
});

const hashText = (text, encoding) => createHash('sha256').update(text).digest(encoding);
const getRequestParams = () =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);

function setRedirectParams(params) {
  openAuthSessionAsync.mockImplementation(async (_url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}?${new URLSearchParams({ state: getRequestParams().state, ...params })}`,
  }));
}

describe('Apple', () => {
  const provider = createAppleIdentityProvider('com.example.web', 'https://api.example.com');

  beforeEach(() =>
    setRedirectParams({ code: 'code-1', id_token: 'token-1', display_name: 'Zoë Ng' }),
  );

  it('asks for a form post to the server and waits for its redirect to the app', async () => {
    await provider.signIn();
    expect(getRequestParams()).toMatchObject({
      client_id: 'com.example.web',
      redirect_uri: 'https://api.example.com/auth/apple/callback',
      response_mode: 'form_post',
    });
    expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
      expect.stringContaining('scope=name%20email'),
      'bydusk://auth/apple',
    );
  });

  it('returns the redirect’s credentials', async () => {
    expect(await provider.signIn()).toMatchObject({
      provider: 'apple',
      identity_token: 'token-1',
      authorization_code: 'code-1',
      display_name: 'Zoë Ng',
    });
  });

  it('sends the provider the hex SHA-256 of the nonce', async () => {
    const { nonce } = await provider.signIn();
    expect(getRequestParams().nonce).toBe(hashText(nonce, 'hex'));
  });

  it('resolves to null when the browser is closed', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
    expect(await provider.signIn()).toBeNull();
  });

  it('resolves to null when the user cancels on Apple’s page', async () => {
    setRedirectParams({ error: 'user_cancelled_authorize' });
    expect(await provider.signIn()).toBeNull();
  });

  it('rejects a redirect with another state', async () => {
    setRedirectParams({ id_token: 'token-1', state: 'other' });
    await expect(provider.signIn()).rejects.toThrow('state_mismatch');
  });

  it('rejects a redirect without an identity token', async () => {
    setRedirectParams({ code: 'code-1' });
    await expect(provider.signIn()).rejects.toThrow('id_token');
  });
});

describe('Google', () => {
  const provider = createGoogleIdentityProvider('client-1', 'com.example.bydusk');

  beforeEach(() => {
    setRedirectParams({ code: 'code-1' });
    const tokens = { access_token: 'access-1', id_token: 'token-1', refresh_token: 'refresh-1' };
    global.fetch = jest.fn(async () => ({ headers: new Map(), json: async () => tokens }));
  });

  it('exchanges the code with the PKCE verifier', async () => {
    await provider.signIn();
    const verifier = new URLSearchParams(fetch.mock.lastCall[1].body).get('code_verifier');
    expect(hashText(verifier, 'base64url')).toBe(getRequestParams().code_challenge);
  });

  it('redirects to the application id’s scheme', async () => {
    await provider.signIn();
    expect(getRequestParams().redirect_uri).toBe('com.example.bydusk:/oauthredirect');
  });

  it('returns the identity token and the refresh token', async () => {
    expect(await provider.signIn()).toMatchObject({
      provider: 'google',
      identity_token: 'token-1',
      refresh_token: 'refresh-1',
    });
  });

  it('resolves to null when the user denies access', async () => {
    setRedirectParams({ error: 'access_denied' });
    expect(await provider.signIn()).toBeNull();
  });
});
