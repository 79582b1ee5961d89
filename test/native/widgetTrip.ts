import type { WidgetTrip } from '@/adapters/widgetBridge';

export const NOON_MS = new Date(2027, 9, 9, 12, 0).getTime();
export const RETURN_AT_MS = new Date(2027, 9, 9, 14, 0).getTime();
export const DEADLINE_AT_MS = new Date(2027, 9, 9, 14, 30).getTime();

export const UNSENT_START = { isAlertSet: false, warning: 'Your alert isn’t confirmed yet' };
export const UNSENT_BACK = { isInProgress: false, warning: '“I’m back” isn’t confirmed yet' };

export function buildWidgetTrip(overrides: Partial<WidgetTrip> = {}): WidgetTrip {
  return {
    id: 'trip-1',
    title: 'Eagle Ridge loop',
    startedAtMs: new Date(2027, 9, 9, 8, 0).getTime(),
    returnAtMs: RETURN_AT_MS,
    deadlineAtMs: DEADLINE_AT_MS,
    isAlertSet: true,
    isOverdueConfirmed: false,
    isInProgress: true,
    warning: null,
    openUrl: 'bydusk://trip/active',
    extendUrl: 'bydusk://trip/extend?secret=secret-1',
    backUrl: 'bydusk://trip/active?dialog=confirm-back',
    ...overrides,
  };
}
