import { AuthRequest, type AuthRequestConfig, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { APPLE_RETURN_URL, GOOGLE_RETURN_PATH } from '@/constants/signIn';

import type { IdentityProvider } from '../identityProvider';
import { getBuildSettings, requireVariable } from './settings';

const APPLE_AUTHORIZATION_URL = 'https://appleid.apple.com/auth/authorize';
const GOOGLE_AUTHORIZATION_URL = 'https://accounts.google.com/o/oauth2/v2/auth';
const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';
const CANCELLATION_CODES = ['user_cancelled_authorize', 'access_denied'];

interface Authorization {
  params: Record<string, string>;
  nonce: string;
  codeVerifier?: string;
}

function requireField(name: string, value: string | undefined): string {
  if (!value) throw new Error(`The sign-in result has no ${name}`);
  return value;
}

/** Runs the browser flow until it redirects to `returnUrl`. Resolves to null on cancel. */
async function requestAuthorization(
  authorizationEndpoint: string,
  returnUrl: string,
  config: AuthRequestConfig,
): Promise<Authorization | null> {
  // Only the digest appears in URLs, so an intercepted redirect cannot create a session.
  const nonce = randomUUID();
  const nonceDigest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const request = new AuthRequest({
    ...config,
    extraParams: { ...config.extraParams, nonce: nonceDigest },
  });
  // Apple requires spaces to be encoded as %20.
  const url = (await request.makeAuthUrlAsync({ authorizationEndpoint })).replaceAll('+', '%20');

  // promptAsync would wait for config.redirectUri, which for Apple is the server's callback.
  const browserResult = await openAuthSessionAsync(url, returnUrl);
  if (browserResult.type !== 'success') return null;

  const result = request.parseReturnUrl(browserResult.url);
  if (result.type === 'success') {
    return { params: result.params, nonce, codeVerifier: request.codeVerifier };
  }
  const errorCode = result.type === 'error' && result.error ? result.error.code : result.type;
  if (CANCELLATION_CODES.includes(errorCode)) return null;
  throw new Error(`Authorization failed with error=${errorCode}`);
}

export function createAppleIdentityProvider(clientId: string, apiUrl: string): IdentityProvider {
  return {
    provider: 'apple',
    async signIn() {
      const authorization = await requestAuthorization(APPLE_AUTHORIZATION_URL, APPLE_RETURN_URL, {
        clientId,
        redirectUri: `${apiUrl}/auth/apple/callback`,
        responseType: 'code id_token',
        scopes: ['name', 'email'],
        usePKCE: false,
        extraParams: { response_mode: 'form_post' },
      });
      if (!authorization) return null;
      const { params, nonce } = authorization;
      return {
        provider: 'apple',
        identity_token: requireField('id_token', params.id_token),
        nonce,
        authorization_code: params.code,
        display_name: params.display_name,
      };
    },
  };
}

export function createGoogleIdentityProvider(
  clientId: string,
  applicationId: string,
): IdentityProvider {
  const redirectUri = `${applicationId}:${GOOGLE_RETURN_PATH}`;
  return {
    provider: 'google',
    async signIn() {
      const authorization = await requestAuthorization(GOOGLE_AUTHORIZATION_URL, redirectUri, {
        clientId,
        redirectUri,
        scopes: ['openid', 'profile', 'email'],
        prompt: Prompt.SelectAccount,
      });
      if (!authorization) return null;
      const { params, nonce, codeVerifier } = authorization;
      const tokens = await exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: requireField('code', params.code),
          extraParams: { code_verifier: requireField('code_verifier', codeVerifier) },
        },
        { tokenEndpoint: GOOGLE_TOKEN_URL },
      );
      return {
        provider: 'google',
        identity_token: requireField('id_token', tokens.idToken),
        nonce,
        refresh_token: tokens.refreshToken,
      };
    },
  };
}

export function createIdentityProvider(apiUrl: string): IdentityProvider {
  return Platform.OS === 'ios'
    ? createAppleIdentityProvider(
        requireVariable('EXPO_PUBLIC_APPLE_CLIENT_ID', process.env.EXPO_PUBLIC_APPLE_CLIENT_ID),
        apiUrl,
      )
    : createGoogleIdentityProvider(
        requireVariable('EXPO_PUBLIC_GOOGLE_CLIENT_ID', process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID),
        getBuildSettings().applicationId,
      );
}
