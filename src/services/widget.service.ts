import type { WidgetTrip, WidgetWeather } from '@/adapters/widgetBridge';
import { ACTIVE_TRIP_PATH, CONFIRM_BACK_PATH, EXTEND_TRIP_PATH } from '@/constants/paths';
import type { StartPointResponse, WeatherBrief } from '@/types/api.generated';
import { isTripRunning } from '@/utils/deriveTrip';
import { createSerialTask, type SerialTask } from '@/utils/serialTask';
import { UNSENT_TITLES } from '@/utils/tripMessages';

import type { ServiceContext } from './context';
import { queryKeys } from './queryKeys';

const buildDeepLink = (path: string): string => `bydusk:/${path}`;

function getWidgetTrip({ stores }: ServiceContext): WidgetTrip | null {
  const { trip } = stores.currentTrip.getState();
  const { openTrip } = stores.tripRecord.getState();
  if (!trip || !openTrip || !isTripRunning(trip.details)) return null;
  const contactWarning = trip.hasNoContacts ? 'No one will be alerted' : null;
  return {
    id: trip.id,
    title: trip.title,
    startedAtMs: trip.startedAtMs,
    returnAtMs: trip.returnAtMs,
    deadlineAtMs: trip.deadlineAtMs,
    isAlertSet: trip.isStartConfirmed && !trip.hasNoContacts,
    isOverdueConfirmed: trip.isOverdueConfirmed,
    isInProgress: trip.isInProgress,
    warning: trip.unsent ? UNSENT_TITLES[trip.unsent.kind] : contactWarning,
    openUrl: buildDeepLink(ACTIVE_TRIP_PATH),
    extendUrl: buildDeepLink(`${EXTEND_TRIP_PATH}?secret=${openTrip.linkSecret}`),
    backUrl: buildDeepLink(CONFIRM_BACK_PATH),
  };
}

export function getWidgetWeather({ stores, queryClient }: ServiceContext): WidgetWeather | null {
  const startPoint = queryClient.getQueryData<StartPointResponse[]>(queryKeys.startPoints)?.[0];
  if (!startPoint || !stores.session.getState().user?.is_weather_enabled) return null;
  const brief = queryClient.getQueryData<WeatherBrief>(queryKeys.weather(startPoint));
  return brief ? { startPointLabel: startPoint.label, brief } : null;
}

/** Returns a task that sends the current trip and the cached forecast to the widget bridge. */
export function createWidgetTask(context: ServiceContext): SerialTask {
  let appliedInputs: string | null = null;
  return createSerialTask(async () => {
    const state = { trip: getWidgetTrip(context), weather: getWidgetWeather(context) };
    const { isForeground } = context.stores.device.getState();
    // The lock screen can schedule only one transition, so each phase needs its own update.
    const phase = context.stores.currentTrip.getState().trip?.phase;
    const inputs = JSON.stringify([state, isForeground, phase]);
    if (inputs === appliedInputs) return;
    appliedInputs = null;
    await context.adapters.widgetBridge.update(state, { isForeground });
    appliedInputs = inputs;
  }, context.reportError);
}
