import * as NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { AppStateMonitor, NetworkMonitor } from '../deviceState';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability test polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export const appStateMonitor: AppStateMonitor = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
