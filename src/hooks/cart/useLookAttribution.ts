import { useEffect } from 'react';

import { ignoreNotFound } from '@/api/errors';
import type { AttributionRequest } from '@/api/generated/api.schemas';
import { recordAttribution } from '@/api/generated/cart';
import { defineQueuedMutation } from '@/hooks/offline/mutationQueue';

// Queued with the cart's edits, so that a lost request does not cost the creator a commission.
const enqueueAttribution = defineQueuedMutation<AttributionRequest, unknown>({
  type: 'cart.attribute',
  describe: () => "Credit a look's creator",
  send: (attribution, options) => recordAttribution(attribution, options).catch(ignoreNotFound),
  getPendingUpdates: () => [],
});

export function attributeToLook(productId: string, lookId: string) {
  void enqueueAttribution({ productId, lookId });
}

/** Records that the product was opened from a look, if it was. */
export function useLookAttribution(productId: string, lookId: string | undefined) {
  useEffect(() => {
    if (lookId) attributeToLook(productId, lookId);
  }, [productId, lookId]);
}
