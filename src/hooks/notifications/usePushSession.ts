import { useEffect, useEffectEvent } from 'react';

import { useActiveAlerts } from '@/hooks/alerts/useAlerts';
import { useMe } from '@/hooks/auth/useMe';
import { useIsSocketConnected } from '@/hooks/common/useSocket';
import { getServices } from '@/services/registry';
import { isDrop } from '@/utils/drops';

import { presentMissedNotifications, presentNotification, scheduleDropReminders } from './pushDelivery';
import { useIsPushRegistered } from './pushRegistration';
import { useOpenNotificationLink } from './useNotifications';

/** Presents pushed and missed notifications, opens tapped ones, and keeps the drop reminders scheduled. */
export function usePushSession() {
  const isRegistered = useIsPushRegistered();
  const isConnected = useIsSocketConnected();
  const openLink = useEffectEvent(useOpenNotificationLink());
  const dropAlerts = useActiveAlerts({ kind: 'drop' });
  const areDropsMuted = useMe().data?.mutedNotificationKinds.includes('drop');

  useEffect(() => getServices().push.onReceive(presentNotification), []);
  useEffect(() => getServices().push.onOpen((link) => openLink(link)), []);

  useEffect(() => {
    // After a failure, the next connection or background task fetches the same period again.
    if (isRegistered && isConnected) presentMissedNotifications().catch(() => undefined);
  }, [isRegistered, isConnected]);

  useEffect(() => {
    if (!isRegistered || !dropAlerts) return;
    void scheduleDropReminders(areDropsMuted ? [] : dropAlerts.map((alert) => alert.product).filter(isDrop));
  }, [isRegistered, dropAlerts, areDropsMuted]);
}
