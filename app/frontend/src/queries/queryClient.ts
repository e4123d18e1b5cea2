import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Network } from '@/services/network';

export function createQueryClient(): QueryClient {
  // Most data is local, so by default nothing pauses while offline and nothing retries.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Reports app resumes and connectivity to TanStack Query. Returns the unsubscribe function. */
export function subscribeToDeviceState(network: Network): () => void {
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const unsubscribeFromNetwork = network.onConnectivityChange((isOnline) =>
    onlineManager.setOnline(isOnline),
  );
  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
  };
}
