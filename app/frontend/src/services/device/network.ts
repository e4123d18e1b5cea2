import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '../network';

export const deviceNetwork: Network = {
  onConnectivityChange(listener) {
    function reportState({ isConnected }: NetworkState): void {
      listener(isConnected !== false);
    }
    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync().then(reportState);
    return () => subscription.remove();
  },
};
