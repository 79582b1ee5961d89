/** One user's choices that apply to this phone only. */
export interface Preferences {
  /** "Keep recording with the screen off". */
  isBackgroundTrackingEnabled: boolean;
  hasSeenPermissionPrimer: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  isBackgroundTrackingEnabled: false,
  hasSeenPermissionPrimer: false,
};
