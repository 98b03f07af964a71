import { useLinkTo } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Notification, NotificationKind } from '@/api/generated/api.schemas';
import { getUnreadNotificationCount, listNotifications, markNotificationsRead } from '@/api/generated/notifications';
import { queryClient } from '@/api/queryClient';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';
import { parseDate } from '@/utils/dates';

const notificationsQueryKey = ['notifications'] as const;
const unreadCountQueryKey = [...notificationsQueryKey, 'unreadCount'] as const;

export function invalidateNotifications() {
  return queryClient.invalidateQueries({ queryKey: notificationsQueryKey });
}

export function useUnreadCount() {
  const { data } = useQuery({ queryKey: unreadCountQueryKey, queryFn: () => getUnreadNotificationCount() });
  return data?.unreadCount ?? 0;
}

/** Without `kinds`, lists every kind. */
export function useNotifications(kinds?: NotificationKind[]) {
  return useCursorQuery({
    queryKey: [...notificationsQueryKey, 'list', kinds],
    fetchPage: (cursor) => listNotifications({ kind: kinds, cursor }),
    staleTime: 0,
  });
}

/**
 * Marks the inbox as read while `isInboxVisible`. Returns a predicate for the notifications that were still unread
 * when the component mounted, so that they stay highlighted until the user leaves.
 */
export function useReadTracking(isInboxVisible: boolean) {
  const [mountedAt] = useState(() => new Date());
  const newestUnreadAt = useNotifications().data?.find(({ readAt }) => readAt === null)?.createdAt;
  const { mutate: markReadUntil } = useMutation({
    mutationFn: (until: string) => markNotificationsRead({ until }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: unreadCountQueryKey }),
  });

  useEffect(() => {
    if (isInboxVisible && newestUnreadAt) markReadUntil(newestUnreadAt);
  }, [isInboxVisible, newestUnreadAt, markReadUntil]);

  return ({ readAt }: Notification) => readAt === null || parseDate(readAt) >= mountedAt;
}

/** Returns a function that opens a notification's link, or the inbox when there is none. */
export function useOpenNotificationLink() {
  const openPath = useLinkTo();
  const navigation = useAppNavigation();
  return (link: string | null) => {
    try {
      openPath(link ?? '/alerts');
    } catch {
      // A newer server can send a path that this version of the app has no route for.
      navigation.navigate('AlertsInbox');
    }
  };
}
