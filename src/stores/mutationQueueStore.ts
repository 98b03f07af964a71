import { z } from 'zod';
import { create } from 'zustand';

import { getServices } from '@/services/registry';
import { deleteUserValues, readUserValue, writeUserValue } from '@/services/userStorage';

import { registerSignOutCleanup, useAuthStore } from './authStore';

const STORAGE_ENTRY = { name: 'mutation-queue', version: 1 };

const pendingMutationSchema = z.object({
  id: z.string(),
  type: z.string(),
  /** Names the edit in the user's words. */
  description: z.string(),
  payload: z.unknown(),
});

const storedQueueSchema = z.object({
  pendingMutations: z.array(pendingMutationSchema),
  rejectedMutations: z.array(z.object({ id: z.string(), description: z.string(), message: z.string() })),
});

export type PendingMutation = z.infer<typeof pendingMutationSchema>;

type MutationQueueState = z.infer<typeof storedQueueSchema> & {
  /** Consecutive transient failures of the first pending mutation. */
  failureCount: number;
};

export const useMutationQueueStore = create<MutationQueueState>(() => ({
  pendingMutations: [],
  rejectedMutations: [],
  failureCount: 0,
}));

export function usePendingMutationCount() {
  return useMutationQueueStore((state) => state.pendingMutations.length);
}

let sessionController = new AbortController();
let lastWrite: Promise<unknown> = Promise.resolve();

/** Returns a signal that aborts at sign-out, so that no request is sent with the next user's token. */
export function getSessionSignal() {
  return sessionController.signal;
}

/** Updates the queue at once. Resolves to whether the new state was persisted. */
export function updateMutationQueue(getChanges: (state: MutationQueueState) => Partial<MutationQueueState>) {
  const { userId } = useAuthStore.getState();
  if (userId === null) return Promise.resolve(false);
  useMutationQueueStore.setState(getChanges);
  const { pendingMutations, rejectedMutations } = useMutationQueueStore.getState();
  const write = writeUserValue(userId, STORAGE_ENTRY, { pendingMutations, rejectedMutations }).then(
    () => true,
    () => false,
  );
  lastWrite = write;
  return write;
}

export async function waitForQueueWrite() {
  await lastWrite;
}

export function dismissRejectedMutations() {
  return updateMutationQueue(() => ({ rejectedMutations: [] }));
}

export async function restoreMutationQueue(userId: string) {
  const storedQueue = storedQueueSchema.safeParse(await readUserValue(userId, STORAGE_ENTRY));
  if (storedQueue.success && useAuthStore.getState().userId === userId)
    useMutationQueueStore.setState(storedQueue.data);
}

export function resetMutationQueue() {
  sessionController.abort();
  sessionController = new AbortController();
  useMutationQueueStore.setState(useMutationQueueStore.getInitialState());
}

registerSignOutCleanup((userId, reason) => {
  resetMutationQueue();
  // The stored queue and its photos are replayed when the same user signs in again.
  if (reason === 'unauthorized') return deleteUserValues(userId, STORAGE_ENTRY);
  return Promise.all([deleteUserValues(userId), getServices().files.deleteUserFiles(userId)]);
});
