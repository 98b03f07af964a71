import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSocketReconnect } from '@/hooks/common/useSocket';
import { useMutationQueueStore } from '@/stores/mutationQueueStore';

import { replayMutations } from './mutationQueue';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Replays the queue at start-up, on reconnection, on return to the foreground, and with backoff after a failure. */
export function useMutationReplay() {
  const failureCount = useMutationQueueStore((state) => state.failureCount);
  const hasPendingMutations = useMutationQueueStore((state) => state.pendingMutations.length > 0);

  useSocketReconnect(replayMutations);
  useEffect(() => onlineManager.subscribe(replayMutations), []);
  useEffect(() => focusManager.subscribe(replayMutations), []);

  useEffect(() => {
    if (!hasPendingMutations) return;
    const delayMs = failureCount && Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const timer = setTimeout(replayMutations, delayMs);
    return () => clearTimeout(timer);
  }, [failureCount, hasPendingMutations]);
}
