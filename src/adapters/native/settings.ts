import Constants from 'expo-constants';

/** The `extra` field of app.config.ts. */
export interface BuildSettings {
  applicationId: string;
  hasFirebaseConfig: boolean;
  hasMapsKey: { ios: boolean; android: boolean };
}

export function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra as BuildSettings;
}

/** Expo inlines only literal `process.env.NAME` expressions, so the caller passes `value`. */
export function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} must be set at bundle time. See docs/phone-builds.md.`);
  return value;
}

export function getApiUrl(): string {
  return requireVariable('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL).replace(
    /\/+$/,
    '',
  );
}
