/** Limits that the server also enforces. */
export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 500;
export const MAX_CONTACT_COUNT = 10;
export const GRACE_OPTIONS_MIN = [0, 15, 30, 60, 120] as const;
