import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { hasErrorCode, isTransientError } from './errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (retryCount, error) =>
        retryCount < MAX_RETRY_COUNT && isTransientError(error) && !hasErrorCode(error, 'timeout'),
    },
    // Offline, a mutation fails at once with "You're offline" instead of pausing.
    mutations: { networkMode: 'always' },
  },
});

/** Reports connectivity and foreground state to TanStack Query. Returns a function that unsubscribes. */
export function subscribeToDeviceState() {
  const unsubscribeFromNetwork = NetInfo.addEventListener((state) =>
    onlineManager.setOnline(state.isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS reports no network change to a suspended app.
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
