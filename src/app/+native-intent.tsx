import { APPLE_RETURN_URL, GOOGLE_RETURN_PATH } from '@/constants/signIn';

/** A sign-in redirect is not a route. Returning null keeps the current screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  const baseUrl = path.replace(/[?#].*/, '');
  return baseUrl === APPLE_RETURN_URL || baseUrl.endsWith(GOOGLE_RETURN_PATH) ? null : path;
}
