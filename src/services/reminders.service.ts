import { shallow } from 'zustand/vanilla/shallow';

import { SECOND_MS } from '@/constants/time';
import { planReminders, REMINDER_ID_PREFIX } from '@/utils/reminderPlan';
import { createSerialTask, type SerialTask } from '@/utils/serialTask';

import type { ServiceContext } from './context';

// Notifee rejects a timestamp that has passed by the time it validates the trigger.
const MIN_SCHEDULE_OFFSET_MS = SECOND_MS;

/** Returns a task that makes the system's notifications match the current trip's reminders. */
export function createReminderTask({ adapters, stores, reportError }: ServiceContext): SerialTask {
  const { notifier, system } = adapters;
  let appliedInputs: unknown[] | null = null;

  return createSerialTask(async () => {
    const { user } = stores.session.getState();
    // After a 401 the server's alert is still set, so its reminders stay. Sign-out cancels them.
    if (!user) {
      appliedInputs = null;
      return;
    }
    const { trip } = stores.currentTrip.getState();
    const permission = stores.permissions.getState().notifications;
    // iOS stores a trigger as a wall-clock time, so a new time zone requires rescheduling.
    const inputs = [trip, user.reminder_leads_min, permission, system.getTimeZone()];
    if (shallow(inputs, appliedInputs)) return;
    appliedInputs = null;

    // The plan includes past reminders, so a delayed inexact alarm is not cancelled.
    const reminders = planReminders(trip, user.reminder_leads_min);
    const plannedIds = new Set(reminders.map(({ notification }) => notification.id));
    const existingIds = await Promise.all([notifier.getScheduledIds(), notifier.getDisplayedIds()]);
    const obsoleteIds = existingIds
      .flat()
      .filter((id) => id.startsWith(REMINDER_ID_PREFIX) && !plannedIds.has(id));
    const isExact = permission.canScheduleExactAlarms;
    await Promise.all([
      ...obsoleteIds.map((id) => notifier.cancel(id)),
      ...reminders
        .filter(({ timestampMs }) => timestampMs > Date.now() + MIN_SCHEDULE_OFFSET_MS)
        .map(({ notification, timestampMs }) =>
          notifier.schedule(notification, { timestampMs, isExact }),
        ),
    ]);
    appliedInputs = inputs;
  }, reportError);
}
