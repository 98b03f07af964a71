import type { ZodType } from 'zod';

import { queryClient } from '@/api/queryClient';
import { readUserValue, type StorageEntry, writeUserValue } from '@/services/userStorage';
import { useAuthStore } from '@/stores/authStore';

/** The query with the key `[name]`. Stored data that fails `schema` is ignored and fetched again. */
export type PersistedQuery = StorageEntry & { schema: ZodType };

const persistedQueries = new Map<unknown, PersistedQuery>();
const runningWrites = new Set<Promise<unknown>>();

export function registerPersistedQuery(query: PersistedQuery) {
  persistedQueries.set(query.name, query);
  queryClient.setQueryDefaults([query.name], { gcTime: Infinity });
}

export async function restorePersistedQueries(userId: string) {
  for (const query of persistedQueries.values()) {
    const data = await readUserValue(userId, query);
    const isMissing = useAuthStore.getState().userId === userId && !queryClient.getQueryData([query.name]);
    // An `updatedAt` of 0 makes the data stale, so its first observer refetches it.
    if (isMissing && query.schema.safeParse(data).success)
      queryClient.setQueryData([query.name], data, { updatedAt: 0 });
  }
}

/**
 * Writes a persisted query whenever its data changes. Returns a function that unsubscribes.
 * TanStack's own persister would serialise the whole wardrobe again at every change to any query.
 */
export function subscribeToPersistedQueries(userId: string) {
  const lastDataByName = new Map<string, unknown>();

  function writeIfChanged(query: PersistedQuery) {
    const { data, dataUpdatedAt } = queryClient.getQueryState([query.name]) ?? {};
    if (!data || data === lastDataByName.get(query.name) || useAuthStore.getState().userId !== userId) return;
    lastDataByName.set(query.name, data);
    const isRestoredData = dataUpdatedAt === 0;
    if (isRestoredData) return;
    const write: Promise<unknown> = writeUserValue(userId, query, data)
      // The server has this data too, so a failed write loses nothing.
      .catch(() => undefined)
      .finally(() => runningWrites.delete(write));
    runningWrites.add(write);
  }

  persistedQueries.forEach(writeIfChanged);
  return queryClient.getQueryCache().subscribe((event) => {
    const query = persistedQueries.get(event.query.queryKey[0]);
    if (query && event.type === 'updated') writeIfChanged(query);
  });
}

export async function waitForQueryWrites() {
  await Promise.all(runningWrites);
}
