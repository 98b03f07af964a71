import { ignoreNotFound } from '@/api/errors';
import type { PatchedPlanUpdateRequest, Plan, PlanCreateRequest } from '@/api/generated/api.schemas';
import { createPlan, deletePlan, setItemPacked, updatePlan } from '@/api/generated/plans';
import { defineQueuedMutation } from '@/hooks/offline/mutationQueue';
import { removeById, setMembership, updateById, upsertById } from '@/utils/collections';

import { outfitsQuery, plansQuery } from './queries';

type PlanReference = Pick<Plan, 'id' | 'title'>;
type PackingPayload = { planId: string; itemId: string; itemTitle: string; isPacked: boolean };

const upsertPlan = (plan: Plan) => plansQuery.createUpdate((plans) => upsertById(plans, plan));

export const enqueuePlanCreation = defineQueuedMutation<PlanCreateRequest, Plan>({
  type: 'plan.create',
  describe: ({ title }) => `Add ${title}`,
  send: createPlan,
  getPendingUpdates: (plan) => [upsertPlan({ ...plan, packedItemIds: [] })],
  getConfirmedUpdates: (plan) => [upsertPlan(plan)],
});

export const enqueuePlanUpdate = defineQueuedMutation<PlanReference & { changes: PatchedPlanUpdateRequest }, Plan>({
  type: 'plan.update',
  describe: ({ title }) => `Edit ${title}`,
  send: ({ id, changes }, options) => updatePlan(id, changes, options),
  getPendingUpdates: ({ id, changes }) => [plansQuery.createUpdate((plans) => updateById(plans, id, () => changes))],
  getConfirmedUpdates: (plan) => [upsertPlan(plan)],
});

export const enqueuePlanDeletion = defineQueuedMutation<PlanReference, unknown>({
  type: 'plan.delete',
  describe: ({ title }) => `Delete ${title}`,
  send: ({ id }, options) => deletePlan(id, options).catch(ignoreNotFound),
  getPendingUpdates: ({ id }) => [
    plansQuery.createUpdate((plans) => removeById(plans, id)),
    outfitsQuery.createUpdate((outfits) =>
      outfits.map((outfit) => (outfit.planId === id ? { ...outfit, planId: null } : outfit)),
    ),
  ],
});

export const enqueuePackingChange = defineQueuedMutation<PackingPayload, Plan>({
  type: 'plan.setPacked',
  describe: ({ itemTitle, isPacked }) => `${isPacked ? 'Pack' : 'Unpack'} ${itemTitle}`,
  send: ({ planId, itemId, isPacked }, options) => setItemPacked(planId, { itemId, isPacked }, options),
  getPendingUpdates: ({ planId, itemId, isPacked }) => [
    plansQuery.createUpdate((plans) =>
      updateById(plans, planId, (plan) => ({ packedItemIds: setMembership(plan.packedItemIds, itemId, isPacked) })),
    ),
  ],
  getConfirmedUpdates: (plan) => [upsertPlan(plan)],
});
