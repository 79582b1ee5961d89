import { createLiveActivity, createWidget } from 'expo-widgets';

import { HOUR_MS } from '@/constants/time';
import {
  buildWidgetContent,
  getTransitionTimes,
  getWidgetTransitionTimes,
  WIDGET_NAME,
} from '@/widgets/content';
import { IosWidget } from '@/widgets/IosWidget';
import { buildLiveActivityProps, LiveActivity } from '@/widgets/LiveActivity';
import { PALETTES } from '@/widgets/palettes';

import type { WidgetBridge, WidgetState, WidgetTrip } from '../widgetBridge';

// The system ends an activity after 8 hours. Replacing it in the foreground restarts that period.
const ACTIVITY_RENEWAL_AGE_MS = HOUR_MS;

/** True if the user has switched Live Activities off in the system settings. */
function isActivityDisabledError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED'
  );
}

export function createIosWidgetBridge(): WidgetBridge {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  const activityFactory = createLiveActivity('TripActivity', LiveActivity);
  let activityStartedAtMs = -Infinity;

  function updateWidget(state: WidgetState, nowMs: number): void {
    const entryTimes = [nowMs, ...getWidgetTransitionTimes(state, nowMs)];
    widget.updateTimeline(
      entryTimes.map((atMs) => ({
        date: new Date(atMs),
        props: { content: buildWidgetContent(state, atMs), palettes: PALETTES },
      })),
    );
  }

  async function endActivities(activities = activityFactory.getInstances()): Promise<void> {
    await Promise.all(activities.map((activity) => activity.end('immediate')));
  }

  async function showActivity(trip: WidgetTrip, nowMs: number, canStart: boolean): Promise<void> {
    const [staleAtMs] = getTransitionTimes(trip, nowMs);
    const props = buildLiveActivityProps(trip, nowMs, staleAtMs ?? nowMs);
    const staleDate = staleAtMs === undefined ? undefined : new Date(staleAtMs);
    const activities = activityFactory.getInstances();
    await Promise.all(activities.map((activity) => activity.update(props, staleDate)));

    const isRecent = activities.length > 0 && nowMs - activityStartedAtMs < ACTIVITY_RENEWAL_AGE_MS;
    if (!canStart || isRecent) return;
    try {
      activityFactory.start(props, trip.openUrl, staleDate);
    } catch (error) {
      if (isActivityDisabledError(error)) return;
      throw error;
    }
    activityStartedAtMs = nowMs;
    await endActivities(activities);
  }

  return {
    async update(state, { isForeground }) {
      const nowMs = Date.now();
      updateWidget(state, nowMs);
      await (state.trip ? showActivity(state.trip, nowMs, isForeground) : endActivities());
    },
  };
}
