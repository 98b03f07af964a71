import { AlertKind } from '@/api/generated/api.schemas';
import { invalidateAlerts } from '@/hooks/alerts/useAlerts';
import { invalidateCatalog } from '@/hooks/catalog/useProducts';
import { useSocketEvent, useSocketReconnect } from '@/hooks/common/useSocket';

import { invalidateNotifications } from './useNotifications';
import { usePushSession } from './usePushSession';

const ALERT_KINDS: string[] = Object.values(AlertKind);

export function useNotificationSession() {
  usePushSession();
  useSocketReconnect(invalidateNotifications);
  useSocketReconnect(invalidateAlerts);
  useSocketEvent('notification:new', ({ kind }) => {
    void invalidateNotifications();
    if (!ALERT_KINDS.includes(kind)) return;
    // An alert that fires becomes inactive, and its product has changed.
    void invalidateAlerts();
    void invalidateCatalog();
  });
}
