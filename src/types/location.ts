/** A reading as the system reports it, before validation and sampling. */
export interface LocationFix {
  lat: number;
  lon: number;
  accuracyMeters: number | null;
  timestampMs: number;
}

/** `background` keeps delivering fixes with the screen off, under the while-in-use permission. */
export type TrackingMode = 'foreground' | 'background';

export interface LocationIssue {
  kind: 'undetermined' | 'denied' | 'serviceDisabled' | 'approximate' | 'noFix';
  title: string;
  message: string;
}
