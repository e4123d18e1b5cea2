import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Network } from '../network';

export const deviceNetwork: Network = {
  onConnectivityChange(listener) {
    function reportState({ isConnected }: NetworkState): void {
      listener(isConnected !== false);
    }

    const subscriptions = [
      addNetworkStateListener(reportState),
      // Android reports no connection to an app whose background traffic it blocks, and sends no
      // event when it unblocks the app.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void getNetworkStateAsync().then(reportState);
      }),
    ];
    void getNetworkStateAsync().then(reportState);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
