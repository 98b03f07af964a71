import { useState } from 'react';

import { useIsOnline } from './useIsOnline';

/** Returns refresh-control props whose spinner shows only for a refresh that the user started. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Offline, a refetch stays pending until the connection returns.
  const isOnline = useIsOnline();

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return { refreshing: isRefreshing && isOnline, onRefresh: handleRefresh };
}
