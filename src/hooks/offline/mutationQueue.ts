import { onlineManager, type QueryKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { getErrorMessage, isTransientError } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import {
  getSessionSignal,
  type PendingMutation,
  updateMutationQueue,
  useMutationQueueStore,
  waitForQueueWrite,
} from '@/stores/mutationQueueStore';
import { showToast } from '@/stores/toastStore';

import { waitForQueryWrites } from './persistedQueries';

/** A pure change to one offline query's data, made by that query's `createUpdate`. */
export type QueryUpdate = { queryKey: QueryKey; apply: (data: unknown) => unknown };

export type RequestOptions = { signal: AbortSignal };

type MutationDefinition<Payload, Result> = {
  /** Stored with each pending mutation. A payload whose shape changes needs a new type. */
  type: string;
  /** Names the edit in the user's words, such as "Add Red jacket". */
  describe(payload: Payload): string;
  /** Must be idempotent: it runs again when a response is lost. */
  send(payload: Payload, options: RequestOptions): Promise<Result>;
  /** Shown over the server's data while the mutation waits. Must be idempotent: that data may include the edit. */
  getPendingUpdates(payload: Payload): QueryUpdate[];
  /** Written to the cache when the server accepts the mutation. Defaults to the pending updates. */
  getConfirmedUpdates?(result: Result, payload: Payload): QueryUpdate[];
  /** Runs after the mutation has left the queue, for any reason. */
  cleanUp?(payload: Payload): Promise<unknown>;
};

const definitions = new Map<string, MutationDefinition<unknown, unknown>>();

/**
 * Registers a mutation type and returns the function that enqueues it. The payload must be JSON.
 * That function resolves to true once the mutation is persisted, or to false after it has shown a storage error.
 */
export function defineQueuedMutation<Payload, Result>(definition: MutationDefinition<Payload, Result>) {
  definitions.set(definition.type, definition);
  return async function enqueueMutation(payload: Payload) {
    const mutation = { id: randomUUID(), type: definition.type, description: definition.describe(payload), payload };
    const isPersisted = await updateMutationQueue((state) => ({
      pendingMutations: [...state.pendingMutations, mutation],
    }));
    if (isPersisted) {
      void replayMutations();
    } else {
      void removeMutation(mutation);
      showToast("We couldn't save that. Free up some space on your phone and try again.", { kind: 'error' });
    }
    return isPersisted;
  };
}

export function getPendingUpdates({ type, payload }: PendingMutation) {
  return definitions.get(type)?.getPendingUpdates(payload) ?? [];
}

/** Takes `mutation` out of the queue. With a `rejectionMessage`, it is reported to the user. */
export async function removeMutation({ id, type, description, payload }: PendingMutation, rejectionMessage?: string) {
  const rejections = rejectionMessage ? [{ id, description, message: rejectionMessage }] : [];
  await updateMutationQueue((state) => ({
    pendingMutations: state.pendingMutations.filter((mutation) => mutation.id !== id),
    rejectedMutations: [...state.rejectedMutations, ...rejections],
    failureCount: 0,
  }));
  // Whatever a failed clean-up leaves behind is deleted at sign-out.
  await definitions
    .get(type)
    ?.cleanUp?.(payload)
    .catch(() => undefined);
}

/** The signal of the session whose queue is being replayed. */
let replayingSignal: AbortSignal | undefined;

/** Sends the pending mutations in order, until none is left or one fails transiently. Concurrent calls do nothing. */
export async function replayMutations() {
  const signal = getSessionSignal();
  if (replayingSignal === signal) return;
  replayingSignal = signal;
  try {
    while (onlineManager.isOnline() && !signal.aborted) {
      const mutation = getFirstMutation();
      if (!mutation) return;
      await waitForQueueWrite();
      if (mutation === getFirstMutation() && (await sendMutation(mutation, signal)) === 'postponed') return;
    }
  } finally {
    if (replayingSignal === signal) replayingSignal = undefined;
  }
}

function getFirstMutation(): PendingMutation | undefined {
  return useMutationQueueStore.getState().pendingMutations[0];
}

async function sendMutation(mutation: PendingMutation, signal: AbortSignal): Promise<'settled' | 'postponed'> {
  try {
    const definition = definitions.get(mutation.type);
    if (!definition) throw new Error(`mutation type ${mutation.type} is not defined`);
    const result = await definition.send(mutation.payload, { signal });
    if (signal.aborted) return 'postponed';
    (definition.getConfirmedUpdates?.(result, mutation.payload) ?? getPendingUpdates(mutation)).forEach(commitUpdate);
    await waitForQueryWrites();
    await removeMutation(mutation);
  } catch (error) {
    if (signal.aborted) return 'postponed';
    if (isTransientError(error)) {
      useMutationQueueStore.setState((state) => ({ failureCount: state.failureCount + 1 }));
      return 'postponed';
    }
    await removeMutation(mutation, getErrorMessage(error));
    // A rejection usually means that another device has changed the same data.
    for (const { queryKey } of getPendingUpdates(mutation))
      void queryClient.invalidateQueries({ queryKey, exact: true });
  }
  return 'settled';
}

function commitUpdate({ queryKey, apply }: QueryUpdate) {
  const filters = { queryKey, exact: true };
  // A fetch that is in flight may have read the data before the mutation, so it starts again.
  const isFetching = queryClient.getQueryState(queryKey)?.fetchStatus !== 'idle';
  if (isFetching) void queryClient.cancelQueries(filters);
  queryClient.setQueryData(queryKey, (data: unknown) => data && apply(data));
  if (isFetching) void queryClient.invalidateQueries(filters);
}
