export const HOME_PATH = '/';
export const NEW_TRIP_PATH = '/trip/new';
export const ACTIVE_TRIP_PATH = '/trip/active';
export const CONFIRM_BACK_PATH = '/trip/active?dialog=confirm-back';
export const EXTEND_TRIP_PATH = '/trip/extend';
