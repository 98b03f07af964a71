/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  ListPlansParams,
  PackedItemRequest,
  PaginatedPlanList,
  PatchedPlanUpdateRequest,
  Plan,
  PlanCreateRequest,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listPlans = (
  params?: ListPlansParams,
  options?: SecondParameter<typeof sendRequest<PaginatedPlanList>>,
) => {
  return sendRequest<PaginatedPlanList>({ url: `/plans`, method: 'GET', params }, options);
};
export const createPlan = (
  planCreateRequest: PlanCreateRequest,
  options?: SecondParameter<typeof sendRequest<Plan>>,
) => {
  return sendRequest<Plan>(
    { url: `/plans`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: planCreateRequest },
    options,
  );
};
export const updatePlan = (
  id: string,
  patchedPlanUpdateRequest: PatchedPlanUpdateRequest,
  options?: SecondParameter<typeof sendRequest<Plan>>,
) => {
  return sendRequest<Plan>(
    {
      url: `/plans/${id}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: patchedPlanUpdateRequest,
    },
    options,
  );
};
export const deletePlan = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/plans/${id}`, method: 'DELETE' }, options);
};
export const setItemPacked = (
  id: string,
  packedItemRequest: PackedItemRequest,
  options?: SecondParameter<typeof sendRequest<Plan>>,
) => {
  return sendRequest<Plan>(
    {
      url: `/plans/${id}/packing`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: packedItemRequest,
    },
    options,
  );
};
export type ListPlansResult = NonNullable<Awaited<ReturnType<typeof listPlans>>>;
export type CreatePlanResult = NonNullable<Awaited<ReturnType<typeof createPlan>>>;
export type UpdatePlanResult = NonNullable<Awaited<ReturnType<typeof updatePlan>>>;
export type DeletePlanResult = NonNullable<Awaited<ReturnType<typeof deletePlan>>>;
export type SetItemPackedResult = NonNullable<Awaited<ReturnType<typeof setItemPacked>>>;
