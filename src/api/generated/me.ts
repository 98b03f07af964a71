/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { Me, PatchedMeRequest } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getMe = (options?: SecondParameter<typeof sendRequest<Me>>) => {
  return sendRequest<Me>({ url: `/me`, method: 'GET' }, options);
};
export const updateMe = (patchedMeRequest: PatchedMeRequest, options?: SecondParameter<typeof sendRequest<Me>>) => {
  return sendRequest<Me>(
    { url: `/me`, method: 'PATCH', headers: { 'Content-Type': 'application/json' }, data: patchedMeRequest },
    options,
  );
};
export type GetMeResult = NonNullable<Awaited<ReturnType<typeof getMe>>>;
export type UpdateMeResult = NonNullable<Awaited<ReturnType<typeof updateMe>>>;
