/** The server's Apple callback redirects to this URL. */
export const APPLE_RETURN_URL = 'bydusk://auth/apple';
/** Google redirects to this path, with the application id as the scheme. */
export const GOOGLE_RETURN_PATH = '/oauthredirect';
