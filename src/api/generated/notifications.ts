/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  ListNotificationsParams,
  MarkReadRequest,
  PaginatedNotificationList,
  PushTokenRequest,
  UnreadCount,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listNotifications = (
  params?: ListNotificationsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedNotificationList>>,
) => {
  return sendRequest<PaginatedNotificationList>({ url: `/notifications`, method: 'GET', params }, options);
};
export const registerPushToken = (
  pushTokenRequest: PushTokenRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/notifications/push-token`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: pushTokenRequest,
    },
    options,
  );
};
export const unregisterPushToken = (options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/notifications/push-token`, method: 'DELETE' }, options);
};
export const markNotificationsRead = (
  markReadRequest: MarkReadRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/notifications/read`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: markReadRequest,
    },
    options,
  );
};
export const getUnreadNotificationCount = (options?: SecondParameter<typeof sendRequest<UnreadCount>>) => {
  return sendRequest<UnreadCount>({ url: `/notifications/unread-count`, method: 'GET' }, options);
};
export type ListNotificationsResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>;
export type RegisterPushTokenResult = NonNullable<Awaited<ReturnType<typeof registerPushToken>>>;
export type UnregisterPushTokenResult = NonNullable<Awaited<ReturnType<typeof unregisterPushToken>>>;
export type MarkNotificationsReadResult = NonNullable<Awaited<ReturnType<typeof markNotificationsRead>>>;
export type GetUnreadNotificationCountResult = NonNullable<Awaited<ReturnType<typeof getUnreadNotificationCount>>>;
