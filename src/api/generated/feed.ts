/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { FeedPage, GetFeedParams } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * A page of looks. A cursor that has been idle for 30 minutes answers 410.
 */
export const getFeed = (params?: GetFeedParams, options?: SecondParameter<typeof sendRequest<FeedPage>>) => {
  return sendRequest<FeedPage>({ url: `/feed`, method: 'GET', params }, options);
};
/**
 * Remove a look from the user's feeds, and lower their affinity for its style.
 */
export const dismissLook = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/looks/${id}/not-interested`, method: 'PUT' }, options);
};
export const undoLookDismissal = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/looks/${id}/not-interested`, method: 'DELETE' }, options);
};
export type GetFeedResult = NonNullable<Awaited<ReturnType<typeof getFeed>>>;
export type DismissLookResult = NonNullable<Awaited<ReturnType<typeof dismissLook>>>;
export type UndoLookDismissalResult = NonNullable<Awaited<ReturnType<typeof undoLookDismissal>>>;
