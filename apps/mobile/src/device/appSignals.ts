import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { AppSignals } from '../sync/ports.ts';

export const appSignals: AppSignals = {
  subscribe(listener) {
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });

    // Android also reports every change of signal strength on the same network.
    let previous: NetworkState = {};
    const network = addNetworkStateListener((current) => {
      const isSameNetwork = previous.isConnected && previous.type === current.type;
      previous = current;
      if (current.isConnected && !isSameNetwork) listener('network');
    });

    return () => {
      appState.remove();
      network.remove();
    };
  },
};
