import { queryOptions, useQuery } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { type PendingMutation, useMutationQueueStore } from '@/stores/mutationQueueStore';

import { getPendingUpdates, type QueryUpdate, type RequestOptions } from './mutationQueue';
import { type PersistedQuery, registerPersistedQuery } from './persistedQueries';

type OfflineQueryDefinition<Data> = PersistedQuery & {
  fetchData: (options: RequestOptions) => Promise<Data>;
  staleTimeMs?: number;
};

type OfflineQuery<Data extends object> = ReturnType<typeof defineOfflineQuery<Data>>;

/** Defines a query that is persisted per user. Its cache holds only what the server has confirmed. */
export function defineOfflineQuery<Data extends object>({
  fetchData,
  staleTimeMs,
  ...persistedQuery
}: OfflineQueryDefinition<Data>) {
  registerPersistedQuery(persistedQuery);
  const queryKey = [persistedQuery.name];
  // Shared by all observers, so that the updates are applied once and their result has one identity.
  const lastResults = new WeakMap<Data, { mutations: PendingMutation[]; data: Data }>();

  function applyMutations(serverData: Data | undefined, mutations: PendingMutation[]) {
    if (!serverData) return undefined;
    const lastResult = lastResults.get(serverData);
    if (lastResult?.mutations === mutations) return lastResult.data;
    const updates = mutations.flatMap(getPendingUpdates).filter((update) => update.queryKey === queryKey);
    const data = updates.reduce((result, update) => update.apply(result) as Data, serverData);
    lastResults.set(serverData, { mutations, data });
    return data;
  }

  return {
    queryKey,
    options: queryOptions<Data>({
      queryKey,
      queryFn: ({ signal }) => fetchData({ signal }),
      ...(staleTimeMs !== undefined && { staleTime: staleTimeMs }),
    }),
    applyMutations,
    /** Returns the current data with the pending mutations applied, outside React. */
    getData: () =>
      applyMutations(queryClient.getQueryData<Data>(queryKey), useMutationQueueStore.getState().pendingMutations),
    createUpdate: (apply: (data: Data) => Data): QueryUpdate => ({ queryKey, apply: (data) => apply(data as Data) }),
  };
}

/** Observes an offline query. `data` includes the pending mutations, also across a refetch. */
export function useOfflineQuery<Data extends object>(query: OfflineQuery<Data>, { refetchOnMount = true } = {}) {
  const { data, error, fetchStatus, refetch } = useQuery({ ...query.options, refetchOnMount });
  const pendingMutations = useMutationQueueStore((state) => state.pendingMutations);
  return { data: query.applyMutations(data, pendingMutations), error, fetchStatus, refetch };
}
