import type { NotificationEvent, NotificationTrigger, Notifier } from '@/adapters/notifier';
import type { LocalNotification } from '@/types/notification';
import type { NotificationPermission } from '@/types/permissions';
import { createAsyncEmitter } from '@/utils/asyncEmitter';

import { createFakeState, type FakeEnvironment, type FakeState } from './fakeState';

const MAX_SCHEDULED_COUNT = 50;

interface NotifierState {
  permission: NotificationPermission;
  promptAnswer: 'granted' | 'denied';
  /** Earliest first. */
  scheduled: { notification: LocalNotification; trigger: NotificationTrigger }[];
  displayed: LocalNotification[];
}

export interface FakeNotifier extends Notifier, FakeState<NotifierState> {
  /** Displays a scheduled notification now. */
  fireScheduled(id: string): void;
  /** Taps a displayed notification, or one of its actions. */
  press(id: string, action: NotificationEvent['action']): Promise<void>;
  pressRemotePush(path: string): Promise<void>;
}

export function createFakeNotifier(environment: FakeEnvironment): FakeNotifier {
  const initialState: NotifierState = {
    permission: { status: 'undetermined', canScheduleExactAlarms: true },
    promptAnswer: 'granted',
    scheduled: [],
    displayed: [],
  };
  const fake = createFakeState(environment, 'notifier', initialState, [
    'permission',
    'promptAnswer',
    'scheduled',
    'displayed',
  ]);
  const { state, setState } = fake;
  const events = createAsyncEmitter<NotificationEvent>();
  const omitScheduled = (id: string): NotifierState['scheduled'] =>
    state.scheduled.filter(({ notification }) => notification.id !== id);
  const omitDisplayed = (id: string): LocalNotification[] =>
    state.displayed.filter((notification) => notification.id !== id);

  function displayNotification(notification: LocalNotification): void {
    if (state.permission.status !== 'granted') return;
    setState({ displayed: [...omitDisplayed(notification.id), notification] });
  }

  return {
    ...fake,
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission.status !== 'undetermined') return;
      setState({ permission: { ...state.permission, status: state.promptAnswer } });
    },
    openExactAlarmSettings: async () =>
      setState({ permission: { ...state.permission, canScheduleExactAlarms: true } }),
    async schedule(notification, trigger) {
      if (trigger.timestampMs <= Date.now()) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      if (trigger.isExact && !state.permission.canScheduleExactAlarms) return;
      const scheduled = [...omitScheduled(notification.id), { notification, trigger }]
        .sort((first, second) => first.trigger.timestampMs - second.trigger.timestampMs)
        .slice(0, MAX_SCHEDULED_COUNT);
      setState({ scheduled });
    },
    display: async (notification) => displayNotification(notification),
    getScheduledIds: async () => state.scheduled.map(({ notification }) => notification.id),
    getDisplayedIds: async () => state.displayed.map((notification) => notification.id),
    cancel: async (id) => setState({ scheduled: omitScheduled(id), displayed: omitDisplayed(id) }),
    cancelAll: async () => setState({ scheduled: [], displayed: [] }),
    subscribe: events.subscribe,
    fireScheduled(id) {
      const entry = state.scheduled.find(({ notification }) => notification.id === id);
      if (!entry) throw new Error(`No scheduled notification has id '${id}'`);
      setState({ scheduled: omitScheduled(id) });
      displayNotification(entry.notification);
    },
    press(id, action) {
      const notification = state.displayed.find((candidate) => candidate.id === id);
      if (!notification || (action !== 'open' && !notification.hasTripActions)) {
        throw new Error(`No displayed notification has id '${id}' and action '${action}'`);
      }
      setState({ displayed: omitDisplayed(id) });
      return events.emit({ action, data: notification.data });
    },
    pressRemotePush: (path) => events.emit({ action: 'open', data: { path } }),
  };
}
