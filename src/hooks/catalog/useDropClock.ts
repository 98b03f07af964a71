import { useSyncExternalStore } from 'react';

import type { ProductSummary } from '@/api/generated/api.schemas';
import { computeRemainingSeconds, type Drop, getSalePhase } from '@/utils/drops';

const TICK_INTERVAL_MS = 1000;

function subscribeToClock(onTick: () => void) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function useRemainingSeconds(drop: Drop) {
  return useSyncExternalStore(subscribeToClock, () => computeRemainingSeconds(drop));
}

/** Renders its component again only when the phase changes. */
export function useSalePhase(product: ProductSummary) {
  return useSyncExternalStore(subscribeToClock, () => getSalePhase(product));
}
