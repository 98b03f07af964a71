/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { Session, SignInCodeRequest, VerifyCodeRequest } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const requestSignInCode = (
  signInCodeRequest: SignInCodeRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    { url: `/auth/code`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: signInCodeRequest },
    options,
  );
};
export const signOut = (options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/auth/sign-out`, method: 'POST' }, options);
};
export const verifySignInCode = (
  verifyCodeRequest: VerifyCodeRequest,
  options?: SecondParameter<typeof sendRequest<Session>>,
) => {
  return sendRequest<Session>(
    { url: `/auth/verify`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: verifyCodeRequest },
    options,
  );
};
export type RequestSignInCodeResult = NonNullable<Awaited<ReturnType<typeof requestSignInCode>>>;
export type SignOutResult = NonNullable<Awaited<ReturnType<typeof signOut>>>;
export type VerifySignInCodeResult = NonNullable<Awaited<ReturnType<typeof verifySignInCode>>>;
