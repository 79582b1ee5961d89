import type { AppStateMonitor } from '@/adapters/deviceState';
import type { WidgetBridge, WidgetState } from '@/adapters/widgetBridge';

import { createFakeState, type FakeEnvironment, type FakeState } from './fakeState';

type BridgeState = WidgetState & { isLiveActivityRunning: boolean };
export type FakeWidgetBridge = WidgetBridge & FakeState<BridgeState>;

export function createFakeWidgetBridge(
  environment: FakeEnvironment,
  appState: AppStateMonitor,
): FakeWidgetBridge {
  const initialState: BridgeState = { trip: null, weather: null, isLiveActivityRunning: false };
  const fake = createFakeState(environment, 'widgetBridge', initialState);
  return {
    ...fake,
    async update(widgetState, { isForeground }) {
      const canShowActivity =
        fake.state.isLiveActivityRunning || (isForeground && appState.isForeground());
      fake.setState({
        ...widgetState,
        isLiveActivityRunning: widgetState.trip !== null && canShowActivity,
      });
    },
  };
}
