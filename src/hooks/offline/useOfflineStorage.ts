import { useEffect, useState } from 'react';
import { z } from 'zod';

import { meQueryKey } from '@/hooks/auth/useMe';
import { useAuthStore } from '@/stores/authStore';
import { restoreMutationQueue } from '@/stores/mutationQueueStore';

import { registerPersistedQuery, restorePersistedQueries, subscribeToPersistedQueries } from './persistedQueries';

// Navigation needs the onboarding step before it can show any cached screen.
registerPersistedQuery({
  name: meQueryKey[0],
  version: 1,
  schema: z.object({ id: z.string(), onboardingStep: z.string() }),
});

/** Restores the user's cache and mutation queue, then keeps the cache persisted. Returns whether the app can render. */
export function useOfflineStorage() {
  const { status, userId } = useAuthStore();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    if (status === 'loading') return;
    const restorations = userId ? [restoreMutationQueue(userId), restorePersistedQueries(userId)] : [];
    void Promise.allSettled(restorations).then(() => setIsRestored(true));
    return userId ? subscribeToPersistedQueries(userId) : undefined;
  }, [status, userId]);

  return isRestored;
}
