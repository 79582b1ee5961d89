import { DAY_MS, MINUTE_MS, SECOND_MS } from './time';

export const MIN_TRIP_LEAD_MS = 15 * MINUTE_MS;
export const MAX_TRIP_LEAD_MS = 7 * DAY_MS;
/** A check-in moves the return time to at least this long after it. */
export const CHECK_IN_EXTENSION_MS = 15 * MINUTE_MS;
export const QUICK_EXTENSION_MINUTES = 30;
export const NEARLY_DUE_MS = 15 * MINUTE_MS;
/** How long a command may stay unacknowledged before the app warns about it. */
export const CONFIRMATION_TIMEOUT_MS = 3 * SECOND_MS;
